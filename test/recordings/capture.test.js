import { HOUR } from '../../src/time'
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

test('saves the video and a timeline that counts from its first frame', async () => {
  await recordTouch(app, box)
  await app.stopRecording()
  await expectRecordedTouch(app)
  expect(app.getRecordings()[0].durationMs).toBe(8800)
  expect(query('SELECT tMs, isTouch FROM TimelineEvent ORDER BY tMs LIMIT 3')).toEqual([
    { tMs: 0, isTouch: 0 },
    { tMs: 2800, isTouch: 1 },
    { tMs: 3300, isTouch: 1 },
  ])
  expect(app.getToast()).toBeUndefined()
})

test('a recording with no box has no timeline or score', async () => {
  expect(await app.recordClip()).toMatchObject({ boxId: null, finalLeft: null })
  expect(query('SELECT * FROM TimelineEvent')).toEqual([])
})

test('recordings still play after the documents directory moves', async () => {
  const { videoUri, thumbUri } = await app.recordClip('SkF:4')
  phone.moveContainer('file:///app-2')
  const { files, videos } = (await launchApp()).services
  const duration = videos.readDuration(files.getUri(videoUri))
  await advanceTime(100)
  expect(await duration).toBe(3800)
  expect(files.exists(thumbUri)).toBe(true)
})

test('the video is kept when its thumbnail fails', async () => {
  phone.failing.thumbnail = true
  expect(await app.recordClip()).toMatchObject({ thumbUri: null, aspectRatio: 16 / 9 })
  expect(phone.listPaths()).toEqual([SAVED_FILES[1]])
})

describe('storage', () => {
  test.each([
    [199e6, 0],
    [200e6, 1],
    [null, 1],
  ])('with %s bytes free, the camera starts %i times', async (freeBytes, expected) => {
    phone.freeBytes = freeBytes
    await app.startRecording()
    expect(phone.camera.captureCount).toBe(expected)
  })

  test.each([
    ['runs low', () => {}],
    ['is full and the camera rejects', () => phone.camera.capture.fail()],
  ])('that %s stops, saves and says why', async (name, updateCamera) => {
    await recordTouch(app, box)
    phone.freeBytes = 30e6
    updateCamera()
    await advanceTime(2000)
    await expectRecordedTouch(app)
    expect(app.getToast()).toBe('storageFull')
  })
})

describe('a camera', () => {
  test.each([
    ['with its file', undefined],
    ['without reporting its file', null],
  ])('that a call ends %s is saved', async (name, result) => {
    await recordTouch(app, box)
    phone.camera.capture.end(result)
    await advanceTime(1000)
    await expectRecordedTouch(app)
    expect(app.getToast()).toBe('interrupted')
  })

  test('that ends by itself and reports it 1.5 s later is in sync', async () => {
    await recordTouch(app, box)
    phone.camera.capture.closeFile()
    await advanceTime(1500)
    phone.camera.capture.end()
    await advanceTime(1000)
    await expectRecordedTouch(app)
  })

  test('that also finalizes its file 1.5 s late gets the delay that was last measured', async () => {
    await app.recordClip()
    await recordTouch(app, box)
    phone.camera.capture.closeFile()
    await advanceTime(1500)
    phone.camera.capture.file.modifiedAt = Date.now()
    phone.camera.capture.end()
    await advanceTime(1000)
    expect((await app.readTimeline()).touchCues[0].tMs).toBe(2800)
  })

  test('that fails after the wall clock went back an hour keeps its timeline', async () => {
    await recordTouch(app, box)
    jest.setSystemTime(Date.now() - HOUR)
    phone.camera.capture.fail()
    await advanceTime(1000)
    await expectRecordedTouch(app)
  })

  test('that fails in the background is saved once the player works again', async () => {
    await recordTouch(app, box)
    phone.camera.capture.fail()
    phone.setAppState('background')
    phone.failing.player = true
    await advanceTime(60_000)
    phone.failing = {}
    phone.setAppState('active')
    await advanceTime(1000)
    await expectRecordedTouch(app)
  })

  test('that never answers has its file found', async () => {
    phone.camera.onStop = 'closeFile'
    await recordTouch(app, box)
    await app.stopRecording()
    await advanceTime(8000)
    await expectRecordedTouch(app)
  })

  test('that never answers and is still writing has its video at the next launch', async () => {
    phone.camera.onStop = 'nothing'
    await recordTouch(app, box)
    await app.stopRecording()
    await advanceTime(8000)
    expect(app.getToast()).toBe('unplayable')
    phone.camera.capture.file.durationMs = 8800
    await expectRecordedTouch(await launchApp())
  })

  test('that loses an early stop is stopped again, and leaves no empty file', async () => {
    phone.camera.startDelayMs = 1000
    await app.startRecording('SkF:4')
    await app.stopRecording()
    expect(query('SELECT id FROM Recording UNION SELECT id FROM TimelineEvent')).toEqual([])
    expect(phone.listPaths()).toEqual([])
    expect(app.getToast()).toBe('nothingRecorded')
  })

  test('that died long before Stop gets a typical delay', async () => {
    await recordTouch(app, box)
    phone.camera.capture.closeFile()
    await advanceTime(60_000)
    await app.stopRecording()
    await expectRecordedTouch(app, { hitMs: 3300 })
  })
})

describe('when database writes fail', () => {
  beforeEach(async () => {
    phone.failing.sql = /INSERT|UPDATE/
    await recordTouch(app, box)
  })

  test('a toast says so', () => {
    expect(app.getToast()).toBe('writeFailed')
  })

  test('until before Stop, nothing is lost', async () => {
    phone.failing = {}
    await app.stopRecording()
    await expectRecordedTouch(app)
  })

  test('until before a kill, nothing is lost', async () => {
    phone.failing = {}
    await advanceTime(1000)
    phone.camera.capture.closeFile()
    await expectRecordedTouch(await launchApp(), { hitMs: 3300 })
  })

  test('until after Stop, the whole recording reaches the Library without a restart', async () => {
    await app.stopRecording()
    expect(app.getToast()).toBe('saveDeferred')
    await advanceTime(10_000)
    phone.failing = {}
    await advanceTime(4000)
    await expectRecordedTouch(app)
  })

  test('until the next launch, the video is recovered', async () => {
    await app.stopRecording()
    phone.failing = {}
    expect((await launchApp()).getRecordings()).toMatchObject([
      { isOrphan: true, durationMs: 8800 },
    ])
  })
})

test("the retried save of an empty recording leaves the next recording's file alone", async () => {
  phone.failing.sql = /DELETE FROM Recording/
  await app.startRecording()
  await advanceTime(500)
  phone.camera.capture.fail()
  await advanceTime(2500)
  phone.failing = {}
  await recordTouch(app, box)
  await app.stopRecording()
  await expectRecordedTouch(app)
})

test('touches after the end of the video are not cues', async () => {
  await recordTouch(app, box)
  phone.camera.capture.closeFile()
  await advanceTime(8000)
  app.hall.work(box, () => box.hit('right'))
  await app.stopRecording()
  expect((await app.readTimeline()).touchCues).toHaveLength(1)
})
