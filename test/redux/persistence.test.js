import { selectProfile, selectSettings, selectWatchedIds, watchBox } from '../../src/redux'
import storage from '../fakes/asyncStorage'
import { phone } from '../fakes/phone'
import storedByVersion1 from '../fixtures/key-values-v1.json'
import storedByVersion2 from '../fixtures/key-values-v2.json'
import { advanceTime, launchApp } from '../support/launchApp'

const PROFILES_KEY = 'persist:profiles'
const SETTINGS_KEY = 'persist:settings'
const STORED_PROFILES = JSON.parse(JSON.parse(storedByVersion1[PROFILES_KEY]).byId)

function replaceField(key, field, value) {
  return JSON.stringify({ ...JSON.parse(storedByVersion1[key]), [field]: JSON.stringify(value) })
}

beforeEach(() => {
  phone.keyValues = new Map(Object.entries(storedByVersion1))
})

test('version 1 profiles open whole', async () => {
  const state = (await launchApp()).getState()
  expect(selectProfile(state, 'SkF:4')).toMatchObject(STORED_PROFILES['SkF:4'])
})

test('version 1 settings open whole', async () => {
  expect(selectSettings((await launchApp()).getState())).toMatchObject({
    theme: 'dark',
    keepAwake: false,
    targetScore: 15,
    pointsOnly: true,
    dismissedHints: ['drag'],
  })
})

test('version 2 profiles and their snapshots open whole', async () => {
  phone.keyValues = new Map(Object.entries(storedByVersion2))
  const app = await launchApp()
  expect(app.getState().profiles.byId).toEqual(
    JSON.parse(JSON.parse(storedByVersion2[PROFILES_KEY]).byId),
  )
  expect(app.services.feed.getLastConfirmedAdvert('SkF:1 #2')).toMatchObject({
    address: '5E:00:12:9B:A4:1C',
    rssi: -61,
    reading: { leftScore: 7 },
  })
})

test('snapshots are kept when the profiles could not be read', async () => {
  phone.keyValues = new Map(Object.entries(storedByVersion2))
  const { getItem } = storage
  const spy = jest
    .spyOn(storage, 'getItem')
    .mockImplementation((key) =>
      key === PROFILES_KEY ? Promise.reject(new Error('EIO')) : getItem(key),
    )
  await launchApp()
  spy.mockRestore()
  expect(phone.keyValues.get('persist:snapshots')).toBe(storedByVersion2['persist:snapshots'])
})

test('a failed write shows a toast and keeps the state', async () => {
  const app = await launchApp()
  phone.failing.keyValueWrite = true
  app.dispatch(watchBox('SkF:3'))
  await advanceTime(100)
  expect(app.getToast()).toBe('writeFailed')
  expect(selectWatchedIds(app.getState())).toContain('SkF:3')
})

describe.each([
  ['truncated profiles', PROFILES_KEY, storedByVersion1[PROFILES_KEY].slice(0, 40)],
  ['truncated settings', SETTINGS_KEY, storedByVersion1[SETTINGS_KEY].slice(0, 40)],
  ['an empty text', PROFILES_KEY, ''],
  ['a null byId', PROFILES_KEY, replaceField(PROFILES_KEY, 'byId', null)],
  ['a null profile', PROFILES_KEY, replaceField(PROFILES_KEY, 'byId', { 'SkF:2': null })],
  ['a numeric label', PROFILES_KEY, replaceField(PROFILES_KEY, 'byId', { A: { stripLabel: 7 } })],
  ['null hints', SETTINGS_KEY, replaceField(SETTINGS_KEY, 'dismissedHints', null)],
])('with %s', (name, key, damagedText) => {
  beforeEach(() => phone.keyValues.set(key, damagedText))

  test('the damaged text is kept under another key', async () => {
    await launchApp()
    const copies = [...phone.keyValues].filter(([otherKey]) => otherKey.startsWith('damaged:'))
    expect(copies.map(([, text]) => text)).toEqual([damagedText])
  })

  test('the user is told once', async () => {
    expect((await launchApp()).getToast()).toBe('settingsDamaged')
    expect((await launchApp()).getToast()).toBeUndefined()
  })

  test('later changes are saved', async () => {
    const app = await launchApp()
    app.dispatch(watchBox('SkF:7'))
    await advanceTime(100)
    expect(selectWatchedIds((await launchApp()).getState())).toContain('SkF:7')
  })
})

test('valid profiles beside a damaged one are kept', async () => {
  const byId = { ...STORED_PROFILES, 'SkF:2': null }
  phone.keyValues.set(PROFILES_KEY, replaceField(PROFILES_KEY, 'byId', byId))
  expect(selectWatchedIds((await launchApp()).getState())).toEqual(['SkF:4'])
})

test.each([
  ['whose read failed', storedByVersion1[PROFILES_KEY], { keyValueRead: true }],
  ['from a newer release', replaceField(PROFILES_KEY, '_persist', { version: 99 }), {}],
  ['that is damaged and could not be copied', '{"byId', { keyValueWrite: true }],
])('a key %s is never overwritten', async (name, storedText, failing) => {
  phone.keyValues.set(PROFILES_KEY, storedText)
  phone.failing = failing
  const app = await launchApp()
  phone.failing = {}
  app.dispatch(watchBox('SkF:7'))
  await advanceTime(100)
  expect(app.getToast()).toBe('readFailed')
  expect(phone.keyValues.get(PROFILES_KEY)).toBe(storedText)
})
