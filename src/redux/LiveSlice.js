import { createSlice } from '@reduxjs/toolkit'
import { EMPTY_BOX_VIEW } from '../boxes'

/**
 * @typedef {object} LiveState
 * @property {Object<string, import('../boxes/tracker').BoxView>} boxes Read them with `useBox`.
 * @property {string[]} listedIds The boxes received in the last 30 seconds.
 * @property {string[]} unconfirmedIds Twins whose bout is a guess.
 * @property {?string} questionBoxId The box that the identity dialog is open for.
 * @property {boolean} isQuiet No box has been received for 10 seconds.
 * @property {'on' | 'off' | 'denied'} bluetoothState
 * @property {?string} unavailableReason
 */
const liveSlice = createSlice({
  name: 'live',
  initialState: {
    boxes: {},
    listedIds: [],
    unconfirmedIds: [],
    questionBoxId: null,
    isQuiet: false,
    bluetoothState: 'on',
    unavailableReason: null,
  },
  reducers: {
    hallChanged(state, { payload: { views, facts } }) {
      for (const { boxId, view } of views) {
        if (view) state.boxes[boxId] = view
        else delete state.boxes[boxId]
      }
      Object.assign(state, facts)
    },
    radioChanged(state, { payload: { bluetoothState, unavailableReason } }) {
      Object.assign(state, { bluetoothState, unavailableReason })
    },
    questionBoxChanged(state, { payload: boxId }) {
      state.questionBoxId = boxId
    },
  },
})

export const { hallChanged, radioChanged, questionBoxChanged } = liveSlice.actions

export function selectBoxView(state, boxId) {
  return state.live.boxes[boxId] ?? EMPTY_BOX_VIEW
}

export function selectListedIds(state) {
  return state.live.listedIds
}

export function selectUnconfirmedIds(state) {
  return state.live.unconfirmedIds
}

export function selectIsUnconfirmed(state, boxId) {
  return selectUnconfirmedIds(state).includes(boxId)
}

export function selectQuestionBoxId(state) {
  return state.live.questionBoxId
}

export function selectIsHallQuiet(state) {
  return state.live.isQuiet
}

export function selectBluetoothState(state) {
  return state.live.bluetoothState
}

export function selectUnavailableReason(state) {
  return state.live.unavailableReason
}

export default liveSlice.reducer
