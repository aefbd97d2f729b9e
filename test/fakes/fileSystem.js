// expo-file-system, strict where the real one is: missing files and folders throw.
import { phone } from './phone'

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/')
  }
  get name() {
    return this.uri.split('/').at(-1)
  }
}

const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'))

export class File extends Entry {
  get exists() {
    return phone.files.has(this.uri)
  }
  get extension() {
    return this.name.slice(this.name.lastIndexOf('.'))
  }
  get lastModified() {
    return phone.files.get(this.uri)?.modifiedAt ?? null
  }
  write(text) {
    store(this, { text })
  }
  delete() {
    if (phone.failing.delete || !phone.files.delete(this.uri)) throw new Error('Cannot delete')
  }
  async copy(destination, options) {
    await null
    if (!this.exists) throw new Error('No such file')
    if (destination.exists && !options?.overwrite) throw new Error('The destination exists')
    store(destination, phone.files.get(this.uri))
  }
  async move(destination, options) {
    await this.copy(destination, options)
    phone.files.delete(this.uri)
  }
}

function store({ uri }, content) {
  if (!phone.directories.has(getParentUri(uri))) throw new Error('No such folder')
  phone.files.set(uri, content)
}

export class Directory extends Entry {
  get exists() {
    return phone.directories.has(this.uri)
  }
  get size() {
    return this.list().length * 1e6
  }
  create({ idempotent, intermediates } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder exists')
    if (intermediates) phone.directories.add(getParentUri(this.uri))
    phone.directories.add(this.uri)
  }
  list() {
    if (!this.exists) throw new Error('No such folder')
    const within = (uris) => [...uris].filter((uri) => getParentUri(uri) === this.uri)
    return [
      ...within(phone.files.keys()).map((uri) => new File(uri)),
      ...within(phone.directories).map((uri) => new Directory(uri)),
    ]
  }
  delete() {
    this.list().forEach((entry) => entry.delete())
    phone.directories.delete(this.uri)
  }
}

export const Paths = {
  get document() {
    return new Directory(phone.container, 'documents')
  },
  get cache() {
    return new Directory(phone.container, 'cache')
  },
  get availableDiskSpace() {
    return phone.freeBytes
  },
}

export async function getFreeDiskStorageAsync() {
  if (phone.freeBytes === null) throw new Error('Cannot determine free disk capacity')
  return phone.freeBytes + phone.purgeableBytes
}

/** Writes as a native library does. Returns the file's URI. */
export function writeToCache(folder, name, content) {
  const file = new File(Paths.cache, folder, name)
  phone.directories.add(getParentUri(file.uri))
  store(file, content)
  return file.uri
}
