import { recover } from './recovery'
import { erase } from './saving'
import { prepareDatabase } from './storage/database'
import { readRecording, readRecordings, updateRecording } from './storage/recordingRows'
import { deleteTag, linkTag, readTags, unlinkTag } from './storage/tagRows'
import { readRows } from './storage/timelineRows'
import { openTimeline } from './timeline/timeline'

export const MAX_TITLE_LENGTH = 80

/** The stored recordings: their rows in the database and their files. `open` comes first. */
export function createLibrary({ openDatabase, files, videos, createId }) {
  let opening = null

  const transact = async (task) => (await opening)(task)

  function retag(id, change) {
    return transact(async (db) => {
      await change(db)
      const { tagIds } = await readRecording(db, id)
      return { id, tagIds, tags: await readTags(db) }
    })
  }

  const library = {
    files,
    videos,
    createId,
    transact,

    async open({ strayTitle }) {
      opening = openDatabase().then(prepareDatabase)
      let recordings = await transact(readRecordings)
      const recoveries = await recover(library, recordings, strayTitle)
      if (recoveries.includes('recovered')) recordings = await transact(readRecordings)
      return {
        recordings: recordings.filter(({ status }) => status === 'ready'),
        tags: await transact(readTags),
        recoveries,
      }
    },

    async remove(id) {
      await library.update(id, { status: 'deleting' })
      // The mark has taken it out of the Library, and the next launch erases whatever is left.
      await erase(library, id).catch(() => {})
    },

    update: (id, changes) => transact((db) => updateRecording(db, id, changes)),
    readTimeline: async (id) => openTimeline(await transact((db) => readRows(db, id))),
    tag: (id, name) => retag(id, (db) => linkTag(db, id, name)),
    untag: (id, tagId) => retag(id, (db) => unlinkTag(db, id, tagId)),
    removeTag: (tagId) => transact((db) => deleteTag(db, tagId)),
  }
  return library
}
