import { createRandom } from '../../dev/hall/random'
import { getOpacity } from '../../src/boxes'
import { getTimestampMs } from '../../src/clock'
import { MINUTE } from '../../src/time'
import { createFeedHarness, createPacket } from '../support/feedHarness'

const BOX_ID = 'SkF:1'

let harness

const getView = () => harness.views[BOX_ID]

beforeEach(() => {
  harness = createFeedHarness()
})

describe('presence', () => {
  test.each([
    [2900, 'active'],
    [3100, 'fading'],
    [12_900, 'fading'],
    [13_100, 'lost'],
  ])('after %i ms of silence is %s', (silenceMs, expected) => {
    harness.hall.advertise(createPacket())
    harness.advertise(silenceMs)
    expect(getView().presence).toBe(expected)
  })

  test.each([
    [29_900, [BOX_ID]],
    [30_100, []],
  ])('after %i ms of silence, the list is %j', (silenceMs, expected) => {
    harness.hall.advertise(createPacket())
    harness.advertise(silenceMs)
    expect(harness.listedIds).toEqual(expected)
  })

  test('is active again with the next packet', () => {
    harness.advertise(100, {})
    harness.advertise(MINUTE)
    harness.hall.advertise(createPacket())
    expect(getView().presence).toBe('active')
  })

  test('of a sleeping box that goes silent is lost', () => {
    harness.advertise(500, { sleeping: true })
    expect(getView().presence).toBe('sleeping')
    harness.advertise(13_000)
    expect(getView().presence).toBe('lost')
  })

  test.each([
    [3000, false, 1],
    [8000, false, 0.6],
    [13_000, false, 0.2],
    [0, true, 0.4],
    [8000, true, 0.3],
  ])('after %i ms of silence, asleep %s, has an opacity of %d', (silenceMs, sleeping, expected) => {
    expect(getOpacity(silenceMs, sleeping)).toBeCloseTo(expected)
  })
})

describe('the hall', () => {
  test('is quiet after 10 s with no box', () => {
    harness.advertise(9900)
    expect(harness.isQuiet).toBe(false)
    harness.advertise(200)
    expect(harness.isQuiet).toBe(true)
  })

  test('stops being quiet when a box is received', () => {
    harness.advertise(11_000)
    harness.advertise(100, {})
    expect(harness.isQuiet).toBe(false)
  })

  test('is not quiet merely because the phone was locked', () => {
    harness.lockPhone(20 * MINUTE)
    harness.advertise(1000)
    expect(harness.isQuiet).toBe(false)
  })

  test('is listed by strip number, with nameless boxes last', () => {
    const boxes = [10, null, 2, 1].map((strip) => ({
      address: `AB:C${strip ?? 'D'}`,
      name: strip && `SkF:${strip}`,
    }))
    harness.advertise(2500, ...boxes)
    expect(harness.listedIds).toEqual(['SkF:1', 'SkF:2', 'SkF:10', 'ABCD'])
  })

  test('lists at most 200 boxes, plus watched ones', () => {
    harness.profiles['SkF:249'] = { watched: true }
    const boxes = Array.from({ length: 250 }, (_, index) => ({
      address: `A${index}`,
      name: `SkF:${index}`,
    }))
    harness.advertise(1500, ...boxes)
    expect(harness.listedIds).toHaveLength(201)
    expect(harness.listedIds).toContain('SkF:249')
    expect(harness.feed.getCounters().ignored).toBe(49 * 15)
  })
})

