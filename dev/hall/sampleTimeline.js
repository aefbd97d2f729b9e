import { toByteArray } from 'base64-js'
import { decodeAdvert } from '../../src/boxes/advert'

import { createBoutDisplay } from '../../src/boxes/displayedBout'
import { createTimelineWriter } from '../../src/recordings/timeline/writer'
import { fenceAllDay, fenceBout } from './fencing'
import { createRandom } from './random'
import { createSimulatedBox } from './simulatedBox'

/**
 * The stored rows of a simulated bout, made at once. With `minutes`, it is the heaviest timeline of
 * that length instead: bout after bout, on a clock that changes ten times a second.
 */
export function sampleTimeline({ weapon = 'foil', target = 15, minutes, seed = 1 }) {
  const box = createSimulatedBox({ strip: 1, weapon })
  const writer = createTimelineWriter(0)
  const display = createBoutDisplay()
  const rows = []
  let at = 0
  let endMs = minutes ? minutes * 60_000 : Infinity

  function* script() {
    yield* (minutes ? fenceAllDay : fenceBout)(box, createRandom(seed), target)
    endMs = at + 4000
  }

  box.play(script())
  for (; at < endMs; at += 100) {
    box.advanceTo(at)
    const reading = decodeAdvert(toByteArray(box.packet().data))
    if (minutes) reading.clockMs = 9900 - (at % 9900)
    display.addReading(reading, at)
    writer.hear({ at, bout: display.getBout(at), reading })
    rows.push(...writer.take(at))
  }
  return { rows: [...rows, ...writer.take()], durationMs: endMs }
}
