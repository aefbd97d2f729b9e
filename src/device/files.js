import { Platform } from 'react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy'
import { createErrorLogger } from '../logger'

// Looked up anew each time, and never stored: iOS moves the documents folder on an update.
const getDirectory = () => new Directory(Paths.document, 'recordings')
const getFile = (name) => new File(getDirectory(), name)

function listFiles(directory) {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : []
}

/** Resolves to the free disk space in bytes, or to null if the system does not report it. */
async function getFreeBytes() {
  // On iOS, `availableDiskSpace` excludes purgeable space, which can be gigabytes.
  if (Platform.OS === 'ios')
    return getFreeDiskStorageAsync().catch(createErrorLogger('Reading the free space', null))
  return Paths.availableDiskSpace
}

/** The recordings' files, by name. */
export const files = {
  getUri: (name) => getFile(name).uri,
  exists: (name) => getFile(name).exists,
  getModifiedAt: (name) => getFile(name).lastModified,
  list: () => listFiles(getDirectory()).map((file) => file.name),
  getUsedBytes: () => (getDirectory().exists ? (getDirectory().size ?? 0) : 0),
  getFreeBytes,

  /** What expo-camera has written and nobody has moved yet. */
  listCameraFiles: () =>
    listFiles(new Directory(Paths.cache, 'Camera')).map(({ uri, lastModified }) => ({
      uri,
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
