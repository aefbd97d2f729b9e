const fs = require('node:fs')
const path = require('node:path')
const { findOnsets, readVideo } = require('./support/readVideo')
const { test, expect } = require('./support/test')

const FRAME_MS = 1000 / 30
const POINTS = {
  centre: [0.5, 0.5],
  leftLamp: [0.255, 0.89],
  rightLamp: [0.745, 0.89],
  topLeft: [0.05, 0.05],
  topRight: [0.95, 0.05],
}

/** A left light at each of `hitTimes`, with its point 2.5 s later. */
function createScript(hitTimes) {
  const steps = hitTimes.flatMap((hitMs, index) => [
    [hitMs, { hitLeft: { kind: 'onTarget' } }],
    [hitMs + 2500, { hitLeft: null, leftScore: index + 1 }],
  ])
  return [[0, {}], ...steps]
}

function openFixture(app, name, fields) {
  return app.openSample({
    videoPath: path.join(__dirname, 'fixtures', name),
    script: createScript([4510]),
    durationMs: 8000,
    ...fields,
  })
}

function getWorstError(actualTimes, expectedTimes) {
  expect(actualTimes).toHaveLength(expectedTimes.length)
  return Math.max(...actualTimes.map((timeMs, index) => Math.abs(timeMs - expectedTimes[index])))
}

for (const [name, audioCodec] of [
  ['h264-aac.mov', 'aac'],
  ['variable-rate.mp4', 'aac'],
  ['no-audio.mp4', null],
]) {
  test(`a whole bout from ${name} is a 720p H.264 MP4, with its lamp on time`, async ({ app }) => {
    await openFixture(app, name)
    const video = await readVideo(await app.shareFile('Whole bout'), POINTS)
    expect(video).toMatchObject({ format: 'MP4', videoCodec: 'avc', audioCodec, size: [1280, 720] })
    expect(Math.abs(video.durationMs - 8000)).toBeLessThan(100)
    expect(getWorstError(findOnsets(video, 'leftLamp', 'red'), [4510])).toBeLessThan(FRAME_MS)
  })
}

test('a rotated video is exported upright', async ({ app }) => {
  await openFixture(app, 'rotated.mp4', { isPortrait: true })
  const video = await readVideo(await app.shareFile('This touch'), POINTS)
  expect(video).toMatchObject({ size: [720, 1280], rotation: 0 })
  expect(video.frames[0]).toMatchObject({ topLeft: 'other', topRight: 'blue' })
})

test('This touch runs from 4 s before its light to 2 s after', async ({ app }) => {
  await openFixture(app, 'h264-aac.mov')
  const video = await readVideo(await app.shareFile('This touch'), POINTS)
  expect(Math.abs(video.durationMs - 6000)).toBeLessThan(FRAME_MS)
  expect(getWorstError(findOnsets(video, 'leftLamp', 'red'), [4000])).toBeLessThan(FRAME_MS)
})

test("the overlay follows the recording's swap and sync offset", async ({ app }) => {
  await openFixture(app, 'h264-aac.mov', { swapped: true, nudgeMs: 500 })
  const video = await readVideo(await app.shareFile('Whole bout'), POINTS)
  expect(getWorstError(findOnsets(video, 'rightLamp', 'red'), [5010])).toBeLessThan(FRAME_MS)
})

test('after 25 joins, lamps and sound are still in step with the picture', async ({ app }) => {
  test.slow()
  const hitTimes = Array.from({ length: 26 }, (_, index) => 5207 + index * 7013)
  await openFixture(app, 'long.mp4', { script: createScript(hitTimes), durationMs: 190_000 })
  const video = await readVideo(await app.shareFile('Highlights'), POINTS)

  expect(Math.abs(video.durationMs - 26 * 6000)).toBeLessThan(100)
  // This fixture has ten frames a second.
  expect(
    getWorstError(
      findOnsets(video, 'leftLamp', 'red'),
      hitTimes.map((_, index) => index * 6000 + 4000),
    ),
  ).toBeLessThan(100)
  expect(video.beepTimes).toHaveLength(52)
  expect(getWorstError(video.beepTimes, findOnsets(video, 'centre', 'white'))).toBeLessThan(50)
})

test("a recording from the stand-in camera keeps its buzzer's sound", async ({ app, page }) => {
  await app.addBoxes({ strip: 1 })
  await app.openRecorder('Strip 1')
  await app.recordBout(async () => {
    await page.waitForTimeout(2000)
    await app.referee(1, 'hit', 'left')
    await page.waitForTimeout(1500)
  })
  await app.testId('touch-marker').waitFor()
  expect((await readVideo(await app.shareFile('This touch'))).beepTimes).toHaveLength(1)
})

test('the original is shared unchanged, under a readable name', async ({ app }) => {
  await openFixture(app, 'no-audio.mp4', { title: 'Zoé / final' })
  const download = await app.shareFile('Original video')
  expect(download.suggestedFilename()).toMatch(/^Zoé final [\d-]{10} 1-0\.mp4$/)
  expect(fs.readFileSync(await download.path())).toEqual(
    fs.readFileSync(path.join(__dirname, 'fixtures/no-audio.mp4')),
  )
})

test('subtitles are shared as a file', async ({ app }) => {
  await openFixture(app, 'no-audio.mp4')
  const download = await app.shareFile('Subtitles')
  expect(fs.readFileSync(await download.path(), 'utf8')).toContain('1–0\nPoint left')
})

test('Cancel stops a running export, and the next one works', async ({ app, page }) => {
  await openFixture(app, 'long.mp4', { durationMs: 190_000 })
  await app.choose('Whole bout', 'Share')
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0')
  await app.button('Cancel').click()
  await expect(app.text(/^You cancelled the export/)).toBeVisible()
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()
  const video = await readVideo(await app.shareFile('This touch'))
  expect(Math.abs(video.durationMs - 6000)).toBeLessThan(100)
})

test.describe(() => {
  test.use({ expectedError: /H\.264 encoder/ })

  test('an encoder check that throws ends in a clear message', async ({ app, page }) => {
    await openFixture(app, 'no-audio.mp4')
    await page.evaluate(() => {
      window.VideoEncoder.isConfigSupported = () => Promise.reject(new TypeError('Not supported'))
    })
    await app.choose('Whole bout', 'Share')
    await expect(app.text(/^This device cannot convert/)).toBeVisible()
  })
})
