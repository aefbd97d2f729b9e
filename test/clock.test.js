import { getTimestampMs } from '../src/clock'
import { MINUTE } from '../src/time'
import { phone } from './fakes/phone'
import { advanceTime, launchApp } from './support/launchApp'

let startMs

beforeEach(async () => {
  await launchApp()
  startMs = getTimestampMs()
})

test('counts the time that the phone slept', () => {
  phone.sleep(20 * MINUTE)
  expect(getTimestampMs() - startMs).toBe(20 * MINUTE)
})

test('counts time awake in the background once', async () => {
  phone.setAppState('background')
  await advanceTime(5000)
  phone.setAppState('active')
  expect(getTimestampMs() - startMs).toBe(5000)
})

test.each([60, -60])('ignores a wall-clock change of %i minutes in the foreground', (minutes) => {
  jest.setSystemTime(Date.now() + minutes * MINUTE)
  phone.sleep(0)
  expect(getTimestampMs()).toBe(startMs)
})

test('does not run backwards when the wall clock is set back during sleep', () => {
  phone.sleep(-60 * MINUTE)
  expect(getTimestampMs()).toBe(startMs)
})
