import { configureStore } from '@reduxjs/toolkit'
import { persistStore } from 'redux-persist'
import { createFeed } from '../boxes'
import { resumeClock, suspendClock } from '../clock'
import { createDatabase, createLibrary, createRecorder } from '../recordings'
import { restoreKnownBoxes, saveSnapshots } from './feedThunks'
import libraryReducer, { recordingSaved } from './LibrarySlice'
import { openLibrary } from './libraryThunks'
import liveReducer, { hallChanged } from './LiveSlice'
import { persistSlice } from './persistence'
import profilesReducer, {
  profileMoved,
  PROFILES_FORMAT,
  selectConfirmedProfile,
  selectProfile,
  selectTargetScore,
} from './ProfilesSlice'
import settingsReducer, { SETTINGS_FORMAT } from './SettingsSlice'
import { startTemporaryFileCleanup } from './shareThunks'
import snapshotsReducer, { SNAPSHOTS_FORMAT } from './SnapshotsSlice'
import toastReducer, { reportError, toastRaised } from './ToastSlice'

/**
 * Builds and starts everything that outlives a screen. Call it once per process.
 *
 * @param {import('../device').Device} device
 */
export function createAppCore(device) {
  const { camera, createId, files, lifeCycle, videos } = device
  const dispatch = (action) => store.dispatch(action)
  const getTargetScore = (boxId) => selectTargetScore(store.getState(), boxId)

  const feed = createFeed({
    getProfile: (boxId) => selectProfile(store.getState(), boxId),
    getTargetScore,
    onChange: (batch) => dispatch(hallChanged(batch)),
    onBoxIdChange: (previousId, nextId) => dispatch(profileMoved({ previousId, nextId })),
    onSnapshots: (snapshotsById) => dispatch(saveSnapshots(snapshotsById)),
  })
  const database = createDatabase(device.sqlite)
  const library = createLibrary({ database, files, createId })
  const recorder = createRecorder(
    { camera, createId, database, feed, files, lifeCycle, videos },
    {
      getStripLabel: (boxId) => selectConfirmedProfile(store.getState(), boxId)?.stripLabel ?? null,
      getTargetScore,
      onSaved: (recording) => dispatch(recordingSaved(recording)),
      onMessage: (message) => dispatch(toastRaised(message)),
      onError: (context, error, message) => dispatch(reportError(context, error, message)),
    },
  )
  const services = { ...device, database, feed, library, recorder }

  const persistence = { storage: device.keyValueStorage, dispatch, readOnlyKeys: new Set() }
  const store = configureStore({
    reducer: {
      settings: persistSlice(settingsReducer, SETTINGS_FORMAT, persistence),
      profiles: persistSlice(profilesReducer, PROFILES_FORMAT, persistence),
      snapshots: persistSlice(snapshotsReducer, SNAPSHOTS_FORMAT, persistence),
      live: liveReducer,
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

  lifeCycle.onForegroundChange((isInForeground) =>
    isInForeground ? resumeClock() : suspendClock(),
  )
  const persistor = persistStore(store, null, () => {
    dispatch(restoreKnownBoxes())
    dispatch(openLibrary())
    dispatch(startTemporaryFileCleanup())
  })

  return { store, persistor, services }
}
