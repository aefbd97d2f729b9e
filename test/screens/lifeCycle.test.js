import { act, screen } from '@testing-library/react-native'
import { selectRecordings, settingsChanged, watchBox } from '../../src/redux'
import { MINUTE } from '../../src/time'
import { phone } from '../fakes/phone'
import { pressButtons, recreateActivity, renderApp, waitMs } from '../support/renderApp'

let app

beforeEach(async () => {
  app = await renderApp({ strip: 4, leftScore: 3 })
  act(() => app.store.dispatch(watchBox('SkF:4')))
})

test('after 20 minutes asleep, a box is lost at once, with its true age', async () => {
  await pressButtons(/^Strip 4/)
  act(() => phone.sleep(20 * MINUTE))
  expect(screen.getByText(/Last heard 20 min ago/)).toBeOnTheScreen()
})

test('a wall-clock change in the foreground leaves a box active', async () => {
  await pressButtons(/^Strip 4/)
  app.hall.boxes[0].isSilent = true
  jest.setSystemTime(Date.now() + 60 * MINUTE)
  await waitMs(1000)
  expect(screen.queryByText(/Last heard/)).toBeNull()
})

test('recreating the Activity during a recording saves it once', async () => {
  await pressButtons(/^Strip 4/, 'Record', 'Start recording')
  await waitMs(4000)
  await recreateActivity(app)
  expect(selectRecordings(app.store.getState())).toMatchObject([{ finalLeft: 3 }])
  expect(phone.process.connectionCount).toBe(1)
})

test('boxes are live after the Activity is recreated', async () => {
  await recreateActivity(app)
  app.hall.boxes[0].award('left')
  await waitMs(300)
  expect(screen.getByText('4–0')).toBeOnTheScreen()
})

describe.each([
  ['the grid', ['Watch (1)']],
  ['Single Box', [/^Strip 4/]],
  ['the Recorder', ['Library', 'Record without a box']],
])('%s', (name, buttonNames) => {
  test('keeps the display on while it is open', async () => {
    await pressButtons(...buttonNames)
    expect(phone.awakeTags.size).toBe(1)
    await pressButtons('Back')
    expect(phone.awakeTags.size).toBe(0)
  })

  test('lets the display sleep when Keep awake is off', async () => {
    act(() => app.store.dispatch(settingsChanged({ keepAwake: false })))
    await pressButtons(...buttonNames)
    expect(phone.awakeTags.size).toBe(0)
  })
})
