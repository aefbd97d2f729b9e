import { Platform } from 'react-native'
import { createPlayer } from '../../src/device/player'
import { createPlayback, findNextCue, findPreviousCue } from '../../src/recordings'
import { phone } from '../fakes/phone'
import { createVideoPlayer } from '../fakes/video'

const createCues = (...times) => times.map((tMs) => ({ tMs }))
const CUES = createCues(5000, 6500, 20_000)

let playback
let nativeState

const getPositionMs = () => Math.round(playback.getState().positionMs)

/** Presses Next or Previous, and returns the time of the cue that it went to. */
function goToCue(findCue, cues = CUES) {
  const cue = findCue(cues, playback.getState())
  if (cue) playback.goToCue(cue)
  jest.advanceTimersByTime(40)
  return cue?.tMs ?? null
}

function pressRepeatedly(count, findCue, cues) {
  return Array.from({ length: count }, () => goToCue(findCue, cues))
}

beforeEach(() => {
  phone.files.set('bout.mov', { durationMs: 30_000 })
  const player = createPlayer(createVideoPlayer('bout.mov'))
  playback = createPlayback(30_000)
  playback.attachPlayer(player)
  player.subscribe(playback.handlePlayerEvent)
  nativeState = phone.players[0]
  jest.advanceTimersByTime(100)
})

test('Next goes to 2 s before a touch', () => {
  goToCue(findNextCue)
  expect(getPositionMs()).toBe(3000)
})

test.each(['pauseVideo', 'playVideo'])(
  'after %s, quick presses add up though seeks complete late',
  (action) => {
    playback[action]()
    expect(pressRepeatedly(4, findNextCue)).toEqual([5000, 6500, 20_000, null])
    expect(pressRepeatedly(3, findPreviousCue)).toEqual([6500, 5000, null])
  },
)

test('from inside a lead-in, Next moves on and Previous replays', () => {
  playback.seekTo(4000)
  expect(findNextCue(CUES, playback.getState()).tMs).toBe(6500)
  expect(findPreviousCue(CUES, playback.getState()).tMs).toBe(5000)
})

test('touches in the first two seconds are reached in both directions', () => {
  const cues = createCues(400, 1600, 9000)
  expect(pressRepeatedly(4, findNextCue, cues)).toEqual([400, 1600, 9000, null])
  expect(pressRepeatedly(3, findPreviousCue, cues)).toEqual([1600, 400, null])
})

test('Go to the hit pauses on the light that earned a point', () => {
  playback.playVideo()
  playback.goToHit({ tMs: 9000, call: { tMs: 5000 } })
  jest.advanceTimersByTime(500)
  expect(nativeState).toMatchObject({ isPlaying: false, seconds: 5 })
})

test.each([
  [1, 5000],
  [0.25, 5000],
  [1, 29_500],
])('at %d×, Loop repeats around a hit at %i ms', (speed, tMs) => {
  const positions = []
  playback.setSpeed(speed)
  playback.toggleLoop({ tMs })
  playback.subscribe(() => positions.push(getPositionMs()))
  jest.advanceTimersByTime(9000 / speed)
  expect(
    positions.filter((positionMs, index) => positionMs < positions[index - 1]).length,
  ).toBeGreaterThanOrEqual(2)
  expect(
    positions.every((positionMs) => positionMs >= tMs - 2000 && positionMs <= tMs + 1500),
  ).toBe(true)
})

test('seeking away ends a loop', () => {
  playback.toggleLoop(CUES[0])
  playback.seekTo(15_000)
  expect(playback.getState().isLooping).toBe(false)
})

test('a change of speed stays paused, and holds on play', () => {
  playback.setSpeed(0.25)
  expect(nativeState.isPlaying).toBe(false)
  playback.playVideo()
  jest.advanceTimersByTime(4000)
  expect(getPositionMs()).toBe(1000)
})

test('the position follows the player again once a seek has completed', () => {
  playback.playVideo()
  playback.seekTo(10_000)
  jest.advanceTimersByTime(100)
  expect(getPositionMs()).toBe(10_000)
  jest.advanceTimersByTime(400)
  expect(getPositionMs()).toBe(Math.round(nativeState.seconds * 1000))
})

test('on Android, buffering after a seek is not a pause', () => {
  Platform.OS = 'android'
  playback.playVideo()
  playback.seekTo(10_000)
  jest.advanceTimersByTime(50)
  expect(playback.getState().isPlaying).toBe(true)
})

test('the picture keeps up with a continuous scrub', () => {
  playback.startScrubbing()
  for (let step = 1; step <= 30; step++) {
    playback.seekTo(step * 500)
    jest.advanceTimersByTime(16)
  }
  expect(nativeState.seconds).toBeGreaterThan(5)
})

test('playback resumes after a scrub', () => {
  playback.playVideo()
  playback.startScrubbing()
  playback.seekTo(10_000)
  playback.endScrubbing()
  jest.advanceTimersByTime(1000)
  expect(getPositionMs()).toBeGreaterThan(10_500)
})

test('frame steps pause, add up, and stop at the start', () => {
  playback.playVideo()
  for (const frameCount of [-1, 1, 1, 1, 1, -1]) playback.stepFrames(frameCount)
  jest.advanceTimersByTime(500)
  expect(getPositionMs()).toBe(100)
  expect(nativeState).toMatchObject({ isPlaying: false, seconds: expect.closeTo(0.1) })
})

test('Play at the end starts again', () => {
  playback.playVideo()
  jest.advanceTimersByTime(31_000)
  expect(playback.getState()).toMatchObject({ isPlaying: false, positionMs: 30_000 })
  playback.playVideo()
  expect(playback.getState()).toMatchObject({ isPlaying: true, positionMs: 0 })
})

test('Previous moves backwards after Go to the hit on a point', () => {
  const cues = [...createCues(10_000, 16_000), { tMs: 20_000, call: { tMs: 10_000 } }]
  playback.goToHit(cues[2])
  expect(goToCue(findPreviousCue, cues)).toBe(10_000)
})
