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

/** The lamp that came on between two states, if any. */
export function getRisenLight(before, after, side) {
  const light = getLight(after, side)
  return light === getLight(before, side) ? null : light
}

/** Whose score differs: 'left', 'right', 'both' or null. */
export function getChangedScoreSide(before, after) {
  const right = before.rightScore !== after.rightScore
  if (before.leftScore !== after.leftScore) return right ? 'both' : 'left'
  return right ? 'right' : null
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

/** Whether the referee reset the box, as opposed to taking back the only point. */
export function isCleared(before, after) {
  if (getTotalScore(after) > 0 || getTotalScore(before) === 0) return false
  return getTopScore(before) > 1 || after.clockMs > before.clockMs || after.period < before.period
}
