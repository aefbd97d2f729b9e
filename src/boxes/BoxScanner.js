import { createEmitter } from '../emitter'

/**
 * The app's only way to the radio. A scanner listens; it never connects, pairs or writes.
 *
 * @typedef {object} BoxScanner
 * @property {() => void} start Asks for permission if need be, then listens until `stop`.
 * @property {() => void} stop
 * @property {() => void} retry Asks for permission again.
 * @property {() => void} openSettings Opens the system page that can make Bluetooth available.
 * @property {(listener: (raw: Packet) => void) => Function} onPacket
 * @property {(listener: () => void) => Function} onStateChange
 * @property {'on' | 'off' | 'denied'} bluetoothState
 * @property {?string} unavailableReason Exactly why the state is not 'on': a key of `STATE_BY_UNAVAILABLE_REASON`.
 *
 * @typedef {object} Packet
 * @property {string} address
 * @property {?string} name
 * @property {?number} rssi
 * @property {?string} data Manufacturer data in base64, company ID included.
 */

const STATE_BY_UNAVAILABLE_REASON = {
  poweredOff: 'off',
  locationOff: 'off',
  unsupported: 'off',
  bluetoothDenied: 'denied',
  locationDenied: 'denied',
}

/**
 * Builds a BoxScanner. `createDriver` receives the two report functions, and returns the commands.
 *
 * @returns {BoxScanner}
 */
export function createBoxScanner(createDriver) {
  const packets = createEmitter()
  const stateChanges = createEmitter()

  function reportUnavailableReason(unavailableReason) {
    if (unavailableReason === scanner.unavailableReason) return
    scanner.unavailableReason = unavailableReason
    scanner.bluetoothState = STATE_BY_UNAVAILABLE_REASON[unavailableReason] ?? 'on'
    stateChanges.emit()
  }

  const scanner = {
    bluetoothState: 'on',
    unavailableReason: null,
    onPacket: packets.subscribe,
    onStateChange: stateChanges.subscribe,
    ...createDriver({ reportPacket: packets.emit, reportUnavailableReason }),
  }
  return scanner
}
