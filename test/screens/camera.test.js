import { Platform } from 'react-native'
import { act, screen } from '@testing-library/react-native'
import { Orientation, OrientationLock } from 'expo-screen-orientation'
import { Camera } from '../fakes/camera'
import { phone } from '../fakes/phone'
import { openRecorder, startRecording } from '../support/recorderScreen'
import { getButton, LANDSCAPE, layOut, pressButtons, waitMs } from '../support/renderApp'
import { storeRecordings } from '../support/storedRecordings'

test('the camera records H.264 with sound', async () => {
  await startRecording()
  expect(phone.camera.view.props).toMatchObject({ mode: 'video', videoBitrate: 8e6 })
  expect(phone.camera.view.props.mute).toBeFalsy()
  expect(phone.camera.capture.options).toEqual({ codec: 'avc1' })
})

test('the orientation is locked only while recording', async () => {
  phone.orientation = Orientation.LANDSCAPE_LEFT
  await startRecording()
  expect(phone.orientationLock).toBe(OrientationLock.LANDSCAPE_LEFT)
  await pressButtons('Stop recording')
  expect(phone.orientationLock).toBeNull()
})

test('a rotation remounts an idle camera', async () => {
  await openRecorder()
  const initialView = phone.camera.view
  await layOut(LANDSCAPE)
  expect(phone.camera.view === initialView).toBe(false)
})

test('a tablet that ignores the lock goes on recording, through a rotation and a zoom', async () => {
  await startRecording()
  const initialView = phone.camera.view
  await layOut(LANDSCAPE)
  await pressButtons('Zoom in')
  expect(phone.camera.view === initialView).toBe(true)
  expect(getButton('Stop recording')).toBeEnabled()
})

test('a refused microphone is explained, until it is allowed in the settings', async () => {
  phone.camera.granted = ['camera']
  await openRecorder()
  expect(getButton('Open settings')).toBeOnTheScreen()

  phone.camera.granted.push('microphone')
  await act(async () => phone.sleep(5000))
  await layOut()
  expect(getButton('Start recording')).toBeEnabled()
})

describe.each(['cameraMount', 'cameraBusy'])('with a %s failure', (failure) => {
  beforeEach(async () => {
    phone.failing[failure] = true
    await openRecorder()
    await waitMs(6000)
    phone.failing = {}
  })

  test('the Recorder says that the camera could not start', () => {
    expect(screen.getByText(/The camera could not start/)).toBeOnTheScreen()
    expect(getButton('Start recording')).toBeDisabled()
  })

  test('Retry opens the camera', async () => {
    await pressButtons('Retry')
    expect(getButton('Start recording')).toBeEnabled()
  })

  test('returning to the app opens the camera', async () => {
    act(() => phone.sleep(5000))
    await waitMs(1000)
    expect(getButton('Start recording')).toBeEnabled()
  })
})

describe('on iOS', () => {
  test('the home button saves', async () => {
    await startRecording()
    act(() => phone.setAppState('background'))
    await waitMs(1000)
    expect(screen.getByText(/interrupted. What was filmed is saved/)).toBeOnTheScreen()
  })

  test('purgeable space counts as free space', async () => {
    Object.assign(phone, { freeBytes: 100e6, purgeableBytes: 5e9 })
    await openRecorder()
    expect(getButton('Start recording')).toBeEnabled()
  })

  test('an iPad with an unknown orientation is not locked to portrait by its second recording', async () => {
    phone.orientation = Orientation.UNKNOWN
    await startRecording()
    await pressButtons('Stop recording', 'Record next bout', 'Start recording')
    expect(phone.orientationLock).toBeNull()
  })
})

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android'
  })

  test('with auto-rotate off, a landscape bout is recorded in landscape', async () => {
    Object.assign(phone, { isAutoRotateOn: false, orientation: Orientation.LANDSCAPE_LEFT })
    await startRecording()
    expect(phone.camera.capture.file.orientation).toBe(Orientation.LANDSCAPE_LEFT)
  })

  test('leaving the Recorder restores the auto-rotate setting', async () => {
    await openRecorder()
    await pressButtons('Back')
    expect(phone.orientationLock).toBeNull()
  })

  test('a 180° rotation remounts an idle camera', async () => {
    phone.orientation = Orientation.LANDSCAPE_LEFT
    await openRecorder()
    phone.orientation = Orientation.LANDSCAPE_RIGHT
    await layOut()
    expect(phone.camera.view.orientation).toBe(Orientation.LANDSCAPE_RIGHT)
  })

  test('a dialog over the app does not end the recording', async () => {
    await startRecording()
    act(() => phone.sleep(0))
    await waitMs(1000)
    expect(getButton('Stop recording')).toBeEnabled()
  })

  test('less than 200 MB of free space disables Start', async () => {
    phone.freeBytes = 199e6
    await openRecorder()
    expect(screen.getByText(/^Less than 200 MB/)).toBeOnTheScreen()
    expect(getButton('Start recording')).toBeDisabled()
  })
})

test('a granted permission is not requested again', async () => {
  const requestPermission = jest.spyOn(Camera, 'requestCameraPermissionsAsync')
  await openRecorder()
  expect(requestPermission).not.toHaveBeenCalled()
})

test('a recording has sound while an unplayable video is being tried again', async () => {
  await storeRecordings({ durationMs: 0 })
  phone.failing.videoLoad = true
  await startRecording()
  expect(phone.camera.capture.file.hasSound).toBe(true)
})
