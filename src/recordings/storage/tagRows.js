import { foldText, normalizeText } from '../../text'

export const MAX_TAG_LENGTH = 24

export function readTags(db) {
  return db.getAllAsync('SELECT * FROM Tag')
}

/** Resolves to the tag. It reuses one whose name differs only in case, accents or spaces. */
export async function linkTag(db, recordingIds, name) {
  const foldedName = foldText(name)
  await db.runAsync('INSERT OR IGNORE INTO Tag (name, foldedName) VALUES (?, ?)', [
    normalizeText(name),
    foldedName,
  ])
  const tag = await db.getFirstAsync('SELECT * FROM Tag WHERE foldedName = ?', [foldedName])
  await db.runAsync(
    `INSERT OR IGNORE INTO RecordingTag
     SELECT id, ? FROM Recording WHERE id IN (SELECT value FROM json_each(?))`,
    [tag.id, JSON.stringify(recordingIds)],
  )
  return tag
}

export function unlinkTag(db, recordingId, tagId) {
  return db.runAsync('DELETE FROM RecordingTag WHERE recordingId = ? AND tagId = ?', [
    recordingId,
    tagId,
  ])
}

export function deleteTag(db, tagId) {
  return db.runAsync('DELETE FROM Tag WHERE id = ?', [tagId])
}
