import { Platform } from 'react-native'
import { saveProfile } from '../../src/redux'
import { phone } from '../fakes/phone'
import { advanceTime } from '../support/launchApp'
import { expectRecordedTouch, launchBesideBox, recordTouch } from '../support/recordedBout'

let app
let box

async function readLeftScores(...seconds) {
  const { getBoutAt } = await app.readTimeline()
  return seconds.map((second) => getBoutAt(second * 1000)?.leftScore ?? null)
}

async function addScoringTwin(fields) {
  const twin = app.hall.addBox({ strip: 4, weapon: 'epee', ...fields })
  await advanceTime(4000)
  app.hall.work(twin, () => twin.hit('right'))
  twin.award('right')
  await advanceTime(20_000)
}

describe('while the recorded box is silent', () => {
  beforeEach(async () => {
    ;({ app, box } = await launchBesideBox())
    await recordTouch(app, box)
    box.isSilent = true
    await advanceTime(3300)
  })

  test('a twin with another weapon is never recorded', async () => {
    await addScoringTwin({ weapon: 'foil', leftScore: 4, rightScore: 2 })
    await app.stopRecording()
    expect(await readLeftScores(5, 25)).toEqual([4, null])
    await expectRecordedTouch(app)
  })

  test('until Stop, the score is marked as partial', async () => {
    await app.stopRecording()
    expect(app.getRecordings()).toMatchObject([{ finalLeft: 4, isScorePartial: true }])
  })

  test.each([
    ['its old address', {}],
    ['a new address', { address: 'rotated' }],
  ])("a twin's rows are withdrawn when it returns at %s", async (name, changes) => {
    await addScoringTwin({ leftScore: 1, rightScore: 1 })
    Object.assign(box, { isSilent: false }, changes)
    await advanceTime(5000)
    await app.stopRecording()
    expect(await readLeftScores(5, 25, 40)).toEqual([4, null, 4])
    await expectRecordedTouch(app)
  })

  test.each([
    ['two points on', 6, 2],
    ['with its scores exchanged', 2, 4],
  ])('a new address %s resumes the recording', async (name, leftScore, rightScore) => {
    Object.assign(box, { isSilent: false, address: 'rotated' }).set({ leftScore, rightScore })
    await advanceTime(3000)
    await app.stopRecording()
    expect(app.getRecordings()).toMatchObject([
      { finalLeft: leftScore, finalRight: rightScore, isScorePartial: false },
    ])
  })
})

test('a known twin is never recorded, even when it rotates', async () => {
  ;({ app, box } = await launchBesideBox())
  const twin = app.hall.addBox({ strip: 4, weapon: 'epee', leftScore: 11, rightScore: 9 })
  await recordTouch(app, box)
  box.isSilent = true
  await advanceTime(5000)
  twin.address = 'the twin, rotated'
  await advanceTime(40_000)
  await app.stopRecording()
  expect(await readLeftScores(5, 15, 50)).toEqual([4, null, null])
})

test('no light is lost in the moment that the address changes', async () => {
  ;({ app, box } = await launchBesideBox())
  await app.startRecording('SkF:4')
  await advanceTime(4000)
  box.address = 'rotated'
  app.hall.work(box, () => box.hit('left'))
  app.hall.work(box, () => box.award('left'))
  await advanceTime(3000)
  await app.stopRecording()
  await expectRecordedTouch(app)
})

test('a recording stays with the bout that it started on when another box reclaims the ID', async () => {
  ;({ app, box } = await launchBesideBox())
  box.isSilent = true
  app.hall.addBox({ strip: 4, leftScore: 9 })
  await advanceTime(20_000)
  await app.startRecording('SkF:4')
  await advanceTime(3000)
  box.isSilent = false
  await advanceTime(5000)
  await app.stopRecording()
  expect(await readLeftScores(1, 6)).toEqual([9, 9])
})

test('a name that arrives after Start is saved, with its label', async () => {
  ;({ app, box } = await launchBesideBox({ strip: null, address: 'A4:1C' }))
  app.dispatch(saveProfile('SkF:4', { stripLabel: 'Final' }))
  await advanceTime(2000)
  await app.startRecording('A41C')
  box.strip = 4
  await advanceTime(3000)
  await app.stopRecording()
  expect(app.getRecordings()).toMatchObject([{ boxId: 'SkF:4', stripLabel: 'Final' }])
})

test('a weapon that changes after Start is saved', async () => {
  ;({ app, box } = await launchBesideBox())
  await app.startRecording('SkF:4')
  box.set({ weapon: 'sabre' })
  await advanceTime(3000)
  await app.stopRecording()
  expect(app.getRecordings()).toMatchObject([{ weapon: 'sabre' }])
})

test('an Android pause that stops the timers is stored as no signal', async () => {
  Platform.OS = 'android'
  ;({ app, box } = await launchBesideBox())
  await recordTouch(app, box)
  phone.sleep(30_000)
  await advanceTime(4000)
  phone.camera.capture.closeFile()
  phone.camera.capture.file.durationMs += 30_000
  await app.stopRecording()
  expect(await readLeftScores(5, 25, 42)).toEqual([4, null, 4])
})
