import { SECOND } from '../../time'
import { getScoreGain, SIDES } from '../bout'
import { classifyScoreChange, findBoardEvents, getFencedMs, mayHaveEvents } from './events'
import {
  applyScoreEvents,
  closeSegment,
  createSegment,
  isClearUndone,
  isCountdownComplete,
  undoCountdown,
  updateSegmentBout,
} from './segment'

/** A whole sabre bout can fit in a gap of this duration. */
export const LONG_GAP_MS = 45 * SECOND

/**
 * Turns one box's readings into events and bout segments. It reads no clock and does no I/O, so
 * live boxes and recordings share it. Only the last `maxSegmentCount` segments are kept.
 */
export function createBoutModel(maxSegmentCount = Infinity) {
  /** @type {import('./segment').BoutSegment[]} */
  const segments = []
  let previousTimestampMs = null
  let fencedMs = 0

  function getScoreEventType(bout, timestampMs, gapMs) {
    const segment = segments.at(-1)
    const type = classifyScoreChange(segment.bout, bout, gapMs > 0)
    if (!type) return null
    if (isClearUndone(segments.at(-2), segment, bout, gapMs)) return 'undoneClear'
    return isCountdownComplete(segment, bout, timestampMs) ? 'clear' : type
  }

  function applyScoreChange(bout, timestampMs, gapMs) {
    const type = getScoreEventType(bout, timestampMs, gapMs)
    if (!type) return []
    const segment = segments.at(-1)
    const isAfterGap = gapMs > 0
    const events = SIDES.map((side) => {
      const gain = getScoreGain(segment.bout, bout, side)
      return { type, timestampMs, fencedMs, bout, side, gain, isAfterGap }
    }).filter(({ gain }) => gain !== 0)

    if (type === 'clear') {
      segments.splice(
        -1,
        1,
        closeSegment(segment, timestampMs, isAfterGap),
        createSegment(bout, timestampMs),
      )
      if (segments.length > maxSegmentCount) segments.shift()
    } else if (type === 'undoneClear') {
      segments.pop()
      segments.at(-1).isEndObserved = true
    } else {
      applyScoreEvents(segment, events)
    }
    return events
  }

  /**
   * `gapMs` is the duration of the signal loss that ended with this reading, or 0.
   *
   * @returns {import('./events').BoutEvent[]}
   */
  function addReading(bout, timestampMs, gapMs = 0) {
    if (segments.length === 0) segments.push(createSegment(bout, timestampMs))
    const segment = segments.at(-1)
    const elapsedMs = timestampMs - (previousTimestampMs ?? timestampMs)
    previousTimestampMs = timestampMs
    fencedMs += getFencedMs(segment.bout, bout, elapsedMs)

    if (gapMs === 0 && !mayHaveEvents(segment.bout, bout, elapsedMs)) {
      updateSegmentBout(segment, bout)
      return []
    }

    const boardEvents = findBoardEvents(segment.bout, bout, elapsedMs)
    if (gapMs > 0) boardEvents.unshift({ type: 'gap' })
    if (gapMs >= LONG_GAP_MS && bout.clockMs !== segment.bout.clockMs)
      segment.lastBoutWithTimeLeft = null
    if (boardEvents.some(({ kind }) => kind === 'onTarget')) segment.hasOnTargetLight = true

    const scoreEvents = applyScoreChange(bout, timestampMs, gapMs)
    updateSegmentBout(segments.at(-1), bout)
    const areCardsOld = scoreEvents.some(({ type }) => type === 'undoneClear' || type === 'swap')
    return boardEvents
      .filter(({ type }) => type !== 'card' || !areCardsOld)
      .map((event) => ({ ...event, timestampMs, fencedMs, bout }))
      .concat(scoreEvents)
  }

  return { segments, addReading }
}

/** Returns the `events` and `segments` of `{ timestampMs, bout }` readings. A null bout is a gap. */
export function analyseReadings(timedReadings) {
  const model = createBoutModel()
  const events = []
  let gapStartMs = null
  for (const { timestampMs, bout } of timedReadings) {
    if (bout) {
      const isAfterGap = gapStartMs !== null && model.segments.length > 0
      const gapMs = isAfterGap ? Math.max(timestampMs - gapStartMs, 1) : 0
      events.push(...model.addReading(bout, timestampMs, gapMs))
      gapStartMs = null
    } else {
      gapStartMs ??= timestampMs
    }
  }
  const { segments } = model
  if (segments.length > 0) {
    const lastSegment = undoCountdown(segments.pop(), timedReadings.at(-1).timestampMs)
    segments.push({ ...lastSegment, isEndObserved: gapStartMs === null })
  }
  return { events, segments }
}
