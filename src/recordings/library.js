import { isCorruptDatabaseError } from '../errors'
import { createErrorLogger, logError } from '../logger'
import { recover } from './recovery'
import { erase } from './saving'
import { readRecording, readRecordings, updateRecording } from './storage/recordingRows'
import { deleteTag, linkTag, readTags, unlinkTag } from './storage/tagRows'
import { readRows } from './storage/timelineRows'
import { openTimeline } from './timeline/timeline'

export const MAX_TITLE_LENGTH = 80

/** The stored recordings: their rows in the database and their files. Call `open` first, once. */
export function createLibrary({ database, files, videos, createId }) {
  const { transact } = database

  function retag(id, change) {
    return transact(async (db) => {
      await change(db)
      const { tagIds } = await readRecording(db, id)
      return { id, tagIds, tags: await readTags(db) }
    })
  }

  async function readContents(orphanTitle) {
    await database.open()
    let recordings = await transact(readRecordings)
    const recoveries = await recover({ database, files, videos, createId }, recordings, orphanTitle)
    if (recoveries.includes('recovered')) recordings = await transact(readRecordings)
    return {
      recordings: recordings.filter(({ status }) => status === 'ready'),
      tags: await transact(readTags),
      recoveries,
    }
  }

  return {
    async open({ orphanTitle }) {
      try {
        return await readContents(orphanTitle)
      } catch (error) {
        if (!isCorruptDatabaseError(error)) throw error
        logError('Opening the library', error)
        await database.quarantine()
        return { ...(await readContents(orphanTitle)), wasQuarantined: true }
      }
    },

    async remove(id) {
      await transact((db) => updateRecording(db, id, { status: 'deleting' }))
      // The mark has taken it out of the Library, and the next launch erases whatever is left.
      await erase({ database, files }, id).catch(createErrorLogger(`Erasing recording ${id}`))
    },

    update: (id, changes) => transact((db) => updateRecording(db, id, changes)),
    readTimeline: async (id) => openTimeline(await transact((db) => readRows(db, id))),
    tag: (id, name) => retag(id, (db) => linkTag(db, id, name)),
    untag: (id, tagId) => retag(id, (db) => unlinkTag(db, id, tagId)),
    removeTag: (tagId) => transact((db) => deleteTag(db, tagId)),
  }
}
