/**
 * A box's state as it is drawn and stored: a Reading with timers in tenths, no hit ages, wiring
 * flags that outlast their flicker, and `highlight`. The functions here accept either shape.
 *
 * @typedef {import('./advert').Reading & { highlight: ?('left' | 'right' | 'both') }} Bout
 */

export const SIDES = ['left', 'right']

/** The names of each side's fields in a bout. `on` and `off` are inside `lights`. */
export const FIELDS = {
  left: {
    score: 'leftScore',
    on: 'leftOn',
    off: 'leftOff',
    hit: 'hitLeft',
    cards: 'cardsLeft',
    short: 'shortLeft',
    fault: 'faultLeft',
  },
  right: {
    score: 'rightScore',
    on: 'rightOn',
    off: 'rightOff',
    hit: 'hitRight',
    cards: 'cardsRight',
    short: 'shortRight',
    fault: 'faultRight',
  },
}

export function getOtherSide(side) {
  return side === 'left' ? 'right' : 'left'
}

/** Where a fencer stands in the picture: on the other side when filmed from across the strip. */
export function getDisplaySide(side, swapped) {
  return swapped ? getOtherSide(side) : side
}

/** Whether 'left', 'right', 'both' or null takes in this side. */
export function includesSide(sides, side) {
  return sides === side || sides === 'both'
}

/** The lamp that is lit on a side: 'onTarget', 'offTarget' or null. */
export function getLight({ lights }, side) {
  if (lights[FIELDS[side].on]) return 'onTarget'
  return lights[FIELDS[side].off] ? 'offTarget' : null
}

/** Whose score differs: 'left', 'right', 'both' or null. */
export function getChangedScoreSide(previousBout, nextBout) {
  const right = previousBout.rightScore !== nextBout.rightScore
  if (previousBout.leftScore !== nextBout.leftScore) return right ? 'both' : 'left'
  return right ? 'right' : null
}

export function getScore({ leftScore, rightScore }) {
  return { leftScore, rightScore }
}

/** Returns the points that `side` gained, or a negative number for points removed. */
export function getScoreGain(previousBout, nextBout, side) {
  return nextBout[FIELDS[side].score] - previousBout[FIELDS[side].score]
}

/** Returns 'left', 'right', or null for a tie. */
export function getLeader({ leftScore, rightScore }) {
  if (leftScore === rightScore) return null
  return leftScore > rightScore ? 'left' : 'right'
}

export function getTotalScore(bout) {
  return bout.leftScore + bout.rightScore
}

export function getTopScore(bout) {
  return Math.max(bout.leftScore, bout.rightScore)
}

export function formatScore({ leftScore, rightScore }, swapped = false) {
  return swapped ? `${rightScore}–${leftScore}` : `${leftScore}–${rightScore}`
}

/** Older firmware sends an expired clock as a break at zero. */
export function isTimeUp(bout) {
  return bout.clockExpired || bout.clockMs === 0
}

/** What the box's one clock is timing: 'break', 'priority' or 'period'. */
export function getClockPhase(bout) {
  if (bout.breakMs !== null && !isTimeUp(bout)) return 'break'
  return bout.priority ? 'priority' : 'period'
}
