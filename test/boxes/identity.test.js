import * as fc from 'fast-check'
import { fenceAllDay } from '../../dev/hall/fencing'
import { createRandom } from '../../dev/hall/random'
import { createSimulatedBox } from '../../dev/hall/simulatedBox'
import { listen } from '../support/listening'

const FIRST = { address: 'A', leftScore: 3 }
const TWIN = { address: 'B', leftScore: 9 }

function leftScores({ listedIds, views }) {
  return Object.fromEntries(listedIds.map((boxId) => [boxId, views[boxId].bout.leftScore]))
}

test.each([
  ['the same bout', 3],
  ['a new point', 4],
  ['a clear', 0],
])('a box that rotates with %s keeps its ID and never fades', (name, leftScore) => {
  const presences = new Set()
  const heard = listen({ onView: (boxId, { presence }) => presences.add(`${boxId} ${presence}`) })
  heard.during(1000, FIRST)
  heard.during(5000, { address: 'A2', leftScore })
  expect(leftScores(heard)).toEqual({ 'SkF:1': leftScore })
  expect([...presences]).toEqual(['SkF:1 active'])
})

test('a straggler from the old address makes no twin', () => {
  const heard = listen()
  heard.during(1000, FIRST)
  heard.during(200, { ...FIRST, address: 'A2' }, FIRST)
  heard.during(2000, { ...FIRST, address: 'A2' })
  expect(heard.listedIds).toEqual(['SkF:1'])
})

test('an old address that speaks again keeps its box', () => {
  const heard = listen()
  heard.during(1000, FIRST)
  heard.during(4000, TWIN)
  heard.during(1000, FIRST, TWIN)
  expect(leftScores(heard)).toEqual({ 'SkF:1': 3, 'SkF:1 #2': 9 })
})

test('twins that rotate at the same instant are followed by their bouts', () => {
  const heard = listen()
  heard.during(1000, FIRST, { ...TWIN, leftScore: 4 })
  heard.during(1000, { address: 'B2', leftScore: 4 }, { ...FIRST, address: 'A2' })
  expect(leftScores(heard)).toEqual({ 'SkF:1': 3, 'SkF:1 #2': 4 })
  expect(heard.feed.addressOf('SkF:1')).toBe('A2')
})

test('twins at the same score are told apart by their clocks', () => {
  const heard = listen()
  heard.during(1000, { address: 'A', clockMs: 95_000 }, { address: 'B', clockMs: 96_000 })
  heard.during(1000, { address: 'B2', clockMs: 96_000 }, { address: 'A2', clockMs: 95_000 })
  expect(heard.listedIds.map(heard.feed.addressOf)).toEqual(['A2', 'B2'])
})

test('a pause in the scan does not hand a box to its twin', () => {
  const heard = listen()
  heard.during(1000, FIRST)
  heard.during(100, TWIN)
  heard.during(6000)
  expect(leftScores(heard)).toEqual({ 'SkF:1': 3 })
})

test('after a restart, twins go by their last addresses', () => {
  const profiles = { 'SkF:1': { lastAddress: 'A' }, 'SkF:1 #2': { lastAddress: 'gone' } }
  const heard = listen({ profiles })
  heard.during(300, TWIN)
  heard.during(1500, TWIN, FIRST)
  expect(leftScores(heard)).toEqual({ 'SkF:1': 3, 'SkF:1 #2': 9 })
})

test('a twin remembered from another day does not steal a box that is switched off and on', () => {
  const heard = listen({ profiles: { 'SkF:1 #2': {}, 'SkF:1': {} } })
  heard.during(2000, TWIN)
  heard.during(5000)
  heard.during(3000, { address: 'B2' })
  expect(leftScores(heard)).toEqual({ 'SkF:1': 0 })
})

test('a nameless address that continues a bout is that box', () => {
  const heard = listen()
  heard.during(1000, FIRST)
  heard.during(5000, { address: 'A2', name: null, leftScore: 4 })
  expect(leftScores(heard)).toEqual({ 'SkF:1': 4 })
})

