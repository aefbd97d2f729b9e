// expo-sqlite's async API over a real SQLite. As there, foreign keys are off on a new connection,
// a full disk ends the open transaction, and a second connection shares the first one's handle.
import initSqlJs from 'sql.js'
import { phone } from './phone'

let SQL

export async function loadSqlite() {
  SQL = await initSqlJs()
}

function getDatabaseUri() {
  return `${phone.container}/documents/SQLite/library.db`
}

export function installDatabase(bytes) {
  phone.database = new SQL.Database(bytes)
  phone.directories.add(`${phone.container}/documents/SQLite`)
  phone.files.set(getDatabaseUri(), { database: phone.database })
  return phone.database
}

export function installCorruptDatabase(corruptBytes) {
  installDatabase(corruptBytes)
  phone.files.set(getDatabaseUri(), { corruptBytes })
}

export function query(sql, params) {
  const [{ columns, values = [] } = {}] = phone.database.exec(sql, params)
  return values.map((row) => Object.fromEntries(row.map((value, index) => [columns[index], value])))
}

export async function openDatabaseAsync() {
  const { process } = phone
  if (++process.connectionCount === 1) {
    const { database, corruptBytes } = phone.files.get(getDatabaseUri()) ?? {}
    if (corruptBytes) installCorruptDatabase(corruptBytes)
    else installDatabase(database?.export())
  }

  async function runStatement(sql, params) {
    // Models the garbage collection of the older wrapper, which closes the shared handle.
    if (process.connectionCount !== 1) throw new Error('Access to closed resource')
    if (phone.failing.sql?.test(sql)) {
      query('ROLLBACK')
      throw phone.failing.sqlError ?? new Error('Error code 13: database or disk is full')
    }
    return query(sql, params)
  }

  return {
    execAsync: runStatement,
    runAsync: runStatement,
    getAllAsync: runStatement,
    getFirstAsync: async (sql, params) => (await runStatement(sql, params))[0] ?? null,
    closeAsync: async () => void process.connectionCount--,
  }
}
