import { AppState } from 'react-native'

/**
 * @typedef {object} LifeCycle
 * @property {(listener: (isInForeground: boolean) => void) => Function} onForegroundChange
 *   Returns the unsubscribe function. iOS's `inactive` state counts as the foreground.
 */

/** @type {LifeCycle} */
export const lifeCycle = {
  onForegroundChange(listener) {
    let wasInForeground = AppState.currentState !== 'background'
    const subscription = AppState.addEventListener('change', (appState) => {
      const isInForeground = appState !== 'background'
      if (isInForeground === wasInForeground) return
      wasInForeground = isInForeground
      listener(isInForeground)
    })
    return () => subscription.remove()
  },
}
