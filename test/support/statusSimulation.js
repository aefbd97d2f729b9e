// Seeded strips with ground truth. The tests run them briefly, and the benchmark at length.
import { encodeAdvert } from '../../dev/hall/encodeAdvert'
import { fenceAllDay } from '../../dev/hall/fencing'
import { createRandom } from '../../dev/hall/random'
import { createSimulatedBox } from '../../dev/hall/simulatedBox'
import { getChangedScoreSide, getTotalScore } from '../../src/boxes'
import { decodePayload } from '../../src/boxes/payload'
import { createTracker } from '../../src/boxes/tracker'
import { HOUR, MINUTE, SECOND } from '../../src/time'

const ADVERT_INTERVAL_MS = 100
const WIRING_FLAGS = ['faultLeft', 'faultRight', 'shortLeft', 'shortRight']
// A status is refreshed twice a second, and a wiring alarm outlasts its cause by a second.
const STATUS_LAG_MS = 4 * SECOND

const FORMATS = ['foil', 'epee', 'sabre'].flatMap((weapon) => [
  { weapon, target: 5, isPool: true, chosenTarget: null },
  { weapon, target: 5, chosenTarget: 5 },
  { weapon, target: 15, chosenTarget: 15 },
  { weapon, target: 15, chosenTarget: null },
  { weapon, target: 45, chosenTarget: 45 },
  { weapon, target: 45, chosenTarget: null },
])

function simulateStrip({ target, chosenTarget, ...fields }, random, durationMs, counts) {
  const box = createSimulatedBox({ strip: 1, ...fields })
  const tracker = createTracker()
  const lossRate = random.between(30, 70) / 100
  const lastTrueMs = { isBoutOver: -Infinity, hasFault: -Infinity }
  let boxTimeMs = 0
  let gapEndMs = 0
  let fault = null
  const previous = {}
  box.play(fenceAllDay(box, random, target))

  /** A lasting fault holds up the bout, and sometimes clears for one advert. */
  function updateFault(timeMs) {
    const isMidBout =
      getTotalScore(box.state) > 0 && !box.truth.isChangingFencers && !box.state.onBreak
    if (
      !fault &&
      isMidBout &&
      !box.state.clockRunning &&
      timeMs >= gapEndMs &&
      random.chance(1 / 3000)
    ) {
      fault = {
        flag: random.pick(WIRING_FLAGS),
        endMs: timeMs + random.between(40 * SECOND, 3 * MINUTE),
      }
    } else if (fault && timeMs >= fault.endMs) {
      counts.lastingFaults++
      counts.flaggedFaults += Number(Boolean(fault.wasFlagged))
      fault = null
    }
  }

  function receiveAdvert(timeMs) {
    const flicker = random.chance(0.02) && { [random.pick(WIRING_FLAGS)]: true }
    const wiring = fault && !random.chance(0.02) && { [fault.flag]: true }
    const data = encodeAdvert({ ...box.state, ...flicker, ...wiring })
    const reading = data === previous.data ? tracker.reading : decodePayload(data)
    previous.data = data
    tracker.addAdvert({ reading, timestampMs: timeMs }, null)
    tracker.updateView(timeMs, () => chosenTarget)
  }

  function checkStatus(timeMs) {
    const { status } = tracker.view
    const isNew = status?.kind !== previous.kind
    previous.kind = status?.kind
    if (fault && status?.kind === 'check') fault.wasFlagged = true
    if (!isNew) return
    if (status?.kind === 'check' && timeMs - lastTrueMs.hasFault > STATUS_LAG_MS)
      counts.falseAlarms++
    if (status?.kind === 'finished')
      counts[timeMs - lastTrueMs.isBoutOver > STATUS_LAG_MS ? 'falseFinished' : 'trueFinished']++
    if (status?.kind === 'last')
      counts[getChangedScoreSide(status.score, box.truth.result) ? 'falseResults' : 'trueResults']++
  }

  for (let timeMs = 0; timeMs < durationMs; timeMs += ADVERT_INTERVAL_MS) {
    updateFault(timeMs)
    if (fault) lastTrueMs.hasFault = timeMs
    else box.advanceTo((boxTimeMs += ADVERT_INTERVAL_MS))
    if (box.truth.isBoutOver) lastTrueMs.isBoutOver = timeMs
    if (box.truth.isChangingFencers && !previous.isChangingFencers) counts.fencerChanges++
    previous.isChangingFencers = box.truth.isChangingFencers

    if (!fault && timeMs >= gapEndMs && random.chance(1 / 3000))
      gapEndMs = timeMs + random.pick([4, 8, 16, 30, 60, 120, 300]) * SECOND
    if (timeMs < gapEndMs || random.chance(lossRate)) continue
    receiveAdvert(timeMs)
    checkStatus(timeMs)
  }
}

/** Runs `boxHours` of pools, eliminations and team matches, and counts true and false statuses. */
export function simulateStatuses({ seed, boxHours }) {
  const random = createRandom(seed)
  const counts = {
    trueFinished: 0,
    falseFinished: 0,
    trueResults: 0,
    falseResults: 0,
    fencerChanges: 0,
    falseAlarms: 0,
    lastingFaults: 0,
    flaggedFaults: 0,
  }
  for (const format of FORMATS)
    simulateStrip(format, random, (boxHours * HOUR) / FORMATS.length, counts)
  return counts
}
