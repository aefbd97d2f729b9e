import { getTimestampMs } from '../../clock'
import { ensureDraft, updateRecording } from '../storage/recordingRows'
import { appendRows } from '../storage/timelineRows'
import { createTimelineWriter } from '../timeline/writer'
import { logError } from '../../logger'

/** Keeps a draft and its timeline in the database as the bout goes, so that a crash loses neither. */
export function openJournal({ database, feed }, draft) {
  const startedAt = getTimestampMs()
  const writer = createTimelineWriter(startedAt)
  const unfollow = draft.boxId
    ? feed.subscribe(draft.boxId, {
        onReading: ({ timestampMs, ...update }) => writer.hear({ ...update, at: timestampMs }),
      })
    : null
  let stoppedMs = null
  let unsavedRows = []
  let isSaved = false
  let flushing = Promise.resolve()

  async function write() {
    unsavedRows = unsavedRows.concat(
      stoppedMs === null ? writer.take(getTimestampMs()) : writer.take(),
    )
    if (isSaved && unsavedRows.length === 0 && stoppedMs === null) return true
    try {
      await database.transact(async (db) => {
        await ensureDraft(db, draft)
        await appendRows(db, draft.id, unsavedRows)
        if (stoppedMs !== null) await updateRecording(db, draft.id, { stoppedMs })
      })
      unsavedRows = []
      isSaved = true
    } catch (error) {
      logError('Writing the timeline', error)
      isSaved = false
    }
    return isSaved
  }

  /** Writes a batch. Resolves to false if that failed, and the next batch tries its rows again. */
  function flush() {
    flushing = flushing.then(write)
    return flushing
  }

  /** Ends the timeline now, and returns how long after the start that is. */
  function close() {
    unfollow?.()
    stoppedMs = Math.round(getTimestampMs() - startedAt)
    flush()
    return stoppedMs
  }

  flush()
  return { flush, close }
}
