import { act, fireEvent, screen } from '@testing-library/react-native'
import { selectRecordings, settingsChanged } from '../../src/redux'
import { phone } from '../fakes/phone'
import { openRecorder, startRecording } from '../support/recorderScreen'
import { getButton, layOut, pressButtons, renderApp, waitMs } from '../support/renderApp'

const getRecordings = (app) => selectRecordings(app.store.getState())

test('Stop opens the saved recording', async () => {
  await startRecording()
  await pressButtons('Stop recording')
  expect(getButton('Play')).toBeOnTheScreen()
})

test('leaving a recording releases every player', async () => {
  await startRecording()
  await pressButtons('Stop recording', 'Back')
  expect(phone.players.map(({ isReleased }) => isReleased)).toEqual([true, true])
})

test('double taps on Start and Stop make one whole recording', async () => {
  const app = await openRecorder()
  const recordButton = getButton('Start recording')
  for (const delayMs of [4850, 0]) {
    await act(async () => [1, 2].forEach(() => fireEvent.press(recordButton)))
    await waitMs(150)
    fireEvent.press(recordButton)
    await waitMs(delayMs)
  }
  await layOut()
  expect(phone.camera.captureCount).toBe(1)
  expect(getRecordings(app)).toMatchObject([{ durationMs: 3800 }])
})

test('Back asks, and "Keep recording" goes on', async () => {
  await startRecording()
  await pressButtons('Back', 'Keep recording')
  expect(getButton('Stop recording')).toBeEnabled()
})

test('Back asks, and "Stop and save" saves before leaving', async () => {
  const app = await startRecording()
  await pressButtons('Back', 'Stop and save')
  expect(getRecordings(app)).toMatchObject([{ finalLeft: 3 }])
  expect(getButton('Edit box')).toBeOnTheScreen()
})

test('Back while saving asks nothing, and leaves once it is saved', async () => {
  phone.camera.onStop = 'closeFile'
  await startRecording()
  await pressButtons('Stop recording', 'Back')
  expect(screen.getByText('Saving…')).toBeOnTheScreen()
  expect(screen.queryByText('Keep recording')).toBeNull()
  await waitMs(9000)
  expect(getButton('Edit box')).toBeOnTheScreen()
})

test('after a save that failed, the screen is ready to record again', async () => {
  await startRecording()
  phone.failing.sql = /UPDATE/
  await pressButtons('Stop recording')
  expect(getButton('Start recording')).toBeEnabled()
})

test('sides swapped while recording are saved', async () => {
  const app = await startRecording()
  await pressButtons('Swap sides', 'Stop recording')
  expect(getRecordings(app)).toMatchObject([{ swapped: true }])
})

test('the Recorder starts from the sides of Single Box', async () => {
  const app = await renderApp({ strip: 4 })
  await pressButtons(/^Strip 4/, 'Swap sides', 'Record')
  expect(app.services.recorder.getState().swapped).toBe(true)
})

describe('Record next bout', () => {
  let app
  let firstZoom

  beforeEach(async () => {
    app = await startRecording()
    await pressButtons('Swap sides', 'Zoom in')
    firstZoom = phone.camera.view.props.zoom
    await pressButtons('Stop recording', 'Record next bout', 'Start recording')
    await waitMs(1000)
    await pressButtons('Stop recording')
  })

  test('keeps the box, the zoom and the sides', () => {
    expect(getRecordings(app)).toMatchObject(Array(2).fill({ boxId: 'SkF:4', swapped: true }))
    expect(phone.camera.view.props.zoom).toBe(firstZoom)
  })

  test('has the microphone, which the player held', () => {
    expect(phone.camera.capture.file.hasSound).toBe(true)
  })
})

test.each([
  ['Bluetooth is off', (app) => app.hall.setBluetooth('off'), /^Bluetooth is off/],
  [
    'Keep awake is off',
    (app) => app.store.dispatch(settingsChanged({ keepAwake: false })),
    /A locked screen ends the recording/,
  ],
  ['two minutes of storage are left', () => (phone.freeBytes = 180e6), /about 2 min$/],
  ['under a minute of storage is left', () => (phone.freeBytes = 100e6), /less than a minute$/],
])('the Recorder says when %s', async (name, changeConditions, message) => {
  const app = await startRecording()
  act(() => void changeConditions(app))
  await waitMs(1000)
  expect(screen.getByText(message)).toBeOnTheScreen()
})
