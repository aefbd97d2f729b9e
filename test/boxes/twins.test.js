import { HOUR, MINUTE } from '../../src/time'
import { createBox, createFeedHarness, labelBoxes } from '../support/feedHarness'

describe.each([
  ['a locked phone', (harness, durationMs) => harness.lockPhone(durationMs)],
  ['being out of range', (harness, durationMs) => jest.advanceTimersByTime(durationMs)],
])('twins, after %s', (name, passGap) => {
  test('all keep their labels when the first to return has scored', () => {
    const harness = labelBoxes(createBox('A', '1-1'), createBox('B', '3-3'), createBox('C', '9-12'))
    passGap(harness, 40_000)
    harness.advertise(2000, createBox('A2', '3-2'))
    harness.advertise(3000, createBox('A2', '3-2'), createBox('B2', '3-3'), createBox('C2', '9-12'))
    expect(harness.getScoresByLabel()).toEqual({ A: '3-2', B: '3-3', C: '9-12' })
  })

  test('take the only pairing that fits', () => {
    const harness = labelBoxes(createBox('A', '4-0'), createBox('B', '2-3'))
    passGap(harness, MINUTE)
    harness.advertise(2000, createBox('B2', '2-6'), createBox('A2', '4-3'))
    expect(harness.getScoresByLabel()).toEqual({ A: '4-3', B: '2-6' })
  })

  test('rank a box that was already silent last', () => {
    const harness = labelBoxes(createBox('A', '0-0'), createBox('B', '4-3'))
    harness.advertise(20_000, createBox('B', '4-3'))
    passGap(harness, 2 * MINUTE)
    harness.advertise(2000, createBox('B2', '1-0'))
    expect(harness.getScoresByLabel()).toEqual({ A: 'lost', B: '1-0' })
  })

  test('are asked about when no pairing wins', () => {
    const harness = labelBoxes(createBox('A', '4-3'), createBox('B', '0-0'))
    passGap(harness, 20 * MINUTE)
    harness.advertise(2000, createBox('X', '0-0'), createBox('Y', '4-2'))
    expect(harness.getScoresByLabel()).toEqual({ A: '?', B: '?' })
  })
})

describe('twins', () => {
  test('at the same score are told apart by their clocks', () => {
    const harness = labelBoxes(
      createBox('A', '0-0', { clockMs: 95_000 }),
      createBox('B', '0-0', { clockMs: 96_000 }),
    )
    harness.advertise(
      3000,
      createBox('B2', '0-0', { clockMs: 96_000 }),
      createBox('A2', '0-0', { clockMs: 95_000 }),
    )
    expect(harness.snapshots).toMatchObject({
      'SkF:1': { address: 'A2' },
      'SkF:1 #2': { address: 'B2' },
    })
  })

  test('that go out of range and return one after the other keep their labels', () => {
    const harness = labelBoxes(createBox('A', '1-1'), createBox('B', '3-3'))
    harness.advertise(4000, createBox('A', '1-1'))
    harness.advertise(MINUTE)
    harness.advertise(20_000, createBox('B2', '4-3'))
    expect(harness.getScoresByLabel().A).not.toBe('4-3')
    harness.advertise(3000, createBox('A2', '2-1'), createBox('B2', '4-3'))
    expect(harness.getScoresByLabel().A).not.toBe('4-3')
  })

  test('are not exchanged by a walk from one strip to the other', () => {
    const harness = labelBoxes(
      createBox('A', '4-3', { rssi: -58 }),
      createBox('B', '0-0', { rssi: -80 }),
    )
    harness.lockPhone(20 * MINUTE)
    harness.advertise(
      10_000,
      createBox('A2', '0-0', { rssi: -80 }),
      createBox('B2', '4-2', { rssi: -58 }),
    )
    expect(harness.getScoresByLabel()).toEqual({ A: '?', B: '?' })
  })

  test('need no answer once one returns at its own address', () => {
    const harness = labelBoxes(createBox('A', '0-0'), createBox('B', '0-0'))
    harness.lockPhone(MINUTE)
    harness.advertise(1500, createBox('A2', '1-0'))
    harness.advertise(3000, createBox('A2', '1-0'), createBox('B', '0-1'))
    expect(harness.getScoresByLabel()).toEqual({ A: '1-0', B: '0-1' })
  })

  test('are listed again when one returns after a switch', () => {
    const harness = labelBoxes(createBox('A', '4-3'))
    harness.advertise(62_000, createBox('A', '4-3'), createBox('B', '1-1'))
    harness.advertise(15_000, createBox('B', '1-1'))
    harness.feed.confirmBox('SkF:1', 'SkF:1 #2')
    harness.advertise(3000, createBox('A', '4-3'), createBox('B', '1-1'))
    expect(harness.listedIds).toEqual(['SkF:1', 'SkF:1 #2'])
  })

  test('are established by overlapping for a minute', () => {
    const harness = labelBoxes(createBox('A', '4-3'))
    harness.advertise(62_000, createBox('A', '4-3'), createBox('B', '1-1'))
    harness.advertise(15_000, createBox('B', '1-1'))
    expect(harness.getScoresByLabel()).toEqual({ A: 'lost' })
  })

  test('are merged when the user switches a lost one to the other', () => {
    const harness = labelBoxes(createBox('A', '4-3'))
    harness.advertise(62_000, createBox('A', '4-3'), createBox('B', '1-1'))
    harness.advertise(15_000, createBox('B', '1-1'))
    harness.feed.confirmBox('SkF:1', 'SkF:1 #2')
    expect(harness.getScoresByLabel()).toEqual({ A: '1-1' })
    expect(harness.listedIds).toEqual(['SkF:1'])
  })

  test('with no profile are never asked about', () => {
    const harness = createFeedHarness()
    harness.advertise(62_000, createBox('A', '0-0'), createBox('B', '0-0'))
    harness.lockPhone(MINUTE)
    harness.advertise(3000, createBox('X', '0-0'), createBox('Y', '0-0'))
    expect(harness.unconfirmedIds).toEqual([])
  })
})

