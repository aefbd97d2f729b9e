import { hasBoutStarted } from '../../boxes'
import { findLastIndexAt } from './rows'

/**
 * One period of one bout. `boutNumber` is null if the recording has a single bout.
 *
 * @typedef {{ tMs: number, boutNumber: ?number, period: number, isPool: boolean }} Section
 */

/** @returns {Section[]} The first starts at 0. */
export function findSections(events, segments) {
  const startedSegments = segments.filter(hasBoutStarted)
  const bouts = startedSegments.length > 0 ? startedSegments : segments.slice(0, 1)
  const periodEvents = events.filter(({ type }) => type === 'period')

  return bouts.flatMap((segment, index) => {
    const { startMs, startPeriod, bout } = segment
    const endMs = segments[segments.indexOf(segment) + 1]?.startMs ?? Infinity
    const createSection = (tMs, period) => ({
      tMs,
      boutNumber: bouts.length > 1 ? index + 1 : null,
      period,
      isPool: bout.isPool,
    })
    const laterSections = periodEvents
      .filter(({ timestampMs }) => timestampMs > startMs && timestampMs < endMs)
      .map((event) => createSection(event.timestampMs, event.bout.period))
    return [createSection(index === 0 ? 0 : startMs, startPeriod), ...laterSections]
  })
}

/** Returns the section of `cue`. A clear belongs to the bout that it ends. */
export function findCueSection(sections, cue) {
  return sections[Math.max(findLastIndexAt(sections, cue.tMs - 1), 0)]
}
