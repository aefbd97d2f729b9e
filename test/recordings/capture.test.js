import { measureFreeSpace, selectRecorder } from '../../src/redux'
import { phone } from '../fakes/phone'
import { query } from '../fakes/sqlite'
import { launch, pass } from '../support/launch'

const SAVED_FILES = ['documents/recordings/id.jpg', 'documents/recordings/id.mov']

let app
let box

/** Films ten seconds from the press. The camera starts 1.2 s late, so the hit is at 2.8 s. */
async function filmATouch() {
  app.start('SkF:4')
  await pass(4000)
  app.hall.work(box, () => box.hit('left'))
  await pass(500)
  app.hall.work(box, () => box.award('left'))
  await pass(5500)
}

async function expectTheBout({ hitMs = 2800 } = {}) {
  expect(app.recordings()).toMatchObject([
    { stripLabel: 'Strip 4', weapon: 'epee', finalLeft: 4, finalRight: 2 },
  ])
  expect((await app.timeline()).touchStops.map(({ tMs }) => tMs)).toEqual([hitMs])
  expect(phone.paths()).toEqual(SAVED_FILES)
  expect(selectRecorder(app.getState()).phase).toBe('idle')
}

function expectNothing() {
  expect(app.recordings()).toEqual([])
  expect(query('SELECT id FROM Recording UNION SELECT id FROM TimelineEvent')).toEqual([])
  expect(phone.paths()).toEqual([])
}

beforeEach(async () => {
  app = await launch()
  box = app.hall.addBox({ strip: 4, weapon: 'epee', leftScore: 3, rightScore: 2 })
  await pass(500)
})

test('saves the video and a timeline that counts from its first frame', async () => {
  await filmATouch()
  await app.stop()
  await expectTheBout()
  expect(app.recordings()[0].durationMs).toBe(8800)
  expect(query('SELECT tMs, isTouch FROM TimelineEvent LIMIT 3')).toEqual([
    { tMs: 0, isTouch: 0 },
    { tMs: 2800, isTouch: 1 },
    { tMs: 3300, isTouch: 1 },
  ])
  expect(app.toast()).toBeUndefined()
})

test('a recording with no box has no timeline or score', async () => {
  expect(await app.film()).toMatchObject({ title: 'Recording', boxId: null, finalLeft: null })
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
    app.start()
    expect(phone.camera.takes).toBe(takes)
  })

  test.each([
    ['runs low', () => {}],
    ['is full and the camera rejects', () => phone.camera.take.fail()],
  ])('that %s stops, saves and says why', async (name, react) => {
    await filmATouch()
    phone.freeBytes = 30e6
    react()
    await pass(2000)
    await expectTheBout()
    expect(app.toast()).toBe('storageFull')
  })
})

describe('a camera', () => {
  test.each([
    ['with its file', undefined],
    ['with no word of its file', null],
  ])('that a call ends %s is saved', async (name, result) => {
    await filmATouch()
    phone.camera.take.end(result)
    await pass(1000)
    await expectTheBout()
    expect(app.toast()).toBe('interrupted')
  })

  test('that never answers has its file found', async () => {
    phone.camera.onStop = 'closeFile'
    await filmATouch()
    await app.stop()
    await pass(8000)
    await expectTheBout()
  })

  test('that never answers and is still writing has its file kept for the next launch', async () => {
    phone.camera.onStop = 'nothing'
    await filmATouch()
    await app.stop()
    await pass(8000)
    expect(app.toast()).toBe('deferred')
    phone.camera.take.closeFile()
    app = await launch()
    expect(app.recordings()).toMatchObject([{ finalLeft: 4 }])
  })

  test('that loses an early stop is stopped again, and leaves nothing empty', async () => {
    phone.camera.startDelayMs = 1000
    app.start('SkF:4')
    await app.stop()
    expectNothing()
    expect(app.toast()).toBe('nothingFilmed')
  })

  test('that died long before Stop keeps its timeline in step', async () => {
    await filmATouch()
    phone.camera.take.closeFile()
    await pass(60_000)
    await app.stop()
    await expectTheBout({ hitMs: 3300 })
  })
})

