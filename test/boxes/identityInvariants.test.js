import * as fc from 'fast-check'
import { getGroupName, isInRange } from '../../src/boxes'
import { MINUTE } from '../../src/time'
import { createFeedHarness } from '../support/feedHarness'

const SERIAL_NUMBERS = [1, 2, 3]

function listLiveIds({ listedIds, views }) {
  return listedIds.filter((boxId) => isInRange(views[boxId]?.presence))
}

function findShownId(harness, box) {
  return listLiveIds(harness).find((id) => harness.views[id].bout.hitLeft.ms === box.hitLeft.ms)
}

const ACTIONS = {
  rotateAddress: (harness, box) => (box.address += '+'),
  changeStrip: (harness, box) => (box.name = box.name === 'SkF:1' ? 'SkF:2' : 'SkF:1'),
  togglePower: (harness, box) => (box.isOff = !box.isOff),
  addPoint: (harness, box) => box.leftScore++,
  lockPhone: (harness) => harness.lockPhone(20 * MINUTE),

  addLabel(harness, box, labels) {
    const boxId = findShownId(harness, box)
    if (!boxId || harness.profiles[boxId] || harness.unconfirmedIds.includes(boxId)) return
    labels.push(`label ${labels.length}`)
    harness.setLabel(boxId, labels.at(-1))
  },

  chooseBout(harness, box) {
    const shownId = findShownId(harness, box)
    const isTwin = (id) => shownId && getGroupName(id) === getGroupName(shownId)
    const isInDoubt = (id) =>
      harness.unconfirmedIds.includes(id) || !listLiveIds(harness).includes(id)
    const boxId = Object.keys(harness.profiles).filter(isTwin).find(isInDoubt)
    if (boxId) harness.feed.confirmBox(boxId, shownId)
  },
}

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    boxIndex: fc.nat(SERIAL_NUMBERS.length - 1),
    durationMs: fc.constantFrom(0, 100, 600, 1500, 3500, 17_000),
  }),
  { minLength: 5, maxLength: 25 },
)

/** Runs `steps`, and then switches every box on for 20 seconds. */
function runSteps(steps) {
  jest.clearAllTimers()
  const harness = createFeedHarness()
  const labels = []
  // Matching ignores late hits, so one carries the serial number to the view.
  const boxes = SERIAL_NUMBERS.map((ms) => ({
    address: `A${ms}`,
    name: 'SkF:1',
    leftScore: 0,
    hitLeft: { kind: 'late', ms },
  }))
  harness.advertise(2000, ...boxes)
  for (const { action, boxIndex, durationMs } of steps) {
    ACTIONS[action](harness, boxes[boxIndex], labels)
    harness.advertise(durationMs, ...boxes.filter(({ isOff }) => !isOff))
  }
  harness.advertise(20_000, ...boxes)
  return { harness, labels }
}

function assertAfterAnySteps(assertOutcome) {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => assertOutcome(runSteps(steps))),
    { numRuns: 150 },
  )
}

test('every live box is shown exactly once', () => {
  assertAfterAnySteps(({ harness }) => {
    const serialNumbers = listLiveIds(harness).map((id) => harness.views[id].bout.hitLeft.ms)
    expect(serialNumbers.sort()).toEqual(SERIAL_NUMBERS)
  })
})

test('no label is ever lost', () => {
  assertAfterAnySteps(({ harness, labels }) => {
    const storedLabels = Object.values(harness.profiles).map(({ stripLabel }) => stripLabel)
    expect(storedLabels.sort()).toEqual(labels)
  })
})
