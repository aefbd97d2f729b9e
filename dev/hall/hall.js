import { createBoxScanner } from '../../src/boxes/BoxScanner'
import { createEmitter } from '../../src/emitter'
import { getTimestampMs } from '../../src/clock'
import { fenceAllDay } from './fencing'
import { createRandom } from './random'
import { createSimulatedBox } from './simulatedBox'

const ADVERT_INTERVAL_MS = 100

const UNAVAILABLE_REASON_BY_SETTING = {
  on: null,
  off: 'poweredOff',
  denied: 'bluetoothDenied',
  locationOff: 'locationOff',
  unsupported: 'unsupported',
}

/** A hall of simulated boxes, and the BoxScanner of a phone that stands in it. */
export function createHall(seed = 1) {
  const random = createRandom(seed)
  const air = createEmitter()
  const radioChanges = createEmitter()
  const foregroundChanges = createEmitter()
  let ticker = null

  const scanner = createBoxScanner(({ reportPacket, reportUnavailableReason }) => {
    let isScanning = false
    air.subscribe((packet) => isScanning && hall.bluetooth === 'on' && reportPacket(packet))
    radioChanges.subscribe(() =>
      reportUnavailableReason(UNAVAILABLE_REASON_BY_SETTING[hall.bluetooth]),
    )
    return {
      start: () => void (isScanning = true),
      stop: () => void (isScanning = false),
      retry: () => hall.systemRequests.push('Bluetooth permission'),
      openSettings: () => hall.systemRequests.push('Bluetooth settings'),
    }
  })

  function broadcastAdvert(box) {
    box.advanceTo(getTimestampMs())
    if (!box.isSilent) air.emit({ ...box.packet(), rssi: box.rssi + random.between(-5, 5) })
  }

  const hall = {
    scanner,
    random,
    boxes: [],
    bluetooth: 'on',
    isCameraAllowed: true,
    /** Null leaves the device's own figure. */
    freeBytes: null,
    /** What the app has asked the phone's system to show. */
    systemRequests: [],

    advertise: air.emit,
    onAdvert: air.subscribe,

    setBluetooth(setting) {
      hall.bluetooth = setting
      radioChanges.emit()
    },

    onForegroundChange: foregroundChanges.subscribe,

    /** Skips `durationMs` as a sleeping phone does. The boxes fence on, and change their addresses. */
    lockPhone(durationMs) {
      const getRealTime = Date.now
      foregroundChanges.emit(false)
      for (const box of hall.boxes) box.address = random.address()
      Date.now = () => getRealTime() + durationMs
      foregroundChanges.emit(true)
      Date.now = getRealTime
    },

    /** Switches a box on. With a `target` score it fences by itself. */
    addBox({ target, ...fields }) {
      const box = createSimulatedBox({ address: random.address(), at: getTimestampMs(), ...fields })
      if (target) box.play(fenceAllDay(box, createRandom(random.between(1, 1e6)), target))
      hall.boxes.push(box)
      ticker ??= setInterval(() => hall.boxes.forEach(broadcastAdvert), ADVERT_INTERVAL_MS)
      return box
    },

    /** Does something to a box at this very moment, and sends the advert that shows it. */
    work(box, action) {
      box.advanceTo(getTimestampMs())
      action(box)
      broadcastAdvert(box)
    },
  }
  return hall
}
