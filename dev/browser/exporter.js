import { toByteArray } from 'base64-js'
import ExportPage from '../../src/exportPage/ExportPage'

function readBlobAsBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(reader.result.split(',')[1])
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })
}

/** Stands in for the file access of src/device/exporter.js. The page is the real one. */
export function createExporter(disk) {
  let output = new Blob()
  return {
    Page: ExportPage,
    readBase64: (url, position, length) =>
      readBlobAsBase64(disk.getBlob(url).slice(position, position + length)),
    getOutputUri: () => URL.createObjectURL(output),

    async writeBase64(position, base64) {
      const bytes = toByteArray(base64)
      output = new Blob([output.slice(0, position), bytes, output.slice(position + bytes.length)])
    },

    async removeOutput() {
      output = new Blob()
    },
  }
}
