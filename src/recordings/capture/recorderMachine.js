import { createStateMachine } from '../../stateMachine'
import { hasSpaceToStart } from '../freeSpace'

/**
 *   openingCamera → ready → starting → recording → saving → finished
 *        ↕                                            ↓
 *   cameraFailed                         openingCamera, if nothing was saved
 *
 * @typedef {object} RecorderState
 * @property {string} status
 * @property {?string} boxId
 * @property {boolean} swapped
 * @property {number} zoom From 0 to 1.
 * @property {number} cameraKey The camera is remounted when this changes.
 * @property {?number} freeBytes
 * @property {?number} startMs
 * @property {?('asking' | 'confirmed')} exitRequest The user has tried to leave while recording.
 * @property {?string} recordingId Set in `finished`, unless nothing was saved.
 */
const INITIAL_STATE = {
  status: 'finished',
  boxId: null,
  swapped: false,
  zoom: 0,
  cameraKey: 0,
  freeBytes: null,
  startMs: null,
  exitRequest: null,
  recordingId: null,
}

function restartCamera({ cameraKey }) {
  return { status: 'openingCamera', cameraKey: cameraKey + 1, exitRequest: null, recordingId: null }
}

const openScreen = (state, setup) => ({ ...restartCamera(state), ...setup })
const changeBox = (state, box) => box
const failCamera = () => ({ status: 'cameraFailed' })

const PREVIEW_EVENTS = {
  sidesSwapped: ({ swapped }) => ({ swapped: !swapped }),
  zoomChanged: (state, zoom) => ({ zoom }),
  freeSpaceMeasured: (state, freeBytes) => ({ freeBytes }),
  boxIdChanged: changeBox,
}

const IDLE_EVENTS = {
  ...PREVIEW_EVENTS,
  screenOpened: openScreen,
  boxChosen: changeBox,
  cameraInvalidated: restartCamera,
}

const CAPTURE_EVENTS = {
  ...PREVIEW_EVENTS,
  exitRequested: () => ({ exitRequest: 'asking' }),
  exitCancelled: () => ({ exitRequest: null }),
  exitConfirmed: () => ({ exitRequest: 'confirmed' }),
  captureEnded: ({ exitRequest }) => ({
    status: 'saving',
    exitRequest: exitRequest === 'confirmed' ? exitRequest : null,
  }),
}

const TRANSITIONS = {
  openingCamera: {
    ...IDLE_EVENTS,
    cameraOpened: () => ({ status: 'ready' }),
    cameraFailed: failCamera,
  },
  // iOS reports that the camera is ready even after an error, so `cameraOpened` is ignored here.
  cameraFailed: { ...IDLE_EVENTS, appResumed: restartCamera },
  ready: {
    ...IDLE_EVENTS,
    cameraFailed: failCamera,
    startPressed: ({ freeBytes }, startMs) =>
      hasSpaceToStart(freeBytes) && { status: 'starting', startMs },
  },
  // Stop is disabled in `starting`, so that a double tap on Start does not end the recording.
  starting: { ...CAPTURE_EVENTS, stopEnabled: () => ({ status: 'recording' }) },
  recording: CAPTURE_EVENTS,
  saving: {
    exitRequested: () => ({ exitRequest: 'confirmed' }),
    saveEnded: (state, recordingId) =>
      recordingId || state.exitRequest ? { status: 'finished', recordingId } : restartCamera(state),
  },
  finished: { screenOpened: openScreen },
}

export function isCapturing({ status }) {
  return status === 'starting' || status === 'recording'
}

export function isCameraInUse({ status }) {
  return status !== 'saving' && status !== 'finished'
}

export function isRecorderBusy(state) {
  return isCapturing(state) || state.status === 'saving'
}

export function createRecorderMachine() {
  return createStateMachine(INITIAL_STATE, TRANSITIONS)
}
