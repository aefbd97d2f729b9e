import { measureFreeSpace, selectRecorder } from '../../src/redux'
import { phone } from '../fakes/phone'
import { query } from '../fakes/sqlite'
import { launchApp, advanceTime } from '../support/launchApp'

const SAVED_FILES = ['documents/recordings/id.jpg', 'documents/recordings/id.mov']

let app
let box

/** Films ten seconds from the press. The camera starts 1.2 s late, so the hit is at 2.8 s. */
async function filmATouch() {
  app.startRecording('SkF:4')
  await advanceTime(4000)
  app.hall.work(box, () => box.hit('left'))
  await advanceTime(500)
  app.hall.work(box, () => box.award('left'))
  await advanceTime(5500)
}

async function expectTheBout({ hitMs = 2800 } = {}) {
  expect(app.getRecordings()).toMatchObject([
    { stripLabel: 'Strip 4', weapon: 'epee', finalLeft: 4, finalRight: 2 },
  ])
  expect((await app.readTimeline()).touchStops.map(({ tMs }) => tMs)).toEqual([hitMs])
  expect(phone.listPaths()).toEqual(SAVED_FILES)
  expect(selectRecorder(app.getState()).phase).toBe('idle')
}

function expectNothing() {
  expect(app.getRecordings()).toEqual([])
  expect(query('SELECT id FROM Recording UNION SELECT id FROM TimelineEvent')).toEqual([])
  expect(phone.listPaths()).toEqual([])
}

beforeEach(async () => {
  app = await launchApp()
  box = app.hall.addBox({ strip: 4, weapon: 'epee', leftScore: 3, rightScore: 2 })
  await advanceTime(500)
})

test('saves the video and a timeline that counts from its first frame', async () => {
  await filmATouch()
  await app.stopRecording()
  await expectTheBout()
  expect(app.getRecordings()[0].durationMs).toBe(8800)
  expect(query('SELECT tMs, isTouch FROM TimelineEvent LIMIT 3')).toEqual([
    { tMs: 0, isTouch: 0 },
    { tMs: 2800, isTouch: 1 },
    { tMs: 3300, isTouch: 1 },
  ])
  expect(app.getToast()).toBeUndefined()
})

test('a recording with no box has no timeline or score', async () => {
  expect(await app.recordClip()).toMatchObject({ title: 'Recording', boxId: null, finalLeft: null })
  expect(query('SELECT * FROM TimelineEvent')).toEqual([])
})

describe('storage', () => {
  test.each([
    [199e6, 0],
    [200e6, 1],
    [null, 1],
  ])('with %s bytes free, the camera starts %i times', async (freeBytes, takes) => {
    phone.freeBytes = freeBytes
    await app.dispatch(measureFreeSpace())
    app.startRecording()
    expect(phone.camera.takes).toBe(takes)
  })

  test.each([
    ['runs low', () => {}],
    ['is full and the camera rejects', () => phone.camera.take.fail()],
  ])('that %s stops, saves and says why', async (name, react) => {
    await filmATouch()
    phone.freeBytes = 30e6
    react()
    await advanceTime(2000)
    await expectTheBout()
    expect(app.getToast()).toBe('storageFull')
  })
})

describe('a camera', () => {
  test.each([
    ['with its file', undefined],
    ['with no word of its file', null],
  ])('that a call ends %s is saved', async (name, result) => {
    await filmATouch()
    phone.camera.take.end(result)
    await advanceTime(1000)
    await expectTheBout()
    expect(app.getToast()).toBe('interrupted')
  })

  test('that never answers has its file found', async () => {
    phone.camera.onStop = 'closeFile'
    await filmATouch()
    await app.stopRecording()
    await advanceTime(8000)
    await expectTheBout()
  })

  test('that never answers and is still writing has its file kept for the next launch', async () => {
    phone.camera.onStop = 'nothing'
    await filmATouch()
    await app.stopRecording()
    await advanceTime(8000)
    expect(app.getToast()).toBe('deferred')
    phone.camera.take.closeFile()
    app = await launchApp()
    expect(app.getRecordings()).toMatchObject([{ finalLeft: 4 }])
  })

  test('that loses an early stop is stopped again, and leaves nothing empty', async () => {
    phone.camera.startDelayMs = 1000
    app.startRecording('SkF:4')
    await app.stopRecording()
    expectNothing()
    expect(app.getToast()).toBe('nothingFilmed')
  })

  test('that died long before Stop keeps its timeline in step', async () => {
    await filmATouch()
    phone.camera.take.closeFile()
    await advanceTime(60_000)
    await app.stopRecording()
    await expectTheBout({ hitMs: 3300 })
  })
})

