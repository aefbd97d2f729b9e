import * as fc from 'fast-check'
import { formatScore } from '../../src/boxes'
import { unpackState } from '../../src/recordings/timeline/storedState'
import { DARK, OFF, ON, createReading, rowsOf, score, timelineOf } from '../support/timelines'

function spell(stops) {
  return stops.map(({ tMs, touches, score }) =>
    [tMs, ...touches.map(({ side, kind }) => `${side} ${kind}`), formatScore(score)].join(' '),
  )
}

describe('writing', () => {
  test('dates each light back by its own age, and the rest of the packet by its arrival', () => {
    const timeline = timelineOf(
      [0, {}],
      [5000, { hitLeft: { ...ON, ms: 300 }, hitRight: { ...OFF, ms: 420 }, leftScore: 1 }],
    )
    expect(timeline.boutAt(4579).lights.rightOff).toBe(false)
    expect(timeline.boutAt(4580).lights).toMatchObject({ leftOn: false, rightOff: true })
    expect(timeline.boutAt(4700)).toMatchObject({ lights: { leftOn: true }, leftScore: 0 })
    expect(timeline.boutAt(5000).leftScore).toBe(1)
  })

  test('holds the loss and return of the signal', () => {
    const timeline = timelineOf([0, score(1, 1)], [4000, null], [9000, score(2, 1)])
    expect([3999, 4000, 9000].map((ms) => timeline.boutAt(ms)?.leftScore)).toEqual([
      1,
      undefined,
      2,
    ])
    expect(spell(timeline.touchStops)).toEqual(['9000 left point 2–1'])
  })

  test('keeps a light on time while the clock fills every row', () => {
    const ticks = Array.from({ length: 90 }, (_, tick) => [
      tick * 100,
      { clockMs: 9900 - tick * 100 },
    ])
    ticks.splice(
      51,
      0,
      [5037, { hitLeft: { ...ON, ms: 12 } }],
      [5061, { hitRight: { ...ON, ms: 9 } }],
    )
    const [{ touches }] = timelineOf(...ticks).touchStops
    expect(touches.map(({ tMs }) => tMs)).toEqual([5025, 5052])
  })

  test('never passes ten rows a second, and never drops a light, a score or the last state', () => {
    const change = fc.oneof(
      { weight: 6, arbitrary: fc.record({ clockMs: fc.nat(99).map((tenths) => tenths * 100) }) },
      fc.record({
        hitLeft: fc.option(fc.record({ kind: fc.constant('onTarget'), ms: fc.nat(999) }), {
          freq: 2,
        }),
      }),
      fc.record({ rightScore: fc.nat(9) }),
    )
    const steps = fc.array(fc.tuple(fc.nat(150), change), {
      minLength: 1,
      maxLength: 150,
      size: 'max',
    })
    const runsOf = (values) => values.filter((value, index) => value !== values[index - 1])

    fc.assert(
      fc.property(steps, (gaps) => {
        let at = 0
        const state = {}
        const sent = gaps.map(([, changes]) => createReading(Object.assign(state, changes)))
        const rows = rowsOf(gaps.map(([gapMs, changes]) => [(at += gapMs), changes]))
        const stored = rows.map(([, , json]) => unpackState(json))

        expect(rows.every(([tMs], index) => tMs >= (rows[index - 1]?.[0] ?? 0))).toBe(true)
        expect(rows.slice(10).every(([tMs], index) => tMs - rows[index][0] >= 1000)).toBe(true)
        expect(stored.at(-1)).toMatchObject(sent.at(-1))
        for (const read of [(bout) => bout.lights.leftOn, (bout) => bout.rightScore]) {
          expect(runsOf(stored.map(read))).toEqual(runsOf(sent.map(read)))
        }
      }),
    )
  })
})

