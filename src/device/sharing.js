import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { HOUR } from '../time'

/**
 * @typedef {object} Sharing
 * @property {(uri: string, name: string, options?: { shouldMove?: boolean, signal?: AbortSignal }) =>
 *   Promise<void>} shareFile Opens the share sheet with a copy named `name`, or with the file itself
 *   if `shouldMove`. If `signal` aborts during the copy, no sheet opens.
 * @property {(uri: string) => Promise<void>} shareWithoutCopy The file keeps its own name.
 * @property {(text: string, name: string) => Promise<void>} shareText
 * @property {() => Promise<void>} removeOldCopies
 */

const FILE_TYPES = {
  '.mp4': { mimeType: 'video/mp4', UTI: 'public.mpeg-4' },
  '.mov': { mimeType: 'video/quicktime', UTI: 'com.apple.quicktime-movie' },
  '.srt': { mimeType: 'application/x-subrip', UTI: 'public.plain-text' },
}

// The receiving app may still be reading a copy long after the sheet has closed.
const COPY_RETENTION_MS = HOUR

const getCopiesDirectory = () => new Directory(Paths.cache, 'outbox')

async function removeOldCopies() {
  if (!getCopiesDirectory().exists) return
  for (const directory of getCopiesDirectory().list()) {
    if (Math.abs(Date.now() - parseInt(directory.name, 10)) > COPY_RETENTION_MS) directory.delete()
  }
}

/** @returns {Sharing} */
export function createSharing() {
  let isSheetOpen = false
  let shareCount = 0

  async function openSheet(fileUri) {
    // Android throws on a second share while one is open, which a double tap would cause.
    if (isSheetOpen) return
    isSheetOpen = true
    try {
      const { uri, name, extension } = new File(fileUri)
      await shareAsync(uri, { ...FILE_TYPES[extension], dialogTitle: name })
    } finally {
      isSheetOpen = false
    }
  }

  /** The sheet shows a file's own name, so `writeFile` fills a new file that is called `name`. */
  async function shareNewFile(name, writeFile, signal) {
    const directory = new Directory(getCopiesDirectory(), `${Date.now()}-${++shareCount}`)
    try {
      await removeOldCopies()
      directory.create({ idempotent: true, intermediates: true })
      await writeFile(new File(directory, name))
      if (signal?.aborted) directory.delete()
      else await openSheet(new File(directory, name).uri)
    } catch (error) {
      if (directory.exists) directory.delete()
      throw error
    }
  }

  return {
    shareFile: (uri, name, { shouldMove, signal } = {}) =>
      shareNewFile(
        name,
        (file) => (shouldMove ? new File(uri).move(file) : new File(uri).copy(file)),
        signal,
      ),
    shareWithoutCopy: openSheet,
    shareText: (text, name) => shareNewFile(name, (file) => file.write(text)),
    removeOldCopies,
  }
}
