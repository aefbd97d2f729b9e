import { MINUTE } from '../../src/time'
import { createFeedHarness } from '../support/feedHarness'

const createBox = (address, score, fields) => ({ address, score, ...fields })

/** Returns a harness in which each of `boxes` is labelled with its address. */
function labelBoxes(...boxes) {
  const harness = createFeedHarness()
  harness.advertise(2000, ...boxes)
  harness.listedIds.forEach((boxId, index) => harness.setLabel(boxId, boxes[index].address))
  return harness
}

describe('a strip number with one box', () => {
  test.each([
    ['the same bout', '3-0'],
    ['a new point', '4-0'],
    ['a clear', '0-0'],
    ['an unrelated bout', '9-12'],
  ])('follows a new address that shows %s, without fading', (name, score) => {
    const presences = new Set()
    const harness = createFeedHarness({
      onView: (boxId, { presence }) => presences.add(`${boxId} ${presence}`),
    })
    harness.advertise(1000, createBox('A', '3-0'))
    harness.setLabel('SkF:1', 'A')
    harness.advertise(5000, createBox('A2', score))
    expect(harness.getScoresByLabel()).toEqual({ A: score })
    expect([...presences]).toEqual(['SkF:1 active'])
  })

  test('follows a spare that overlapped it for 3 s', () => {
    const harness = labelBoxes(createBox('A', '4-3'))
    harness.advertise(3000, createBox('A', '4-3'), createBox('N', '0-0'))
    harness.advertise(3000, createBox('N', '0-0'))
    expect(harness.getScoresByLabel()).toEqual({ A: '0-0' })
    expect(harness.listedIds).toEqual(['SkF:1'])
  })

  test.each([400, 1500])(
    'has one row when a packet from its old address is %i ms late',
    (delayMs) => {
      const boxIds = new Set()
      const harness = createFeedHarness({ onView: (boxId) => boxIds.add(boxId) })
      harness.advertise(1000, createBox('A', '4-3'))
      harness.advertise(delayMs, createBox('A2', '4-3'))
      harness.advertise(100, createBox('A2', '4-3'), createBox('A', '4-3'))
      harness.advertise(5000, createBox('A2', '5-3'))
      expect([...boxIds]).toEqual(['SkF:1'])
      expect(harness.views['SkF:1'].bout.leftScore).toBe(5)
    },
  )

  test('is kept after a box in another hall was received briefly', () => {
    const harness = labelBoxes(createBox('A', '5-3'))
    harness.advertise(3000, createBox('A', '5-3'), createBox('N', '0-0', { rssi: -95 }))
    harness.advertise(5000, createBox('A', '5-3'))
    harness.lockPhone(10_000)
    harness.advertise(2000, createBox('A2', '0-0'))
    expect(harness.getScoresByLabel()).toEqual({ A: '0-0' })
  })

  test('returns to its old address if that advertises again', () => {
    const harness = labelBoxes(createBox('A', '3-0'))
    harness.advertise(MINUTE, createBox('B', '9-0'))
    harness.advertise(1500, createBox('A', '3-0'), createBox('B', '9-0'))
    expect(harness.getScoresByLabel()).toEqual({ A: '3-0' })
    expect(harness.listedIds).toEqual(['SkF:1', 'SkF:1 #2'])
  })

  test('is not given to an address that was received once before a dropout', () => {
    const harness = labelBoxes(createBox('A', '3-0'))
    harness.advertise(100, createBox('B', '9-0'))
    harness.advertise(6000)
    expect(harness.views['SkF:1'].bout.leftScore).toBe(3)
  })
})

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
      harness = harness.restartApp()
      harness.advertise(10_000, createBox(address, '0-0'))
      expect(harness.getScoresByLabel()).toEqual({ épée: 'lost' })
      expect(harness.listedIds).toEqual(['SkF:1 #2'])
    },
  )
})
