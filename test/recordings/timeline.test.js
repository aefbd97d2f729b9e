import { createScriptedRows } from '../../dev/hall/sampleTimeline'
import { formatScore } from '../../src/boxes'
import i18n, { describeCall, describeSection, describeTouches } from '../../src/i18n'
import { findCueSection, formatFinalScore } from '../../src/recordings'
import { getResultFields } from '../../src/recordings/saving'
import { parseScore } from '../support/feedHarness'
import { createTimeline, DARK, OFF, ON } from '../support/timelines'

const EPEE_RUNNING = { weapon: 'epee', clockRunning: true }
const HALT = { clockRunning: false }

/** Expands `[seconds, changes]` steps. A text is a score, and a light goes out after 2 s. */
function expandScript(steps) {
  return steps
    .flatMap(([seconds, changes]) => {
      const step = [
        Math.round(seconds * 1000),
        typeof changes === 'string' ? parseScore(changes) : changes,
      ]
      return changes?.hitLeft || changes?.hitRight ? [step, [step[0] + 1999, DARK]] : [step]
    })
    .sort(([a], [b]) => a - b)
}

const readScript = (steps) => createTimeline([0, {}], ...expandScript(steps))

// prettier-ignore
test.each([
  ['a light, then its point', [[3, { hitLeft: ON }], [5, '1-0']], ['3 Left on target 0–0', '5 Point left 1–0']],
  ['events under a second apart', [[3, { hitLeft: ON }], [3.999, '1-0']], ['3 Left on target 1–0']],
  ['events a second apart', [[3, { hitLeft: OFF }], [4, '1-0']], ['3 Left off target 0–0', '4 Point left 1–0']],
  ['lights on both sides', [[3, { hitLeft: ON }], [3.2, { hitRight: OFF }]], ['3 Left on target · Right off target 0–0']],
  ['a late hit and a card', [[3, { hitLeft: { kind: 'late' }, cardsLeft: { yellow: true } }]], []],
  ['a point taken back', [[3, '0-1'], [6, '0-0']], ['3 Point right 0–1', '6 Right score corrected 0–0']],
  ['points scored with no signal', [[3, null], [19, '3-0']], ['19 Scored with no signal 3–0']],
])('touch cues for %s', (name, steps, expected) => {
  const describeCue = (cue) => `${cue.tMs / 1000} ${describeTouches(i18n.t, cue)} ${formatScore(cue.score)}`
  expect(readScript(steps).touchCues.map(describeCue)).toEqual(expected)
})

test('a light that was already on at the start is no touch', () => {
  expect(createTimeline([0, { hitLeft: ON }], [900, DARK]).touchCues).toEqual([])
})

test("in the full list, a point knows its light's time", () => {
  const { touchCues } = readScript([
    [3, { hitLeft: ON }],
    [7, '1-0'],
  ])
  expect(touchCues.map(({ call }) => call.tMs)).toEqual([3000, 3000])
})

