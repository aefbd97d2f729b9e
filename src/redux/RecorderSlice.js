import { createSlice } from '@reduxjs/toolkit'

const recorderSlice = createSlice({
  name: 'recorder',
  initialState: {
    boxId: null,
    swapped: false,
    // 'idle', 'filming' or 'saving'
    phase: 'idle',
    startedAt: null,
    canStart: true,
    minutesLeft: null,
  },
  reducers: {
    recorderBoxChosen(state, { payload: boxId }) {
      state.boxId = boxId
    },
    recorderSidesSwapped(state) {
      state.swapped = !state.swapped
    },
    freeSpaceMeasured(state, { payload: { canStart, minutesLeft } }) {
      Object.assign(state, { canStart, minutesLeft })
    },
    filmingStarted(state, { payload: startedAt }) {
      Object.assign(state, { phase: 'filming', startedAt })
    },
    filmingStopped(state) {
      state.phase = 'saving'
    },
    savingEnded(state) {
      state.phase = 'idle'
    },
    recorderOpened(state, { payload: boxId }) {
      Object.assign(state, { boxId, swapped: false })
    },
  },
})

export const {
  recorderOpened,
  recorderBoxChosen,
  recorderSidesSwapped,
  freeSpaceMeasured,
  filmingStarted,
  filmingStopped,
  savingEnded,
} = recorderSlice.actions

export function selectRecorder(state) {
  return state.recorder
}

export default recorderSlice.reducer
