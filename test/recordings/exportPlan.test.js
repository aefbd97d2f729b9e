import { createScriptedRows } from '../../dev/hall/sampleTimeline'
import {
  createPlanBoutLookup,
  planClips,
  selectHighlightCues,
  selectPlanRows,
} from '../../src/recordings'
import { createScore, createTimeline, DARK, ON } from '../support/timelines'

// prettier-ignore
test.each([
  ['one touch', [10_000], [[6000, 12_000]]],
  ['touches at both ends of the video', [1000, 59_000], [[0, 3000], [55_000, 60_000]]],
  ['touches that overlap', [10_000, 15_000, 30_000], [[6000, 17_000], [26_000, 32_000]]],
])('the clips for %s', (name, times, expected) => {
  const { clips } = planClips(times.map((tMs) => ({ tMs })), 60_000)
  expect(clips.map(({ startMs, endMs }) => [startMs, endMs])).toEqual(expected)
})

test('a clip ends on the score that its light made, though the point was entered later', () => {
  const script = [
    [0, {}],
    [10_000, { hitLeft: ON }],
    [12_000, DARK],
    [40_000, createScore(1, 0)],
  ]
  const plan = planClips(createTimeline(...script).pointCues, 60_000)
  const getBoutAt = createPlanBoutLookup(
    selectPlanRows(createScriptedRows(script), plan, 0),
    plan,
    0,
  )
  expect([6000, 10_500, 11_900].map((timeMs) => getBoutAt(timeMs).leftScore)).toEqual([0, 0, 1])
})

test('points that came with no signal are not highlights', () => {
  const { pointCues } = createTimeline(
    [0, {}],
    [3000, null],
    [20_000, createScore(2, 0)],
    [30_000, createScore(3, 0)],
  )
  expect(selectHighlightCues(pointCues).map(({ tMs }) => tMs)).toEqual([30_000])
})
