import { configureStore } from '@reduxjs/toolkit'
import { persistStore } from 'redux-persist'
import { createFeed } from '../boxes'
import { createLibrary, createRecorder } from '../recordings'
import libraryReducer from './LibrarySlice'
import liveReducer, { hallChanged } from './LiveSlice'
import { persistSlice } from './persistence'
import profilesReducer, { profileChanged, selectProfile } from './ProfilesSlice'
import recorderReducer from './RecorderSlice'
import settingsReducer from './SettingsSlice'
import toastReducer, { toastRaised } from './ToastSlice'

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
  const library = createLibrary(device)
  const services = { ...device, feed, library, recorder: createRecorder({ library, feed }) }

  const persistence = {
    storage: device.keyValueStorage,
    onFailure: (message) => store.dispatch(toastRaised(message)),
  }

  const store = configureStore({
    reducer: {
      settings: persistSlice('settings', settingsReducer, persistence),
      profiles: persistSlice('profiles', profilesReducer, persistence),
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

  return { store, persistor: persistStore(store), services }
}
