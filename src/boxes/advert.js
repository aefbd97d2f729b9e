// The wire format is laid out in docs/protocol.md.
export const COMPANY_ID = [0x88, 0x0e]
export const ADVERT_LENGTH = 15
export const WEAPONS = ['sabre', 'epee', 'foil']
export const PRIORITIES = [null, 'left', 'right']
export const HIT_KINDS = [null, 'onTarget', 'offTarget', 'whipover', 'late']
export const SCORED_LAST = [null, 'left', 'right', 'both']
export const MAX_HIT_MS = 999

/**
 * One decoded advert.
 *
 * @typedef {object} Reading
 * @property {'foil' | 'epee' | 'sabre'} weapon
 * @property {number} period 1 to 9. It is 1 in a pool bout.
 * @property {boolean} isPool
 * @property {number} leftScore Likewise `rightScore`.
 * @property {{ leftOn: boolean, leftOff: boolean, rightOn: boolean, rightOff: boolean }} lights
 * @property {?{ kind: string, ms: number }} hitLeft Likewise `hitRight`. For a lit lamp, `ms` is
 *   the hit's age. For a late or whipover hit, it is a fixed duration.
 * @property {boolean} hideExtraHits
 * @property {number} clockMs `breakMs` and `priorityMs` are this same clock, or null.
 * @property {boolean} clockRunning
 * @property {boolean} clockExpired
 * @property {?('left' | 'right')} priority
 * @property {?number} passivityMs
 * @property {{ yellow: boolean, red: number, black: boolean, pCard: ?string }} cardsLeft
 *   Likewise `cardsRight`.
 * @property {boolean} shortLeft Likewise `shortRight`, `faultLeft` and `faultRight`.
 * @property {?('left' | 'right' | 'both')} triangle The priority side, else who scored last.
 * @property {boolean} sleeping
 */

const MAX_PERIOD = 9
// Newer firmware sends this period value for a pool bout, which has a single period.
export const POOL_BOUT_PERIOD = 15
const MAX_SCORE = 99
const MAX_PASSIVITY_S = 99

function isSet(byte, bit) {
  return ((byte >> bit) & 1) === 1
}

function readBits(byte, high, low) {
  return (byte >> low) & ((2 << (high - low)) - 1)
}

function readPeriod(nibble) {
  return nibble === POOL_BOUT_PERIOD ? 1 : nibble
}

function readHit(kind, ms) {
  return kind && { kind, ms: Math.min(ms, MAX_HIT_MS) }
}

function readPCard(nibble) {
  if (isSet(nibble, 3)) return 'red'
  return isSet(nibble, 2) ? 'yellow' : null
}

function readCards(nibble) {
  return {
    yellow: isSet(nibble, 0),
    red: readBits(nibble, 1, 1),
    black: false,
    pCard: readPCard(nibble),
  }
}

// Readings share these objects, so that comparing two readings is mostly an identity check.
const CARDS_BY_NIBBLE = Array.from({ length: 16 }, (_, nibble) => readCards(nibble))
const LIGHTS_BY_CODES = HIT_KINDS.map((leftKind) =>
  HIT_KINDS.map((rightKind) => ({
    leftOn: leftKind === 'onTarget',
    leftOff: leftKind === 'offTarget',
    rightOn: rightKind === 'onTarget',
    rightOff: rightKind === 'offTarget',
  })),
)

/**
 * Decodes a box's manufacturer data. Returns null for a foreign, short or invalid packet.
 *
 * @param {Uint8Array} bytes
 * @returns {?Reading}
 */
export function decodeAdvert(bytes) {
  if (bytes.length < ADVERT_LENGTH) return null
  if (bytes[0] !== COMPANY_ID[0] || bytes[1] !== COMPANY_ID[1]) return null
  const getByte = (index) => bytes[COMPANY_ID.length + index]

  const priority = PRIORITIES[readBits(getByte(1), 7, 6)]
  const weapon = WEAPONS[readBits(getByte(1), 5, 4)]
  const period = readPeriod(readBits(getByte(1), 3, 0))
  const leftCode = readBits(getByte(6), 5, 3)
  const rightCode = readBits(getByte(6), 2, 0)
  const leftScore = readBits(getByte(10), 6, 0)
  const rightScore = readBits(getByte(11), 6, 0)
  if (priority === undefined || !weapon || Math.max(leftCode, rightCode) >= HIT_KINDS.length)
    return null
  if (period < 1 || period > MAX_PERIOD || Math.max(leftScore, rightScore) > MAX_SCORE) return null

  const onBreak = isSet(getByte(2), 4)
  const clockMs =
    ((readBits(getByte(2), 1, 0) << 8) | getByte(3)) * (isSet(getByte(2), 3) ? 10 : 1000)

  return {
    weapon,
    period,
    isPool: readBits(getByte(1), 3, 0) === POOL_BOUT_PERIOD,
    leftScore,
    rightScore,
    lights: LIGHTS_BY_CODES[leftCode][rightCode],
    hitLeft: readHit(
      HIT_KINDS[leftCode],
      (readBits(getByte(7), 6, 0) << 3) | readBits(getByte(8), 7, 5),
    ),
    hitRight: readHit(
      HIT_KINDS[rightCode],
      (readBits(getByte(8), 2, 0) << 7) | readBits(getByte(9), 7, 1),
    ),
    hideExtraHits: isSet(getByte(6), 6),
    clockMs,
    clockRunning: isSet(getByte(2), 2),
    clockExpired: isSet(getByte(2), 5),
    breakMs: onBreak ? clockMs : null,
    priority,
    priorityMs: priority && !onBreak ? clockMs : null,
    passivityMs: Math.min(getByte(4), MAX_PASSIVITY_S) * 1000 || null,
    cardsLeft: CARDS_BY_NIBBLE[readBits(getByte(12), 3, 0)],
    cardsRight: CARDS_BY_NIBBLE[readBits(getByte(12), 7, 4)],
    shortLeft: isSet(getByte(5), 5),
    shortRight: isSet(getByte(5), 4),
    faultLeft: isSet(getByte(5), 3),
    faultRight: isSet(getByte(5), 2),
    triangle:
      priority ?? SCORED_LAST[readBits(getByte(10), 7, 7) | (readBits(getByte(11), 7, 7) << 1)],
    sleeping: isSet(getByte(0), 0),
  }
}
