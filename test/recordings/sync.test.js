import { measureSync } from '../support/measureSync'

test('every light of a 15-minute bout is stored within a frame of its hit', async () => {
  const { stored } = await measureSync(1)
  expect(stored.length).toBeGreaterThan(60)
  expect(Math.max(...stored)).toBeLessThanOrEqual(33)
})
