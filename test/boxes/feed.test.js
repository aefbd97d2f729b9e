import { createRandom } from '../../dev/hall/random'
import { getOpacity } from '../../src/boxes'
import { listen, packet } from '../support/listening'

const ID = 'SkF:1'

describe('presence', () => {
  test('a silent box fades at 3 s, is lost at 13 s, leaves the list at 30 s and can return', () => {
    const heard = listen()
    heard.during(100, {})
    const after = (ms) => {
      heard.during(ms)
      return [heard.views[ID].presence, heard.listedIds.length]
    }

    expect([2800, 200, 9800, 200, 16_800, 200].map(after)).toEqual([
      ['active', 1],
      ['fading', 1],
      ['fading', 1],
      ['lost', 1],
      ['lost', 1],
      ['lost', 0],
    ])
    heard.during(100, {})
    expect(after(0)).toEqual(['active', 1])
  })

  test('a sleeping box that goes silent is lost like any other', () => {
    const heard = listen()
    heard.during(500, { sleeping: true })
    expect(heard.views[ID].presence).toBe('sleeping')
    heard.during(13_000)
    expect(heard.views[ID].presence).toBe('lost')
  })

  test.each([
    [3000, false, 1],
    [8000, false, 0.6],
    [13_000, false, 0.2],
    [0, true, 0.4],
    [8000, true, 0.3],
    [60_000, true, 0.2],
  ])('after %i ms of silence, asleep %s, the opacity is %d', (silentMs, sleeping, opacity) => {
    expect(getOpacity(silentMs, sleeping)).toBeCloseTo(opacity)
  })

  test('the hall is quiet after 10 s with no box', () => {
    const heard = listen()
    heard.during(9900)
    expect(heard.isQuiet).toBe(false)
    heard.during(200)
    expect(heard.isQuiet).toBe(true)
    heard.during(100, {})
    expect(heard.isQuiet).toBe(false)
  })
})

describe('what is drawn', () => {
  test('a score change is highlighted for 3 s, a new one moves it, and a first packet has none', () => {
    const heard = listen()
    const highlightAfter = (ms, leftScore, rightScore) => {
      heard.during(ms, { leftScore, rightScore, scoredLast: 'right' })
      return heard.views[ID].bout.highlight
    }
    expect(highlightAfter(100, 3, 3)).toBeNull()
    expect(highlightAfter(1000, 4, 3)).toBe('left')
    expect(highlightAfter(2900, 4, 2)).toBe('right')
    expect(highlightAfter(200, 4, 2)).toBeNull()
    expect(highlightAfter(100, 5, 3)).toBe('both')
  })

  test('a flickering short shows as one steady icon, which then goes out', () => {
    const shown = []
    const heard = listen({ onView: (boxId, { bout }) => shown.push(bout.shortLeft) })
    for (let beat = 0; beat < 20; beat++) heard.during(100, { shortLeft: beat % 3 === 1 })
    heard.during(2000, {})
    expect(shown).toEqual([false, true, false])
  })

  test('a box can hide its late hits, and sabre has no passivity clock', () => {
    const heard = listen()
    const state = { hitLeft: { kind: 'late', ms: 183 }, passivityMs: 5000 }
    heard.during(100, state)
    expect(heard.views[ID].bout).toMatchObject(state)
    heard.during(100, { ...state, weapon: 'sabre', hideExtraHits: true })
    expect(heard.views[ID].bout).toMatchObject({ hitLeft: null, passivityMs: null })
  })

  test('the signal bars hold still through noise on a threshold, and follow a real change', () => {
    const random = createRandom(3)
    const heard = listen()
    const hearNoise = (count) => {
      while (count--) heard.during(100, { rssi: count % 9 ? random.between(-83, -71) : 127 })
    }
    hearNoise(20)
    const { batches } = heard
    hearNoise(600)
    expect(heard.batches).toBe(batches)
    heard.during(4000, { rssi: -50 })
    expect(heard.views[ID].bars).toBe(4)
  })

  test('boxes are listed by strip number', () => {
    const heard = listen()
    heard.during(
      2500,
      ...[10, null, 2, 1].map((strip) => ({
        address: `AB:C${strip ?? 'D'}`,
        name: strip && `SkF:${strip}`,
      })),
    )
    expect(heard.listedIds).toEqual(['SkF:1', 'SkF:2', 'SkF:10', 'ABCD'])
  })
})

