import { completeDraft, erase, findCameraFile, isVideo, keepVideo, ownerOf } from './saving'
import { createErrorLogger } from '../logger'

async function rescue(storage, draft) {
  const { files, videos } = storage
  let videoUri = files.list().find((name) => ownerOf(name) === draft.id && isVideo(name))
  const cameraUri = videoUri ? null : findCameraFile(storage, draft)
  if (cameraUri) videoUri = await keepVideo(storage, draft.id, cameraUri)

  const durationMs = videoUri && (await videos.readDuration(files.getUri(videoUri)))
  if (!durationMs) {
    await erase(storage, draft.id)
    return 'unrecoverable'
  }
  await completeDraft(storage, { ...draft, videoUri, durationMs })
  return 'recovered'
}

/** Drafts for the videos that were filmed while the database could not be written. */
async function draftsForStrays(storage, recordings, title) {
  const { files, createId } = storage
  for (const { uri } of files.listCameraFiles()) await keepVideo(storage, createId(), uri)
  const knownIds = new Set(recordings.map(({ id }) => id))
  return files
    .list()
    .filter((name) => isVideo(name) && !knownIds.has(ownerOf(name)))
    .map((name) => ({
      id: ownerOf(name),
      boxId: null,
      stripLabel: null,
      title,
      startedAt: new Date(files.getModifiedAt(name)).toISOString(),
      aspectRatio: 16 / 9,
      swapped: false,
      stoppedMs: null,
    }))
}

/**
 * Finishes what the last run left half done, given every recording, newest first. Returns a word
 * for each video: 'recovered', 'unrecoverable', or 'deferred' to the next launch.
 */
export async function recover(storage, recordings, orphanTitle) {
  const outcomes = []
  const attempt = async (job) =>
    outcomes.push(await job.catch(createErrorLogger('Recovering a draft', 'deferred')))

  for (const recording of recordings) {
    if (recording.status === 'draft') await attempt(rescue(storage, recording))
    if (recording.status === 'deleting')
      await erase(storage, recording.id).catch(createErrorLogger('Erasing a recording'))
  }
  // A camera file could belong to a draft that has just been put off.
  if (outcomes.includes('deferred')) return outcomes

  const strays = await draftsForStrays(storage, recordings, orphanTitle).catch(
    createErrorLogger('Listing orphan videos', []),
  )
  for (const draft of strays) await attempt(rescue(storage, draft))
  return outcomes
}
