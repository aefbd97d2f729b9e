import { getStoredState, persistReducer } from 'redux-persist'
import { NewerFormatError } from '../errors'
import { logError } from '../logger'
import { reportError, toastRaised } from './ToastSlice'

/**
 * @typedef {object} StoredFormat
 * @property {string} key The slice is stored under `persist:<key>`.
 * @property {number} version
 * @property {(stored: object) => { state: object, isDamaged: boolean }} parse Migrates `stored`,
 *   and returns its valid part.
 * @property {string} [parentKey] This slice is read-only whenever that one is.
 * @property {boolean} [isSilent] Failures are logged but not shown, as the user made no change.
 */

/** Parses a stored `byId` map: drops the invalid entities, and adds `defaults` to the others. */
export function parseEntities(storedById, isValid, defaults) {
  const validEntries = Object.entries(storedById).filter(([id, entity]) => isValid(entity, id))
  const byId = Object.fromEntries(
    validEntries.map(([id, entity]) => [id, { ...defaults, ...entity }]),
  )
  return { state: { byId }, isDamaged: validEntries.length < Object.keys(storedById).length }
}

/**
 * Keeps a slice in key-value storage. Damaged text is copied to a `damaged:` key before it is
 * replaced. A key whose read failed, or that a newer release wrote, is never written.
 */
export function persistSlice(reducer, format, { storage, dispatch, readOnlyKeys }) {
  const { key, version, parse, parentKey, isSilent } = format
  const storageKey = `persist:${key}`

  function showToast(message) {
    if (!isSilent) dispatch(toastRaised(message))
  }

  async function parseText(text) {
    try {
      const stored = await getStoredState({ key, storage: { getItem: async () => text } })
      const { _persist, ...fields } = stored
      if (_persist.version <= version) return parse(fields)
    } catch (error) {
      logError(`Parsing ${storageKey}`, error)
      return { state: undefined, isDamaged: true }
    }
    throw new NewerFormatError(`${storageKey} has a version above ${version}`)
  }

  async function readState() {
    try {
      const text = await storage.getItem(storageKey)
      if (text === null) return undefined
      const { state, isDamaged } = await parseText(text)
      if (isDamaged) {
        await storage.setItem(`damaged:${key}:${Date.now()}`, text)
        showToast('settingsDamaged')
      }
      return state
    } catch (error) {
      logError(`Reading ${storageKey}`, error)
      readOnlyKeys.add(key)
    }
  }

  async function writeText(_key, text) {
    if (readOnlyKeys.has(key) || readOnlyKeys.has(parentKey)) return showToast('readFailed')
    try {
      await storage.setItem(storageKey, text)
    } catch (error) {
      if (isSilent) logError(`Writing ${storageKey}`, error)
      else dispatch(reportError(`Writing ${storageKey}`, error, 'writeFailed'))
    }
  }

  // A timeout would make redux-persist write the defaults over a slow read.
  const config = { key, version, timeout: 0, getStoredState: readState }
  return persistReducer({ ...config, storage: { setItem: writeText } }, reducer)
}
