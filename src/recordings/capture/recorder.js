import { SECOND } from '../../time'
import { judgeFreeSpace } from '../freeSpace'
import { completeDraft, erase, findCameraFile, keepVideo } from '../saving'
import { openJournal } from './journal'
import { startTake } from './take'
import { createErrorLogger, logError } from '../../logger'

// A capture of at least this duration contains frames, even if the player fails to load its file.
const NON_EMPTY_CAPTURE_MS = 3 * SECOND

/** Resolves to the draft's `{ durationMs, stoppedMs }`, or to null if the video is unplayable. */
async function measureVideoTiming({ files, videos }, { videoUri, stoppedMs }, hasCameraSucceeded) {
  const durationMs = await videos
    .readDuration(files.getUri(videoUri))
    .catch(createErrorLogger('Reading the duration', 0))
  if (durationMs) return { durationMs, stoppedMs }
  if (!hasCameraSucceeded || stoppedMs < NON_EMPTY_CAPTURE_MS) return null
  // With `stoppedMs` as the fallback duration, their difference is not the camera delay.
  return { durationMs: stoppedMs, stoppedMs: null }
}

async function save(storage, draft, journal, { uri, isHung }) {
  const cameraUri = uri ?? findCameraFile(storage, draft)
  const videoUri = cameraUri && (await keepVideo(storage, draft.id, cameraUri))
  const hasWholeTimeline = await journal.flush()
  const timing =
    videoUri && (await measureVideoTiming(storage, { ...draft, videoUri }, Boolean(uri)))

  if (timing) {
    const recording = await completeDraft(storage, { ...draft, videoUri, ...timing })
    return { recording, problem: hasWholeTimeline ? null : 'timelineCut' }
  }
  // The camera may still finalize the file, so recovery retries it at the next launch.
  const mayContainFrames = isHung || draft.stoppedMs >= NON_EMPTY_CAPTURE_MS
  if (videoUri && mayContainFrames) return { recording: null, problem: 'deferred' }
  await erase(storage, draft.id).catch(createErrorLogger('Erasing an empty draft'))
  return { recording: null, problem: 'nothingFilmed' }
}

/** Films one recording at a time into the library. */
export function createRecorder({ feed, ...storage }) {
  let stopFilming = null

  const getFreeSpace = async () => judgeFreeSpace(await storage.files.getFreeBytes())

  /**
   * Resolves, once filming has ended and the result is stored, to `{ recording, problem }`.
   * Either can be null. It never rejects.
   */
  async function record({ camera, details, onSaving }) {
    const draft = { ...details, id: storage.createId(), startedAt: new Date().toISOString() }
    const journal = openJournal({ database: storage.database, feed }, draft)
    const take = startTake(camera)
    let earlyEnd = null

    const heartbeat = setInterval(async () => {
      journal.flush()
      const { canGoOn } = await getFreeSpace()
      if (!canGoOn) stopFilming?.('storageFull')
    }, SECOND)

    function wrapUp(reason) {
      stopFilming = null
      earlyEnd = reason
      draft.stoppedMs = journal.close()
      clearInterval(heartbeat)
      onSaving()
    }

    stopFilming = (reason) => {
      take.stop()
      wrapUp(reason)
    }

    const ending = await take.ended
    if (stopFilming) {
      wrapUp('interrupted')
      const { canGoOn } = await getFreeSpace()
      if (!canGoOn) earlyEnd = 'storageFull'
    }
    try {
      const { recording, problem } = await save(storage, draft, journal, ending)
      return { recording, problem: problem ?? earlyEnd }
    } catch (error) {
      logError('Saving a recording', error)
      return { recording: null, problem: 'deferred' }
    }
  }

  return { record, getFreeSpace, stop: (reason = null) => stopFilming?.(reason) }
}