// prettier-ignore
describe('reading', () => {
  test.each([
    ['a light, then its point', [[3000, { hitLeft: ON }], [5000, score(1, 0)]], ['3000 left onTarget 0–0', '5000 left point 1–0']],
    ['events under a second apart', [[3000, { hitLeft: ON }], [3999, score(1, 0)]], ['3000 left onTarget 1–0']],
    ['events a second apart', [[3000, { hitLeft: OFF }], [4000, score(1, 0)]], ['3000 left offTarget 0–0', '4000 left point 1–0']],
    ['lights on both sides', [[3000, { hitLeft: ON }], [3200, { hitRight: OFF }]], ['3000 left onTarget right offTarget 0–0']],
    ['a late hit and a card', [[3000, { hitLeft: { kind: 'late' }, cardsLeft: { yellow: true } }]], []],
    ['a point taken back', [[3000, score(0, 1)], [6000, score(0, 0)]], ['3000 right point 0–1', '6000 right correction 0–0']],
  ])('touch stops for %s', (name, script, expected) => {
    expect(spell(timelineOf([0, {}], ...script).touchStops)).toEqual(expected)
  })

  test('a light that was already on at the start is no touch', () => {
    expect(timelineOf([0, { hitLeft: ON }], [900, DARK]).touchStops).toEqual([])
  })

  test.each([
    ['a point after its light', [[3000, { hitLeft: ON }], [5000, DARK], [7000, score(1, 0)]], ['3000 left onTarget 1–0']],
    ['lights with no point', [[3000, { hitLeft: ON, hitRight: OFF }], [5000, DARK]], []],
    ['a point with no light', [[3000, { hitLeft: OFF }], [7000, score(1, 0)]], ['7000 left point 1–0']],
    ['a second point after one light', [[3000, { hitLeft: ON }], [5000, score(1, 0)], [9000, score(2, 0)]], ['3000 left onTarget 1–0', '9000 left point 2–0']],
    ['a card after a lost exchange', [[3000, { hitLeft: ON, hitRight: ON }], [5000, score(1, 0)], [9000, score(1, 1)]], ['3000 left onTarget 1–0', '9000 right point 1–1']],
    ['a card after the fencing went on', [[3000, { hitLeft: ON }], [5000, DARK], [15_000, { clockMs: 171_000, leftScore: 1 }]], ['15000 left point 1–0']],
    ['an épée double entered one by one', [[3000, { weapon: 'epee' }], [3001, { hitLeft: ON, hitRight: ON }], [5000, score(1, 0)], [7000, score(1, 1)]], ['3001 left onTarget right onTarget 1–1']],
    ['a point taken back', [[3000, { hitLeft: ON }], [5000, score(1, 0)], [8000, score(0, 0)]], []],
    ['a point given to the wrong side', [[3000, { hitLeft: ON, hitRight: ON }], [5000, score(1, 0)], [7000, score(1, 1)], [9000, score(0, 1)]], ['3000 right onTarget 0–1']],
    ['an off-target light between a light and its point', [[10_000, { hitLeft: ON }], [12_000, DARK], [15_500, { hitRight: OFF }], [16_500, score(1, 0)]], ['10000 left onTarget 1–0']],
    ['a first point that equals the cleared score', [[3000, { leftScore: 1, clockMs: 0 }], [5000, { leftScore: 0, clockMs: 180_000 }], [9000, { hitLeft: ON }], [11_000, score(1, 0)]], ['3000 left point 1–0', '9000 left onTarget 1–0']],
    ['a clear and its undoing', [[3000, score(1, 0)], [5000, score(2, 0)], [7000, score(0, 0)], [9000, score(2, 0)]], ['3000 left point 1–0', '5000 left point 2–0']],
  ])('point stops for %s', (name, script, expected) => {
    expect(spell(timelineOf([0, {}], ...script).pointStops)).toEqual(expected)
  })

  test.each([
    ['a plain bout', '3-3 4-3 5-3', '5–3'],
    ['a clear before Stop', '3-3 4-3 5-3 0-0', '5–3'],
    ['a clear that is undone', '3-3 4-3 0-0 4-3 4-4 4-5', '4–5'],
    ['a clear that is undone and made again', '4-3 5-3 0-0 5-3 0-0', '5–3'],
    ['the previous score at the start', '15-12 0-0 1-0 1-1', '1–1'],
    ['the previous score, and a clear at the end', '15-12 0-0 1-0 2-0 0-0', '2–0'],
    ['the previous score, and then no point', '15-12 0-0', '0–0'],
    ['the start of the next bout', '3-3 4-3 5-3 0-0 0-1', '5–3'],
    ['weapons tested after the clear', '4-3 5-3 0-0 1-0 1-1 0-0', '5–3'],
    ['the only point taken back', '0-0 1-0 0-0', '0–0'],
    ['the last point taken back', '3-3 4-3 5-3 4-3', '4–3'],
    ['no change at all', '7-5', '7–5'],
  ])('the final score with %s', (name, scores, expected) => {
    const script = scores.split(' ').map((pair, index) => [index * 5000, score(...pair.split('-').map(Number))])
    expect(formatScore(timelineOf(...script).result)).toBe(expected)
  })

  test('a bout filmed after its last point keeps its score through the clear', () => {
    const { result } = timelineOf([0, { ...score(12, 11), clockMs: 2000 }], [1000, { clockMs: 1000 }], [2000, { clockMs: 0 }], [9000, score(0, 0)])
    expect(formatScore(result)).toBe('12–11')
  })

  test('a bout won 1–0 on time keeps its score through the clear', () => {
    const { result } = timelineOf([0, {}], [5000, { leftScore: 1, clockMs: 0 }], [9000, { leftScore: 0, clockMs: 180_000 }])
    expect(formatScore(result)).toBe('1–0')
  })
})
