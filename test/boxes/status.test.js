import { formatScore } from '../../src/boxes'
import { createFeedHarness } from '../support/feedHarness'

const MID_BOUT = { score: '3-2' }
const LEFT_FAULT = { ...MID_BOUT, faultLeft: true }
const BOTH_FAULTS = { ...LEFT_FAULT, faultRight: true }
const SHORT = { ...MID_BOUT, shortLeft: true }
const ON_TARGET = { kind: 'onTarget' }

/** Returns the status after each `[seconds, state]` in turn. A step with no state is silence. */
function getStatusAfter(steps, targetScore = null) {
  const harness = createFeedHarness({ getTargetScore: () => targetScore })
  for (const [seconds, ...state] of steps) harness.advertise(seconds * 1000, ...state)
  const { status } = harness.views['SkF:1']
  return (
    status &&
    [status.kind, status.score && formatScore(status.score), status.idleMinutes]
      .filter(Boolean)
      .join(' ')
  )
}

const repeatSteps = (count, ...steps) => Array(count).fill(steps).flat()

// prettier-ignore
describe.each(Object.entries({
  finishing: [
    ['the target reached', 'finished', [[1, { score: '15-12' }]], 15],
    ['a usual target, with none chosen', null, [[1, { score: '15-12' }]]],
    ['a pool bout at 5–3, with no target', 'finished', [[1, { score: '5-3', isPool: true }]]],
    ['a pool bout in a hall with a target of 15', 'finished', [[1, { score: '5-3', isPool: true }]], 15],
    ['a score past the target', null, [[1, { score: '12-9' }]], 5],
    ['the target with the clock running', null, [[1, { score: '5-3', clockRunning: true }]], 5],
    ['a tie on the target', null, [[1, { score: '5-5' }]], 5],
    ['time running out in period 3', 'finished', [[1, { score: '11-9', period: 3, clockMs: 900 }], [1, { score: '11-9', period: 3, clockMs: 0 }]], 15],
    ['the same on old firmware', 'finished', [[1, { score: '11-9', period: 3, clockMs: 900 }], [1, { score: '11-9', period: 3, clockMs: 0, onBreak: true }]], 15],
    ['time running out in period 2', 'time', [[1, { score: '11-9', period: 2, clockMs: 0 }]], 15],
    ['period 3 set while the clock still reads zero', 'time', [[1, { score: '11-9', period: 2 }], [1, { score: '11-9', period: 3, clockMs: 0 }]], 15],
    ['the break before period 3 running out', 'time', [[1, { score: '11-9', period: 3, onBreak: true }], [1, { score: '11-9', period: 3, clockMs: 0, onBreak: true }]], 15],
    ['priority drawn while the clock still reads zero', 'time', [[1, { score: '4-4' }], [1, { score: '4-4', clockMs: 0, priority: 'left' }]], 5],
    ['a priority minute', null, [[1, { score: '4-4', priority: 'left' }]]],
    ['a touch in the priority minute', 'finished', [[1, { score: '3-4', priority: 'left' }]]],
    ['the end of the priority minute', 'finished', [[1, { priority: 'left', clockMs: 900 }], [1, { priority: 'left', clockMs: 0 }]]],
    ['a break', 'break', [[1, { ...MID_BOUT, onBreak: true }]]],
  ],
  results: [
    ['a clear', 'last 15–12', [[1, { score: '15-12' }], [1, {}], [1, { hitLeft: ON_TARGET }]]],
    ['a clear during a gap', null, [[1, { score: '13-12' }], [16], [1, {}]], 15],
    ['a finished bout cleared during a gap', 'last 15–12', [[1, { score: '15-12' }], [16], [1, {}]], 15],
    ['a gap that could hold another bout', null, [[1, { score: '5-2' }], [1, {}], [90], [1, {}]]],
    ['an accidental +1 and −1', 'last 15–12', [[1, { score: '15-12' }], [1, {}], [1, { score: '1-0' }], [1, {}]]],
    ['a box that sleeps and wakes', 'last 15–12', [[1, { score: '15-12' }], [1, {}], [9, { sleeping: true, score: '0-45', clockRunning: true }], [1, {}]]],
    ['a score counted down', 'last 3–1', ['3-1', '2-1', '1-1', '0-1', '0-0'].map((score) => [1, { score }])],
    ['an undone clear', null, [[1, MID_BOUT], [1, {}], [1, MID_BOUT]]],
    ['the next bout', null, [[1, { score: '15-12' }], [1, {}], [1, { clockRunning: true }]]],
    ['a first point taken back', null, [[1, { score: '1-0' }], [1, {}]]],
  ],
  idling: [
    ['a halt of under two minutes', null, [[119, MID_BOUT]]],
    ['a bout left standing', 'idle 3', [[181, MID_BOUT]]],
    ['a bout that resumes', null, [[181, MID_BOUT], [1, { score: '4-2' }]]],
    ['an unused strip', 'idle 3', [[181, {}]]],
    ['a cleared strip', 'last 15–12 3', [[1, { score: '15-12' }], [181, {}]]],
    ['a finished strip', 'finished 3', [[181, { score: '15-12' }]], 15],
    ['0–0 on both sides of a long gap', null, [[1, {}], [600], [1, {}]]],
  ],
  wiring: [
    ['a lasting short', 'check', [[6, SHORT]]],
    ['a steady short at 0–0', 'check', [[6, { shortLeft: true }]]],
    ['a short past the target', 'check', [[6, { ...SHORT, score: '12-9' }]], 5],
    ['a short of under 5 s', null, [[4.8, SHORT]]],
    ['two shorts on purpose', null, [[3, SHORT], [0.2, MID_BOUT], [3, SHORT]]],
    ['bits that flicker in fencing', null, repeatSteps(100, [0.2, { ...SHORT, ...LEFT_FAULT }], [0.2, MID_BOUT])],
    ['a lasting fault on one side', 'check', [[6, LEFT_FAULT]]],
    ['a fault that holds up the bout for minutes', 'check', [[200, LEFT_FAULT]]],
    ['a fault that clears for 0.1 s every 4 s', 'check', repeatSteps(3, [4, LEFT_FAULT], [0.1, MID_BOUT])],
    ['a fault at 0–0 once the clock has run', 'check', [[1, { clockRunning: true }], [6, { faultLeft: true }]]],
    ['a fault at 5–3 in a bout to 15', 'check', [[6, { ...LEFT_FAULT, score: '5-3' }]], 15],
    ['a fault with a flicker on the other side', 'check', [[4, LEFT_FAULT], [0.1, BOTH_FAULTS], [2, LEFT_FAULT]]],
    ['a flagged fault while the other fencer is unplugged', null, [[6, LEFT_FAULT], [2, BOTH_FAULTS]]],
    ['a flagged fault after the other fencer plugs in again', 'check', [[6, LEFT_FAULT], [7, BOTH_FAULTS], [2, LEFT_FAULT]]],
    ['a mended fault', null, [[6, LEFT_FAULT], [2, MID_BOUT]]],
    ['29 s of fault at 10–7 with no target', null, [[29, { ...LEFT_FAULT, score: '10-7' }]]],
    ['31 s of fault at 10–7 with no target', 'check', [[31, { ...LEFT_FAULT, score: '10-7' }]]],
    ['unplugging at a relay change', null, [[7, { ...LEFT_FAULT, score: '20-17' }]], 45],
    ['a fault in mid-relay at a multiple of five', 'check', [[6, { ...LEFT_FAULT, score: '20-19', period: 5 }]], 45],
    ['unplugging in the break', 'break', [[7, { ...LEFT_FAULT, onBreak: true, clockRunning: true }]]],
    ['unplugging after a last touch that was not entered', null, [[1, { score: '4-2' }], [2, { score: '4-2', hitLeft: ON_TARGET }], [12, { ...LEFT_FAULT, score: '4-2' }]], 5],
    ['unplugging after a bout', 'finished', [[100, { ...LEFT_FAULT, score: '15-12' }]], 15],
    ['an empty strip', null, [[20, BOTH_FAULTS]]],
    ['plugging in before a bout', null, [[100, { faultLeft: true }]]],
    ['plugging in under an old score', null, [[10, BOTH_FAULTS], [20, LEFT_FAULT]]],
  ],
}))('%s', (group, cases) => {
  test.each(cases)('%s gives %s', (...[, expected, steps, targetScore]) => {
    expect(getStatusAfter(steps, targetScore)).toBe(expected)
  })
})

test('a score that changed while the phone was locked is not highlighted', () => {
  const harness = createFeedHarness()
  harness.advertise(1000, MID_BOUT)
  harness.lockPhone(60_000)
  harness.advertise(1000, { score: '4-2' })
  expect(harness.views['SkF:1'].bout).toMatchObject({ leftScore: 4, highlight: null })
})
