import { findMainResult } from '../boxes'
import { createErrorLogger } from '../logger'
import { SECOND } from '../time'
import {
  readLastCameraDelay,
  readRecording,
  updateRecording,
  upsertDraft,
} from './storage/recordingRows'
import { replaceKeyRows, replaceRows } from './storage/timelineRows'
import { alignRows, selectKeyRows } from './timeline/rows'
import { analyseRows } from './timeline/timeline'
import { claimVideo, THUMBNAIL_EXTENSION } from './videoFiles'

/** The most that a timeline is shifted. A video that is shorter by more than this ended early. */
export const MAX_CAMERA_DELAY_MS = 4 * SECOND

const TYPICAL_CAMERA_DELAY_MS = 700
const MAX_TYPICAL_CAMERA_DELAY_MS = 1600

async function saveThumbnail({ files, videos }, id, videoUri, durationMs) {
  const { uri, width, height } = await videos.createThumbnail(
    files.getUri(videoUri),
    durationMs / 2,
  )
  const thumbUri = `${id}.${THUMBNAIL_EXTENSION}`
  await files.moveFromCache(uri, thumbUri)
  return { thumbUri, aspectRatio: width / height }
}

/** Resolves to the Recording fields that describe the video of `draft`, or null if it is empty. */
export async function inspectVideo({ files, videos }, draft) {
  const videoUri = await claimVideo(files, draft)
  if (!videoUri || files.getSize(videoUri) === 0) return null
  const durationMs = await videos.readDuration(files.getUri(videoUri))
  if (durationMs === 0) return { videoUri, durationMs }
  const thumbnail = await saveThumbnail({ files, videos }, draft.id, videoUri, durationMs).catch(
    createErrorLogger(`Creating the thumbnail of ${videoUri}`),
  )
  return { videoUri, durationMs, ...thumbnail }
}

/**
 * No camera reports when its first frame was taken, so that is counted back from the stop call.
 * A camera that ends by itself reports it late, so `endedMs` gives only an upper bound.
 */
async function findCameraDelay(db, { stoppedMs, endedMs = Infinity }, durationMs) {
  if (stoppedMs !== null && stoppedMs - durationMs <= MAX_CAMERA_DELAY_MS)
    return Math.max(stoppedMs - durationMs, 0)
  const maxDelayMs = Math.max(endedMs - durationMs, 0)
  const measuredDelayMs = await readLastCameraDelay(db)
  if (measuredDelayMs !== null) return Math.min(measuredDelayMs, maxDelayMs)
  return maxDelayMs <= MAX_TYPICAL_CAMERA_DELAY_MS ? maxDelayMs : TYPICAL_CAMERA_DELAY_MS
}

/** Returns the Recording fields for the result of the bout in `rows`. */
export function getResultFields(rows, targetScore) {
  const result = findMainResult(analyseRows(rows).segments, targetScore)
  if (!result) return {}
  const { leftScore, rightScore, weapon, isPartial } = result
  return { finalLeft: leftScore, finalRight: rightScore, weapon, isScorePartial: isPartial }
}

/**
 * Makes `draft` a Library item with `fields`, in one transaction. The `rows` of an unplayable video
 * stay unshifted, so that a later launch can try it again.
 */
export function completeDraft(database, draft, fields, rows) {
  const { id } = draft
  const { durationMs } = fields
  return database.transact(async (db) => {
    const cameraDelayMs = durationMs > 0 ? await findCameraDelay(db, draft, durationMs) : null
    const alignedRows = durationMs > 0 ? alignRows(rows, cameraDelayMs, durationMs) : rows
    if (draft.status === 'draft') await upsertDraft(db, draft)
    await replaceRows(db, id, 0, alignedRows)
    await replaceKeyRows(db, id, selectKeyRows(alignedRows))
    await updateRecording(db, id, { ...fields, cameraDelayMs, status: 'ready' })
    return readRecording(db, id)
  })
}
