import { MINUTE } from '../../src/time'
import { createFeedHarness } from '../support/feedHarness'

let harness

beforeEach(() => {
  harness = createFeedHarness()
})

describe('an address with no name', () => {
  const NAMELESS = { address: '5E:00:12:9B:a4:1c', name: null }

  test('continues a box that shows the very same bout', () => {
    harness.advertise(1000, { score: '3-1' })
    harness.advertise(1000, { ...NAMELESS, score: '3-1' })
    harness.advertise(5000, { ...NAMELESS, score: '4-1' })
    expect(harness.listedIds).toEqual(['SkF:1'])
    expect(harness.views['SkF:1'].bout.leftScore).toBe(4)
  })

  test.each([
    ['at 0–0', '0-0', '0-0', null],
    ['a point apart', '3-1', '4-1', null],
    ['after a gap', '3-1', '3-1', 1000],
  ])('does not continue a box %s', (name, score, nextScore, gapMs) => {
    harness.advertise(1000, { score })
    if (gapMs) harness.lockPhone(gapMs)
    harness.advertise(3000, { ...NAMELESS, score: nextScore })
    expect(harness.listedIds).toEqual(['SkF:1', 'A41C'])
  })

  test('is listed after 2 s', () => {
    harness.advertise(1900, NAMELESS)
    expect(harness.listedIds).toEqual([])
    harness.advertise(200, NAMELESS)
    expect(harness.listedIds).toEqual(['A41C'])
  })

  test('takes its subscribers to its real ID when the name comes', () => {
    const onIdChange = jest.fn()
    harness.advertise(2500, NAMELESS)
    harness.feed.subscribe('A41C', { onIdChange })
    harness.advertise(100, { ...NAMELESS, name: 'SkF:4' })
    harness.advertise(3000, NAMELESS)
    expect(harness.listedIds).toEqual(['SkF:4'])
    expect(onIdChange.mock.calls).toEqual([['SkF:4']])
  })

  test('takes a strip after sleep only once it is named', () => {
    const other = { address: 'N2', name: null }
    harness.advertise(1000, { name: 'SkF:4' })
    harness.setLabel('SkF:4', 'Final')
    harness.lockPhone(20 * MINUTE)
    harness.advertise(2200, other, { address: 'A2', name: null, score: '6-3' })
    harness.advertise(300, other, { address: 'A2', name: 'SkF:4', score: '6-3' })
    expect(harness.getScoresByLabel()).toEqual({ Final: '6-3' })
    expect(harness.listedIds).toEqual(['SkF:4', 'N2'])
  })

  test('leaves the box that it seemed to continue when another name comes', () => {
    harness.advertise(1000, { score: '1-0' })
    harness.setLabel('SkF:1', 'Final')
    harness.advertise(4000, { ...NAMELESS, score: '1-0' })
    harness.advertise(300, { ...NAMELESS, name: 'SkF:7', score: '2-0' })
    expect(harness.getScoresByLabel()).toEqual({ Final: 'lost' })
    expect(harness.views['SkF:7'].bout.leftScore).toBe(2)
  })
})

describe('a renumbered box', () => {
  const FIRST_TWIN = { score: '3-0' }
  const createSecondTwin = (strip) => ({ address: 'B', name: `SkF:${strip}`, score: '9-0' })

  test.each([[[1, 5]], [[1, 2, 3, 4, 5]]])(
    'leaves every profile intact when a spare shows %j',
    (strips) => {
      harness.advertise(1000, { score: '2-2' }, { address: 'E', name: 'SkF:5' })
      harness.setLabel('SkF:1', 'One')
      harness.setLabel('SkF:5', 'Five')
      harness.advertise(MINUTE)
      for (const strip of strips)
        harness.advertise(strip === 1 ? 20_000 : 6000, { address: 'N', name: `SkF:${strip}` })
      expect(harness.profiles).toMatchObject({
        'SkF:1': { stripLabel: 'One' },
        'SkF:5': { stripLabel: 'Five' },
      })
      expect(harness.getScoresByLabel()).toEqual({ One: 'lost', Five: '0-0' })
    },
  )

  test('leaves no row behind if it has no profile', () => {
    harness.advertise(1000, FIRST_TWIN, createSecondTwin(1))
    harness.advertise(500, FIRST_TWIN, createSecondTwin(5))
    expect(harness.listedIds).toEqual(['SkF:1', 'SkF:5'])
  })

  test('that is an established twin takes its profile to the number that it settles on', () => {
    harness.advertise(1000, FIRST_TWIN, createSecondTwin(1))
    harness.setLabel('SkF:1 #2', 'Leo')
    for (const strip of [2, 3, 4]) harness.advertise(1500, FIRST_TWIN, createSecondTwin(strip))
    harness.advertise(6000, FIRST_TWIN, createSecondTwin(5))
    expect(Object.keys(harness.profiles)).toEqual(['SkF:5'])
    expect(harness.listedIds).toEqual(['SkF:1', 'SkF:5'])
  })

  test('that is an established twin does not replace the profile of its new number', () => {
    harness.advertise(1000, FIRST_TWIN, createSecondTwin(1), { address: 'E', name: 'SkF:5' })
    harness.setLabel('SkF:1 #2', 'Leo')
    harness.setLabel('SkF:5', 'Five')
    harness.advertise(10_000, FIRST_TWIN, createSecondTwin(5))
    expect(harness.getScoresByLabel()).toEqual({ Leo: 'lost', Five: '9-0' })
  })

  test('that is a twin takes its profile along just after a rotation', () => {
    harness.advertise(1000, FIRST_TWIN, createSecondTwin(1))
    harness.setLabel('SkF:1 #2', 'Leo')
    harness.advertise(3000, FIRST_TWIN, { ...createSecondTwin(1), address: 'B2' })
    harness.advertise(6000, FIRST_TWIN, { ...createSecondTwin(5), address: 'B2' })
    expect(harness.getScoresByLabel()).toEqual({ Leo: '9-0' })
  })

  test('gives the plain ID to the twin that stays', () => {
    harness.advertise(1000, FIRST_TWIN, createSecondTwin(1))
    harness.setLabel('SkF:1', 'Maya')
    harness.setLabel('SkF:1 #2', 'Leo')
    harness.advertise(6000, { ...FIRST_TWIN, name: 'SkF:2' }, createSecondTwin(1))
    expect(harness.profiles).toMatchObject({
      'SkF:1': { stripLabel: 'Leo' },
      'SkF:2': { stripLabel: 'Maya' },
    })
    expect(harness.getScoresByLabel()).toEqual({ Maya: '3-0', Leo: '9-0' })
  })
})
