// A recording's files are named after its ID.
import { deleteRecording } from './storage/recordingRows'

export const THUMBNAIL_EXTENSION = 'jpg'

export function getExtension(fileName) {
  return fileName.split('.').at(-1)
}

export function getRecordingId(fileName) {
  return fileName.split('.')[0]
}

export function listVideoNames(files) {
  return files.list().filter((name) => getExtension(name) !== THUMBNAIL_EXTENSION)
}

/** Moves a camera file out of the cache, which the system may empty. Returns its new name. */
export async function moveCameraFile(files, id, cameraUri) {
  const videoUri = `${id}.${getExtension(cameraUri)}`
  await files.moveFromCache(cameraUri, videoUri)
  return videoUri
}

/**
 * Returns the camera file that appeared after `draft` started. It does not rely on the clock.
 * Call it only before the next recording can start.
 */
export function findCameraFile(files, draft) {
  const newFiles = files
    .listCameraFiles()
    .filter(({ name }) => !draft.earlierCameraFiles.includes(name))
  return newFiles.sort((a, b) => b.modifiedAt - a.modifiedAt)[0]
}

/** Returns the name of the video of `draft`, moving it out of the cache if needed, or null. */
export async function claimVideo(files, { id, cameraUri }) {
  const videoUri = listVideoNames(files).find((name) => getRecordingId(name) === id)
  if (videoUri) return videoUri
  return cameraUri ? moveCameraFile(files, id, cameraUri) : null
}

/** The rows are deleted last, so that the next launch can finish an interrupted erase. */
export async function eraseRecordings({ database, files }, ids) {
  const idSet = new Set(ids)
  for (const name of files.list()) if (idSet.has(getRecordingId(name))) await files.remove(name)
  await database.transact(async (db) => {
    for (const id of ids) await deleteRecording(db, id)
  })
}
