// The native side of react-native-ble-plx, and Android's permissions. The real BleManager runs on
// top, so this must be imported before it.
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native'
import { phone } from './phone'

const SLOWED_AFTER_MS = 2 * 60_000
const MUTED_AFTER_MS = 10 * 60_000

function getStartErrorCode() {
  const recentStarts = radio.starts.filter(({ startMs }) => performance.now() - startMs <= 30_000)
  if (radio.state !== 'PoweredOn') return radio.state === 'PoweredOff' ? 102 : 103
  if (radio.isLocationOff) return 601
  return recentStarts.length > 5 || radio.failingStarts-- > 0 ? 600 : null
}

// Only what listening needs. An attempt to connect, pair or write would throw.
NativeModules.BlePlx = {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  addListener() {},
  removeListeners() {},
  createClient() {},
  state: async () => radio.state,
  stopDeviceScan: async () => void (radio.scan = null),

  async startDeviceScan(uuids, options) {
    const scan = { uuids, ...options, startMs: performance.now(), lastDeliveryMs: new Map() }
    radio.starts.push(scan)
    const errorCode = getStartErrorCode()
    radio.scan = errorCode ? null : scan
    if (!errorCode) return
    setTimeout(
      () => DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode }), null]),
      20,
    )
  },
}

function setPlatform(OS, Version) {
  Platform.OS = OS
  Object.defineProperty(Platform, 'Version', { value: Version, configurable: true })

  PermissionsAndroid.check = async (name) => radio.granted.includes(name)
  PermissionsAndroid.requestMultiple = async (names) => {
    radio.prompts.push(names.map((name) => name.split('.').at(-1)))
    phone.setAppState('background')
    await new Promise((resolve) => setTimeout(resolve, 500))
    radio.granted = names.filter((name) => !radio.deniedPattern?.test(name))
    phone.setAppState('active')
  }
}

export const radio = {
  reset({ os = 'android', version = 34, ...conditions } = {}) {
    setPlatform(os, version)
    const initialState = { scan: null, starts: [], prompts: [], granted: [], deniedPattern: null }
    Object.assign(
      radio,
      { state: 'PoweredOn', failingStarts: 0, isLocationOff: false },
      initialState,
      conditions,
    )
  },

  setState(state) {
    Object.assign(radio, { state, scan: null })
    DeviceEventEmitter.emit('StateChangeEvent', state)
  },

  setAppState(appState) {
    if (appState === 'background') radio.scan = null
    phone.setAppState(appState)
  },

  advertise({ address, name, rssi, data }) {
    const { scan } = radio
    const ageMs = performance.now() - scan?.startMs
    if (!scan || ageMs > MUTED_AFTER_MS) return
    const sinceDeliveryMs = performance.now() - scan.lastDeliveryMs.get(address)
    if (!scan.allowDuplicates && scan.lastDeliveryMs.has(address)) return
    if (ageMs > SLOWED_AFTER_MS && sinceDeliveryMs < 5000) return

    scan.lastDeliveryMs.set(address, performance.now())
    const device = { id: address, name: 'SkF:99', localName: name, rssi, manufacturerData: data }
    DeviceEventEmitter.emit('ScanEvent', [null, device])
  },

  countListeners: () => DeviceEventEmitter.listenerCount('ScanEvent'),
}
