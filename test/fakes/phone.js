import { AppState, Platform } from 'react-native'

const appStateListeners = new Set()

/** The state of the phone under all the fake libraries. A test sets it up and reads it back. */
export const phone = {
  reset() {
    phone.killApp()
    Platform.OS = 'ios'
    Object.assign(phone, {
      container: 'file:///app-1',
      /** By URI: `{ modifiedAt, durationMs, size, bytes }`. A video with no duration cannot be played. */
      files: new Map(),
      directories: new Set(),
      freeBytes: 8e9,
      purgeableBytes: 0,
      keyValues: new Map(),
      database: null,
      /** The logger's `[context, error]` entries. */
      log: [],
      players: [],
      shared: [],
      awakeTags: new Set(),
      isAutoRotateOn: true,
      exportPage: null,
      openHandleCount: 0,
      orientation: 1,
      orientationLock: null,
      camera: {
        startDelayMs: 1200,
        extension: 'mov',
        granted: ['camera', 'microphone'],
        captureCount: 0,
      },
      /** What goes wrong. `sql` is a pattern of statements that fail. */
      failing: {},
    })
  },

  setAppState(appState) {
    AppState.currentState = appState
    appStateListeners.forEach((listener) => listener(appState))
  },

  /** In deep sleep, `performance.now()` and timers stop while the wall clock runs. */
  sleep(durationMs) {
    phone.setAppState('background')
    jest.setSystemTime(Date.now() + durationMs)
    phone.setAppState('active')
  },

  killApp() {
    phone.process = { connectionCount: 0 }
    const wallClockMs = Date.now()
    jest.clearAllTimers()
    jest.setSystemTime(wallClockMs)
    appStateListeners.clear()
    AppState.currentState = 'active'
    AppState.addEventListener = (event, listener) => {
      appStateListeners.add(listener)
      return { remove: () => appStateListeners.delete(listener) }
    }
  },

  /** What an iOS update does. */
  moveContainer(container) {
    const moveUri = (uri) => uri.replace(phone.container, container)
    phone.files = new Map([...phone.files].map(([uri, file]) => [moveUri(uri), file]))
    phone.directories = new Set([...phone.directories].map(moveUri))
    phone.container = container
  },

  /** Every file's path but the database's, with IDs spelled as "id". */
  listPaths: () =>
    [...phone.files.keys()]
      .filter((uri) => !uri.includes('/SQLite/'))
      .map((uri) => uri.replace(`${phone.container}/`, '').replace(/[\da-f-]{36}/, 'id'))
      .sort(),
}