describe('the drawn bout', () => {
  // prettier-ignore
  test.each([
    ['a first packet', [[100, '3-3']], null],
    ['a point', [[100, '3-3'], [2900, '4-3']], 'left'],
    ['a point over 3 s ago', [[100, '3-3'], [3100, '4-3']], null],
    ['a newer change', [[100, '3-3'], [1000, '4-3'], [2900, '4-2']], 'right'],
    ['a double', [[100, '3-3'], [100, '4-4']], 'both'],
  ])('after %s has the highlight of its side', (name, steps, expected) => {
    for (const [durationMs, score] of steps) harness.advertise(durationMs, { score, scoredLast: 'right' })
    expect(getView().bout.highlight).toBe(expected)
  })

  test('shows a flickering short as one steady icon', () => {
    const shownValues = []
    harness = createFeedHarness({ onView: (boxId, { bout }) => shownValues.push(bout.shortLeft) })
    for (let index = 0; index < 20; index++) harness.advertise(100, { shortLeft: index % 3 === 1 })
    harness.advertise(2000, {})
    expect(shownValues).toEqual([false, true, false])
  })

  test.each([
    [false, { kind: 'late', ms: 183 }],
    [true, null],
  ])('with hideExtraHits %s has the late hit %j', (hideExtraHits, expected) => {
    harness.advertise(100, { hitLeft: { kind: 'late', ms: 183 }, hideExtraHits })
    expect(getView().bout.hitLeft).toEqual(expected)
  })

  test.each([
    ['foil', 5000],
    ['sabre', null],
  ])('in %s has the passivity clock %s', (weapon, expected) => {
    harness.advertise(100, { weapon, passivityMs: 5000 })
    expect(getView().bout.passivityMs).toBe(expected)
  })
})

describe('signal bars', () => {
  test('hold still through noise on a threshold', () => {
    const random = createRandom(3)
    const advertiseNoise = (count) => {
      while (count--) harness.advertise(100, { rssi: count % 9 ? random.between(-83, -71) : 127 })
    }
    advertiseNoise(20)
    const { batchCount } = harness
    advertiseNoise(600)
    expect(harness.batchCount).toBe(batchCount)
  })

  test('follow a real change', () => {
    harness.advertise(4000, { rssi: -85 })
    harness.advertise(4000, { rssi: -50 })
    expect(getView().bars).toBe(4)
  })
})

describe('publishing', () => {
  test('counts bad and foreign packets apart, and publishes neither', () => {
    harness.advertise(100, {})
    const { batchCount } = harness
    const badPayloads = [createPacket().data.slice(0, 12), 'iA4', createPacket({ period: 0 }).data]
    for (const data of [...badPayloads, null, '', 'TAACFQ=='])
      harness.hall.advertise({ ...createPacket(), data })
    harness.advertise(100)
    expect(harness.feed.getCounters()).toMatchObject({ decoded: 1, bad: 3, foreign: 3 })
    expect(harness.batchCount).toBe(batchCount)
  })

  test('sends the first change of a frame at once, and the rest together in the next', () => {
    harness.advertise(200, {})
    const { batchCount } = harness
    for (const leftScore of [1, 2, 3, 4]) harness.hall.advertise(createPacket({ leftScore }))
    expect(getView().bout.leftScore).toBe(1)
    jest.advanceTimersByTime(17)
    expect(getView().bout.leftScore).toBe(4)
    expect(harness.batchCount).toBe(batchCount + 2)
  })

  test('defers a whole-second clock update that closely follows a batch', () => {
    harness.advertise(100, { clockMs: 11_000, clockRunning: true })
    harness.hall.advertise(createPacket({ clockMs: 10_000, clockRunning: true }))
    expect(getView().bout.clockMs).toBe(11_000)
    harness.advertise(400)
    expect(getView().bout.clockMs).toBe(10_000)
  })

  test('sends a clock update under 10 s at once', () => {
    harness.advertise(100, { clockMs: 10_000, clockRunning: true })
    harness.hall.advertise(createPacket({ clockMs: 9900, clockRunning: true }))
    expect(getView().bout.clockMs).toBe(9900)
  })

  test('skips a box with no subscriber, and catches up on subscription', () => {
    harness.advertise(200, {})
    harness.unsubscribeAll()
    harness.advertise(200, { leftScore: 9 })
    expect(getView().bout.leftScore).toBe(0)
    harness.feed.subscribe(BOX_ID)
    expect(getView().bout.leftScore).toBe(9)
  })
})

describe('a box with no profile that is silent for 15 minutes', () => {
  test('is forgotten', () => {
    harness.advertise(100, {})
    jest.advanceTimersByTime(16 * MINUTE)
    expect(harness.feed.getLastConfirmedAdvert(BOX_ID)).toBeNull()
    expect(getView()).toBeNull()
  })

  test('keeps its last advert while it is on screen', () => {
    const timestampMs = getTimestampMs()
    harness.advertise(100, {})
    harness.feed.subscribe(BOX_ID)
    jest.advanceTimersByTime(16 * MINUTE)
    expect(getView().silentSinceMs).toBe(timestampMs)
  })
})
