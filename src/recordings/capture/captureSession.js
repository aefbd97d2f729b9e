import { completeDraft, getResultFields, inspectVideo } from '../saving'
import { createDraft } from '../storage/recordingRows'
import { eraseRecordings, findCameraFile } from '../videoFiles'
import { startCameraCapture } from './cameraCapture'
import { openJournal } from './journal'

/** Runs the camera and the journal for one recording. `details` are the draft's first fields. */
export function startCaptureSession(
  { database, files, videos, feed, createId },
  camera,
  details,
  callbacks,
) {
  const draft = createDraft({
    ...details,
    id: createId(),
    startedAt: new Date().toISOString(),
    earlierCameraFiles: files.listCameraFiles().map(({ name }) => name),
  })
  const journal = openJournal({ database, feed }, draft, callbacks)
  const capture = startCameraCapture(camera)
  let video

  /** The file's last write is closer to the true end than the camera's report is. */
  function estimateEndMs() {
    const modifiedAt = findCameraFile(files, draft)?.modifiedAt ?? Date.now()
    return journal.getElapsedMs() - Math.max(Date.now() - modifiedAt, 0)
  }

  return {
    updateDraft: journal.updateDraft,

    stop() {
      journal.close()
      journal.updateDraft({ stoppedMs: journal.getElapsedMs() })
      capture.stop()
    },

    /** Resolves once the camera has ended, whether or not `stop` was called. */
    async waitForCamera() {
      draft.cameraUri = (await capture.result) ?? findCameraFile(files, draft)?.uri
      journal.close()
    },

    /** Resolves to the recording, or to null if nothing was captured. It can be retried. */
    async save(targetScore) {
      if (draft.stoppedMs === null) draft.endedMs ??= estimateEndMs()
      await journal.waitForWrites()
      if (video === undefined) video = await inspectVideo({ files, videos }, draft)
      if (!video) {
        await eraseRecordings({ database, files }, [draft.id])
        return null
      }
      const rows = journal.getRows()
      return completeDraft(
        database,
        draft,
        { ...video, ...getResultFields(rows, targetScore) },
        rows,
      )
    },
  }
}
