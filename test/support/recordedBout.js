import { phone } from '../fakes/phone'
import { advanceTime, launchApp } from './launchApp'

export const SAVED_FILES = ['documents/recordings/id.jpg', 'documents/recordings/id.mov']

export async function launchBesideBox(fields) {
  const app = await launchApp()
  const box = app.hall.addBox({ strip: 4, weapon: 'epee', leftScore: 3, rightScore: 2, ...fields })
  await advanceTime(500)
  return { app, box }
}

/** Records a hit 4 s after Start, and its point. The camera starts 1.2 s late, so the hit is at 2.8 s. */
export async function recordTouch(app, box, durationAfterPointMs = 5500) {
  await app.startRecording('SkF:4')
  await advanceTime(4000)
  app.hall.work(box, () => box.hit('left'))
  await advanceTime(500)
  app.hall.work(box, () => box.award('left'))
  await advanceTime(durationAfterPointMs)
}

export async function expectRecordedTouch(app, { hitMs = 2800 } = {}) {
  expect(app.getRecordings()).toMatchObject([
    { boxId: 'SkF:4', weapon: 'epee', finalLeft: 4, finalRight: 2 },
  ])
  expect((await app.readTimeline()).touchCues.map(({ tMs }) => tMs)).toEqual([hitMs])
  expect(phone.listPaths()).toEqual(SAVED_FILES)
}
