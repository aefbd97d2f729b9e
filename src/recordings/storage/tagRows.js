import { foldText, normalizeText } from '../../text'

export const MAX_TAG_LENGTH = 24

export function readTags(db) {
  return db.getAllAsync('SELECT id, name, foldedName FROM Tag ORDER BY foldedName')
}

/** Reuses the tag whose name differs only in case, accents or spaces. */
export async function linkTag(db, recordingId, name) {
  await db.runAsync('INSERT OR IGNORE INTO Tag (name, foldedName) VALUES (?, ?)', [
    normalizeText(name),
    foldText(name),
  ])
  await db.runAsync(
    'INSERT OR IGNORE INTO RecordingTag SELECT ?, id FROM Tag WHERE foldedName = ?',
    [recordingId, foldText(name)],
  )
}

export function unlinkTag(db, recordingId, tagId) {
  const link = [recordingId, tagId]
  return db.runAsync('DELETE FROM RecordingTag WHERE recordingId = ? AND tagId = ?', link)
}

export function deleteTag(db, tagId) {
  return db.runAsync('DELETE FROM Tag WHERE id = ?', [tagId])
}
