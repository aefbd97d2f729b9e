// expo-sqlite's async API over a real SQLite. As there, foreign keys are off on a new connection.
import initSqlJs from 'sql.js'
import { phone } from './phone'

let SQL

export async function loadSqlite() {
  SQL = await initSqlJs()
}

export function installDatabase(bytes) {
  phone.database = new SQL.Database(bytes)
  return phone.database
}

export function query(sql, params) {
  if (phone.failing.sql?.test(sql)) throw new Error('database or disk is full')
  const [{ columns, values = [] } = {}] = phone.database.exec(sql, params)
  return values.map((row) => Object.fromEntries(row.map((value, at) => [columns[at], value])))
}

export async function openDatabaseAsync() {
  installDatabase(phone.database?.export())
  const run = async (sql, params) => query(sql, params)
  return {
    execAsync: run,
    runAsync: run,
    getAllAsync: run,
    getFirstAsync: async (sql, params) => query(sql, params)[0] ?? null,
    async withTransactionAsync(task) {
      try {
        await run('BEGIN')
        await task()
        await run('COMMIT')
      } catch (error) {
        await run('ROLLBACK')
        throw error
      }
    },
  }
}
