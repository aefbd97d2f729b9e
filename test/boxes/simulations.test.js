import {
  simulateDistinctStrips,
  simulateThreeTwins,
  simulateTwoHalls,
} from '../support/identitySimulation'
import { simulateStatuses } from '../support/statusSimulation'

test('30 distinct strips keep their labels through sleep, with no question', () => {
  const counts = simulateDistinctStrips({ seed: 1, hours: 1 })
  expect(counts).toMatchObject({ wrong: 0, lost: 0, hasEverAsked: false })
  expect(counts.right).toBeGreaterThan(5)
})

test.each([10, 30, 60, 1200])(
  'three alike twins are silently wrong after at most 1%% of %i s gaps',
  (seconds) => {
    const { wrong, lost } = simulateThreeTwins({
      seed: 2,
      trialCount: 100,
      gapMs: seconds * 1000,
      areAlike: true,
    })
    expect(wrong + lost).toBeLessThanOrEqual(1)
  },
)

test('three twins are silently wrong after at most 1% of 30 s walks', () => {
  const options = { seed: 3, trialCount: 100, gapMs: 30_000, isWalking: true }
  expect(simulateThreeTwins(options).wrong).toBeLessThanOrEqual(1)
})

test('three twins need a question after under 20% of 10 s gaps', () => {
  expect(simulateThreeTwins({ seed: 3, trialCount: 100, gapMs: 10_000 }).asked).toBeLessThan(20)
})

test('another hall with the same numbers never takes a tile', () => {
  expect(simulateTwoHalls({ seed: 4, trialCount: 40 })).toMatchObject({ wrong: 0, lost: 0 })
})

describe('over 18 box-hours with gaps', () => {
  let counts
  beforeAll(() => {
    counts = simulateStatuses({ seed: 5, boxHours: 18 })
  })

  test('Finished is shown, and never falsely', () => {
    expect(counts.trueFinished).toBeGreaterThan(50)
    expect(counts.falseFinished).toBe(0)
  })

  test('results are shown, and never falsely', () => {
    expect(counts.trueResults).toBeGreaterThan(50)
    expect(counts.falseResults).toBe(0)
  })

  test('under 1% of fencer changes raise an alarm', () => {
    expect(counts.falseAlarms / counts.fencerChanges).toBeLessThan(0.01)
  })

  test('at least 98% of lasting faults are flagged', () => {
    expect(counts.flaggedFaults / counts.lastingFaults).toBeGreaterThanOrEqual(0.98)
  })
})
