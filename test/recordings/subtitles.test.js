import { createScriptedRows } from '../../dev/hall/sampleTimeline'
import { formatSubtitles } from '../../src/recordings'
import { createScore, ON } from '../support/timelines'

// prettier-ignore
test.each([
  ['a loss of signal', [[0, createScore(1, 0)], [2000, null], [6000, {}]], ['00,000 1–0', '02,000 No signal', '06,000 1–0']],
  ['a box that comes late', [[0, null], [2000, createScore(3, 1)]], ['00,000 No signal', '02,000 3–1']],
  ['a box that never comes', [], ['00,000 No signal']],
  ['a point within a second of its light', [[0, {}], [2000, { hitLeft: ON }], [2500, createScore(1, 0)]], ['00,000 0–0', '02,000 0–0 Touch', '02,500 1–0 Touch', '05,000 1–0']],
])('subtitles agree with the overlay through %s', (name, script, expected) => {
  const recording = { nudgeMs: 0, durationMs: 10_000 }
  const text = formatSubtitles(recording, createScriptedRows(script), { noSignalText: 'No signal', describeCue: () => 'Touch' })
  const entries = text.trim().split('\n\n').map((entry) => entry.split('\n'))
  expect(entries.map(([, times, ...lines]) => [times.slice(6, 12), ...lines].join(' '))).toEqual(expected)
})