test('a nameless box is listed by its address after 2 s, and joins its name when that comes', () => {
  const heard = listen()
  const onMove = jest.fn()
  const nameless = { address: '5E:00:12:9B:a4:1c', name: null }
  heard.feed.onMove(onMove)

  heard.during(1900, nameless)
  expect(heard.listedIds).toEqual([])
  heard.during(200, nameless)
  expect(heard.listedIds).toEqual(['A41C'])
  heard.during(100, { ...nameless, name: 'SkF:4' })
  heard.during(3000, nameless)
  expect(heard.listedIds).toEqual(['SkF:4'])
  expect(onMove.mock.calls).toEqual([[{ from: 'A41C', to: 'SkF:4' }]])
})

test('a nameless address that was matched wrongly leaves when its name comes', () => {
  const heard = listen()
  heard.during(1000, { address: 'A' })
  heard.during(2500, { address: 'C', name: null })
  expect(heard.feed.addressOf('SkF:1')).toBe('C')
  heard.during(1000, { address: 'C', name: 'SkF:7', leftScore: 1 })
  expect(leftScores(heard)).toEqual({ 'SkF:1': 0, 'SkF:7': 1 })
})

test('a twin that is given another strip number leaves no ghost', () => {
  const heard = listen()
  heard.during(1000, FIRST, TWIN)
  heard.during(500, FIRST, { ...TWIN, name: 'SkF:5' })
  expect(leftScores(heard)).toEqual({ 'SkF:1': 3, 'SkF:5': 9 })
})

describe('in random halls that lose half their packets', () => {
  const TICK_MS = 100
  const SETTLING_MS = 6000

  // The passivity clock, which identity ignores, carries each box's serial number.
  function buildBoxes(random) {
    const boxes = [
      { strip: 1, weapon: 'foil', period: 1, clockMs: 150_000 },
      { strip: 1, weapon: 'foil', period: 3, leftScore: 6, rightScore: 4 },
      { strip: 1, weapon: 'epee', canPowerCycle: true },
      { strip: 2, weapon: 'epee', period: 2, leftScore: 7, canPowerCycle: true },
      { strip: 3, weapon: 'foil', period: 2, rightScore: 9, canPowerCycle: true },
    ]
    return boxes.map(({ canPowerCycle, ...fields }, index) => {
      const box = createSimulatedBox({ address: random.address(), ...fields })
      box.play(fenceAllDay(box, random, 45))
      return Object.assign(box, { serial: index + 1, canPowerCycle, namedAt: 0, onAt: 0 })
    })
  }

  function disturb(boxes, random, at) {
    const rotate = (box) =>
      Object.assign(box, {
        address: random.address(),
        namedAt: Math.max(at, box.onAt) + random.pick([0, 400, 1500]),
      })
    const box = random.pick(boxes)
    if (random.chance(0.3)) return boxes.forEach(rotate)
    if (box.canPowerCycle && random.chance(0.4)) {
      box.clear()
      box.onAt = at + random.between(1000, 2500)
    }
    rotate(box)
  }

  function runHall(seed) {
    jest.clearAllTimers()
    const random = createRandom(seed)
    const boxes = buildBoxes(random)
    const pairings = new Set()
    const heard = listen({
      onView: (boxId, { bout }) =>
        boxId.startsWith('SkF') && pairings.add(`${boxId} is ${bout.passivityMs / 1000}`),
    })

    for (let at = 0; at < 15 * SETTLING_MS; at += TICK_MS) {
      if (at > 0 && at % SETTLING_MS === 0) {
        expect(heard.listedIds).toEqual(['SkF:1', 'SkF:1 #2', 'SkF:1 #3', 'SkF:2', 'SkF:3'])
        disturb(boxes, random, at)
      }
      for (const box of boxes) {
        box.advanceTo(at)
        box.set({ passivityMs: box.serial * 1000 })
        const isNamed = at >= box.namedAt && random.chance(0.8)
        if (at < box.onAt || random.chance(0.5)) continue
        heard.hall.advertise({ ...box.packet(), ...(!isNamed && { name: null }) })
      }
      jest.advanceTimersByTime(TICK_MS)
    }
    return [...pairings]
  }

  test('each ID shows one bout, lone boxes keep theirs, and no ghost is left', () => {
    fc.assert(
      fc.property(fc.noShrink(fc.nat(1e6)), (seed) => {
        const pairings = runHall(seed)
        expect(pairings).toHaveLength(5)
        expect(pairings).toEqual(expect.arrayContaining(['SkF:2 is 4', 'SkF:3 is 5']))
      }),
      { numRuns: 40, examples: [[894052]] },
    )
  })
})