// prettier-ignore
test.each([
  ['a point after its light', [[3, { hitLeft: ON }], [7, '1-0']], ['3 One light · point left 1–0']],
  ['a tip test before the point', [[1, EPEE_RUNNING], [4, { ...HALT, hitLeft: ON }], [7.5, { hitLeft: ON }], [9.5, '1-0']], ['4 One light · point left 1–0']],
  ["a test of the opponent's weapon", [[1, EPEE_RUNNING], [15, { ...HALT, hitRight: ON }], [21, { hitLeft: ON }], [23, '0-1']], ['15 One light · point right 0–1']],
  ['the same with no clock', [[15, { hitRight: ON }], [21, { hitLeft: ON }], [23, '0-1']], ['15 One light · point right 0–1']],
  ['a double, a tip test and two points', [[1, EPEE_RUNNING], [39, { ...HALT, hitLeft: ON, hitRight: ON }], [42, { hitRight: ON }], [44, '1-0'], [45, '1-1']], ['39 Two lights · a point each 1–1']],
  ['a video appeal', [[1, { clockRunning: true }], [10, { ...HALT, hitLeft: ON, hitRight: ON }], [55, '0-1']], ['10 Two lights · point right 0–1']],
  ['a red card after lights that earned nothing', [[1, { weapon: 'sabre' }], [8, { hitLeft: ON, hitRight: ON }], [22, { cardsLeft: { red: true } }], [23, '0-1']], ['22 Red card · point right 0–1']],
  ['a touch and a red card in one halt', [[8, { hitRight: ON }], [12, { cardsLeft: { red: true } }], [14, '0-1'], [15, '0-2']], ['8 One light · point right 0–1', '12 Red card · point right 0–2']],
  ['a tip test between a red card and its point', [[1, EPEE_RUNNING], [18, HALT], [22, { cardsLeft: { red: true } }], [24, { hitRight: ON }], [26, '0-1']], ['22 Red card · point right 0–1']],
  ['a point entered before its red card', [[8, { hitLeft: ON, hitRight: ON }], [22, '0-1'], [23, { cardsLeft: { red: true } }]], ['23 Red card · point right 0–1']],
  ['a red card that an undone clear restores', [[1, { cardsLeft: { red: true } }], [2, '0-1'], [30, { hitRight: ON, clockMs: 150_000 }], [32, { rightScore: 0, cardsLeft: {}, clockMs: 180_000 }], [34, { rightScore: 1, cardsLeft: { red: true }, clockMs: 150_000 }], [36, '0-2']], ['1 Red card · point right 0–1', '30 One light · point right 0–2']],
  ['a point entered during the break', [[10, { hitLeft: ON, clockMs: 171_000 }], [12, { onBreak: true, clockMs: 60_000, clockRunning: true }], [22, { leftScore: 1, clockMs: 50_000 }]], ['10 One light · point left 1–0']],
  ['a clock put back during an appeal', [[10, { hitLeft: ON, clockMs: 100_000 }], [40, { clockMs: 106_000 }], [55, '1-0']], ['10 One light · point left 1–0']],
  ['a point entered in a short dropout', [[10, { hitLeft: ON }], [14, null], [15, '1-0']], ['10 One light · point left 1–0']],
  ['a point entered in a long dropout with the clock stopped', [[1, EPEE_RUNNING], [10, { ...HALT, hitLeft: ON }], [14, null], [40, '1-0']], ['10 One light · point left 1–0']],
  ['a point in a long dropout with no clock', [[10, { hitLeft: ON }], [14, null], [40, '1-0']], ['40 1 point with no signal 1–0']],
  ['scores moved to the other side', [[3, { hitLeft: ON }], [6, '1-0'], [13, { hitLeft: ON }], [16, '2-0'], [23, { hitLeft: ON }], [26, '3-0'], [30, '0-3']], ['3 One light · point left 1–0', '13 One light · point left 2–0', '23 One light · point left 3–0']],
  ['a point taken back after such a move', [[6, '1-0'], [16, '2-0'], [30, '0-2'], [33, '0-1']], ['6 No light · point left 1–0']],
  ['three points with no signal', [[3, null], [19, '2-1']], ['19 3 points with no signal 2–1']],
  ['lights with no point', [[3, { hitLeft: ON, hitRight: OFF }]], []],
  ['on and off target', [[3, { hitLeft: ON, hitRight: OFF }], [6, '1-0']], ['3 On and off target · point left 1–0']],
  ['a point with no valid light', [[3, { hitLeft: OFF }], [7, '1-0']], ['7 No light · point left 1–0']],
  ['a second point after one light', [[3, { hitLeft: ON }], [5, '1-0'], [9, '2-0']], ['3 One light · point left 1–0', '9 No light · point left 2–0']],
  ['a point after a lost exchange', [[3, { hitLeft: ON, hitRight: ON }], [5, '1-0'], [9, '1-1']], ['3 Two lights · point left 1–0', '9 No light · point right 1–1']],
  ['a point after the fencing went on', [[3, { hitLeft: ON }], [15, { clockMs: 171_000, leftScore: 1 }]], ['15 No light · point left 1–0']],
  ['a point taken back', [[3, { hitLeft: ON }], [5, '1-0'], [8, '0-0']], []],
  ['a point given to the wrong side', [[3, { hitLeft: ON, hitRight: ON }], [5, '1-0'], [7, '1-1'], [9, '0-1']], ['3 Two lights · point right 0–1']],
  ['a first point that equals the cleared score', [[3, { leftScore: 1, clockMs: 0 }], [5, { leftScore: 0, clockMs: 180_000 }], [9, { hitLeft: ON }], [11, '1-0']], ['3 No light · point left 1–0', '9 One light · point left 1–0']],
  ['a clear and its undoing', [[3, '1-0'], [5, '2-0'], [7, '0-0'], [9, '2-0']], ['3 No light · point left 1–0', '5 No light · point left 2–0']],
  ['a score counted down', [[3, '1-0'], [5, '2-0'], [7, '1-0'], [9, '0-0']], ['3 No light · point left 1–0', '5 No light · point left 2–0']],
])('point cues for %s', (name, steps, expected) => {
  const describeCue = (cue) => `${cue.tMs / 1000} ${describeCall(i18n.t, cue.call)} ${formatScore(cue.score)}`
  expect(readScript(steps).pointCues.map(describeCue)).toEqual(expected)
})

