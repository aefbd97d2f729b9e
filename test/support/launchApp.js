import { attachHall } from '../../dev/hall/attachHall'
import { createHall } from '../../dev/hall/hall'
import { createDevice } from '../../src/device'
import i18n from '../../src/i18n'
import {
  createAppCore,
  recordBout,
  recorderOpened,
  selectRecordings,
  startListening,
  stopRecording,
} from '../../src/redux'
import { nativeCamera } from '../fakes/camera'
import { phone } from '../fakes/phone'

export const advanceTime = (ms) => jest.advanceTimersByTimeAsync(ms)

/** A fresh process on the same phone: the real adapters, in a simulated hall. */
export function createProcess() {
  phone.killApp()
  const hall = createHall()
  return { hall, core: createAppCore(attachHall(hall, createDevice())) }
}

/** Starts the app without its screens. */
export async function launchApp() {
  const { hall, core } = createProcess()
  const { dispatch, getState } = core.store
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
    readTimeline: () => core.services.library.readTimeline(app.getRecordings()[0].id),

    startRecording(boxId = null) {
      dispatch(recorderOpened(boxId))
      return dispatch(recordBout(nativeCamera, 16 / 9))
    },

    async stopRecording() {
      dispatch(stopRecording())
      await advanceTime(2000)
    },

    async recordClip(boxId) {
      app.startRecording(boxId)
      await advanceTime(5000)
      await app.stopRecording()
      return app.getRecordings()[0]
    },
  }
  return app
}
