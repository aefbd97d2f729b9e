import { SECOND } from '../time'
import {
  deleteRecording,
  ensureDraft,
  readLastCameraDelay,
  readRecording,
  updateRecording,
} from './storage/recordingRows'
import { alignRows, readRows } from './storage/timelineRows'
import { openTimeline } from './timeline/timeline'
import { logError } from '../logger'

const THUMBNAIL_EXTENSION = 'jpg'
const TYPICAL_CAMERA_DELAY_MS = 700
// A video that is shorter by more than this did not start late: it ended early.
const MAX_CAMERA_DELAY_MS = 4 * SECOND

export function getExtension(fileName) {
  return fileName.split('.').at(-1)
}

/** A recording's files are named after it. */
export function ownerOf(fileName) {
  return fileName.split('.')[0]
}

export function isVideo(fileName) {
  return getExtension(fileName) !== THUMBNAIL_EXTENSION
}

/** Moves the camera's file out of the cache, which the system may empty. Returns its new name. */
export async function keepVideo({ files }, id, cameraUri) {
  const videoUri = `${id}.${getExtension(cameraUri)}`
  await files.moveFromCache(cameraUri, videoUri)
  return videoUri
}

/** The file that the camera left behind for a recording, when it never told where. */
export function findCameraFile({ files }, { startedAt }) {
  const [newest] = files.listCameraFiles().sort((a, b) => b.modifiedAt - a.modifiedAt)
  // Some file systems round their times down to the second.
  return newest && newest.modifiedAt > Date.parse(startedAt) - SECOND ? newest.uri : null
}

async function makeThumbnail({ files, videos }, { id, videoUri, durationMs }) {
  try {
    const { uri, width, height } = await videos.createThumbnail(
      files.getUri(videoUri),
      durationMs / 2,
    )
    const thumbUri = `${id}.${THUMBNAIL_EXTENSION}`
    await files.moveFromCache(uri, thumbUri)
    return { thumbUri, aspectRatio: width / height }
  } catch (error) {
    logError(`Creating the thumbnail of ${videoUri}`, error)
    return { thumbUri: null }
  }
}

/** Nothing tells when the first frame was taken, so it is counted back from the stop. */
async function findCameraDelay(db, { stoppedMs, durationMs }) {
  const isKnown = stoppedMs !== null && stoppedMs - durationMs <= MAX_CAMERA_DELAY_MS
  if (isKnown) return Math.max(stoppedMs - durationMs, 0)
  return (await readLastCameraDelay(db)) ?? TYPICAL_CAMERA_DELAY_MS
}

/** Makes a draft with a playable video a Library item, in one transaction. */
export async function completeDraft(storage, draft) {
  const { id, videoUri, durationMs } = draft
  const thumbnail = await makeThumbnail(storage, draft)

  return storage.database.transact(async (db) => {
    const cameraDelayMs = await findCameraDelay(db, draft)
    await ensureDraft(db, draft)
    await alignRows(db, id, { cameraDelayMs, durationMs })
    const { result } = openTimeline(await readRows(db, id))
    await updateRecording(db, id, {
      status: 'ready',
      videoUri,
      durationMs,
      cameraDelayMs,
      finalLeft: result?.leftScore ?? null,
      finalRight: result?.rightScore ?? null,
      weapon: result?.weapon ?? null,
      ...thumbnail,
    })
    return readRecording(db, id)
  })
}

/** The row goes last, so that an interrupted erase is found and finished at the next launch. */
export async function erase({ database, files }, id) {
  for (const name of files.list()) if (ownerOf(name) === id) await files.remove(name)
  await database.transact((db) => deleteRecording(db, id))
}
