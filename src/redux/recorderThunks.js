import i18n, { getBoxName } from '../i18n'
import { getTimestampMs } from '../clock'
import { recordingAdded } from './LibrarySlice'
import { editRecording } from './libraryThunks'
import { selectProfile } from './ProfilesSlice'
import {
  filmingStarted,
  filmingStopped,
  freeSpaceMeasured,
  savingEnded,
  selectRecorder,
} from './RecorderSlice'
import { toastRaised } from './ToastSlice'

export function measureFreeSpace() {
  return async (dispatch, getState, { recorder }) => {
    dispatch(freeSpaceMeasured(await recorder.getFreeSpace()))
  }
}

function film(camera, aspectRatio) {
  return async (dispatch, getState, { recorder }) => {
    const { boxId, swapped } = selectRecorder(getState())
    const stripLabel =
      boxId && getBoxName(i18n.t, boxId, selectProfile(getState(), boxId)?.stripLabel)
    const title = stripLabel ?? i18n.t('recorder.untitled')
    dispatch(filmingStarted(getTimestampMs()))
    const { recording, problem } = await recorder.record({
      camera,
      details: { boxId, stripLabel, title, swapped, aspectRatio },
      onSaving: () => dispatch(filmingStopped()),
    })

    if (recording) {
      dispatch(recordingAdded(recording))
      const wasSwappedSince = selectRecorder(getState()).swapped !== swapped
      if (wasSwappedSince) await dispatch(editRecording(recording.id, { swapped: !swapped }))
    }
    if (problem) dispatch(toastRaised(problem))
    dispatch(savingEnded())
    return recording?.id ?? null
  }
}

/**
 * Films until something stops it, and returns a promise of the saved recording's id, or of null.
 * Returns no promise when it cannot start.
 */
export function recordBout(camera, aspectRatio) {
  return (dispatch, getState) => {
    const { phase, canStart } = selectRecorder(getState())
    return phase === 'idle' && canStart ? dispatch(film(camera, aspectRatio)) : null
  }
}

/** `reason` is left out when the user chose to stop. */
export function stopRecording(reason) {
  return (dispatch, getState, { recorder }) => {
    recorder.stop(reason)
  }
}
