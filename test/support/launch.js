import { createHall } from '../../dev/hall/hall'
import { camera, files, screen, sharing, storageAdapters, videos } from '../../src/device'
import {
  createAppCore,
  openLibrary,
  recordBout,
  recorderOpened,
  selectRecordings,
  startListening,
  stopRecording,
} from '../../src/redux'
import { nativeCamera } from '../fakes/camera'
import { phone } from '../fakes/phone'

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms)

/** A fresh process on the same phone: the real adapters, in a simulated hall. */
export function newProcess() {
  phone.killApp()
  const hall = createHall()
  const device = { ...storageAdapters, camera, files, screen, sharing, videos }
  return { hall, core: createAppCore({ ...device, scanner: hall.scanner }) }
}

/** Starts the app without its screens. */
export async function launch() {
  const { hall, core } = newProcess()
  const { dispatch, getState } = core.store
  await pass(100)
  dispatch(openLibrary())
  dispatch(startListening())
  await pass(1000)

  const app = {
    ...core,
    hall,
    dispatch,
    getState,
    toast: () => getState().toast?.message,
    recordings: () => selectRecordings(getState()),
    timeline: () => core.services.library.readTimeline(app.recordings()[0].id),

    start(boxId = null) {
      dispatch(recorderOpened(boxId))
      return dispatch(recordBout(nativeCamera, 16 / 9))
    },

    async stop() {
      dispatch(stopRecording())
      await pass(2000)
    },

    async film(boxId) {
      app.start(boxId)
      await pass(5000)
      await app.stop()
      return app.recordings()[0]
    },
  }
  return app
}
