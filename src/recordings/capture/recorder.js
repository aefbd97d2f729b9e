import { SECOND } from '../../time'
import { judgeFreeSpace } from '../freeSpace'
import { completeDraft, erase, findCameraFile, keepVideo } from '../saving'
import { openJournal } from './journal'
import { startTake } from './take'

// A camera that ran for this long and ended well has filmed something, whatever a player says.
const SURELY_FILMED_MS = 3 * SECOND

async function measure({ files, videos }, { videoUri, stoppedMs }, endedWell) {
  const reading = videos.durationOf(files.uriOf(videoUri))
  if (!endedWell || stoppedMs < SURELY_FILMED_MS) return reading
  return (await reading.catch(() => 0)) || stoppedMs
}

async function save(library, draft, journal, { uri, isHung }) {
  const cameraUri = uri ?? findCameraFile(library, draft)
  const videoUri = cameraUri && (await keepVideo(library, draft.id, cameraUri))
  const hasWholeTimeline = await journal.flush()
  const durationMs = videoUri && (await measure(library, { ...draft, videoUri }, Boolean(uri)))

  if (durationMs) {
    const recording = await completeDraft(library, { ...draft, videoUri, durationMs })
    return { recording, problem: hasWholeTimeline ? null : 'timelineCut' }
  }
  // A hung camera may yet close its file, so that is left for the next launch to look at.
  if (videoUri && isHung) return { recording: null, problem: 'deferred' }
  await erase(library, draft.id).catch(() => {})
  return { recording: null, problem: 'nothingFilmed' }
}

/** Films one recording at a time into the library. */
export function createRecorder({ library, feed }) {
  let stopFilming = null

  const freeSpace = () => judgeFreeSpace(library.files.freeBytes())

  /**
   * Resolves, once filming has ended and the result is stored, to `{ recording, problem }`.
   * Either can be null. It never rejects.
   */
  async function record({ camera, details, onFreeSpace, onSaving }) {
    const draft = { ...details, id: library.newId(), startedAt: new Date().toISOString() }
    const journal = openJournal({ library, feed }, draft)
    const take = startTake(camera)
    let earlyEnd = null

    const heartbeat = setInterval(() => {
      journal.flush()
      const space = freeSpace()
      onFreeSpace(space)
      if (!space.canGoOn) stopFilming('storageFull')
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
    if (stopFilming) wrapUp(freeSpace().canGoOn ? 'interrupted' : 'storageFull')
    try {
      const { recording, problem } = await save(library, draft, journal, ending)
      return { recording, problem: problem ?? earlyEnd }
    } catch {
      return { recording: null, problem: 'deferred' }
    }
  }

  return { record, freeSpace, stop: (reason = null) => stopFilming?.(reason) }
}
