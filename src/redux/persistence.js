import { getStoredState, persistReducer } from 'redux-persist'

const FORMAT_VERSION = 1

/**
 * Keeps a slice in key-value storage. A key that could not be read, or that a newer release
 * wrote, is never written, since redux-persist would put defaults over what the user saved.
 */
export function persistSlice(key, reducer, { storage, onFailure }) {
  let isUnread = false

  async function readSlice(config) {
    try {
      const stored = await getStoredState(config)
      if (stored?._persist?.version > FORMAT_VERSION) throw new Error(`${key} is too new to read`)
      return stored
    } catch {
      isUnread = true
    }
  }

  async function setItem(storageKey, value) {
    if (isUnread) onFailure('readFailed')
    else await storage.setItem(storageKey, value)
  }

  const config = {
    key,
    version: FORMAT_VERSION,
    storage: { getItem: (storageKey) => storage.getItem(storageKey), setItem },
    getStoredState: readSlice,
    timeout: 0,
    writeFailHandler: () => onFailure('writeFailed'),
  }
  return persistReducer(config, reducer)
}
