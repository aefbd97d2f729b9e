import { configureStore } from '@reduxjs/toolkit'
import { persistStore } from 'redux-persist'
import { createFeed } from '../boxes'
import { resumeClock, suspendClock } from '../clock'
import { createDatabase, createLibrary, createRecorder } from '../recordings'
import libraryReducer from './LibrarySlice'
import { openLibrary } from './libraryThunks'
import liveReducer, { hallChanged } from './LiveSlice'
import { persistSlice } from './persistence'
import profilesReducer, { profileChanged, PROFILES_FORMAT, selectProfile } from './ProfilesSlice'
import recorderReducer from './RecorderSlice'
import settingsReducer, { SETTINGS_FORMAT } from './SettingsSlice'
import toastReducer from './ToastSlice'

/** Builds everything that outlives a screen on top of a device's adapters. */
export function createAppCore(device) {
  const profileOf = (boxId) => selectProfile(store.getState(), boxId)
  const feed = createFeed({
    profileOf,
    onChange: (changes) => store.dispatch(hallChanged(changes)),
    onAddress(boxId, lastAddress) {
      if (profileOf(boxId)) store.dispatch(profileChanged(boxId, { lastAddress }))
    },
  })
  const { files, videos, createId } = device
  const database = createDatabase(device.sqlite)
  const library = createLibrary({ database, files, videos, createId })
  const recorder = createRecorder({ database, files, videos, createId, feed })
  const services = { ...device, database, feed, library, recorder }

  const persistence = {
    storage: device.keyValueStorage,
    dispatch: (action) => store.dispatch(action),
  }

  const store = configureStore({
    reducer: {
      settings: persistSlice(settingsReducer, SETTINGS_FORMAT, persistence),
      profiles: persistSlice(profilesReducer, PROFILES_FORMAT, persistence),
      live: liveReducer,
      recorder: recorderReducer,
      library: libraryReducer,
      toast: toastReducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both walk the whole library on every action, which a live hall makes far too often.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  })

  device.lifeCycle.onForegroundChange((isInForeground) => {
    if (isInForeground) resumeClock()
    else suspendClock()
    feed.refresh()
  })
  const persistor = persistStore(store, null, () => store.dispatch(openLibrary()))

  return { store, persistor, services }
}
