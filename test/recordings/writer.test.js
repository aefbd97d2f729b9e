import * as fc from 'fast-check'
import { createScriptedRows, createSimulatedTimeline } from '../../dev/hall/sampleTimeline'
import { openTimeline, selectKeyRows } from '../../src/recordings'
import { unpackState } from '../../src/recordings/timeline/storedState'
import { createReading, createScore, createTimeline, OFF, ON } from '../support/timelines'

const getTouchTimes = ({ touchCues }, side) =>
  touchCues
    .flatMap(({ touches }) => touches)
    .filter((touch) => touch.side === side)
    .map(({ tMs }) => tMs)

test('each light is dated back by its own age, and the rest of its packet by its arrival', () => {
  const { getBoutAt } = createTimeline(
    [0, {}],
    [5000, { hitLeft: { ...ON, ms: 300 }, hitRight: { ...OFF, ms: 420 }, leftScore: 1 }],
  )
  expect(getBoutAt(4579).lights.rightOff).toBe(false)
  expect(getBoutAt(4580).lights).toMatchObject({ leftOn: false, rightOff: true })
  expect(getBoutAt(4700)).toMatchObject({ lights: { leftOn: true }, leftScore: 0 })
  expect(getBoutAt(5000).leftScore).toBe(1)
})

test('the loss and return of the signal are stored', () => {
  const { getBoutAt } = createTimeline(
    [0, createScore(1, 1)],
    [4000, null],
    [9000, createScore(2, 1)],
  )
  expect([3999, 4000, 9000].map((timeMs) => getBoutAt(timeMs)?.leftScore)).toEqual([
    1,
    undefined,
    2,
  ])
})

test('a light keeps its time while the clock fills every row', () => {
  const script = Array.from({ length: 90 }, (_, index) => [
    index * 100,
    { clockMs: 9900 - index * 100 },
  ])
  script.splice(
    51,
    0,
    [5037, { hitLeft: { ...ON, ms: 12 } }],
    [5061, { hitRight: { ...ON, ms: 9 } }],
  )
  expect(createTimeline(...script).touchCues[0].touches.map(({ tMs }) => tMs)).toEqual([5025, 5052])
})

// prettier-ignore
test.each([
  ['starts again from its cap', 999, 60, [2001, 5440]],
  ['starts again from its first packet', 40, 60, [2960, 5440]],
  ['has gone on to its cap', 40, 999, [2960]],
  ['is always 0, on old firmware', 0, 0, [3000]],
])('a lamp that is still lit after 2.5 s of lost packets, with an age that %s', (name, firstAgeMs, secondAgeMs, expected) => {
  const timeline = createTimeline([0, {}], [3000, { hitLeft: { ...ON, ms: firstAgeMs } }], [5500, { hitLeft: { ...ON, ms: secondAgeMs } }])
  expect(getTouchTimes(timeline, 'left')).toEqual(expected)
})

test.each([15_020, 35_800])(
  'a lamp that flips 20 times a second does not move a hit at %i ms',
  (hitMs) => {
    const flips = Array.from({ length: 600 }, (_, index) => [
      1000 + index * 50,
      { hitLeft: index % 2 ? null : OFF },
    ])
    const script = [[0, {}], ...flips, [hitMs, { hitRight: ON }]].sort(([a], [b]) => a - b)
    expect(getTouchTimes(createTimeline(...script), 'right')).toEqual([hitMs])
  },
)

describe('for any sequence of changes', () => {
  const tick = fc.record({ clockMs: fc.nat(99).map((tenths) => tenths * 100) })
  const light = fc.record({
    hitLeft: fc.option(fc.record({ kind: fc.constant('onTarget'), ms: fc.nat(999) }), { freq: 2 }),
  })
  const change = fc.oneof(
    { weight: 6, arbitrary: tick },
    light,
    fc.record({ rightScore: fc.nat(9) }),
  )

  /** `getMinIntervalMs(changes)` is added to the random interval before each change. */
  function assertForScripts(getMinIntervalMs, checkRows) {
    const steps = fc.array(fc.tuple(fc.nat(150), change), {
      minLength: 1,
      maxLength: 150,
      size: 'max',
    })
    fc.assert(
      fc.property(steps, (intervalsAndChanges) => {
        let timeMs = 0
        const state = {}
        const readings = intervalsAndChanges.map(([, changes]) =>
          createReading(Object.assign(state, changes)),
        )
        const rows = createScriptedRows(
          intervalsAndChanges.map(([intervalMs, changes]) => [
            (timeMs += intervalMs + getMinIntervalMs(changes)),
            changes,
          ]),
        )
        checkRows(
          rows,
          readings,
          rows.map(([, , json]) => unpackState(json)),
        )
      }),
    )
  }

  test('rows are in order, and never more than ten a second', () => {
    assertForScripts(
      () => 0,
      (rows) => {
        expect(rows.every(([tMs], index) => tMs >= (rows[index - 1]?.[0] ?? 0))).toBe(true)
        expect(rows.slice(10).every(([tMs], index) => tMs - rows[index][0] >= 1000)).toBe(true)
      },
    )
  })

  test('the last state is stored', () => {
    assertForScripts(
      () => 0,
      (rows, readings, bouts) => {
        const { clockMs, lights, rightScore } = readings.at(-1)
        expect(bouts.at(-1)).toMatchObject({ clockMs, lights, rightScore })
      },
    )
  })

  test('no score is dropped while lights and scores change at most five times a second', () => {
    const listRuns = (states) =>
      states
        .map(({ rightScore }) => rightScore)
        .filter((score, index, scores) => score !== scores[index - 1])
    assertForScripts(
      (changes) => ('clockMs' in changes ? 0 : 200),
      (rows, readings, bouts) => expect(listRuns(bouts)).toEqual(listRuns(readings)),
    )
  })
})

test.each(['foil', 'epee', 'sabre'])(
  'the key rows of a %s bout give the same cues as all its rows',
  (weapon) => {
    const { rows, durationMs } = createSimulatedTimeline({ weapon })
    const listCueTimes = (someRows) => {
      const { touchCues, pointCues } = openTimeline(someRows, { nudgeMs: 0, durationMs })
      return [touchCues, pointCues].map((cues) => cues.map(({ tMs }) => tMs))
    }
    expect(listCueTimes(selectKeyRows(rows))).toEqual(listCueTimes(rows))
    expect(listCueTimes(rows)[1].length).toBeGreaterThanOrEqual(15)
  },
)
