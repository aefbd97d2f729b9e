import fs from 'node:fs'
import i18n, { getRecordingStripName, getRecordingTitle } from '../../src/i18n'
import { selectTags, shareSubtitles } from '../../src/redux'
import { phone } from '../fakes/phone'
import { installDatabase, query } from '../fakes/sqlite'
import { advanceTime, launchApp } from '../support/launchApp'

function installFixture(version) {
  installDatabase().exec(
    fs.readFileSync(require.resolve(`../fixtures/library-v${version}.sql`), 'utf8'),
  )
}

describe.each([1, 2])('a version %i library', (version) => {
  let app

  beforeEach(async () => {
    installFixture(version)
    app = await launchApp()
  })

  test('keeps its recordings, results and tags', () => {
    expect(app.getRecordings()).toMatchObject([
      {
        title: 'Final',
        finalLeft: 15,
        finalRight: 12,
        weapon: 'epee',
        swapped: true,
        nudgeMs: -150,
        tagIds: [1],
      },
    ])
    expect(selectTags(app.getState())).toMatchObject([{ name: 'Épée' }])
  })

  test('keeps its timeline', async () => {
    const { pointCues, getBoutAt } = await app.readTimeline()
    expect(pointCues).toMatchObject([{ tMs: 3850, score: { leftScore: 15 } }])
    expect(getBoutAt(0)).toMatchObject({
      clockRunning: true,
      isPool: false,
      cardsLeft: { red: 0 },
      lights: { leftOn: false },
    })
    expect(getBoutAt(9500)).toBeNull()
  })

  test('gives subtitles that follow its swap and sync offset', async () => {
    app.dispatch(shareSubtitles(app.getRecordings()[0]))
    await advanceTime(100)
    expect(phone.shared[0].name).toMatch(/^Final 2027-01-0\d 12-15\.srt$/)
    expect(phone.shared[0].bytes.toString().split('\n\n')).toEqual([
      '1\n00:00:00,000 --> 00:00:03,850\n12–14',
      '2\n00:00:03,850 --> 00:00:06,350\n12–14\nRight on target',
      '3\n00:00:06,350 --> 00:00:08,850\n12–15\nPoint right',
      '4\n00:00:08,850 --> 00:00:12,000\nNo signal\n',
    ])
  })
})

test('a version 2 library keeps its names', async () => {
  installFixture(2)
  expect((await launchApp()).getRecordings()).toMatchObject([
    { leftName: 'Maya', rightName: 'Chen' },
  ])
})

test.each([
  ['SkF:1', 'Piste 1', 'Piste 1', ['Strip 1', 'Strip 1']],
  ['SkF:12 #2', 'Piste 12', 'Finale', ['Finale', 'Strip 12']],
  ['SkF:2', 'Piste 4', 'Piste 4', ['Piste 4', 'Piste 4']],
  ['A41C', 'Sans nom', 'Sans nom', ['Unlabelled', 'Unlabelled']],
  [null, null, 'Vidéo', ['Recording', null]],
  [null, null, 'Vidéo récupérée', ['Recovered recording', null]],
])(
  'version 1 box %s, label %s and title %s read %j in English',
  async (boxId, stripLabel, title, expected) => {
    installFixture(1)
    query('UPDATE Recording SET boxId = ?, stripLabel = ?, title = ?', [boxId, stripLabel, title])
    const [recording] = (await launchApp()).getRecordings()
    expect([
      getRecordingTitle(i18n.t, recording),
      getRecordingStripName(i18n.t, recording),
    ]).toEqual(expected)
  },
)
