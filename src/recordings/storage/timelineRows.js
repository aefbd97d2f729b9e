// Rows are [tMs, isTouch, state]. They cross to and from SQLite as one JSON text, which is many
// times faster than a call for each.

export function appendRows(db, recordingId, rows) {
  return db.runAsync(
    `INSERT INTO TimelineEvent (recordingId, tMs, isTouch, state)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [recordingId, JSON.stringify(rows)],
  )
}

export async function readRows(db, recordingId) {
  const { json } = await db.getFirstAsync(
    `SELECT json_group_array(json_array(tMs, isTouch, state)) AS json
     FROM (SELECT * FROM TimelineEvent WHERE recordingId = ? ORDER BY id)`,
    [recordingId],
  )
  return JSON.parse(json)
}

/** Moves time zero from the Start press to the first frame, and drops what was never filmed. */
export async function alignRows(db, recordingId, { cameraDelayMs, durationMs }) {
  const filmed = [recordingId, cameraDelayMs]
  await db.runAsync(
    `DELETE FROM TimelineEvent WHERE recordingId = ?1
     AND id < (SELECT max(id) FROM TimelineEvent WHERE recordingId = ?1 AND tMs <= ?2)`,
    filmed,
  )
  await db.runAsync(
    `UPDATE TimelineEvent
     SET tMs = min(max(tMs - ?2, 0), ?3), isTouch = isTouch AND tMs > ?2
     WHERE recordingId = ?1`,
    [...filmed, durationMs],
  )
}
