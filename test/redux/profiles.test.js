import { BOX_COLOURS } from '../../src/boxes'
import {
  moveWatchedBox,
  saveProfile,
  selectBoxColour,
  selectProfile,
  selectWatchedIds,
  watchBox,
} from '../../src/redux'
import { launchApp, advanceTime } from '../support/launchApp'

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
