import { getTimestampMs } from '../../clock'
import { logError } from '../../logger'
import { SECOND } from '../../time'
import { upsertDraft } from '../storage/recordingRows'
import { replaceRows } from '../storage/timelineRows'
import { createTimelineWriter } from '../timeline/writer'

const FLUSH_INTERVAL_MS = SECOND

/**
 * Holds `draft` and its timeline in memory, and mirrors them to the database so that a crash loses
 * neither. Lights, scores and changes to the draft are written at once, and clock ticks in batches.
 * `onWriteError` is called for the first failed write.
 */
export function openJournal({ database, feed }, draft, { onBoxIdChange, onWriteError }) {
  const startMs = getTimestampMs()
  const writer = createTimelineWriter(startMs)
  let unsavedFromMs = Infinity
  let isDraftSaved = false
  let hasWriteFailed = false
  let pendingWrite = Promise.resolve()

  async function writeChanges() {
    unsavedFromMs = Math.min(unsavedFromMs, writer.consumeChanges())
    if (isDraftSaved && unsavedFromMs === Infinity) return
    isDraftSaved = true
    try {
      await database.transact(async (db) => {
        await upsertDraft(db, draft)
        if (unsavedFromMs < Infinity)
          await replaceRows(db, draft.id, unsavedFromMs, writer.getRows(unsavedFromMs))
      })
      unsavedFromMs = Infinity
    } catch (error) {
      if (hasWriteFailed) logError('Writing the timeline again', error)
      else onWriteError(error)
      hasWriteFailed = true
      isDraftSaved = false
    }
  }

  function flushChanges() {
    pendingWrite = pendingWrite.then(writeChanges)
    return pendingWrite
  }

  function updateDraft(changes) {
    Object.assign(draft, changes)
    isDraftSaved = false
    return flushChanges()
  }

  const subscriber = {
    onIdChange: onBoxIdChange,
    onReading(update) {
      if (writer.addUpdate(update)) flushChanges()
    },
    onRetraction(sinceMs) {
      writer.retractAfter(sinceMs)
      flushChanges()
    },
  }
  const unsubscribe = draft.boxId ? feed.subscribe(draft.boxId, subscriber) : null
  const flushTimer = setInterval(flushChanges, FLUSH_INTERVAL_MS)
  flushChanges()

  return {
    updateDraft,
    getRows: writer.getRows,
    getElapsedMs: () => Math.round(getTimestampMs() - startMs),
    waitForWrites: () => pendingWrite,

    close() {
      unsubscribe?.()
      clearInterval(flushTimer)
    },
  }
}