describe('a killed app', () => {
  test('recovers the video and its timeline, on a typical camera delay', async () => {
    await filmATouch()
    phone.camera.take.closeFile()
    app = await launchApp()
    await expectTheBout({ hitMs: 3300 })
    expect(app.getToast()).toBe('recovered')
  })

  test('uses the delay that this camera had the time before', async () => {
    await app.recordClip()
    await filmATouch()
    phone.camera.take.closeFile()
    app = await launchApp()
    expect((await app.readTimeline()).touchStops[0].tMs).toBe(2800)
  })

  test('finishes a save that it was in the middle of', async () => {
    await filmATouch()
    phone.failing.videoLoad = true
    await app.stopRecording()
    phone.failing = {}
    app = await launchApp()
    await expectTheBout()
  })

  test('says so when the file cannot be played, and leaves no broken item', async () => {
    await filmATouch()
    app = await launchApp()
    expectNothing()
    expect(app.getToast()).toBe('unrecoverable')
  })

  test('keeps a file that it could not judge, for the launch after', async () => {
    await filmATouch()
    phone.camera.take.closeFile()
    phone.failing.videoLoad = true
    app = await launchApp()
    await advanceTime(21_000)
    expect(app.getToast()).toBe('deferred')
    phone.failing = {}
    app = await launchApp()
    await expectTheBout({ hitMs: 3300 })
  })
})

describe('the video is kept when', () => {
  test('the thumbnail fails', async () => {
    phone.failing.thumbnail = true
    expect(await app.recordClip()).toMatchObject({ thumbUri: null, aspectRatio: 16 / 9 })
    expect(phone.listPaths()).toEqual([SAVED_FILES[1]])
  })

  test('its length cannot be read', async () => {
    phone.failing.videoLoad = true
    await app.recordClip()
    await advanceTime(21_000)
    expect(app.getRecordings()).toMatchObject([{ durationMs: 5000, cameraDelayMs: 700 }])
  })

  test('the player fails to load it while the app is in the background', async () => {
    await filmATouch()
    phone.setAppState('background')
    phone.failing.player = true
    phone.camera.take.fail()
    await advanceTime(60_000)
    phone.failing = {}
    phone.setAppState('active')
    await advanceTime(1000)
    await expectTheBout()
  })

  test('the player fails to load it until the next launch', async () => {
    await filmATouch()
    phone.failing.player = true
    phone.camera.take.fail()
    await advanceTime(2000)
    phone.failing = {}
    app = await launchApp()
    await expectTheBout()
  })

  test('the database fails for a while', async () => {
    phone.failing.sql = /INSERT/
    await filmATouch()
    phone.failing = {}
    await app.stopRecording()
    await expectTheBout()
  })

  test('the timeline cannot be written', async () => {
    phone.failing.sql = /INSERT INTO TimelineEvent/
    expect(await app.recordClip('SkF:4')).toMatchObject({ title: 'Strip 4' })
    expect(app.getToast()).toBe('timelineCut')
  })

  test('nothing can be written, and the next launch takes it in', async () => {
    phone.failing.sql = /INSERT|UPDATE/
    await app.recordClip('SkF:4')
    expect(app.getToast()).toBe('deferred')
    phone.failing = {}
    app = await launchApp()
    expect(app.getRecordings()).toMatchObject([{ title: 'Recovered recording', durationMs: 3800 }])
  })
})

describe('the box', () => {
  test('is followed out of range and to a new address, and never swapped for its twin', async () => {
    const twin = app.hall.addBox({ strip: 4, weapon: 'epee', leftScore: 11, rightScore: 9 })
    await filmATouch()
    box.isSilent = true
    await advanceTime(5000)
    twin.address = 'the twin, rotated'
    await advanceTime(40_000)
    Object.assign(box, { isSilent: false, address: 'rotated' })
    await advanceTime(5000)
    await app.stopRecording()

    const { boutAt } = await app.readTimeline()
    expect([5, 15, 50, 58].map((second) => boutAt(second * 1000)?.leftScore)).toEqual([
      4,
      undefined,
      undefined,
      4,
    ])
    await expectTheBout()
  })

  test('is not replaced by a twin that is first heard while it is out of range', async () => {
    await filmATouch()
    box.isSilent = true
    await advanceTime(20_000)
    app.hall.addBox({ strip: 4, weapon: 'sabre', leftScore: 8, rightScore: 11 })
    await advanceTime(4000)
    await app.stopRecording()
    await expectTheBout()
  })

  test('loses no light in the moment that its address changes', async () => {
    app.startRecording('SkF:4')
    await advanceTime(4000)
    box.address = 'rotated'
    app.hall.work(box, () => box.hit('left'))
    app.hall.work(box, () => box.award('left'))
    await advanceTime(3000)
    await app.stopRecording()
    await expectTheBout()
  })
})

test('recordings still play after the documents folder moves', async () => {
  const { videoUri, thumbUri } = await app.recordClip('SkF:4')
  phone.moveContainer('file:///app-2')
  app = await launchApp()
  const { files, videos } = app.services
  const duration = videos.readDuration(files.getUri(videoUri))
  await advanceTime(100)
  expect(await duration).toBe(3800)
  expect(files.exists(thumbUri)).toBe(true)
})
