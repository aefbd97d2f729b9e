import { Platform } from 'react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy'

// Looked up anew each time, and never stored: iOS moves the documents folder on an update.
const folder = () => new Directory(Paths.document, 'recordings')
const fileNamed = (name) => new File(folder(), name)

function filesIn(directory) {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : []
}

/** Resolves to the free disk space in bytes, or to null if the system does not report it. */
async function getFreeBytes() {
  // On iOS, `availableDiskSpace` excludes purgeable space, which can be gigabytes.
  if (Platform.OS === 'ios') return getFreeDiskStorageAsync().catch(() => null)
  return Paths.availableDiskSpace
}

/** The recordings' files, by name. */
export const files = {
  getUri: (name) => fileNamed(name).uri,
  exists: (name) => fileNamed(name).exists,
  getModifiedAt: (name) => fileNamed(name).lastModified,
  list: () => filesIn(folder()).map((file) => file.name),
  getUsedBytes: () => (folder().exists ? (folder().size ?? 0) : 0),
  getFreeBytes,

  /** What expo-camera has written and nobody has moved yet. */
  listCameraFiles: () =>
    filesIn(new Directory(Paths.cache, 'Camera')).map(({ uri, lastModified }) => ({
      uri,
      modifiedAt: lastModified,
    })),

  async moveFromCache(uri, name) {
    folder().create({ idempotent: true, intermediates: true })
    await new File(uri).move(fileNamed(name), { overwrite: true })
  },

  async remove(name) {
    const file = fileNamed(name)
    if (file.exists) file.delete()
  },
}
