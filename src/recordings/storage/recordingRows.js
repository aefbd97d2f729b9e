// Column names come from the code's own objects. Whatever a user typed goes in as a parameter.

const SELECT_RECORDINGS = `
  SELECT *, (SELECT json_group_array(tagId) FROM RecordingTag WHERE recordingId = id) AS tagIds
  FROM Recording`

function fromRow(row) {
  return { ...row, swapped: Boolean(row.swapped), tagIds: JSON.parse(row.tagIds) }
}

export async function readRecordings(db) {
  return (await db.getAllAsync(`${SELECT_RECORDINGS} ORDER BY startedAt DESC`)).map(fromRow)
}

export async function readRecording(db, id) {
  return fromRow(await db.getFirstAsync(`${SELECT_RECORDINGS} WHERE id = ?`, [id]))
}

/** Safe to repeat, so that a recording whose first write failed can still be saved. */
export function ensureDraft(db, { id, boxId, stripLabel, title, startedAt, aspectRatio, swapped }) {
  return db.runAsync(
    `INSERT INTO Recording (id, boxId, stripLabel, title, startedAt, aspectRatio, swapped)
     VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
    [id, boxId, stripLabel, title, startedAt, aspectRatio, swapped],
  )
}

export function updateRecording(db, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`)
  const values = [...Object.values(changes), id]
  return db.runAsync(`UPDATE Recording SET ${assignments.join(', ')} WHERE id = ?`, values)
}

/** Takes the timeline and the tag links with it. */
export function deleteRecording(db, id) {
  return db.runAsync('DELETE FROM Recording WHERE id = ?', [id])
}

export async function readLastCameraDelay(db) {
  const row = await db.getFirstAsync(
    `SELECT cameraDelayMs FROM Recording WHERE status = 'ready' ORDER BY startedAt DESC LIMIT 1`,
  )
  return row?.cameraDelayMs ?? null
}
