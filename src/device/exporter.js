import { fromByteArray, toByteArray } from 'base64-js'
import { File, FileMode, Paths } from 'expo-file-system'
import { readAsStringAsync } from 'expo-file-system/legacy'
import ExportPage from '../exportPage/ExportPage'

/**
 * The export page, and the file access that it needs. There is one output file at a time.
 *
 * @typedef {object} Exporter
 * @property {typeof ExportPage} Page
 * @property {(uri: string, position: number, length: number) => Promise<string>} readBase64
 * @property {(position: number, base64: string) => Promise<void>} writeBase64 Into the output.
 * @property {() => string} getOutputUri
 * @property {() => Promise<void>} removeOutput
 */

// On Android, `readAsStringAsync` takes a 32-bit position. A 35-minute video is larger than that.
const MAX_NATIVE_READ_POSITION = 2 ** 31 - 1

const getOutputFile = () => new File(Paths.cache, 'export.mp4')

function withFileHandle(file, mode, position, task) {
  const handle = file.open(mode)
  try {
    handle.offset = position
    return task(handle)
  } finally {
    handle.close()
  }
}

// Base64 is converted in native code wherever the file API can do it, because Hermes is slow at it.
/** @type {Exporter} */
export const exporter = {
  Page: ExportPage,
  getOutputUri: () => getOutputFile().uri,

  async readBase64(uri, position, length) {
    if (position <= MAX_NATIVE_READ_POSITION)
      return readAsStringAsync(uri, { encoding: 'base64', position, length })
    return withFileHandle(new File(uri), FileMode.ReadOnly, position, (handle) =>
      fromByteArray(handle.readBytes(length)),
    )
  },

  async writeBase64(position, base64) {
    const file = getOutputFile()
    if (!file.exists) file.create()
    if (position === file.size) file.write(base64, { encoding: 'base64', append: true })
    else
      withFileHandle(file, FileMode.ReadWrite, position, (handle) =>
        handle.writeBytes(toByteArray(base64)),
      )
  },

  async removeOutput() {
    const file = getOutputFile()
    if (file.exists) file.delete()
  },
}
