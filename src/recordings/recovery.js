import { createErrorLogger } from '../logger'
import { isPlayable } from './recording'
import { completeDraft, getResultFields, inspectVideo } from './saving'
import { createDraft } from './storage/recordingRows'
import { readRows } from './storage/timelineRows'
import {
  claimVideo,
  eraseRecordings,
  findCameraFile,
  getRecordingId,
  listVideoNames,
  moveCameraFile,
} from './videoFiles'

/**
 * Empties the camera's cache, which must happen before anything new is recorded. `recordings` are
 * all the rows, the latest first. Returns their drafts, and a new one for each video with no row.
 */
export async function collectDrafts({ files, createId }, recordings) {
  const drafts = recordings.filter(({ status }) => status === 'draft')
  for (const draft of drafts)
    await claimVideo(files, { id: draft.id, cameraUri: findCameraFile(files, draft)?.uri })
  for (const { uri } of files.listCameraFiles()) await moveCameraFile(files, createId(), uri)

  const knownIds = new Set(recordings.map(({ id }) => id))
  const orphanDrafts = listVideoNames(files)
    .filter((name) => !knownIds.has(getRecordingId(name)))
    .map((name) => {
      const startedAt = new Date(files.getModifiedAt(name)).toISOString()
      return createDraft({ id: getRecordingId(name), startedAt, isOrphan: true })
    })
  return [...drafts, ...orphanDrafts]
}

/** Resolves to the recovered recording, or to null if `draft` had no video. */
export async function recoverDraft({ database, files, videos }, draft) {
  const video = await inspectVideo({ files, videos }, draft)
  if (!video) {
    await eraseRecordings({ database, files }, [draft.id]).catch(
      createErrorLogger(`Erasing draft ${draft.id}`),
    )
    return null
  }
  const rows = await database.transact((db) => readRows(db, draft.id))
  return completeDraft(database, draft, { ...video, ...getResultFields(rows) }, rows)
}

/** Resolves to the updated recording if its unplayable video plays now, or else to null. */
export async function retryUnplayable({ database, files, videos }, recording) {
  const video =
    files.exists(recording.videoUri) && (await inspectVideo({ files, videos }, recording))
  if (!video || !isPlayable(video)) return null
  return completeDraft(
    database,
    recording,
    video,
    await database.transact((db) => readRows(db, recording.id)),
  )
}
