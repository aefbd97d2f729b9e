import { stripTag } from '../../src/boxes'
import { listen } from '../support/listening'
import { score } from '../support/timelines'

const MID_BOUT = score(3, 2)
const EMPTY = { faultLeft: true, faultRight: true }
const ONE_UNPLUGGED = { faultLeft: true }

/** The tag after each `[seconds, state]` in turn. */
function tagAfter(steps, target = null) {
  const heard = listen()
  for (const [seconds, state] of steps) heard.during(seconds * 1000, state)
  const tag = stripTag(heard.views['SkF:1'], target)
  return tag && [tag.kind, tag.value].join(' ').trim()
}

// prettier-ignore
test.each([
  ['a lasting short', 'check', [[5.3, { ...MID_BOUT, shortRight: true }]]],
  ['a lasting fault on one side', 'check', [[1, MID_BOUT], [5.3, { ...MID_BOUT, ...ONE_UNPLUGGED }]]],
  ['a fault at 0–0 once the clock has run', 'check', [[1, { clockRunning: true }], [6, ONE_UNPLUGGED]]],
  ['a fault that holds up the bout for minutes', 'check', [[200, { ...MID_BOUT, ...ONE_UNPLUGGED }]]],
  ['a fault at 5–3 in a bout to 15', 'check', [[6, { ...score(5, 3), ...ONE_UNPLUGGED }]], 15],
  ['a lasting fault with a flicker on the other side', 'check', [[4, { ...MID_BOUT, ...ONE_UNPLUGGED }], [0.1, { ...MID_BOUT, ...EMPTY }], [1.5, { ...MID_BOUT, ...ONE_UNPLUGGED }]]],
  ['a lasting fault during a brief short', 'check', [[6, { ...MID_BOUT, ...ONE_UNPLUGGED }], [0.5, { ...MID_BOUT, ...ONE_UNPLUGGED, shortRight: true }]]],
  ['a lasting fault after the other fencer unplugs', null, [[6, { ...MID_BOUT, ...ONE_UNPLUGGED }], [1.5, { ...MID_BOUT, ...EMPTY }]]],
  ['a short of under 5 s', null, [[4.8, { ...MID_BOUT, shortLeft: true }]]],
  ['two shorts on purpose', null, [[3, { ...MID_BOUT, shortLeft: true }], [0.2, MID_BOUT], [3, { ...MID_BOUT, shortLeft: true }]]],
  ['a mended fault', null, [[6, { ...MID_BOUT, ...ONE_UNPLUGGED }], [0.3, MID_BOUT]]],
  ['an empty strip', null, [[20, { ...MID_BOUT, ...EMPTY }]]],
  ['plugging in before a bout', null, [[10, EMPTY], [20, ONE_UNPLUGGED]]],
  ['plugging in under an old score', null, [[10, { ...MID_BOUT, ...EMPTY }], [20, { ...MID_BOUT, ...ONE_UNPLUGGED }]]],
  ['unplugging after a bout, with no target', null, [[20, { ...score(15, 12), ...ONE_UNPLUGGED }]]],
  ['unplugging after a bout', 'finished', [[20, { ...score(15, 12), ...ONE_UNPLUGGED }]], 15],
  ['the target, with none chosen', null, [[1, score(15, 12)]]],
  ['a tie on the target', null, [[1, score(5, 5)]], 5],
  ['a priority minute', null, [[1, { ...score(4, 4), priority: 'left' }]]],
  ['a touch in the priority minute', 'finished', [[1, { ...score(3, 4), priority: 'left' }]]],
  ['the end of the priority minute', 'finished', [[1, { priority: 'left', clockMs: 0 }]]],
  ['a clock at zero', 'time', [[1, { ...MID_BOUT, clockMs: 0 }]]],
  ['a break at zero, from old firmware', 'time', [[1, { clockMs: 0, onBreak: true }]]],
  ['a halt of under two minutes', null, [[119, MID_BOUT]]],
  ['a bout left standing', 'idle 3', [[181, MID_BOUT]]],
  ['a bout that goes on again', null, [[181, MID_BOUT], [1, score(4, 2)]]],
  ['a box with no bout', null, [[181, {}]]],
  ['a cleared box', 'last 15–12', [[1, score(15, 12)], [300, {}], [1, { hitLeft: { kind: 'onTarget' } }]]],
  ['the next bout', null, [[1, score(15, 12)], [1, {}], [1, { clockRunning: true }]]],
  ['a first point taken back', null, [[1, score(1, 0)], [1, {}]]],
  ['a finished box that has gone to sleep', 'sleeping', [[1, { ...score(5, 1), sleeping: true }]], 5],
])('%s is tagged %s', (...[, expected, steps, target]) => {
  expect(tagAfter(steps, target)).toBe(expected)
})
