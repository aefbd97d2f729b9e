import { createStore, del, entries, set } from 'idb-keyval'

const FREE_BYTES = 32e9

/** Blobs by path. They are read from memory and mirrored to IndexedDB, to survive a reload. */
export function createDisk() {
  const store = createStore('pistelight-files', 'files')
  const files = new Map()
  const urls = new Map()

  return {
    mounted: entries(store).then((stored) => stored.forEach((entry) => files.set(...entry))),
    read: (path) => files.get(path),
    listPaths: (directory) => [...files.keys()].filter((path) => path.startsWith(directory)),

    getUrl(path) {
      if (files.has(path) && !urls.has(path))
        urls.set(path, URL.createObjectURL(files.get(path).blob))
      return urls.get(path)
    },

    getBlob: (url) => files.get([...urls].find(([, otherUrl]) => otherUrl === url)[0]).blob,

    write(path, blob, modifiedAt = Date.now()) {
      files.set(path, { blob, modifiedAt })
      return set(path, files.get(path), store)
    },

    remove(path) {
      files.delete(path)
      urls.delete(path)
      return del(path, store)
    },
  }
}

export const RECORDINGS = 'recordings/'
export const CAMERA_CACHE = 'camera/'

/** Stands in for src/device/files.js. */
export function createFiles(disk) {
  return {
    getUri: (name) => disk.getUrl(RECORDINGS + name),
    exists: (name) => Boolean(disk.read(RECORDINGS + name)),
    getSize: (name) => disk.read(RECORDINGS + name)?.blob.size ?? 0,
    getModifiedAt: (name) => disk.read(RECORDINGS + name).modifiedAt,
    list: () => disk.listPaths(RECORDINGS).map((path) => path.slice(RECORDINGS.length)),
    getUsedBytes: () =>
      disk.listPaths(RECORDINGS).reduce((sum, path) => sum + disk.read(path).blob.size, 0),
    getFreeBytes: async () => FREE_BYTES,
    listCameraFiles: () =>
      disk
        .listPaths(CAMERA_CACHE)
        .map((uri) => ({ uri, name: uri, modifiedAt: disk.read(uri).modifiedAt })),
    remove: (name) => disk.remove(RECORDINGS + name),

    async moveFromCache(uri, name) {
      const { blob, modifiedAt } = disk.read(uri)
      await Promise.all([disk.write(RECORDINGS + name, blob, modifiedAt), disk.remove(uri)])
    },
  }
}
