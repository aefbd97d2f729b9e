// Column names come from the code's own objects. Whatever a user typed is passed as a parameter.

const SELECT_RECORDINGS = `
  SELECT *, (SELECT json_group_array(tagId) FROM RecordingTag WHERE recordingId = id) AS tagIds
  FROM Recording`

const DRAFT_DEFAULTS = {
  boxId: null,
  stripLabel: null,
  title: '',
  aspectRatio: 16 / 9,
  swapped: false,
  stoppedMs: null,
  isOrphan: false,
  earlierCameraFiles: [],
}
const DRAFT_COLUMNS = ['id', 'startedAt', ...Object.keys(DRAFT_DEFAULTS)]

function parseRow(row) {
  return {
    ...row,
    swapped: Boolean(row.swapped),
    isScorePartial: Boolean(row.isScorePartial),
    isOrphan: Boolean(row.isOrphan),
    earlierCameraFiles: JSON.parse(row.earlierCameraFiles),
    tagIds: JSON.parse(row.tagIds),
  }
}

/** Resolves to every row, the last inserted first. */
export async function readRecordings(db) {
  return (await db.getAllAsync(`${SELECT_RECORDINGS} ORDER BY rowid DESC`)).map(parseRow)
}

export async function readRecording(db, id) {
  return parseRow(await db.getFirstAsync(`${SELECT_RECORDINGS} WHERE id = ?`, [id]))
}

/** `fields` must include `id` and `startedAt`. */
export function createDraft(fields) {
  return { ...DRAFT_DEFAULTS, status: 'draft', ...fields }
}

/** Safe to repeat, so that a recording whose first write failed can still be saved. */
export function upsertDraft(db, draft) {
  const row = { ...draft, earlierCameraFiles: JSON.stringify(draft.earlierCameraFiles) }
  const updates = DRAFT_COLUMNS.slice(1).map((column) => `${column} = excluded.${column}`)
  return db.runAsync(
    `INSERT INTO Recording (${DRAFT_COLUMNS.join()}) VALUES (${DRAFT_COLUMNS.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
    DRAFT_COLUMNS.map((column) => row[column]),
  )
}

export function updateRecording(db, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`)
  const values = [...Object.values(changes), id]
  return db.runAsync(`UPDATE Recording SET ${assignments.join(', ')} WHERE id = ?`, values)
}

/** Also deletes its timeline and its tag links. */
export function deleteRecording(db, id) {
  return db.runAsync('DELETE FROM Recording WHERE id = ?', [id])
}

/** Resolves to the latest camera delay that was measured, not estimated, or to null. */
export async function readLastCameraDelay(db) {
  const row = await db.getFirstAsync(
    `SELECT cameraDelayMs FROM Recording WHERE cameraDelayMs = max(stoppedMs - durationMs, 0)
     ORDER BY rowid DESC LIMIT 1`,
  )
  return row?.cameraDelayMs ?? null
}
