import {
  deleteRecordings,
  deleteTag,
  editRecording,
  selectTags,
  selectToast,
  shareOriginalVideo,
  tagRecordings,
  untagRecording,
} from '../../src/redux'
import { phone } from '../fakes/phone'
import { query } from '../fakes/sqlite'
import { advanceTime, launchApp } from '../support/launchApp'
import { storeRecordings } from '../support/storedRecordings'

const REGIONALS_TAG_ID = 2

let app

const getTagNames = () => selectTags(app.getState()).map(({ name }) => name)
const getTagCounts = () => app.getRecordings().map(({ tagIds }) => tagIds.length)

beforeEach(async () => {
  await storeRecordings(
    { title: '../Zoé: final?', finalLeft: 15, finalRight: 12, tags: ['Épée', 'regionals'] },
    { tags: ['pool 1', 'regionals'] },
    {},
  )
  app = await launchApp()
})

test('a tag is the same in any case, accents or spacing', async () => {
  for (const name of ['épée', ' ÉPÉE ', 'epee', 'e\u0301pe\u0301e', 'ep\u200bee'])
    await app.dispatch(tagRecordings(['r2'], name))
  expect(getTagNames()).toEqual(['Épée', 'pool 1', 'regionals'])
  expect(getTagCounts()).toEqual([2, 2, 1])
})

test('a deleted tag comes off its recordings for good', async () => {
  await app.dispatch(deleteTag(REGIONALS_TAG_ID))
  expect(getTagCounts()).toEqual([1, 1, 0])
  expect((await launchApp()).getRecordings()).toEqual(app.getRecordings())
})

test.each([
  ['deleting a tag', deleteTag(REGIONALS_TAG_ID)],
  ['removing a tag', untagRecording('r0', REGIONALS_TAG_ID)],
])('%s can be undone', async (name, action) => {
  await app.dispatch(action)
  await app.dispatch(selectToast(app.getState()).undoAction)
  app = await launchApp()
  expect(getTagCounts()).toEqual([2, 2, 0])
})

test('a write that overlaps a failing one is kept', async () => {
  phone.failing.sql = /UPDATE/
  const writes = [editRecording('r2', { title: 'Semi' }), tagRecordings(['r2'], 'pools')]
  expect(await Promise.all(writes.map(app.dispatch))).toEqual([false, true])
  app = await launchApp()
  expect(getTagNames()).toContain('pools')
})

test.each([
  ['nothing', {}],
  ['the files', { delete: true }],
  ['the rows', { sql: /DELETE/ }],
])('a deletion that fails at %s leaves only the tags', async (name, failing) => {
  phone.failing = failing
  await app.dispatch(deleteRecordings(['r0', 'r1', 'r2']))
  expect(app.getRecordings()).toEqual([])
  phone.failing = {}
  app = await launchApp()
  expect(app.getRecordings()).toEqual([])
  expect(phone.listPaths()).toEqual([])
  expect(
    query(
      'SELECT id FROM TimelineEvent UNION SELECT tagId FROM RecordingTag UNION SELECT keyRows FROM TimelineSummary',
    ),
  ).toEqual([])
  expect(getTagNames()).toHaveLength(3)
})

describe('sharing the original', () => {
  beforeEach(async () => {
    for (let count = 0; count < 2; count++) app.dispatch(shareOriginalVideo(app.getRecordings()[0]))
    await advanceTime(3000)
  })

  test('twice at once sends one copy, under a safe and readable name', () => {
    expect(phone.shared).toMatchObject([
      { name: 'Zoé final 2027-03-06 15-12.mov', mimeType: 'video/quicktime', durationMs: 60_000 },
    ])
    expect(app.getToast()).toBeUndefined()
  })

  test('leaves no copy after a later launch', async () => {
    jest.setSystemTime(new Date('2027-03-07'))
    await launchApp()
    expect(phone.listPaths().filter((path) => path.startsWith('cache'))).toEqual([])
  })
})
