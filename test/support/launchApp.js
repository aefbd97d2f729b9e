import { attachHall } from '../../dev/hall/attachHall'
import { createHall } from '../../dev/hall/hall'
import { createDevice } from '../../src/device'
import i18n from '../../src/i18n'
import { openTimeline } from '../../src/recordings'
import { createAppCore, openRecorder, selectRecordings, startListening } from '../../src/redux'
import { nativeCamera } from '../fakes/camera'
import { phone } from '../fakes/phone'

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)

/** Starts a new process on the same phone: the real adapters, in a simulated hall. */
export function createProcess() {
  phone.killApp()
  const hall = createHall()
  return { hall, core: createAppCore(attachHall(hall, createDevice())) }
}

/** Starts the app without its screens. */
export async function launchApp() {
  const { hall, core } = createProcess()
  const { dispatch, getState } = core.store
  const { library, recorder } = core.services
  let closeRecorder = null
  await advanceTime(100)
  dispatch(startListening())
  await advanceTime(1000)

  const app = {
    ...core,
    hall,
    dispatch,
    getState,
    getToast: () => getState().toast?.message,
    getToastText: () => i18n.t(`toast.${app.getToast()}`, getState().toast.values),
    getRecordings: () => selectRecordings(getState()),

    async readTimeline() {
      const [recording] = app.getRecordings()
      return openTimeline(await library.readRows(recording.id), recording)
    },

    async startRecording(boxId = null) {
      closeRecorder?.()
      closeRecorder = dispatch(openRecorder({ boxId }))
      recorder.sendEvent('cameraOpened')
      await advanceTime(0)
      recorder.startRecording(nativeCamera, 16 / 9)
    },

    async stopRecording() {
      recorder.stopRecording()
      await advanceTime(2000)
    },

    async recordClip(boxId) {
      await app.startRecording(boxId)
      await advanceTime(5000)
      await app.stopRecording()
      return app.getRecordings()[0]
    },
  }
  return app
}
