// Seeded halls with ground truth. The tests run them briefly, and the benchmark at length.
import { fenceAllDay } from '../../dev/hall/fencing'
import { createRandom } from '../../dev/hall/random'
import { createSimulatedBox } from '../../dev/hall/simulatedBox'
import { isInRange } from '../../src/boxes'
import { HOUR, MINUTE, SECOND } from '../../src/time'
import { createFeedHarness } from './feedHarness'

const ADVERT_INTERVAL_MS = 100
const ROTATION_INTERVAL_MS = 15 * MINUTE
const MAX_NAME_DELAY_MS = 5 * SECOND
const SETTLING_MS = 10 * SECOND
const WEAPONS = ['foil', 'epee', 'sabre']

function createSimulation(random, boxFields) {
  jest.clearAllTimers()
  const harness = createFeedHarness()
  let timeMs = 10 * MINUTE
  let hasAsked = false

  const boxes = boxFields.map(({ target, rssiAfterGap, ...fields }, index) => {
    const box = createSimulatedBox({
      address: random.address(),
      at: random.between(0, timeMs),
      ...fields,
    })
    box.play(fenceAllDay(box, createRandom(random.between(1, 1e9)), target))
    return Object.assign(box, {
      serialNumber: index + 1,
      rssiAfterGap: rssiAfterGap ?? box.rssi,
      lossRate: random.between(30, 70) / 100,
      namedAtMs: 0,
      nextRotationMs: timeMs + random.between(SETTLING_MS, ROTATION_INTERVAL_MS),
    })
  })

  function sendAdvert(box) {
    if (timeMs >= box.nextRotationMs) {
      box.address = random.address()
      box.namedAtMs = timeMs + random.between(0, MAX_NAME_DELAY_MS)
      box.nextRotationMs +=
        ROTATION_INTERVAL_MS * Math.ceil((timeMs + 1 - box.nextRotationMs) / ROTATION_INTERVAL_MS)
    }
    if (random.chance(box.lossRate)) return
    box.advanceTo(timeMs)
    // Matching ignores late hits, so one carries the serial number to the view.
    const { hitLeft } = box.state
    box.set({ hitLeft: { kind: 'late', ms: box.serialNumber } })
    const packet = box.packet()
    box.set({ hitLeft })
    harness.hall.advertise({
      ...packet,
      name: timeMs >= box.namedAtMs ? packet.name : null,
      rssi: box.rssi + random.between(-5, 5),
    })
  }

  function receiveAdverts(durationMs) {
    for (const endMs = timeMs + durationMs; timeMs < endMs; timeMs += ADVERT_INTERVAL_MS) {
      boxes.forEach(sendAdvert)
      jest.advanceTimersByTime(ADVERT_INTERVAL_MS)
      hasAsked ||= harness.unconfirmedIds.length > 0
    }
  }

  function getShownSerialNumber(boxId) {
    const { bout, presence } = harness.views[boxId] ?? {}
    return isInRange(presence) ? bout.hitLeft.ms : null
  }

  receiveAdverts(5 * SECOND)
  for (const boxId of harness.listedIds) {
    const serialNumber = getShownSerialNumber(boxId)
    if (!boxFields[serialNumber - 1].isUnlabelled) harness.setLabel(boxId, serialNumber)
  }

  return {
    receiveAdverts,
    hasEverAsked: () => hasAsked,

    /** The phone also moves, which shifts each box's signal. */
    lockPhone(durationMs, { rotatesAll } = {}) {
      harness.lockPhone(durationMs)
      timeMs += durationMs
      for (const box of boxes) {
        box.rssi = box.rssiAfterGap + random.between(-4, 4)
        if (rotatesAll) box.nextRotationMs = timeMs
      }
    },

    /** Returns 'wrong', 'lost', 'asked' or 'right': the worst state of any labelled tile. */
    getOutcome() {
      const outcomes = Object.entries(harness.profiles).map(([boxId, { stripLabel }]) => {
        if (harness.unconfirmedIds.includes(boxId)) return 'asked'
        const serialNumber = getShownSerialNumber(boxId)
        if (serialNumber === null) return 'lost'
        return serialNumber === stripLabel ? 'right' : 'wrong'
      })
      return ['wrong', 'lost', 'asked', 'right'].find((outcome) => outcomes.includes(outcome))
    },
  }
}

function createOutcomeCounts() {
  return { right: 0, asked: 0, wrong: 0, lost: 0 }
}

/** Log-uniform from 10 s to 20 min. */
function pickGapMs(random) {
  return Math.round(10 * SECOND * 120 ** (random.between(0, 100) / 100))
}

export function simulateDistinctStrips({ seed, hours }) {
  const random = createRandom(seed)
  const createFields = (_, index) => ({
    strip: index + 1,
    weapon: random.pick(WEAPONS),
    target: random.pick([5, 15]),
    rssi: random.between(-90, -50),
  })
  const simulation = createSimulation(random, Array.from({ length: 30 }, createFields))
  const counts = createOutcomeCounts()
  for (let elapsedMs = 0; elapsedMs < hours * HOUR;) {
    const [gapMs, awakeMs] = [pickGapMs(random), random.between(SETTLING_MS, 2 * MINUTE)]
    simulation.lockPhone(gapMs)
    simulation.receiveAdverts(awakeMs)
    // A box that has just rotated is silent until its name arrives, which is not being stuck.
    for (let retry = 0; retry < 2 && simulation.getOutcome() === 'lost'; retry++)
      simulation.receiveAdverts(SETTLING_MS)
    counts[simulation.getOutcome()]++
    elapsedMs += gapMs + awakeMs
  }
  return { ...counts, hasEverAsked: simulation.hasEverAsked() }
}

function countOutcomesAfterGap(random, trialCount, createBoxFields, getGapMs) {
  const counts = createOutcomeCounts()
  for (let trial = 0; trial < trialCount; trial++) {
    const simulation = createSimulation(random, createBoxFields())
    simulation.lockPhone(getGapMs(), { rotatesAll: true })
    simulation.receiveAdverts(SETTLING_MS)
    counts[simulation.getOutcome()]++
  }
  return counts
}

/**
 * Twins that `areAlike` have one weapon and signal strength. Otherwise each has its own.
 * If the user `isWalking`, each signal after the gap is unrelated to the one before it.
 */
export function simulateThreeTwins({ seed, trialCount, gapMs, areAlike, isWalking }) {
  const random = createRandom(seed)
  const createTwin = () => ({
    strip: 1,
    target: 5,
    weapon: random.pick(WEAPONS),
    rssi: random.between(-85, -55),
    rssiAfterGap: isWalking ? random.between(-85, -55) : null,
  })
  const createBoxFields = () =>
    areAlike ? Array(3).fill(createTwin()) : Array.from({ length: 3 }, createTwin)
  return countOutcomesAfterGap(random, trialCount, createBoxFields, () => gapMs)
}

export function simulateTwoHalls({ seed, trialCount }) {
  const random = createRandom(seed)
  const createPair = (strip) => {
    const fields = { strip, weapon: random.pick(WEAPONS), target: 5 }
    return [
      { ...fields, rssi: -60 },
      { ...fields, rssi: -92, isUnlabelled: true },
    ]
  }
  return countOutcomesAfterGap(
    random,
    trialCount,
    () => [1, 2, 3, 4].flatMap(createPair),
    () => pickGapMs(random),
  )
}
