import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { HOUR } from '../time'

/**
 * @typedef {object} Sharing
 * @property {(uri: string, name: string, options?: { shouldMove: boolean }) => Promise<void>} shareFile
 *   Opens the share sheet with a copy named `name`, or with the file itself if `shouldMove`.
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
    if (Math.abs(Date.now() - Number(directory.name)) > COPY_RETENTION_MS) directory.delete()
  }
}

/** @returns {Sharing} */
export function createSharing() {
  let isSharing = false

  /** The sheet shows a file's own name, so `writeFile` fills a new file that is called `name`. */
  async function shareNewFile(name, writeFile) {
    // Android throws on a second share while one is open.
    if (isSharing) return
    isSharing = true
    const directory = new Directory(getCopiesDirectory(), String(Date.now()))
    try {
      await removeOldCopies()
      directory.create({ idempotent: true, intermediates: true })
      await writeFile(new File(directory, name))
      const { uri, extension } = new File(directory, name)
      await shareAsync(uri, { ...FILE_TYPES[extension], dialogTitle: name })
    } catch (error) {
      if (directory.exists) directory.delete()
      throw error
    } finally {
      isSharing = false
    }
  }

  return {
    shareFile: (uri, name, { shouldMove } = {}) =>
      shareNewFile(name, (file) =>
        shouldMove ? new File(uri).move(file) : new File(uri).copy(file),
      ),
    shareText: (text, name) => shareNewFile(name, (file) => file.write(text)),
    removeOldCopies,
  }
}
