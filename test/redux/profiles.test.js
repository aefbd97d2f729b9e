import { BOX_COLOURS } from '../../src/boxes'
import {
  moveWatchedBox,
  saveProfile,
  selectBoxColour,
  selectBoxView,
  selectIsSwapped,
  selectProfile,
  selectToast,
  selectWatchedIds,
  toggleBoxSides,
  unwatchBox,
  watchBox,
} from '../../src/redux'
import { HOUR } from '../../src/time'
import { phone } from '../fakes/phone'
import { advanceTime, launchApp } from '../support/launchApp'

let app

const watchStrips = (...strips) => strips.forEach((strip) => app.dispatch(watchBox(`SkF:${strip}`)))
const getWatchedColours = () =>
  selectWatchedIds(app.getState()).map((id) => selectBoxColour(app.getState(), id))

beforeEach(async () => {
  app = await launchApp()
})

test('eight watched boxes have eight colours', () => {
  watchStrips(1, 9, 17, 2, 10, 3, 11, 19)
  expect(getWatchedColours().sort()).toEqual([...BOX_COLOURS].sort())
})

test('a ninth watched box is refused', () => {
  watchStrips(1, 2, 3, 4, 5, 6, 7, 8, 9)
  expect(selectWatchedIds(app.getState())).toHaveLength(8)
  expect(app.getToast()).toBe('watchFull')
})

test('watching never replaces a chosen colour', () => {
  for (const boxId of ['SkF:1', 'SkF:2'])
    app.dispatch(saveProfile(boxId, { colour: 'blue', isColourChosen: true }))
  watchStrips(1, 2)
  expect(getWatchedColours()).toEqual(['blue', 'blue'])
})

test('the order survives a restart', async () => {
  watchStrips(5, 2, 9)
  app.dispatch(moveWatchedBox('SkF:9', -1))
  app.dispatch(moveWatchedBox('SkF:5', -1))
  await advanceTime(100)
  expect(selectWatchedIds((await launchApp()).getState())).toEqual(['SkF:5', 'SkF:9', 'SkF:2'])
})

test('Undo returns a removed box to its position', () => {
  watchStrips(5, 2, 9)
  app.dispatch(unwatchBox('SkF:2'))
  app.dispatch(selectToast(app.getState()).undoAction)
  expect(selectWatchedIds(app.getState())).toEqual(['SkF:5', 'SkF:2', 'SkF:9'])
})

test.each([
  [13, true],
  [15, false],
])('%i hours after sides are swapped at 10:00, swapped is %s', async (hours, expected) => {
  app.dispatch(toggleBoxSides('SkF:4'))
  await advanceTime(100)
  phone.sleep(hours * HOUR)
  expect(selectIsSwapped((await launchApp()).getState(), 'SkF:4')).toBe(expected)
})

test('a nameless box takes its label and tile along when its name comes', async () => {
  const box = app.hall.addBox({ strip: null, address: 'A4:1C' })
  await advanceTime(2500)
  app.dispatch(saveProfile('A41C', { stripLabel: 'Final', watched: true }))
  box.strip = 4
  await advanceTime(300)
  expect(selectWatchedIds(app.getState())).toEqual(['SkF:4'])
  expect(selectProfile(app.getState(), 'SkF:4').stripLabel).toBe('Final')
})

test('twins are recognized by their latest bouts after a crash', async () => {
  const twins = [1, 2].map((leftScore) => app.hall.addBox({ strip: 1, leftScore }))
  await advanceTime(1500)
  app.dispatch(saveProfile('SkF:1', { stripLabel: 'Maya' }))
  twins[0].set({ leftScore: 1, rightScore: 9 })
  await advanceTime(6000)

  app = await launchApp()
  app.hall.addBox({ strip: 1, leftScore: 2, address: 'B2' })
  app.hall.addBox({ strip: 1, leftScore: 2, rightScore: 9, address: 'A2' })
  await advanceTime(1500)
  expect(selectBoxView(app.getState(), 'SkF:1').bout.rightScore).toBe(9)
  expect(app.getState().live.unconfirmedIds).toEqual([])
})

test('a failed background write of an address raises no toast', async () => {
  const box = app.hall.addBox({ strip: 4 })
  await advanceTime(300)
  watchStrips(4)
  await advanceTime(300)
  phone.failing.keyValueWrite = true
  box.address = 'rotated'
  await advanceTime(2000)
  expect(phone.log[0][0]).toContain('persist:snapshots')
  expect(app.getToast()).toBeUndefined()
})

test("a nameless box's choices are merged into its strip's profile", async () => {
  app.dispatch(saveProfile('SkF:4', { stripLabel: 'Old', colour: 'pink', targetScore: 15 }))
  const box = app.hall.addBox({ strip: null, address: 'A4:1C' })
  await advanceTime(2500)
  app.dispatch(saveProfile('A41C', { stripLabel: 'Maya', watched: true }))
  box.strip = 4
  await advanceTime(3000)
  expect(selectProfile(app.getState(), 'SkF:4')).toMatchObject({
    stripLabel: 'Maya',
    colour: 'pink',
    targetScore: 15,
    watched: true,
  })
})

test('Undo follows a box whose ID has changed', async () => {
  const twins = [1, 2].map((leftScore) => app.hall.addBox({ strip: 1, leftScore }))
  await advanceTime(2000)
  app.dispatch(watchBox('SkF:1 #2'))
  app.dispatch(unwatchBox('SkF:1 #2'))
  twins[0].strip = 2
  await advanceTime(1000)
  app.dispatch(selectToast(app.getState()).undoAction)
  expect(selectWatchedIds(app.getState())).toEqual(['SkF:1'])
})
