import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { MINUTE } from '../time'

const FILE_TYPES = {
  '.mp4': { mimeType: 'video/mp4', UTI: 'public.mpeg-4' },
  '.mov': { mimeType: 'video/quicktime', UTI: 'com.apple.quicktime-movie' },
  '.srt': { mimeType: 'application/x-subrip', UTI: 'public.plain-text' },
}

// The receiving app may still be reading a copy long after the sheet has closed.
const COPY_KEPT_MS = 60 * MINUTE

const outbox = () => new Directory(Paths.cache, 'outbox')

let isSharing = false

async function removeOldCopies() {
  if (!outbox().exists) return
  for (const parcel of outbox().list()) {
    if (Date.now() - Number(parcel.name) > COPY_KEPT_MS) parcel.delete()
  }
}

/** The sheet shows a file's own name, so a copy is made under the readable one. */
async function share(name, fill) {
  // Android throws on a second share while one is open.
  if (isSharing) return
  isSharing = true
  try {
    await removeOldCopies()
    const parcel = new Directory(outbox(), String(Date.now()))
    parcel.create({ idempotent: true, intermediates: true })
    const file = new File(parcel, name)
    await fill(file)
    await shareAsync(file.uri, { ...FILE_TYPES[file.extension], dialogTitle: name })
  } finally {
    isSharing = false
  }
}

export const sharing = {
  shareFile: (uri, name) => share(name, (file) => new File(uri).copy(file)),
  shareText: (text, name) => share(name, (file) => file.write(text)),
  removeOldCopies,
}
