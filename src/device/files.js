import { Directory, File, Paths } from 'expo-file-system'

// Looked up anew each time, and never stored: iOS moves the documents folder on an update.
const folder = () => new Directory(Paths.document, 'recordings')
const fileNamed = (name) => new File(folder(), name)

function filesIn(directory) {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : []
}

/** The recordings' files, by name. */
export const files = {
  uriOf: (name) => fileNamed(name).uri,
  exists: (name) => fileNamed(name).exists,
  modifiedAt: (name) => fileNamed(name).lastModified,
  list: () => filesIn(folder()).map((file) => file.name),
  usedBytes: () => (folder().exists ? (folder().size ?? 0) : 0),
  freeBytes: () => Paths.availableDiskSpace,

  /** What expo-camera has written and nobody has moved yet. */
  listCameraFiles: () =>
    filesIn(new Directory(Paths.cache, 'Camera')).map(({ uri, lastModified }) => ({
      uri,
      modifiedAt: lastModified,
    })),

  async keep(uri, name) {
    folder().create({ idempotent: true, intermediates: true })
    await new File(uri).move(fileNamed(name), { overwrite: true })
  },

  async remove(name) {
    const file = fileNamed(name)
    if (file.exists) file.delete()
  },
}
