import { MIGRATIONS } from './migrations'

export class NewerDatabaseError extends Error {}

async function migrate(db, migrations) {
  const { user_version: version } = await db.getFirstAsync('PRAGMA user_version')
  if (version > migrations.length) throw new NewerDatabaseError()
  // Timelines are read in full, and 32 KiB pages need an eighth of the default's disk reads.
  if (version === 0) await db.execAsync('PRAGMA page_size = 32768')
  for (let next = version; next < migrations.length; next++) {
    await db.withTransactionAsync(() =>
      db.execAsync(`${migrations[next]}; PRAGMA user_version = ${next + 1}`),
    )
  }
}

/**
 * Brings a database up to date, and returns the only way to use it: `transact(task)` runs
 * `task(db)` in a transaction of its own. Tasks queue, since overlapping ones roll each other back.
 */
export async function prepareDatabase(db, migrations = MIGRATIONS) {
  await migrate(db, migrations)
  await db.execAsync('PRAGMA foreign_keys = ON')
  let queue = Promise.resolve()

  return function transact(task) {
    const done = queue.then(async () => {
      let result
      await db.withTransactionAsync(async () => {
        result = await task(db)
      })
      return result
    })
    queue = done.catch(() => {})
    return done
  }
}