describe('work', () => {
  test('bad and foreign packets are counted apart, and change nothing', () => {
    const heard = listen()
    heard.during(100, {})
    const { batches } = heard
    const bad = [packet().data.slice(0, 12), 'iA4', packet({ period: 0 }).data]
    for (const data of [...bad, null, '', 'TAACFQ==']) heard.hall.advertise({ ...packet(), data })
    heard.during(100)
    expect(heard.feed.readCounters()).toMatchObject({ decoded: 1, bad: 3, foreign: 3 })
    expect(heard.batches).toBe(batches)
  })

  test('the first change of a frame goes out at once, and the rest together in the next', () => {
    const heard = listen()
    heard.during(200, {})
    const { batches } = heard
    for (const leftScore of [1, 2, 3, 4]) heard.hall.advertise(packet({ leftScore }))
    expect(heard.views[ID].bout.leftScore).toBe(1)
    jest.advanceTimersByTime(17)
    expect(heard.views[ID].bout.leftScore).toBe(4)
    expect(heard.batches).toBe(batches + 2)
  })

  test('a whole-second clock update is deferred to the next batch interval', () => {
    const listener = listen()
    listener.during(1100, { clockMs: 11_000, clockRunning: true })
    listener.hall.advertise(packet({ clockMs: 10_000, clockRunning: true }))
    expect(listener.views[ID].bout.clockMs).toBe(11_000)
    listener.during(200)
    expect(listener.views[ID].bout.clockMs).toBe(10_000)
  })

  test('a clock update under 10 s is published immediately', () => {
    const listener = listen()
    listener.during(1100, { clockMs: 10_000, clockRunning: true })
    listener.hall.advertise(packet({ clockMs: 9900, clockRunning: true }))
    expect(listener.views[ID].bout.clockMs).toBe(9900)
  })

  test('a box that no screen shows is not published until one does', () => {
    const heard = listen()
    heard.during(200, {})
    heard.hideAll()
    heard.during(200, { leftScore: 9 })
    expect(heard.views[ID].bout.leftScore).toBe(0)
    heard.feed.subscribeToViews([ID])
    expect(heard.views[ID].bout.leftScore).toBe(9)
  })

  test('a box heard without subscribers has its latest silence time when subscribed to', () => {
    const listener = listen()
    listener.during(100, {})
    listener.during(4000)
    listener.hideAll()
    const lastAdvertAt = performance.now()
    listener.during(100, {})
    listener.during(4000)
    listener.feed.subscribeToViews([ID])
    expect(listener.views[ID]).toMatchObject({ presence: 'fading', silentSince: lastAdvertAt })
  })

  test('past 200 boxes more are ignored and counted, but a watched one gets in', () => {
    const heard = listen({ profiles: { 'SkF:249': { watched: true } } })
    const boxes = Array.from({ length: 250 }, (_, n) => ({ address: `A${n}`, name: `SkF:${n}` }))
    heard.during(1500, ...boxes)
    expect(heard.listedIds).toHaveLength(201)
    expect(heard.listedIds).toContain('SkF:249')
    expect(heard.feed.readCounters()).toMatchObject({ ignored: 49 * 15, retained: 3 * 201 })
  })

  test('eight hours of rotations and passers-by retain no more than one hour', () => {
    const heard = listen()
    const retained = []
    for (let minute = 1; minute <= 8 * 60; minute++) {
      const passerBy = { address: `P${minute}`, name: `SkF:${minute + 1}` }
      heard.during(1000, { address: `A${minute}` }, passerBy)
      heard.hall.advertise({ address: `F${minute}`, data: 'TAACFQ==' })
      jest.advanceTimersByTime(59_000)
      if (minute % 60 === 0) retained.push(heard.feed.readCounters().retained)
    }
    expect(retained).toEqual(Array(8).fill(retained[0]))
  })
})
