import { getTimestampMs } from '../../clock'
import { logError } from '../../logger'
import { SECOND } from '../../time'
import { getUsableBytes } from '../freeSpace'
import { isPlayable } from '../recording'
import { startCaptureSession } from './captureSession'
import { createRecorderMachine, isCameraInUse, isCapturing } from './recorderMachine'

const STOP_ENABLED_AFTER_MS = SECOND
const FREE_SPACE_INTERVAL_MS = SECOND
const SAVE_RETRY_INTERVAL_MS = 3 * SECOND

/**
 * Owns the recorder's state machine, and runs its effects.
 *
 * @param {object} services `camera`, `lifeCycle`, and what `startCaptureSession` needs.
 * @param {object} host
 * @param {(boxId: ?string) => ?string} host.getStripLabel
 * @param {(boxId: ?string) => ?number} host.getTargetScore
 * @param {(recording: object) => void} host.onSaved
 * @param {(message: string) => void} host.onMessage
 * @param {(context: string, error: Error, message: string) => void} host.onError
 */
export function createRecorder(services, host) {
  const { camera, files, lifeCycle, videos } = services
  const machine = createRecorderMachine()
  const { sendEvent, getState } = machine
  let session = null
  let stopReason = null

  /** `reason` is the message to show, or null when the user chose to stop. */
  function stopRecording(reason = null) {
    if (!sendEvent('captureEnded')) return
    stopReason = reason
    session.stop()
  }

  async function checkFreeSpace() {
    const freeBytes = await files.getFreeBytes()
    sendEvent('freeSpaceMeasured', freeBytes)
    const isFull = getUsableBytes(freeBytes) < 0
    if (isFull) stopRecording('storageFull')
    return isFull
  }

  /** Retries in the background until the save works. Resolves after the first attempt. */
  async function saveWithRetries(save, isRetry = false) {
    try {
      const recording = await save()
      if (recording) host.onSaved(recording)
      const successMessage = isRetry ? 'recovered' : stopReason
      const failureMessage = recording ? 'unplayable' : 'nothingRecorded'
      const message = recording && isPlayable(recording) ? successMessage : failureMessage
      if (message) host.onMessage(message)
      return recording
    } catch (error) {
      if (isRetry) logError('Saving a recording again', error)
      else host.onError('Saving a recording', error, 'saveDeferred')
      setTimeout(() => saveWithRetries(save, true), SAVE_RETRY_INTERVAL_MS)
      return null
    }
  }

  function handleBoxIdChange(boxId) {
    sendEvent('boxIdChanged', { boxId })
    session.updateDraft({ boxId, stripLabel: host.getStripLabel(boxId) })
  }

  async function startRecording(cameraHandle, aspectRatio) {
    if (!sendEvent('startPressed', getTimestampMs())) return
    const { boxId, swapped } = getState()
    const details = { boxId, stripLabel: host.getStripLabel(boxId), swapped, aspectRatio }
    session = startCaptureSession(services, cameraHandle, details, {
      onBoxIdChange: handleBoxIdChange,
      onWriteError: (error) => host.onError('Writing the timeline', error, 'writeFailed'),
    })
    const { waitForCamera, save } = session
    const stopTimer = setTimeout(() => sendEvent('stopEnabled'), STOP_ENABLED_AFTER_MS)

    await waitForCamera()
    clearTimeout(stopTimer)
    const hasEndedByItself = sendEvent('captureEnded')
    if (hasEndedByItself) stopReason = (await checkFreeSpace()) ? 'storageFull' : 'interrupted'
    const targetScore = host.getTargetScore(getState().boxId)
    const recording = await saveWithRetries(() => save(targetScore))
    sendEvent('saveEnded', recording?.id ?? null)
  }

  function handleForegroundChange(isInForeground) {
    if (isInForeground) sendEvent('appResumed')
    else if (camera.mustStopInBackground()) stopRecording('interrupted')
  }

  return {
    ...machine,
    startRecording,
    stopRecording,

    /** Without a `setup`, the box, zoom and sides stay as they were. Returns the close function. */
    openScreen(setup) {
      const cleanups = [
        machine.subscribe(() => videos.setCameraInUse(isCameraInUse(getState()))),
        lifeCycle.onForegroundChange(handleForegroundChange),
      ]
      sendEvent('screenOpened', setup)
      checkFreeSpace()
      const timer = setInterval(checkFreeSpace, FREE_SPACE_INTERVAL_MS)
      return () => {
        clearInterval(timer)
        cleanups.forEach((cleanup) => cleanup())
        videos.setCameraInUse(false)
        stopRecording('interrupted')
      }
    },

    swapSides() {
      sendEvent('sidesSwapped')
      if (isCapturing(getState())) session.updateDraft({ swapped: getState().swapped })
    },
  }
}
