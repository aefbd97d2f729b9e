import fs from 'node:fs'
import { searchRecordings } from '../../src/recordings'
import {
  deleteRecording,
  deleteTag,
  editRecording,
  selectSearchIndex,
  selectTags,
  shareSubtitles,
  shareVideo,
  tagRecording,
} from '../../src/redux'
import { phone } from '../fakes/phone'
import { installDatabase, query } from '../fakes/sqlite'
import { launchApp, advanceTime } from '../support/launchApp'

const VERSION_1 = fs.readFileSync(require.resolve('../fixtures/library-v1.sql'), 'utf8')

const tagNames = (app) => selectTags(app.getState()).map(({ name }) => name)

describe('the database', () => {
  test('of version 1 opens whole', async () => {
    installDatabase().exec(VERSION_1)
    const app = await launchApp()
    const timeline = await app.readTimeline()
    expect(app.getRecordings()).toMatchObject([
      { title: 'Final', finalLeft: 15, swapped: true, nudgeMs: -150, tagIds: [1] },
    ])
    expect(tagNames(app)).toEqual(['Épée'])
    expect(timeline.pointStops).toMatchObject([{ tMs: 4000, score: { leftScore: 15 } }])
    expect(timeline.boutAt(0)).toMatchObject({
      clockRunning: true,
      cardsLeft: { red: 0 },
      lights: { leftOn: false },
    })
    expect(timeline.boutAt(9500)).toBeNull()
  })

  test('keeps a write that overlaps a failing one', async () => {
    const app = await launchApp()
    const { id } = await app.recordClip()
    phone.failing.sql = /UPDATE/
    const writes = [editRecording(id, { title: 'Semi' }), tagRecording(id, 'pools')]
    expect(await Promise.all(writes.map(app.dispatch))).toEqual([false, true])
    expect(app.getToast()).toBe('writeFailed')
    expect(app.getRecordings()[0].title).toBe('Semi')
    expect(tagNames(await launchApp())).toEqual(['pools'])
  })
})

describe('with three recordings', () => {
  let app
  let ids

  beforeEach(async () => {
    app = await launchApp()
    ids = []
    for (const [strip, title, ...tags] of [
      [1, 'Zoé’s final', 'Épée', 'regionals'],
      [3, '100% "attack"', 'pool 1', 'regionals'],
      [3, 'warm_up'],
    ]) {
      const { id } = await app.recordClip(`SkF:${strip}`)
      await app.dispatch(editRecording(id, { title }))
      for (const tag of tags) await app.dispatch(tagRecording(id, tag))
      ids.push(id)
    }
  })

  function find(query, tagIds = []) {
    return searchRecordings(selectSearchIndex(app.getState()), { query, tagIds }).map(({ id }) =>
      ids.indexOf(id),
    )
  }

  test.each([
    ['', [2, 1, 0]],
    ["  ZOE's   Final ", [0]],
    ['epee', [0]],
    ['strip 1', [0]],
    ['regionals strip 3', [1]],
    ['%', [1]],
    ['_', [2]],
    ['"', [1]],
    ["' OR 1=1 --", []],
  ])('a search for %j finds %j', (text, expected) => {
    expect(find(text)).toEqual(expected)
  })

  test.each([
    ['nationals 2027', 'Nationals final 2027', true],
    ['strip 1', 'Strip 12', false],
    ['piste 1', 'Piste 1 finale', true],
  ])('a search for %j matches the title %j: %s', async (query, title, expected) => {
    await app.dispatch(editRecording(ids[2], { title }))
    expect(find(query).includes(2)).toBe(expected)
  })

  test('several tags narrow together', () => {
    const [epee, , regionals] = selectTags(app.getState()).map(({ id }) => id)
    expect(find('', [regionals])).toEqual([1, 0])
    expect(find('', [regionals, epee])).toEqual([0])
  })

  test('a tag is the same in any case, accents or spacing', async () => {
    for (const name of ['épée', ' ÉPÉE ', 'epee', 'e\u0301pe\u0301e'])
      await app.dispatch(tagRecording(ids[2], name))
    expect(tagNames(app)).toEqual(['Épée', 'pool 1', 'regionals'])
    expect(app.getRecordings()[0].tagIds).toHaveLength(1)
  })

  test('a deleted tag comes off its recordings', async () => {
    await app.dispatch(deleteTag(selectTags(app.getState())[2].id))
    expect(find('regionals')).toEqual([])
    expect((await launchApp()).getRecordings()).toEqual(app.getRecordings())
  })

  test.each([
    ['nothing', {}],
    ['the files', { delete: true }],
    ['the rows', { sql: /DELETE/ }],
  ])('a delete that fails at %s leaves only the tags', async (name, failing) => {
    phone.failing = failing
    for (const id of ids) await app.dispatch(deleteRecording(id))
    expect(app.getRecordings()).toEqual([])
    phone.failing = {}
    app = await launchApp()
    expect(app.getRecordings()).toEqual([])
    expect(phone.listPaths()).toEqual([])
    expect(query('SELECT id FROM TimelineEvent UNION SELECT tagId FROM RecordingTag')).toEqual([])
    expect(tagNames(app)).toHaveLength(3)
  })
})

describe('sharing', () => {
  test('sends one copy under a readable name, and clears it away later', async () => {
    const app = await launchApp()
    app.hall.addBox({ strip: 4, leftScore: 15, rightScore: 12 })
    const recording = { ...(await app.recordClip('SkF:4')), title: '../Zoé: final?' }
    app.dispatch(shareVideo(recording))
    app.dispatch(shareVideo(recording))
    await advanceTime(3000)
    expect(phone.shared).toMatchObject([
      { name: 'Zoé final 2027-03-06 15-12.mov', mimeType: 'video/quicktime', durationMs: 3800 },
    ])
    expect(app.getToast()).toBeUndefined()

    jest.setSystemTime(new Date('2027-03-07'))
    await launchApp()
    expect(phone.listPaths()).toEqual([
      'documents/recordings/id.jpg',
      'documents/recordings/id.mov',
    ])
  })

  test('writes subtitles that follow the swap and the nudge', async () => {
    installDatabase().exec(VERSION_1)
    const app = await launchApp()
    app.dispatch(shareSubtitles(app.getRecordings()[0]))
    await advanceTime(100)
    expect(phone.shared[0].name).toMatch(/^Final 2027-01-0\d 12-15\.srt$/)
    expect(phone.shared[0].text.split('\n\n')).toEqual([
      '1\n00:00:00,000 --> 00:00:03,850\n12–14',
      '2\n00:00:03,850 --> 00:00:06,350\n12–14\nRight on target',
      '3\n00:00:06,350 --> 00:00:09,350\n12–15\nPoint right',
      '4\n00:00:09,350 --> 00:00:12,000\n12–15\n',
    ])
  })
})
