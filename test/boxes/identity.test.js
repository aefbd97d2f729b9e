import { MINUTE } from '../../src/time'
import { createBox, createFeedHarness, labelBoxes } from '../support/feedHarness'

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

  test.each([
    ['in another hall', [], { rssi: -92 }],
    ['that had overlapped it', [createBox('N', '9-9')], {}],
  ])('is taken back from a box %s after a long dropout', (name, earlierBoxes, fields) => {
    const harness = labelBoxes(createBox('A', '4-3'))
    harness.advertise(40_000, createBox('A', '4-3'), ...earlierBoxes)
    harness.advertise(40_000, createBox('N', '9-9', fields))
    harness.advertise(3000, createBox('N', '9-9', fields), createBox('A2', '4-3'))
    expect(harness.getScoresByLabel()).toEqual({ A: '4-3' })
  })

  test('stays with a new address once the user has labelled that bout', () => {
    const harness = labelBoxes(createBox('A', '4-3'))
    harness.advertise(20_000, createBox('N', '9-9'))
    harness.setLabel('SkF:1', 'N')
    harness.advertise(3000, createBox('N', '9-9'), createBox('A2', '4-3'))
    expect(harness.getScoresByLabel()).toEqual({ N: '9-9' })
  })

  test('shows no result for a bout that a spare interrupted', () => {
    const harness = labelBoxes(createBox('A', '4-3'))
    harness.advertise(3000, createBox('A', '4-3'), createBox('N', '0-0'))
    harness.advertise(5000, createBox('N', '0-0'))
    expect(harness.views['SkF:1'].status).toBeNull()
  })

  test('is taken back during a recording even if the wrong box has rotated', () => {
    const harness = labelBoxes(createBox('A', '4-3'))
    harness.feed.subscribe('SkF:1', { onReading: jest.fn(), onRetraction: jest.fn() })
    harness.advertise(10_000, createBox('N', '9-9'))
    harness.advertise(5000, createBox('N2', '9-9'))
    harness.advertise(3000, createBox('N2', '9-9'), createBox('A2', '4-3'))
    expect(harness.getScoresByLabel()).toEqual({ A: '4-3' })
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
