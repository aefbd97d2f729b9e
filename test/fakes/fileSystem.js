// expo-file-system, strict where the real one is: missing files and directories throw.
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

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' }

class FileHandle {
  offset = 0
  constructor(content, mode) {
    Object.assign(this, { content, mode })
    phone.openHandleCount++
  }
  readBytes(length) {
    return this.content.bytes.subarray(this.offset, (this.offset += length))
  }
  writeBytes(newBytes) {
    if (this.mode !== FileMode.ReadWrite) throw new Error('The handle is read-only')
    const { bytes } = this.content
    this.content.bytes = Buffer.concat([
      bytes.subarray(0, this.offset),
      newBytes,
      bytes.subarray((this.offset += newBytes.length)),
    ])
  }
  close() {
    phone.openHandleCount--
  }
}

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
  get size() {
    const { size, bytes } = phone.files.get(this.uri) ?? {}
    return size ?? bytes?.length ?? 0
  }
  create() {
    if (this.exists) throw new Error('The file exists')
    phone.directories.add(Paths.cache.uri)
    this.write('')
  }
  write(text, { encoding, append } = {}) {
    if (phone.failing.write) throw new Error('write failed: ENOSPC (No space left on device)')
    const existingBytes = append ? [phone.files.get(this.uri).bytes] : []
    storeContent(this, { bytes: Buffer.concat([...existingBytes, Buffer.from(text, encoding)]) })
  }
  open(mode) {
    if (!this.exists) throw new Error('No such file')
    return new FileHandle(phone.files.get(this.uri), mode)
  }
  delete() {
    if (phone.failing.delete || !phone.files.delete(this.uri)) throw new Error('Cannot delete')
  }
  async copy(destination, options) {
    await null
    if (!this.exists) throw new Error('No such file')
    if (destination.exists && !options?.overwrite) throw new Error('The destination exists')
    storeContent(destination, phone.files.get(this.uri))
  }
  async move(destination, options) {
    await this.copy(destination, options)
    phone.files.delete(this.uri)
  }
}

function storeContent({ uri }, content) {
  if (!phone.directories.has(getParentUri(uri))) throw new Error('No such directory')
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
    if (this.exists && !idempotent) throw new Error('The directory exists')
    if (intermediates) phone.directories.add(getParentUri(this.uri))
    phone.directories.add(this.uri)
  }
  list() {
    if (!this.exists) throw new Error('No such directory')
    const filterChildren = (uris) => [...uris].filter((uri) => getParentUri(uri) === this.uri)
    return [
      ...filterChildren(phone.files.keys()).map((uri) => new File(uri)),
      ...filterChildren(phone.directories).map((uri) => new Directory(uri)),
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

export async function readAsStringAsync(uri, { encoding, position, length }) {
  if (position >= 2 ** 31) throw new Error('position does not fit an Int')
  return phone.files
    .get(uri)
    .bytes.subarray(position, position + length)
    .toString(encoding)
}

/** Writes as a native library does. Returns the file's URI. */
export function writeToCache(directory, name, content) {
  const file = new File(Paths.cache, directory, name)
  phone.directories.add(getParentUri(file.uri))
  storeContent(file, content)
  return file.uri
}
