import { NewerFormatError } from '../../errors'
import { createErrorLogger } from '../../logger'
import { MIGRATIONS } from './migrations'

/**
 * @typedef {object} Database
 * @property {() => Promise<void>} open Connects, and applies the missing migrations.
 * @property {(task: (connection: object) => any) => Promise<any>} transact Runs `task` in a
 *   transaction. Tasks are queued, because overlapping transactions roll each other back.
 * @property {() => Promise<void>} checkIntegrity Rejects if any page is corrupt.
 * @property {() => Promise<void>} quarantine Closes the database and renames its file.
 */

// On a full disk SQLite rolls back by itself, and `withTransactionAsync` would then replace the
// cause with the error of its own ROLLBACK.
async function runTransaction(connection, task) {
  await connection.execAsync('BEGIN')
  try {
    const result = await task(connection)
    await connection.execAsync('COMMIT')
    return result
  } catch (error) {
    await connection.execAsync('ROLLBACK').catch(createErrorLogger('Rolling back a transaction'))
    throw error
  }
}

async function applyMigrations(connection) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version')
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerFormatError(`Schema version ${storedVersion} exceeds ${MIGRATIONS.length}`)
  }
  // Timelines are read in full, and 32 KiB pages need an eighth of the default's disk reads.
  if (storedVersion === 0) await connection.execAsync('PRAGMA page_size = 32768')
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await runTransaction(connection, () =>
      connection.execAsync(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    )
  }
}

/** @returns {Database} */
export function createDatabase(sqlite) {
  let connection = null
  let queue = Promise.resolve()

  return {
    async open() {
      connection = await sqlite.open()
      await applyMigrations(connection)
      await connection.execAsync('PRAGMA foreign_keys = ON')
    },

    transact(task) {
      const result = queue.then(() => runTransaction(connection, task))
      queue = Promise.allSettled([result])
      return result
    },

    async checkIntegrity() {
      const { quick_check: report } = await connection.getFirstAsync('PRAGMA quick_check')
      if (report !== 'ok') throw new Error(`The database is malformed: ${report}`)
    },

    async quarantine() {
      await connection?.closeAsync()
      await sqlite.quarantine()
    },
  }
}
