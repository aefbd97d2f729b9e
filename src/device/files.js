import { Platform } from 'react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy'
import { createErrorLogger } from '../logger'

/**
 * The files in the recordings directory, by name.
 *
 * @typedef {object} Files
 * @property {() => string[]} list
 * @property {(name: string) => string} getUri
 * @property {(name: string) => boolean} exists
 * @property {(name: string) => number} getSize In bytes, or 0 for a missing file.
 * @property {(name: string) => number} getModifiedAt In ms since the Unix epoch.
 * @property {() => number} getUsedBytes
 * @property {() => Promise<?number>} getFreeBytes Null if the system does not report it.
 * @property {() => { uri: string, name: string, modifiedAt: number }[]} listCameraFiles
 *   The camera's files that are still in the cache.
 * @property {(uri: string, name: string) => Promise<void>} moveFromCache
 * @property {(name: string) => Promise<void>} remove
 */

// Resolved on each use and never stored, because iOS moves the documents directory on an update.
const getDirectory = () => new Directory(Paths.document, 'recordings')
const getFile = (name) => new File(getDirectory(), name)

function listFiles(directory) {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : []
}

async function getFreeBytes() {
  // On iOS, `availableDiskSpace` excludes purgeable space, which can be gigabytes.
  if (Platform.OS === 'ios')
    return getFreeDiskStorageAsync().catch(createErrorLogger('Reading the free space', null))
  return Paths.availableDiskSpace
}

/** @type {Files} */
export const files = {
  getUri: (name) => getFile(name).uri,
  exists: (name) => getFile(name).exists,
  getSize: (name) => getFile(name).size,
  getModifiedAt: (name) => getFile(name).lastModified,
  list: () => listFiles(getDirectory()).map((file) => file.name),
  getUsedBytes: () => (getDirectory().exists ? (getDirectory().size ?? 0) : 0),
  getFreeBytes,

  listCameraFiles: () =>
    listFiles(new Directory(Paths.cache, 'Camera')).map(({ uri, name, lastModified }) => ({
      uri,
      name,
      modifiedAt: lastModified,
    })),

  async moveFromCache(uri, name) {
    getDirectory().create({ idempotent: true, intermediates: true })
    await new File(uri).move(getFile(name), { overwrite: true })
  },

  async remove(name) {
    const file = getFile(name)
    if (file.exists) file.delete()
  },
}
