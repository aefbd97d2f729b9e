// Rows are [tMs, isTouch, state]. They cross to and from SQLite as one JSON text, which is many
// times faster than a call for each.

/** Replaces the stored rows at or after `fromMs` with `rows`. */
export async function replaceRows(db, recordingId, fromMs, rows) {
  await db.runAsync('DELETE FROM TimelineEvent WHERE recordingId = ? AND tMs >= ?', [
    recordingId,
    fromMs,
  ])
  await db.runAsync(
    `INSERT INTO TimelineEvent (recordingId, tMs, isTouch, state)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [recordingId, JSON.stringify(rows)],
  )
}

export async function readRows(db, recordingId) {
  const { json } = await db.getFirstAsync(
    `SELECT json_group_array(json_array(tMs, isTouch, state)) AS json
     FROM (SELECT * FROM TimelineEvent WHERE recordingId = ? ORDER BY tMs, id)`,
    [recordingId],
  )
  return JSON.parse(json)
}

export function replaceKeyRows(db, recordingId, keyRows) {
  return db.runAsync('INSERT OR REPLACE INTO TimelineSummary VALUES (?, ?)', [
    recordingId,
    JSON.stringify(keyRows),
  ])
}

/** Resolves to null for a recording from schema version 1, which has no summary. */
export async function readKeyRows(db, recordingId) {
  const row = await db.getFirstAsync('SELECT keyRows FROM TimelineSummary WHERE recordingId = ?', [
    recordingId,
  ])
  return row && JSON.parse(row.keyRows)
}