describe('while the app asks which twin is which', () => {
  const LIVE_BOXES = [createBox('X', '0-0'), createBox('Y', '4-2')]
  let harness

  const findIdByLeftScore = (leftScore) =>
    harness.listedIds.find((id) => harness.views[id].bout.leftScore === leftScore)

  beforeEach(() => {
    harness = labelBoxes(createBox('A', '4-3'), createBox('B', '0-0'))
    harness.lockPhone(20 * MINUTE)
    harness.advertise(30_000, ...LIVE_BOXES)
  })

  test('both bouts are live', () => {
    expect(harness.listedIds.map((id) => harness.views[id].presence)).toEqual(['active', 'active'])
  })

  test('forgetting the profiles withdraws the question', () => {
    for (const boxId of harness.listedIds) delete harness.profiles[boxId]
    harness.advertise(1000, ...LIVE_BOXES)
    expect(harness.unconfirmedIds).toEqual([])
  })

  test('an answer about a box that no longer exists changes nothing', () => {
    harness.feed.confirmBox('SkF:1 #3', 'SkF:1')
    expect(harness.getScoresByLabel()).toEqual({ A: '?', B: '?' })
  })

  test('the guess is not stored', () => {
    expect(Object.values(harness.snapshots).map(({ address }) => address)).toEqual(['A', 'B'])
  })

  test('a later rotation does not turn the guess into a fact', () => {
    harness.advertise(5000, createBox('X2', '0-0'), createBox('Y2', '4-2'))
    expect(harness.getScoresByLabel()).toEqual({ A: '?', B: '?' })
  })

  test.each([
    [4, { A: '4-2', B: '0-0' }],
    [0, { A: '0-0', B: '4-2' }],
  ])('one answer, the bout with a left score of %i, settles both', (leftScore, expected) => {
    harness.feed.confirmBox('SkF:1', findIdByLeftScore(leftScore))
    harness.advertise(5000, ...LIVE_BOXES)
    expect(harness.getScoresByLabel()).toEqual(expected)
  })

  test('"None of these" leaves that label on no bout, and the other in doubt', () => {
    harness.feed.confirmBox('SkF:1', null)
    harness.advertise(5000, ...LIVE_BOXES)
    expect(harness.getScoresByLabel()).toEqual({ A: 'lost', B: '?' })
    expect(harness.listedIds).toHaveLength(2)
  })
})

describe('after a restart', () => {
  test('twins of different weapons keep their labels at new addresses', () => {
    const twins = ['foil', 'epee', 'sabre'].map((weapon, index) =>
      createBox(weapon, `${index}-0`, { weapon }),
    )
    const harness = labelBoxes(...twins).restartApp()
    harness.advertise(
      2000,
      ...twins.map((twin) => ({ ...twin, address: `new ${twin.address}` })).reverse(),
    )
    expect(harness.getScoresByLabel()).toEqual({ foil: '0-0', epee: '1-0', sabre: '2-0' })
  })

  test.each(['A', 'A2'])(
    'an unlabelled twin at address %s does not take the label of an absent one',
    (address) => {
      let harness = createFeedHarness()
      harness.advertise(2000, createBox('B', '0-0', { weapon: 'epee' }), createBox('A', '0-0'))
      harness.setLabel('SkF:1', 'épée')
      harness.lockPhone(14 * HOUR)
      harness = harness.restartApp()
      harness.advertise(6000)
      harness.advertise(10_000, createBox(address, '0-0'))
      expect(harness.getScoresByLabel()).toEqual({ épée: 'lost' })
      expect(harness.listedIds).toEqual(['SkF:1 #2'])
    },
  )
})
