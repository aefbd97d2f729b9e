import { createSlice } from '@reduxjs/toolkit'
import { isStorageFullError } from '../errors'
import { logError } from '../logger'

/**
 * The latest toast, or null.
 *
 * @typedef {object} Toast
 * @property {string} message A key under `toast` in the translations.
 * @property {object} [values] The message's interpolation values.
 * @property {object | Function} [undoAction] Dispatched by the toast's Undo button.
 */
const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    toastRaised: {
      prepare: (message, options) => ({ payload: { message, ...options } }),
      reducer: (state, { payload }) => payload,
    },
  },
})

export const { toastRaised } = toastSlice.actions

export function selectToast(state) {
  return state.toast
}

/** Logs `error` and shows `message`, in its `storageFull` variant only if that is the cause. */
export function reportError(context, error, message) {
  return (dispatch) => {
    logError(context, error)
    const values = isStorageFullError(error) ? { context: 'storageFull' } : {}
    dispatch(toastRaised(message, { values }))
  }
}

export default toastSlice.reducer