function getResult(script) {
  const fields = getResultFields(createScriptedRows(script))
  return formatFinalScore(fields) + (fields.isScorePartial ? '?' : '')
}

test.each([
  ['a plain bout', '3-3 4-3 5-3', '5–3'],
  ['a clear before Stop', '3-3 4-3 5-3 0-0', '5–3'],
  ['a clear that is undone', '3-3 4-3 0-0 4-3 4-4 4-5', '4–5'],
  ['a clear that is undone and made again', '4-3 5-3 0-0 5-3 0-0', '5–3'],
  ['an undo and a point in a dropout', '0-1 1-1 2-1 3-1 0-0 gap 4-1 5-1', '5–1'],
  ['the previous score at the start', '15-12 0-0 1-0 1-1', '1–1'],
  ['the previous score, and a clear at the end', '15-12 0-0 1-0 2-0 0-0', '2–0'],
  ["the previous bout's last point", '14-12 15-12 0-0 1-0 2-0 2-1 3-1 4-1', '4–1'],
  ['a start after the last point', '5-3 0-0', '5–3'],
  ['a score counted down', '5-3 4-3 3-3 2-3 1-3 0-3 0-2 0-1 0-0', '5–3'],
  ['Stop while the score is counted down', '4-3 5-3 4-3 3-3 2-3', '5–3'],
  ['Stop after one side is zeroed', '4-3 5-3 0-3', '5–3'],
  ['each side zeroed in turn', '4-3 5-3 0-3 0-0', '5–3'],
  ["the next pair's first point", '4-4 5-4 0-0 0-1', '5–4'],
  ["the next pair's first double", '14-14 15-14 0-0 1-1', '15–14'],
  ['weapons tested after the clear', '4-3 5-3 0-0 1-0 1-1 0-0', '5–3'],
  ['the only point taken back', '0-0 1-0 0-0', '0–0'],
  ['the last point taken back', '3-3 4-3 5-3 4-3', '4–3'],
  ['one point too many, taken back before the clear', '4-3 5-3 6-3 5-3 0-0', '5–3'],
  ['an end that fell in a gap', '12-12 13-12 gap 0-0', '13–12?'],
  ['no change at all', '7-5', '7–5'],
])('the final score with %s', (name, scores, expected) => {
  const script = scores
    .split(' ')
    .map((score, index) => [index * 5000, score === 'gap' ? null : parseScore(score)])
  expect(getResult(script)).toBe(expected)
})

// prettier-ignore
test.each([
  ['a win by 1–0 on time, then a clear', [[0, {}], [5, { leftScore: 1, clockMs: 0 }], [9, { leftScore: 0, clockMs: 180_000 }]], '1–0'],
  ['an undo and a point in a 16 s dropout', [[0, '0-3'], [10, '1-3'], [20, '2-3'], [30, '3-3'], [40, '4-3'], [50, '0-0'], [51, null], [67, '4-4'], [90, '4-5']], '4–5'],
  ["a clear and the next pair's points in a dropout", [[0, { leftScore: 3, isPool: true }], [10, '4-0'], [20, { leftScore: 5, clockMs: 60_000 }], [25, null], [120, { leftScore: 1, rightScore: 2, clockMs: 150_000 }]], '5–0'],
  ["an unentered last touch, then the next pair's point", [[0, '4-4'], [1, EPEE_RUNNING], [40, { ...HALT, hitLeft: ON }], [48, '0-0'], [70, '0-1']], '4–4'],
])('the final score after %s', (name, steps, expected) => {
  expect(getResult(expandScript(steps))).toBe(expected)
})

// prettier-ignore
test.each([
  ['one bout', [[3, '1-0'], [5, { period: 2 }], [9, '2-0'], [12, { leftScore: 0, period: 1 }]], ['Period 1', 'Period 2', 'Period 2']],
  ['two bouts', [[3, '1-0'], [5, '2-0'], [7, '0-0'], [9, { rightScore: 1, isPool: true }]], ['Bout 1 · Period 1', 'Bout 1 · Period 1', 'Bout 1 · Period 1', 'Bout 2 · Pool']],
])('the headings of the cues in %s', (name, steps, expected) => {
  const { touchCues, sections } = readScript(steps)
  expect(touchCues.map((cue) => describeSection(i18n.t, findCueSection(sections, cue)))).toEqual(expected)
})
