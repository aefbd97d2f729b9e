import { AppState } from 'react-native'

const appStateListeners = new Set()

/** The state of the phone under all the fake libraries. A test sets it up and reads it back. */
export const phone = {
  reset() {
    phone.killApp()
    Object.assign(phone, {
      container: 'file:///app-1',
      /** By URI: `{ modifiedAt, durationMs, text }`. A video with no duration cannot be played. */
      files: new Map(),
      folders: new Set(),
      freeBytes: 8e9,
      purgeableBytes: 0,
      keyValues: new Map(),
      database: null,
      players: [],
      shared: [],
      awakeTags: new Set(),
      orientation: 1,
      orientationLock: null,
      camera: { startDelayMs: 1200, extension: 'mov', granted: ['camera', 'microphone'], takes: 0 },
      /** What goes wrong. `sql` is a pattern of statements that fail. */
      failing: {},
    })
  },

  setAppState(appState) {
    AppState.currentState = appState
    appStateListeners.forEach((listener) => listener(appState))
  },

  killApp() {
    const today = Date.now()
    jest.clearAllTimers()
    jest.setSystemTime(today)
    appStateListeners.clear()
    AppState.currentState = 'active'
    AppState.addEventListener = (event, listener) => {
      appStateListeners.add(listener)
      return { remove: () => appStateListeners.delete(listener) }
    }
  },

  /** What an iOS update does. */
  moveContainer(container) {
    const moved = (uri) => uri.replace(phone.container, container)
    phone.files = new Map([...phone.files].map(([uri, file]) => [moved(uri), file]))
    phone.folders = new Set([...phone.folders].map(moved))
    phone.container = container
  },

  /** Every file's path, with IDs spelled as "id". */
  paths: () =>
    [...phone.files.keys()]
      .map((uri) => uri.replace(`${phone.container}/`, '').replace(/[\da-f-]{36}/, 'id'))
      .sort(),
}
