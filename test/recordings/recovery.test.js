import { phone } from '../fakes/phone'
import { query } from '../fakes/sqlite'
import { advanceTime, launchApp } from '../support/launchApp'
import {
  expectRecordedTouch,
  launchBesideBox,
  recordTouch,
  SAVED_FILES,
} from '../support/recordedBout'

let app
let box

beforeEach(async () => {
  ;({ app, box } = await launchBesideBox())
})

async function killAndRelaunch() {
  phone.camera.capture.closeFile()
  app = await launchApp()
}

test('the video and its timeline are recovered, with a typical camera delay', async () => {
  await recordTouch(app, box)
  await killAndRelaunch()
  await expectRecordedTouch(app, { hitMs: 3300 })
  expect(app.getToast()).toBe('recovered')
})

test('the delay that this camera had before is used', async () => {
  await app.recordClip()
  await recordTouch(app, box)
  await killAndRelaunch()
  expect((await app.readTimeline()).touchCues[0].tMs).toBe(2800)
})

test.each([1600, 10])('a point %i ms before the kill is kept', async (delayMs) => {
  await recordTouch(app, box, delayMs)
  await killAndRelaunch()
  expect(app.getRecordings()).toMatchObject([{ finalLeft: 4, finalRight: 2 }])
})

test('sides swapped just before the kill are kept', async () => {
  await recordTouch(app, box)
  app.services.recorder.swapSides()
  await advanceTime(10)
  await killAndRelaunch()
  expect(app.getRecordings()).toMatchObject([{ swapped: true }])
})

test('a save that was in progress is finished', async () => {
  await recordTouch(app, box)
  phone.failing.videoLoad = true
  await app.stopRecording()
  phone.failing = {}
  await expectRecordedTouch(await launchApp())
})

test('a draft with an empty file leaves nothing behind', async () => {
  await app.startRecording('SkF:4')
  await advanceTime(500)
  await killAndRelaunch()
  expect(query('SELECT id FROM Recording UNION SELECT id FROM TimelineEvent')).toEqual([])
  expect(phone.listPaths()).toEqual([])
  expect(app.getToast()).toBe('unrecoverable')
})

describe.each([
  ['fails twice', { player: true }],
  ['times out twice', { videoLoad: true }],
])('a video whose loading %s', (name, failing) => {
  beforeEach(async () => {
    await recordTouch(app, box)
    phone.failing = failing
    await killAndRelaunch()
    await advanceTime(21_000)
  })

  test('is kept, and listed as unplayable', () => {
    expect(phone.listPaths()).toEqual([SAVED_FILES[1]])
    expect(app.getRecordings()).toMatchObject([{ durationMs: 0, finalLeft: 4 }])
    expect(app.getToast()).toBe('unplayable')
  })

  test('is restored, in sync, at a launch where it loads', async () => {
    phone.failing = {}
    await expectRecordedTouch(await launchApp(), { hitMs: 3300 })
  })
})
