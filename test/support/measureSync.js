import { createRandom } from '../../dev/hall/random'
import { createSimulatedBox } from '../../dev/hall/simulatedBox'
import { launchApp, advanceTime } from './launchApp'

const BOUT_MS = 15 * 60_000
const CAMERA_DELAY_MS = 1200
const ADVERT_INTERVAL_MS = 100

/**
 * Films a long bout with a late camera, half of the adverts lost and the rest up to 15 ms on their
 * way. Returns each light's error in ms, as stored and by its arrival time since the button press.
 */
export async function measureSync(seed) {
  const random = createRandom(seed)
  const app = await launchApp()
  const box = createSimulatedBox({ strip: 1, address: 'A' })
  const hitTimes = []
  const arrivalTimes = []

  function* exchanges() {
    for (let at = 0; at < BOUT_MS - 20_000; at += 2200) {
      const phraseMs = random.between(3000, 15_000)
      yield phraseMs
      hitTimes.push((at += phraseMs))
      box.hit('left')
      yield 2200
      box.lightsOut()
    }
  }

  box.play(exchanges())
  app.hall.advertise(box.packet())
  await app.startRecording('SkF:1')
  for (let at = 0; at < BOUT_MS; at += ADVERT_INTERVAL_MS) {
    const travelMs = random.between(0, 15)
    box.advanceTo(at)
    jest.advanceTimersByTime(travelMs)
    if (random.chance(0.5)) {
      app.hall.advertise(box.packet())
      if (box.state.hitLeft) arrivalTimes[hitTimes.length - 1] ??= at + travelMs
    }
    await advanceTime(ADVERT_INTERVAL_MS - travelMs)
  }
  await app.stopRecording()

  const { touchCues } = await app.readTimeline()
  const getErrors = (times) =>
    hitTimes.map((hitMs, index) => Math.abs(times[index] - (hitMs - CAMERA_DELAY_MS)))
  return { stored: getErrors(touchCues.map(({ tMs }) => tMs)), plain: getErrors(arrivalTimes) }
}
