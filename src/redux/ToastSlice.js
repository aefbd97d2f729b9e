import { createSlice } from '@reduxjs/toolkit'

const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    // A new object every time, so that the same message can show twice in a row.
    toastRaised: (state, { payload: message }) => ({ message }),
  },
})

export const { toastRaised } = toastSlice.actions

export function selectToast(state) {
  return state.toast
}

export default toastSlice.reducer
