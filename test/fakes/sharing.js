import { phone } from './phone'

const SHEET_OPEN_MS = 2000

export async function shareAsync(uri, options) {
  if (phone.shared.at(-1)?.isOpen) throw new Error('Another share request is being processed now')
  if (!phone.files.has(uri)) throw new Error('No such file')
  const share = { name: uri.split('/').at(-1), ...phone.files.get(uri), ...options, isOpen: true }
  phone.shared.push(share)
  await new Promise((resolve) => setTimeout(resolve, SHEET_OPEN_MS))
  share.isOpen = false
}
