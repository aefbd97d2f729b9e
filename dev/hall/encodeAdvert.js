import { fromByteArray } from 'base64-js'
import {
  COMPANY_ID,
  HIT_KINDS,
  MAX_HIT_MS,
  POOL_BOUT_PERIOD,
  PRIORITIES,
  SCORED_LAST,
  WEAPONS,
} from '../../src/boxes/advert'

/** What a referee's clear resets. */
export const FRESH_BOUT = {
  period: 1,
  leftScore: 0,
  rightScore: 0,
  scoredLast: null,
  priority: null,
  clockMs: 180_000,
  clockRunning: false,
  onBreak: false,
  passivityMs: 0,
  hitLeft: null,
  hitRight: null,
  cardsLeft: {},
  cardsRight: {},
}

/** Packs flags into a number, the first as the highest bit. */
function pack(...flags) {
  return flags.reduce((packed, flag) => (packed << 1) | Number(Boolean(flag)), 0)
}

function packCards({ yellow, red, pCard }) {
  return pack(pCard === 'red', pCard === 'yellow', red, yellow)
}

/** The base64 manufacturer data that a box in this state sends. Any field can be left out. */
export function encodeAdvert(fields) {
  const box = { weapon: 'foil', ...FRESH_BOUT, ...fields }
  const inCentiseconds = box.clockMs < 10_000
  const time = Math.floor(box.clockMs / (inCentiseconds ? 10 : 1000))
  const [left, right] = [box.hitLeft, box.hitRight].map((hit) => ({
    kind: HIT_KINDS.indexOf(hit?.kind ?? null),
    ms: Math.min(Math.round(hit?.ms ?? 0), MAX_HIT_MS),
  }))
  const scoredLast = SCORED_LAST.indexOf(box.scoredLast)

  return fromByteArray(
    Uint8Array.of(
      ...COMPANY_ID,
      pack(box.sleeping),
      (PRIORITIES.indexOf(box.priority) << 6) |
        (WEAPONS.indexOf(box.weapon) << 4) |
        (box.isPool ? POOL_BOUT_PERIOD : box.period),
      (pack(box.clockMs === 0, box.onBreak, inCentiseconds, box.clockRunning) << 2) | (time >> 8),
      time,
      Math.min(Math.floor(box.passivityMs / 1000), 99),
      pack(box.shortLeft, box.shortRight, box.faultLeft, box.faultRight) << 2,
      (pack(box.hideExtraHits) << 6) | (left.kind << 3) | right.kind,
      left.ms >> 3,
      (left.ms << 5) | (right.ms >> 7),
      right.ms << 1,
      ((scoredLast & 1) << 7) | box.leftScore,
      ((scoredLast >> 1) << 7) | box.rightScore,
      (packCards(box.cardsRight) << 4) | packCards(box.cardsLeft),
    ),
  )
}
