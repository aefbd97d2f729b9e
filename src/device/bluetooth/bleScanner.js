import { AppState } from 'react-native'
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx'
import { createBoxScanner } from '../../boxes'
import { createLastingScan } from './lastingScan'
import { findPermissionError, openSettingsFor, requestPermissions } from './permissions'

// Unknown and Resetting are missing on purpose: they mean wait, with no scan and no banner.
const REASON_BY_RADIO_STATE = {
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'bluetoothDenied',
  [State.Unsupported]: 'unsupported',
}

const REASON_BY_ERROR_CODE = {
  [BleErrorCode.BluetoothPoweredOff]: 'poweredOff',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothDenied',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
}

function driveRadio({ reportPacket, reportUnavailableReason }) {
  let manager = null
  let scan = null
  let subscriptions = []
  let radioState = State.Unknown
  let permissionError = null
  let scanErrorCode = null
  let isAsking = false

  function findUnavailableReason() {
    const radioReason = REASON_BY_RADIO_STATE[radioState]
    if (radioReason === 'unsupported') return radioReason
    return permissionError ?? radioReason ?? REASON_BY_ERROR_CODE[scanErrorCode] ?? null
  }

  function updateScan() {
    // An unfiltered scan receives nothing in the background, and may not resume afterwards.
    const isListening = subscriptions.length > 0 && AppState.currentState !== 'background'
    scan?.setEnabled(isListening && !isAsking && !permissionError && radioState === State.PoweredOn)
    reportUnavailableReason(findUnavailableReason())
  }

  function onDevice({ id, localName, rssi, manufacturerData }) {
    // Not `name`, which the system caches and can be stale.
    reportPacket({ address: id, name: localName, rssi, data: manufacturerData })
  }

  function onOutcome(errorCode) {
    scanErrorCode = errorCode
    updateScan()
  }

  function onRadioState(state) {
    if (state !== radioState) scanErrorCode = null
    radioState = state
    updateScan()
  }

  // A permission prompt flips the app state, so asking from here would loop.
  async function onAppState(appState) {
    if (appState !== 'active' || isAsking) return updateScan()
    permissionError = await findPermissionError()
    onRadioState(await manager.state())
  }

  async function askPermission() {
    if (isAsking) return
    isAsking = true
    try {
      await requestPermissions()
    } finally {
      permissionError = await findPermissionError()
      isAsking = false
      updateScan()
    }
  }

  return {
    start() {
      if (subscriptions.length > 0) return
      // Made no earlier than this, because it raises the iOS prompt.
      manager ??= new BleManager()
      scan ??= createLastingScan(manager, { onDevice, onOutcome })
      subscriptions = [
        manager.onStateChange(onRadioState, true),
        AppState.addEventListener('change', onAppState),
      ]
      askPermission()
    },
    stop() {
      subscriptions.splice(0).forEach((subscription) => subscription.remove())
      updateScan()
    },
    retry: askPermission,
    openSettings: () => openSettingsFor(findUnavailableReason()),
  }
}

/** The BoxScanner of a real phone. */
export function createBleScanner() {
  return createBoxScanner(driveRadio)
}
