import { createSlice } from '@reduxjs/toolkit'

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    theme: 'system',
    language: 'system',
    keepAwake: true,
    targetScore: null,
    pointsOnly: false,
    dismissedHints: [],
  },
  reducers: {
    settingsChanged(state, { payload }) {
      Object.assign(state, payload)
    },
    hintDismissed({ dismissedHints }, { payload: hintId }) {
      if (!dismissedHints.includes(hintId)) dismissedHints.push(hintId)
    },
  },
})

export const { settingsChanged, hintDismissed } = settingsSlice.actions

export function selectSettings(state) {
  return state.settings
}

export default settingsSlice.reducer
