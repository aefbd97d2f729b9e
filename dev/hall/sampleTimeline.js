import { createBoutDisplay } from '../../src/boxes/displayedBout'
import { decodePayload } from '../../src/boxes/payload'
import { createTimelineWriter } from '../../src/recordings/timeline/writer'
import { encodeAdvert } from './encodeAdvert'
import { fenceAllDay, fenceBout } from './fencing'
import { createRandom } from './random'
import { createSimulatedBox } from './simulatedBox'

/** Returns the stored rows for a script of `[timeMs, changes to the box]`. Null changes are no signal. */
export function createScriptedRows(script) {
  const writer = createTimelineWriter(0)
  const display = createBoutDisplay()
  const state = {}
  for (const [timestampMs, changes] of script) {
    const reading = decodePayload(encodeAdvert(Object.assign(state, changes)))
    display.addReading(reading, timestampMs)
    writer.addUpdate({
      timestampMs,
      reading,
      bout: changes && { ...display.getBout(timestampMs), highlight: null },
    })
  }
  return writer.getRows()
}

/**
 * Returns the stored rows of a simulated bout. With `minutes`, it is the heaviest timeline of that
 * length instead: bout after bout, with a timer that changes ten times a second.
 */
export function createSimulatedTimeline({ weapon = 'foil', target = 15, minutes, seed = 1 }) {
  const box = createSimulatedBox({ strip: 1, weapon, isPool: target === 5 })
  const writer = createTimelineWriter(0)
  const display = createBoutDisplay()
  let timestampMs = 0
  let durationMs = minutes ? minutes * 60_000 : Infinity

  function* runScript() {
    yield* (minutes ? fenceAllDay : fenceBout)(box, createRandom(seed), target)
    durationMs = timestampMs + 4000
  }

  box.play(runScript())
  for (; timestampMs < durationMs; timestampMs += 100) {
    box.advanceTo(timestampMs)
    const reading = decodePayload(box.packet().data)
    if (minutes) reading.passivityMs = timestampMs % 99_000
    display.addReading(reading, timestampMs)
    writer.addUpdate({ timestampMs, reading, bout: display.getBout(timestampMs) })
  }
  return { rows: writer.getRows(), durationMs }
}
