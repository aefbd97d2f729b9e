import fs from 'node:fs'
import { MIGRATIONS } from '../../src/recordings/storage/migrations'
import { editRecording, selectLibraryStatus, selectListedIds } from '../../src/redux'
import { phone } from '../fakes/phone'
import { installCorruptDatabase, installDatabase, query } from '../fakes/sqlite'
import { advanceTime, launchApp } from '../support/launchApp'

const VERSION_1 = fs.readFileSync(require.resolve('../fixtures/library-v1.sql'), 'utf8')

describe('a database from a newer release', () => {
  beforeEach(() => installDatabase().exec(`${VERSION_1}; PRAGMA user_version = 99`))

  test('is left untouched', async () => {
    const originalBytes = phone.database.export()
    const app = await launchApp()
    expect(selectLibraryStatus(app.getState())).toBe('tooNew')
    expect(Buffer.compare(phone.database.export(), originalBytes)).toBe(0)
  })

  test('does not stop the repeater', async () => {
    const app = await launchApp()
    app.hall.addBox({ strip: 2 })
    await advanceTime(300)
    expect(selectListedIds(app.getState())).toEqual(['SkF:2'])
  })
})

test('a database whose read merely failed opens at the next launch', async () => {
  await (await launchApp()).recordClip()
  phone.failing = { sql: /SELECT/, sqlError: new Error('Error code 10: disk I/O error') }
  expect(selectLibraryStatus((await launchApp()).getState())).toBe('unreadable')
  phone.failing = {}
  const app = await launchApp()
  expect(app.getRecordings()).toHaveLength(1)
  expect(app.getToast()).toBeUndefined()
})

describe.each([
  ['garbage', 0],
  ['garbage after its header', 4096],
])('a database that is %s', (name, firstDamagedByte) => {
  let damagedBytes

  beforeEach(async () => {
    await (await launchApp()).recordClip()
    damagedBytes = phone.database.export().fill(7, firstDamagedByte)
    installCorruptDatabase(damagedBytes)
  })

  test('is kept under another name', async () => {
    await launchApp()
    const [, file] = [...phone.files].find(([uri]) => uri.includes('SQLite/damaged-'))
    expect(Buffer.compare(file.corruptBytes, damagedBytes)).toBe(0)
  })

  test('is reported once', async () => {
    expect((await launchApp()).getToast()).toBe('libraryDamaged')
    expect((await launchApp()).getToast()).toBeUndefined()
  })

  test('has its videos recovered', async () => {
    expect((await launchApp()).getRecordings()).toMatchObject([{ durationMs: 3800 }])
  })

  test('does not prevent new recordings', async () => {
    await (await launchApp()).recordClip()
    expect((await launchApp()).getRecordings()).toHaveLength(2)
  })
})

test('a migration that fails is rolled back whole', async () => {
  installDatabase().exec('CREATE TABLE Tag (id)')
  await launchApp()
  expect(query('SELECT name FROM sqlite_master')).toEqual([{ name: 'Tag' }])
})

test('a new database gets every migration', async () => {
  await launchApp()
  expect(query('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }])
})

describe('a failed write', () => {
  async function renameWhileFailing(sqlError) {
    const app = await launchApp()
    const { id } = await app.recordClip()
    phone.failing = { sql: /UPDATE/, sqlError }
    await app.dispatch(editRecording(id, { title: 'Semi' }))
    return app
  }

  test('keeps the change in memory', async () => {
    expect((await renameWhileFailing()).getRecordings()[0].title).toBe('Semi')
  })

  test('blames storage when the disk is full', async () => {
    expect((await renameWhileFailing()).getToastText()).toMatch(/storage is full/)
  })

  test('does not blame storage for a TypeError', async () => {
    const app = await renameWhileFailing(new TypeError('undefined is not a function'))
    expect(app.getToastText()).toBe('Could not save that change.')
  })

  test('is logged with its context', async () => {
    const error = new TypeError('undefined is not a function')
    await renameWhileFailing(error)
    expect(phone.log).toContainEqual([expect.stringMatching(/Updating recording/), error])
  })
})
