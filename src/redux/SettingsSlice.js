import { createSlice } from '@reduxjs/toolkit'

/**
 * @typedef {object} Settings
 * @property {'system' | 'dark' | 'light'} theme
 * @property {'system' | 'en' | 'fr'} language
 * @property {boolean} keepAwake
 * @property {?number} targetScore Applies to every box with no target of its own.
 * @property {boolean} pointsOnly
 * @property {string[]} dismissedHints
 */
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

/** @type {import('./persistence').StoredFormat} */
export const SETTINGS_FORMAT = {
  key: 'settings',
  version: 1,
  parse(stored) {
    const isDamaged = !Array.isArray(stored.dismissedHints)
    return { state: isDamaged ? { ...stored, dismissedHints: [] } : stored, isDamaged }
  },
}

export function selectSettings(state) {
  return state.settings
}

export default settingsSlice.reducer
