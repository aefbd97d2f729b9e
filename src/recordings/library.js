import { isCorruptDatabaseError } from '../errors'
import { createErrorLogger, logError } from '../logger'
import { collectDrafts } from './recovery'
import { readRecordings, updateRecording } from './storage/recordingRows'
import { deleteTag, linkTag, readTags, unlinkTag } from './storage/tagRows'
import { readKeyRows, readRows } from './storage/timelineRows'
import { eraseRecordings } from './videoFiles'

/** The stored recordings: their rows in the database and their files. Call `open` first, once. */
export function createLibrary({ database, files, createId }) {
  const { transact } = database

  // A `deleting` row is already out of the Library, and each launch tries to erase it again.
  function eraseOrLog(ids) {
    return eraseRecordings({ database, files }, ids).catch(createErrorLogger('Erasing recordings'))
  }

  async function readContents() {
    await database.open()
    const rows = await transact(readRecordings)
    const tags = await transact(readTags)
    const deletedIds = rows.filter(({ status }) => status === 'deleting').map(({ id }) => id)
    if (deletedIds.length > 0) await eraseOrLog(deletedIds)

    const drafts = await collectDrafts({ files, createId }, rows).catch(
      createErrorLogger('Collecting drafts', []),
    )
    // The check reads every page, so it runs only after a save that did not complete.
    if (drafts.length > 0) await database.checkIntegrity()
    return { recordings: rows.filter(({ status }) => status === 'ready'), tags, drafts }
  }

  return {
    /** Resolves to `{ recordings, tags, drafts, wasQuarantined }`. */
    async open() {
      try {
        return await readContents()
      } catch (error) {
        if (!isCorruptDatabaseError(error)) throw error
        logError('Opening the library', error)
        await database.quarantine()
        return { ...(await readContents()), wasQuarantined: true }
      }
    },

    async deleteRecordings(ids) {
      await transact(async (db) => {
        for (const id of ids) await updateRecording(db, id, { status: 'deleting' })
      })
      await eraseOrLog(ids)
    },

    updateRecording: (id, changes) => transact((db) => updateRecording(db, id, changes)),
    readRows: (id) => transact((db) => readRows(db, id)),
    readKeyRows: (id) => transact((db) => readKeyRows(db, id)),
    linkTag: (ids, name) => transact((db) => linkTag(db, ids, name)),
    unlinkTag: (id, tagId) => transact((db) => unlinkTag(db, id, tagId)),
    deleteTag: (tagId) => transact((db) => deleteTag(db, tagId)),
  }
}
