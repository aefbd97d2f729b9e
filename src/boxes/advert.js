// The wire format is laid out in docs/protocol.md.
export const COMPANY_ID = [0x88, 0x0e]
export const ADVERT_LENGTH = 15
export const WEAPONS = ['sabre', 'epee', 'foil']
export const PRIORITIES = [null, 'left', 'right']
export const HIT_KINDS = [null, 'onTarget', 'offTarget', 'whipover', 'late']
export const SCORED_LAST = [null, 'left', 'right', 'both']
export const MAX_HIT_MS = 999

const MAX_PERIOD = 9
// Newer firmware sends this period value for a pool bout, which has a single period.
const POOL_BOUT_PERIOD = 15
const MAX_SCORE = 99
const MAX_PASSIVITY_S = 99

function isSet(byte, bit) {
  return ((byte >> bit) & 1) === 1
}

function bits(byte, high, low) {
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
    red: bits(nibble, 1, 1),
    black: false,
    pCard: readPCard(nibble),
  }
}

/** Reads a box's manufacturer data. Returns null for a foreign, short or impossible packet. */
export function decodeAdvert(bytes) {
  if (bytes.length < ADVERT_LENGTH) return null
  if (bytes[0] !== COMPANY_ID[0] || bytes[1] !== COMPANY_ID[1]) return null
  const byte = (index) => bytes[COMPANY_ID.length + index]

  const priority = PRIORITIES[bits(byte(1), 7, 6)]
  const weapon = WEAPONS[bits(byte(1), 5, 4)]
  const period = readPeriod(bits(byte(1), 3, 0))
  const leftKind = HIT_KINDS[bits(byte(6), 5, 3)]
  const rightKind = HIT_KINDS[bits(byte(6), 2, 0)]
  const leftScore = bits(byte(10), 6, 0)
  const rightScore = bits(byte(11), 6, 0)
  if ([priority, weapon, leftKind, rightKind].includes(undefined)) return null
  if (period < 1 || period > MAX_PERIOD || Math.max(leftScore, rightScore) > MAX_SCORE) return null

  const onBreak = isSet(byte(2), 4)
  const clockMs = ((bits(byte(2), 1, 0) << 8) | byte(3)) * (isSet(byte(2), 3) ? 10 : 1000)

  return {
    weapon,
    period,
    leftScore,
    rightScore,
    lights: {
      leftOn: leftKind === 'onTarget',
      leftOff: leftKind === 'offTarget',
      rightOn: rightKind === 'onTarget',
      rightOff: rightKind === 'offTarget',
    },
    hitLeft: readHit(leftKind, (bits(byte(7), 6, 0) << 3) | bits(byte(8), 7, 5)),
    hitRight: readHit(rightKind, (bits(byte(8), 2, 0) << 7) | bits(byte(9), 7, 1)),
    hideExtraHits: isSet(byte(6), 6),
    clockMs,
    clockRunning: isSet(byte(2), 2),
    clockExpired: isSet(byte(2), 5),
    breakMs: onBreak ? clockMs : null,
    priority,
    priorityMs: priority && !onBreak ? clockMs : null,
    passivityMs: Math.min(byte(4), MAX_PASSIVITY_S) * 1000 || null,
    cardsLeft: readCards(bits(byte(12), 3, 0)),
    cardsRight: readCards(bits(byte(12), 7, 4)),
    shortLeft: isSet(byte(5), 5),
    shortRight: isSet(byte(5), 4),
    faultLeft: isSet(byte(5), 3),
    faultRight: isSet(byte(5), 2),
    triangle: priority ?? SCORED_LAST[bits(byte(10), 7, 7) | (bits(byte(11), 7, 7) << 1)],
    sleeping: isSet(byte(0), 0),
  }
}
