import { Linking } from 'react-native'
import { radio } from '../fakes/bluetooth'
import { createBleScanner } from '../../src/device/bluetooth/bleScanner'
import { createFeedHarness, createPacket } from '../support/feedHarness'

const advanceTime = (ms) => jest.advanceTimersByTimeAsync(ms)

let scanner

async function startScanner(conditions) {
  radio.reset(conditions)
  scanner = createBleScanner()
  const seen = { unavailableReasons: [], presences: new Set() }
  scanner.onStateChange(() => seen.unavailableReasons.push(scanner.unavailableReason))
  createFeedHarness({
    scanner,
    onView: (boxId, { presence }) => seen.presences.add(`${boxId} ${presence}`),
  })
  await advanceTime(600)
  return seen
}

function isReceiving() {
  const listener = jest.fn()
  const unsubscribe = scanner.onPacket(listener)
  radio.advertise(createPacket())
  unsubscribe()
  return listener.mock.calls.length === 1
}

afterEach(() => scanner.stop())

test('scans with no filter, for duplicates, at low latency, and reports the local name', async () => {
  await startScanner()
  const listener = jest.fn()
  scanner.onPacket(listener)
  radio.advertise(createPacket())
  expect(radio.starts).toMatchObject([{ uuids: null, allowDuplicates: true, scanMode: 2 }])
  expect(listener).toHaveBeenCalledWith(createPacket())
})

test('an idle box stays active for eight hours, though old scans are slowed and muted', async () => {
  const { presences } = await startScanner()
  const idle = createPacket()
  for (let second = 0; second < 8 * 3600; second++) {
    radio.advertise(idle)
    jest.advanceTimersByTime(1000)
  }
  expect([...presences]).toEqual(['SkF:1 active'])
  expect(radio.countListeners()).toBe(1)
})

test('ten flips to the foreground make at most five starts in 30 s, and end up scanning', async () => {
  await startScanner()
  for (let flip = 0; flip < 20; flip++) {
    radio.setAppState(flip % 2 ? 'active' : 'background')
    await advanceTime(1000)
  }
  await advanceTime(12_000)
  const spans = radio.starts
    .slice(5)
    .map(({ startMs }, index) => startMs - radio.starts[index].startMs)
  expect(spans).not.toEqual([])
  expect(Math.min(...spans)).toBeGreaterThan(30_000)
  expect(isReceiving()).toBe(true)
})

test('waits through Unknown with no banner, then starts once', async () => {
  const { unavailableReasons } = await startScanner({ os: 'ios', state: 'Unknown' })
  await advanceTime(20_000)
  radio.setState('PoweredOn')
  await advanceTime(5000)
  expect(unavailableReasons).toEqual([])
  expect(radio.starts).toHaveLength(1)
  expect(radio.prompts).toEqual([])
})

test('backs off from three failed starts, recovers, and has one listener', async () => {
  await startScanner({ failingStarts: 3 })
  await advanceTime(10_000)
  const waits = radio.starts
    .slice(1)
    .map(({ startMs }, index) => startMs - radio.starts[index].startMs)
  expect(waits.map((ms) => Math.round(ms / 1000))).toEqual([1, 2, 4])
  expect(radio.countListeners()).toBe(1)
  expect(isReceiving()).toBe(true)
})

test('resumes after Bluetooth goes off and on', async () => {
  await startScanner()
  radio.setState('PoweredOff')
  expect(scanner).toMatchObject({ bluetoothState: 'off', unavailableReason: 'poweredOff' })
  scanner.openSettings()
  expect(Linking.sendIntent).toHaveBeenLastCalledWith('android.settings.BLUETOOTH_SETTINGS')
  radio.setState('PoweredOn')
  expect(scanner.bluetoothState).toBe('on')
  expect(isReceiving()).toBe(true)
})

test('stops in the background and resumes in the foreground', async () => {
  await startScanner()
  radio.setAppState('background')
  await advanceTime(5 * 60_000)
  expect(radio.starts).toHaveLength(1)
  expect(radio.countListeners()).toBe(0)
  radio.setAppState('active')
  await advanceTime(10)
  expect(isReceiving()).toBe(true)
})

test('scan without connect is denied, asks only once, and a retry asks again', async () => {
  await startScanner({ deniedPattern: /CONNECT/ })
  radio.setAppState('active')
  await advanceTime(10_000)
  expect(scanner).toMatchObject({ bluetoothState: 'denied', unavailableReason: 'bluetoothDenied' })
  expect(radio.prompts).toEqual([['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']])
  expect(radio.starts).toEqual([])

  radio.deniedPattern = null
  scanner.retry()
  await advanceTime(600)
  expect(scanner.bluetoothState).toBe('on')
  expect(isReceiving()).toBe(true)
})

test('notices a permission given in the system settings', async () => {
  await startScanner({ version: 30, deniedPattern: /LOCATION/ })
  expect(scanner.unavailableReason).toBe('locationDenied')
  radio.granted = ['android.permission.ACCESS_FINE_LOCATION']
  radio.setAppState('active')
  await advanceTime(10)
  expect(isReceiving()).toBe(true)
})

test('says that location is off on Android 11, steadily, until it is on', async () => {
  const { unavailableReasons } = await startScanner({ version: 30, isLocationOff: true })
  await advanceTime(60_000)
  scanner.openSettings()
  expect(radio.prompts).toEqual([['ACCESS_FINE_LOCATION']])
  expect(Linking.sendIntent).toHaveBeenLastCalledWith('android.settings.LOCATION_SOURCE_SETTINGS')
  radio.isLocationOff = false
  await advanceTime(10_000)
  expect(unavailableReasons).toEqual(['locationOff', null])
  expect(isReceiving()).toBe(true)
})

test.each([
  ['android', 'Unsupported', { bluetoothState: 'off', unavailableReason: 'unsupported' }],
  ['ios', 'Unauthorized', { bluetoothState: 'denied', unavailableReason: 'bluetoothDenied' }],
])('on %s, a radio that is %s is named and never scanned', async (os, state, expected) => {
  await startScanner({ os, state })
  expect(scanner).toMatchObject(expected)
  expect(radio.starts).toEqual([])
})
