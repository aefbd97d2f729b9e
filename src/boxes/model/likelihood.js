// A rough statistical model of how a box's display evolves. Address matching compares its values,
// so only their ratios matter.
import { MINUTE, SECOND } from '../../time'
import { getChangedScoreSide, getClockPhase, getScoreGain, getTopScore, SIDES } from '../bout'
import { mayBeFinished } from './result'
import { createSegment } from './segment'

const PERIOD_MS = 3 * MINUTE
const MEAN_MS_UNTIL_CLEAR = 20 * SECOND
const MEAN_MS_PER_FENCER_POINT = { foil: 40 * SECOND, epee: 40 * SECOND, sabre: 22 * SECOND }
// A point whose light came before the interval can be entered during it.
const MEAN_PENDING_POINTS = 0.1
const POINTS_BETWEEN_TARGETS = 5
const MIN_CHANGEOVER_MS = 25 * SECOND
const MAX_PACE_FACTOR = 5
const EXCESS_ACTION_PROBABILITY = 0.1
const REMOVED_POINT_PROBABILITY = 0.003
const STOPPED_CLOCK_PROBABILITY = 0.3
const ADJUSTED_CLOCK_PROBABILITY = 0.02
const NEW_PHASE_PROBABILITY = 0.3
const EARLY_CLEAR_PROBABILITY = 0.005
const ARBITRARY_CHANGE_RATIO = 1e-5
const WEAPON_CHANGE_RATIO = 1e-5

const CLEARED_BOUT = {
  leftScore: 0,
  rightScore: 0,
  period: 1,
  clockMs: PERIOD_MS,
  breakMs: null,
  priority: null,
}

/** A geometric distribution, because its long tail tolerates runs of quick points. */
function getGainProbability(gain, meanGain) {
  if (gain < 0) return REMOVED_POINT_PROBABILITY ** -gain
  return (meanGain / (1 + meanGain)) ** gain / (1 + meanGain)
}

function getClockProbability(previousBout, nextBout, elapsedMs) {
  const anyValueProbability = SECOND / PERIOD_MS
  const isNewPhase =
    nextBout.period > previousBout.period || getClockPhase(nextBout) !== getClockPhase(previousBout)
  if (isNewPhase) return NEW_PHASE_PROBABILITY * anyValueProbability

  const runMs = previousBout.clockMs - nextBout.clockMs
  const maxRunMs = Math.min(elapsedMs, previousBout.clockMs) + SECOND
  const isAdjusted = runMs < 0 || runMs > maxRunMs || nextBout.period < previousBout.period
  if (isAdjusted) return ADJUSTED_CLOCK_PROBABILITY * anyValueProbability
  const runProbability = ((1 - STOPPED_CLOCK_PROBABILITY) * SECOND) / maxRunMs
  const hasStayedStopped = runMs === 0 && !previousBout.clockRunning
  return runProbability + (hasStayedStopped ? STOPPED_CLOCK_PROBABILITY : 0)
}

function getContinuationProbability(previousBout, nextBout, elapsedMs) {
  const gains = SIDES.map((side) => getScoreGain(previousBout, nextBout, side))
  const typicalGain = elapsedMs / MEAN_MS_PER_FENCER_POINT[nextBout.weapon]
  const [left, right] = gains.map((gain) =>
    getGainProbability(gain, MEAN_PENDING_POINTS + typicalGain),
  )
  // An épée double gives two points in one action.
  const actionCount = nextBout.weapon === 'epee' ? Math.max(...gains) : gains[0] + gains[1]
  const excessActionCount = Math.max(actionCount - 1 - typicalGain * MAX_PACE_FACTOR, 0)
  const pace = EXCESS_ACTION_PROBABILITY ** excessActionCount
  return left * right * pace * getClockProbability(previousBout, nextBout, elapsedMs)
}

/** A bout is cleared soon after it reaches a usual target, which is a multiple of five. */
function getClearProbability(bout, elapsedMs) {
  const isAtTarget = mayBeFinished(createSegment(bout, 0))
  const missingPointCount = isAtTarget
    ? 0
    : POINTS_BETWEEN_TARGETS - (getTopScore(bout) % POINTS_BETWEEN_TARGETS)
  const meanDelayMs =
    MEAN_MS_UNTIL_CLEAR + missingPointCount * MEAN_MS_PER_FENCER_POINT[bout.weapon]
  const hazard = (elapsedMs / meanDelayMs) ** (1 + missingPointCount / 2)
  return EARLY_CLEAR_PROBABILITY + (1 - 2 * EARLY_CLEAR_PROBABILITY) * (hazard / (1 + hazard))
}

/**
 * Returns how many times likelier `nextBout` is on the box that showed `previousBout`, `elapsedMs`
 * earlier, than on an unrelated box.
 */
export function getBoutLikelihoodRatio(previousBout, nextBout, elapsedMs) {
  if (previousBout.weapon !== nextBout.weapon) return WEAPON_CHANGE_RATIO
  const clearProbability = getClearProbability(previousBout, elapsedMs)
  const newBoutMs = Math.min(Math.max(elapsedMs - MIN_CHANGEOVER_MS, elapsedMs / 2), PERIOD_MS)
  const sameBout = getContinuationProbability(previousBout, nextBout, elapsedMs)
  const newBout = getContinuationProbability(CLEARED_BOUT, nextBout, newBoutMs)
  const unrelatedBout = getContinuationProbability(CLEARED_BOUT, nextBout, PERIOD_MS)
  const probability = (1 - clearProbability) * sameBout + clearProbability * newBout
  return probability / unrelatedBout + ARBITRARY_CHANGE_RATIO
}

/** True if nothing but `elapsedMs` of time separates the two readings. */
export function isSameBout(previousBout, nextBout, elapsedMs) {
  return (
    previousBout.weapon === nextBout.weapon &&
    previousBout.period === nextBout.period &&
    !getChangedScoreSide(previousBout, nextBout) &&
    Math.abs(previousBout.clockMs - nextBout.clockMs) <=
      (previousBout.clockRunning || nextBout.clockRunning ? Math.abs(elapsedMs) + SECOND : 0)
  )
}
