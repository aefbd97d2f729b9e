import { fromByteArray, toByteArray } from 'base64-js'
import { CustomSource, StreamTarget } from 'mediabunny'

// Bounds each base64 message, so that the app's thread is never busy with one for long.
const MAX_CHUNK_BYTES = 512 * 1024

export function createBridgeSource(size, readSource) {
  async function readRange(start, end) {
    const bytes = new Uint8Array(end - start)
    for (let position = start; position < end; position += MAX_CHUNK_BYTES) {
      const base64 = await readSource(position, Math.min(MAX_CHUNK_BYTES, end - position))
      bytes.set(toByteArray(base64), position - start)
    }
    return bytes
  }
  return new CustomSource({ getSize: () => size, read: readRange, prefetchProfile: 'fileSystem' })
}

export function createBridgeTarget(writeOutput) {
  const stream = new WritableStream({
    write: ({ position, data }) => writeOutput(position, fromByteArray(data)),
  })
  return new StreamTarget(stream, { chunked: true, chunkSize: MAX_CHUNK_BYTES })
}
