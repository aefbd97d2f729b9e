import { completeDraft, erase, findCameraFile, isVideo, keepVideo, ownerOf } from './saving'

async function rescue(library, draft) {
  const { files, videos } = library
  let videoUri = files.list().find((name) => ownerOf(name) === draft.id && isVideo(name))
  const cameraUri = videoUri ? null : findCameraFile(library, draft)
  if (cameraUri) videoUri = await keepVideo(library, draft.id, cameraUri)

  const durationMs = videoUri && (await videos.readDuration(files.getUri(videoUri)))
  if (!durationMs) {
    await erase(library, draft.id)
    return 'unrecoverable'
  }
  await completeDraft(library, { ...draft, videoUri, durationMs })
  return 'recovered'
}

/** Drafts for the videos that were filmed while the database could not be written. */
async function draftsForStrays(library, recordings, title) {
  const { files, createId } = library
  for (const { uri } of files.listCameraFiles()) await keepVideo(library, createId(), uri)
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
export async function recover(library, recordings, strayTitle) {
  const outcomes = []
  const attempt = async (job) => outcomes.push(await job.catch(() => 'deferred'))

  for (const recording of recordings) {
    if (recording.status === 'draft') await attempt(rescue(library, recording))
    if (recording.status === 'deleting') await erase(library, recording.id).catch(() => {})
  }
  // A camera file could belong to a draft that has just been put off.
  if (outcomes.includes('deferred')) return outcomes

  const strays = await draftsForStrays(library, recordings, strayTitle).catch(() => [])
  for (const draft of strays) await attempt(rescue(library, draft))
  return outcomes
}
