import { createPlayback, nextJump, previousJump } from '../../src/recordings'
import { phone } from '../fakes/phone'
import { createVideoPlayer } from '../fakes/video'

const STOPS = [5000, 6500, 20_000].map((tMs) => ({ tMs }))

let playback
let native

const position = () => Math.round(playback.getState().positionMs)

function jump(findJump) {
  const target = findJump(STOPS, playback.getState())
  if (target !== null) playback.seek(target)
  jest.advanceTimersByTime(40)
  return target
}

beforeEach(() => {
  phone.files.set('bout.mov', { durationMs: 30_000 })
  playback = createPlayback(createVideoPlayer('bout.mov'), 30_000)
  native = phone.players[0]
  playback.connect()
  jest.advanceTimersByTime(100)
})

test.each(['pause', 'play'])('on %s, quick presses add up though seeks land late', (action) => {
  playback[action]()
  expect([nextJump, nextJump, nextJump, nextJump].map(jump)).toEqual([3000, 4500, 18_000, null])
  expect([previousJump, previousJump, previousJump].map(jump)).toEqual([4500, 3000, null])
})

test('from inside a lead-in, Next moves on and Previous replays', () => {
  playback.seek(4000)
  expect(nextJump(STOPS, playback.getState())).toBe(4500)
  expect(previousJump(STOPS, playback.getState())).toBe(3000)
})

test('a touch in the first two seconds is reached at the start, and holds nobody there', () => {
  const stops = [{ tMs: 800 }, { tMs: 9000 }]
  expect(nextJump(stops, { positionMs: 0 })).toBe(7000)
  expect(previousJump(stops, { positionMs: 7000 })).toBe(0)
  expect(previousJump(stops, { positionMs: 0 })).toBeNull()
})

test('a change of speed stays paused, and holds on play', () => {
  playback.setSpeed(0.25)
  expect(native.isPlaying).toBe(false)
  playback.play()
  jest.advanceTimersByTime(4000)
  expect(position()).toBe(1000)
})

test('the position follows the player again once a seek has landed', () => {
  playback.play()
  playback.seek(10_000)
  jest.advanceTimersByTime(100)
  expect(position()).toBe(10_000)
  jest.advanceTimersByTime(400)
  expect(position()).toBe(Math.round(native.seconds * 1000))
})

test('frame steps pause, add up, and stop at the start', () => {
  playback.play()
  for (const count of [-1, 1, 1, 1, 1, -1]) playback.stepFrames(count)
  jest.advanceTimersByTime(500)
  expect(position()).toBe(100)
  expect(native).toMatchObject({ isPlaying: false, seconds: expect.closeTo(0.1) })
})

test('Play at the end starts again', () => {
  playback.play()
  jest.advanceTimersByTime(31_000)
  expect(playback.getState()).toMatchObject({ isPlaying: false, positionMs: 30_000 })
  playback.play()
  expect(playback.getState()).toMatchObject({ isPlaying: true, positionMs: 0 })
})
