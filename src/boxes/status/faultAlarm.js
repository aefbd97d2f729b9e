import { MINUTE, SECOND } from '../../time'
import { FIELDS, getClockPhase, getTopScore, isTimeUp } from '../bout'
import { getTargetScore, isBoutFinished, mayBeFinished } from '../model/result'
import { hasBoutStarted } from '../model/segment'
import { LASTING_WIRING_MS } from './wiringMonitor'

const TEAM_TARGET_SCORE = 45
const MAX_INDIVIDUAL_SCORE = 15
const POINTS_PER_RELAY = 5
const EMPTY_STRIP_AFTER_MS = SECOND
const POSSIBLE_CHANGEOVER_MS = 30 * SECOND
const EXPECTED_CHANGEOVER_MS = 1.5 * MINUTE

function isRelayChange(bout, targetScore) {
  const topScore = getTopScore(bout)
  const isTeamMatch = targetScore === TEAM_TARGET_SCORE || topScore > MAX_INDIVIDUAL_SCORE
  return (
    isTeamMatch && topScore % POINTS_PER_RELAY === 0 && topScore >= POINTS_PER_RELAY * bout.period
  )
}

/** Referees often leave the last touch unentered. */
function addUnenteredPoint(segment, side) {
  const field = FIELDS[side].score
  return { ...segment, bout: { ...segment.bout, [field]: segment.bout[field] + 1 } }
}

/** Returns how long a one-sided fault can be a fencer unplugging, in this state of the bout. */
function getFaultToleranceMs({ segment, halt, chosenTargetScore }) {
  const { bout } = segment
  const targetScore = getTargetScore(bout, chosenTargetScore)
  if (!hasBoutStarted(segment) || isBoutFinished(segment, chosenTargetScore)) return Infinity
  if (getClockPhase(bout) === 'break') return EXPECTED_CHANGEOVER_MS
  if (bout.clockRunning) return LASTING_WIRING_MS
  if (halt.isChangeover || isTimeUp(bout) || isRelayChange(bout, targetScore))
    return EXPECTED_CHANGEOVER_MS

  const isOver = (candidate) =>
    targetScore === null ? mayBeFinished(candidate) : isBoutFinished(candidate, targetScore)
  const candidates = [
    segment,
    ...halt.unscoredSides.map((side) => addUnenteredPoint(segment, side)),
  ]
  return candidates.some(isOver) ? POSSIBLE_CHANGEOVER_MS : LASTING_WIRING_MS
}

/** True for a lasting short, or a one-sided fault that a change of fencers does not explain. */
export function hasWiringAlarm({ shortMs, faultMs, bothFaultsMs }, stripState) {
  if (shortMs > LASTING_WIRING_MS) return true
  if (faultMs <= LASTING_WIRING_MS || bothFaultsMs >= EMPTY_STRIP_AFTER_MS) return false
  return faultMs - stripState.halt.emptyStripMs > getFaultToleranceMs(stripState)
}
