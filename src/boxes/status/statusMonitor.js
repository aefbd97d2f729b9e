import { MINUTE } from '../../time'
import { getClockPhase, getScore, getTotalScore, isTimeUp } from '../bout'
import { createBoutModel, LONG_GAP_MS } from '../model/boutModel'
import { isSameBout } from '../model/likelihood'
import { isBoutFinished } from '../model/result'
import { hasBoutStarted } from '../model/segment'
import { hasWiringAlarm } from './faultAlarm'
import { createWiringMonitor, LASTING_WIRING_MS } from './wiringMonitor'

/**
 * The one thing that an organizer should know about a strip that is in range and awake.
 *
 * @typedef {object} StripStatus
 * @property {'check' | 'finished' | 'break' | 'time' | 'last' | 'idle'} kind
 * @property {number} [idleMinutes] Set once the display has not changed for MIN_IDLE_MINUTES.
 * @property {{ leftScore: number, rightScore: number }} [score] The previous bout's result.
 */

const MIN_IDLE_MINUTES = 2

/** What has happened since the fencing last went on. */
function createHalt() {
  return { isChangeover: false, emptyStripMs: 0, unscoredSides: [] }
}

// An unplugged foil lights its white lamp with nobody fencing.
function isActivity({ type, kind }) {
  return type !== 'gap' && kind !== 'offTarget'
}

/** Derives one box's status from its bout model and its wiring. */
export function createStatusMonitor() {
  const model = createBoutModel(2)
  let wiring = createWiringMonitor()
  let halt = createHalt()
  let lastActivityMs = null
  let lastLongGapMs = -Infinity

  function updateHalt(reading, events, timestampMs) {
    const { faultMs, bothFaultsMs } = wiring.getDurations(timestampMs)
    const haveBothLeft =
      bothFaultsMs > LASTING_WIRING_MS && faultMs - bothFaultsMs <= LASTING_WIRING_MS
    if (haveBothLeft) halt.isChangeover = true
    halt.emptyStripMs = Math.max(halt.emptyStripMs, bothFaultsMs)
    for (const { type, kind, side } of events) {
      if (type === 'point' || type === 'clear') halt = createHalt()
      if (type === 'period') halt.isChangeover = true
      if (kind === 'onTarget' && !halt.unscoredSides.includes(side)) halt.unscoredSides.push(side)
    }
  }

  function addReading(reading, timestampMs, gapMs) {
    const previousReading = model.segments.at(-1)?.bout
    if (gapMs >= LONG_GAP_MS) lastLongGapMs = timestampMs
    if (gapMs > LASTING_WIRING_MS || reading.sleeping) wiring = createWiringMonitor()
    if (reading.sleeping && gapMs === 0) return

    const events = model.addReading(reading, timestampMs, gapMs)
    // Other bouts can be fenced and cleared in a long gap, and leave the same 0–0.
    const mayHaveBeenUsed = gapMs >= LONG_GAP_MS && getTotalScore(reading) === 0
    const isUnchanged =
      previousReading?.clockMs === reading.clockMs && isSameBout(previousReading, reading, 0)
    if (!isUnchanged || mayHaveBeenUsed || events.some(isActivity)) lastActivityMs = timestampMs
    const isFencing = reading.clockRunning && reading.breakMs === null
    if (isFencing) halt = createHalt()
    else updateHalt(reading, events, timestampMs)
    wiring.addReading(reading, timestampMs)
  }

  function findLastResult(chosenTargetScore) {
    const [previousSegment, segment] = model.segments
    if (!segment || hasBoutStarted(segment) || segment.startMs <= lastLongGapMs) return null
    const isKnown =
      previousSegment.isEndObserved || isBoutFinished(previousSegment, chosenTargetScore)
    return isKnown ? getScore(previousSegment.bout) : null
  }

  /** @returns {?StripStatus} */
  function getStatus(timestampMs, chosenTargetScore) {
    const segment = model.segments.at(-1)
    const minutes = Math.floor((timestampMs - lastActivityMs) / MINUTE)
    const idleMinutes = minutes >= MIN_IDLE_MINUTES ? minutes : undefined

    if (hasWiringAlarm(wiring.getDurations(timestampMs), { segment, halt, chosenTargetScore }))
      return { kind: 'check' }
    if (isBoutFinished(segment, chosenTargetScore)) return { kind: 'finished', idleMinutes }
    if (getClockPhase(segment.bout) === 'break') return { kind: 'break' }
    const score = findLastResult(chosenTargetScore)
    if (score) return { kind: 'last', idleMinutes, score }
    if (isTimeUp(segment.bout)) return { kind: 'time', idleMinutes }
    return idleMinutes ? { kind: 'idle', idleMinutes } : null
  }

  return { addReading, getStatus }
}
