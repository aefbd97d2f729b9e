import { File, Paths } from 'expo-file-system'
import { openDatabaseAsync } from 'expo-sqlite'

const DATABASE_NAME = 'library.db'
// A journal left behind would be replayed into the new database.
const FILE_SUFFIXES = ['-journal', '']

/**
 * @typedef {object} Sqlite
 * @property {() => Promise<import('expo-sqlite').SQLiteDatabase>} open Call it once per process:
 *   a second connection shares the native handle, which closes when either is garbage collected.
 * @property {() => Promise<void>} quarantine Renames the closed database's files.
 */

function getDatabaseFile(name) {
  return new File(Paths.document, 'SQLite', name)
}

/** @type {Sqlite} */
export const sqlite = {
  open: () => openDatabaseAsync(DATABASE_NAME),

  async quarantine() {
    const newName = `damaged-${Date.now()}-${DATABASE_NAME}`
    for (const suffix of FILE_SUFFIXES) {
      const file = getDatabaseFile(DATABASE_NAME + suffix)
      if (file.exists) await file.move(getDatabaseFile(newName + suffix))
    }
  },
}
