import { createSlice } from '@reduxjs/toolkit'
import { UNHEARD_BOX } from '../boxes'

const liveSlice = createSlice({
  name: 'live',
  initialState: {
    boxes: {},
    listedIds: [],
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
  },
})

export const { hallChanged, radioChanged } = liveSlice.actions

export function selectBox(state, boxId) {
  return state.live.boxes[boxId] ?? UNHEARD_BOX
}

export function selectListedIds(state) {
  return state.live.listedIds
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