describe('a killed app', () => {
  test('recovers the video and its timeline, on a typical camera delay', async () => {
    await filmATouch()
    phone.camera.take.closeFile()
    app = await launch()
    await expectTheBout({ hitMs: 3300 })
    expect(app.toast()).toBe('recovered')
  })

  test('uses the delay that this camera had the time before', async () => {
    await app.film()
    await filmATouch()
    phone.camera.take.closeFile()
    app = await launch()
    expect((await app.timeline()).touchStops[0].tMs).toBe(2800)
  })

  test('finishes a save that it was in the middle of', async () => {
    await filmATouch()
    phone.failing.videoLoad = true
    await app.stop()
    phone.failing = {}
    app = await launch()
    await expectTheBout()
  })

  test('says so when the file cannot be played, and leaves no broken item', async () => {
    await filmATouch()
    app = await launch()
    expectNothing()
    expect(app.toast()).toBe('unrecoverable')
  })

  test('keeps a file that it could not judge, for the launch after', async () => {
    await filmATouch()
    phone.camera.take.closeFile()
    phone.failing.videoLoad = true
    app = await launch()
    await pass(21_000)
    expect(app.toast()).toBe('deferred')
    phone.failing = {}
    app = await launch()
    await expectTheBout({ hitMs: 3300 })
  })
})

describe('the video is kept when', () => {
  test('the thumbnail fails', async () => {
    phone.failing.thumbnail = true
    expect(await app.film()).toMatchObject({ thumbUri: null, aspectRatio: 16 / 9 })
    expect(phone.paths()).toEqual([SAVED_FILES[1]])
  })

  test('its length cannot be read', async () => {
    phone.failing.videoLoad = true
    await app.film()
    await pass(21_000)
    expect(app.recordings()).toMatchObject([{ durationMs: 5000, cameraDelayMs: 700 }])
  })

  test('the player fails to load it while the app is in the background', async () => {
    await filmATouch()
    phone.setAppState('background')
    phone.failing.player = true
    phone.camera.take.fail()
    await pass(60_000)
    phone.failing = {}
    phone.setAppState('active')
    await pass(1000)
    await expectTheBout()
  })

  test('the player fails to load it until the next launch', async () => {
    await filmATouch()
    phone.failing.player = true
    phone.camera.take.fail()
    await pass(2000)
    phone.failing = {}
    app = await launch()
    await expectTheBout()
  })

  test('the database fails for a while', async () => {
    phone.failing.sql = /INSERT/
    await filmATouch()
    phone.failing = {}
    await app.stop()
    await expectTheBout()
  })

  test('the timeline cannot be written', async () => {
    phone.failing.sql = /INSERT INTO TimelineEvent/
    expect(await app.film('SkF:4')).toMatchObject({ title: 'Strip 4' })
    expect(app.toast()).toBe('timelineCut')
  })

  test('nothing can be written, and the next launch takes it in', async () => {
    phone.failing.sql = /INSERT|UPDATE/
    await app.film('SkF:4')
    expect(app.toast()).toBe('deferred')
    phone.failing = {}
    app = await launch()
    expect(app.recordings()).toMatchObject([{ title: 'Recovered recording', durationMs: 3800 }])
  })
})

describe('the box', () => {
  test('is followed out of range and to a new address, and never swapped for its twin', async () => {
    const twin = app.hall.addBox({ strip: 4, weapon: 'epee', leftScore: 11, rightScore: 9 })
    await filmATouch()
    box.isSilent = true
    await pass(5000)
    twin.address = 'the twin, rotated'
    await pass(40_000)
    Object.assign(box, { isSilent: false, address: 'rotated' })
    await pass(5000)
    await app.stop()

    const { boutAt } = await app.timeline()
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
    await pass(20_000)
    app.hall.addBox({ strip: 4, weapon: 'sabre', leftScore: 8, rightScore: 11 })
    await pass(4000)
    await app.stop()
    await expectTheBout()
  })

  test('loses no light in the moment that its address changes', async () => {
    app.start('SkF:4')
    await pass(4000)
    box.address = 'rotated'
    app.hall.work(box, () => box.hit('left'))
    app.hall.work(box, () => box.award('left'))
    await pass(3000)
    await app.stop()
    await expectTheBout()
  })
})

test('recordings still play after the documents folder moves', async () => {
  const { videoUri, thumbUri } = await app.film('SkF:4')
  phone.moveContainer('file:///app-2')
  app = await launch()
  const { files, videos } = app.services
  const duration = videos.durationOf(files.uriOf(videoUri))
  await pass(100)
  expect(await duration).toBe(3800)
  expect(files.exists(thumbUri)).toBe(true)
})
