import { BOX_COLOURS } from '../../src/boxes'
import {
  moveWatchedBox,
  saveProfile,
  selectBoxColour,
  selectProfile,
  selectSettings,
  selectWatchedIds,
  watchBox,
} from '../../src/redux'
import { phone } from '../fakes/phone'
import storedByVersion1 from '../fixtures/key-values-v1.json'
import { launchApp, advanceTime } from '../support/launch'

const watch = (app, ...strips) => strips.forEach((strip) => app.dispatch(watchBox(`SkF:${strip}`)))

test('eight watched boxes have eight colours, and a ninth is refused', async () => {
  const app = await launchApp()
  watch(app, 1, 9, 17, 2, 10, 3, 11, 19, 4)
  const colours = selectWatchedIds(app.getState()).map((id) => selectBoxColour(app.getState(), id))
  expect(colours.sort()).toEqual([...BOX_COLOURS].sort())
  expect(app.getToast()).toBe('watchFull')
})

test('the order survives a restart', async () => {
  const app = await launchApp()
  watch(app, 5, 2, 9)
  app.dispatch(moveWatchedBox('SkF:9', -1))
  app.dispatch(moveWatchedBox('SkF:5', -1))
  await advanceTime(100)
  expect(selectWatchedIds((await launchApp()).getState())).toEqual(['SkF:5', 'SkF:9', 'SkF:2'])
})

test('a nameless box takes its label and tile along when its name comes', async () => {
  const app = await launchApp()
  const box = app.hall.addBox({ strip: null, address: 'A4:1C' })
  await advanceTime(2500)
  app.dispatch(saveProfile('A41C', { stripLabel: 'Final', watched: true }))
  box.strip = 4
  await advanceTime(300)
  expect(selectWatchedIds(app.getState())).toEqual(['SkF:4'])
  expect(selectProfile(app.getState(), 'SkF:4')).toMatchObject({
    stripLabel: 'Final',
    lastAddress: 'A4:1C',
  })
})

test('a failed write shows a toast and keeps the state', async () => {
  const app = await launchApp()
  // redux-persist also logs the failure, outside production.
  const log = jest.spyOn(console, 'error').mockImplementation(() => {})
  phone.failing.keyValueWrite = true
  watch(app, 3)
  await advanceTime(100)
  log.mockRestore()
  expect(app.getToast()).toBe('writeFailed')
  expect(selectWatchedIds(app.getState())).toEqual(['SkF:3'])
})

describe('what version 1 stored', () => {
  const KEY = 'persist:profiles'

  beforeEach(() => {
    phone.keyValues = new Map(Object.entries(storedByVersion1))
  })

  test('opens whole', async () => {
    const state = (await launchApp()).getState()
    expect(selectProfile(state, 'SkF:4')).toMatchObject({
      stripLabel: 'Final',
      colour: 'pink',
      watched: true,
    })
    expect(selectSettings(state)).toMatchObject({
      theme: 'dark',
      keepAwake: false,
      targetScore: 15,
    })
  })

  test.each([
    ['cannot be read', (text) => text, true],
    ['is damaged', (text) => text.slice(0, 40), false],
    ['comes from a newer release', (text) => text.replace('version\\":1', 'version\\":2'), false],
  ])('is never overwritten when it %s', async (name, alter, keyValueRead) => {
    const stored = alter(phone.keyValues.get(KEY))
    phone.keyValues.set(KEY, stored)
    phone.failing = { keyValueRead }
    const app = await launchApp()
    expect(app.getToast()).toBe('readFailed')
    watch(app, 7)
    await advanceTime(100)
    expect(selectWatchedIds(app.getState())).toEqual(['SkF:7'])
    expect(phone.keyValues.get(KEY)).toBe(stored)
  })
})
