const { test, expect } = require('./support/test')

const ON_TARGET = { kind: 'onTarget' }
const SHORT_BOUT = {
  durationMs: 20_000,
  script: [
    [0, { leftScore: 4, rightScore: 2 }],
    [3000, { hitRight: { kind: 'offTarget' } }],
    [8000, { hitLeft: ON_TARGET, hitRight: null }],
    [11_000, { hitLeft: null, leftScore: 5 }],
    [16_000, { leftScore: 0, rightScore: 0 }],
  ],
}
const LONG_BOUT = {
  bout: { target: 15 },
  tags: ['Winter Open', 'DE', 'final', 'to show the coach', 'U17'],
}

const getCurrentTime = async (app) => (await app.getVideoState()).currentTime

test('the list has every light and score change', async ({ app }) => {
  await app.openSample(SHORT_BOUT)
  await expect(app.testId('touch-row')).toContainText([
    'Right off target',
    'Left on target',
    '5–2Point left',
    'Score cleared',
  ])
})

test('Points only keeps the light that scored, also after a restart', async ({ app }) => {
  await app.openSample(SHORT_BOUT)
  await app.chip('Points only').click()
  await app.restart()
  await app.button('Library').click()
  await app.testId('recording-row').click()
  await expect(app.testId('touch-row')).toHaveText(['5–2One light · point left00:08'])
  await expect(app.testId('touch-marker')).toHaveCount(1)
})

test('Go to the hit shows the light, and a frame back does not', async ({ app }) => {
  await app.openSample(SHORT_BOUT)
  await app.text('Point left').click()
  await app.button('Go to the hit').click()
  await expect(app.picture('Left on-target light')).toBeVisible()
  await app.button('One frame back').click()
  await expect(app.picture('Left on-target light')).toBeHidden()
  expect(await getCurrentTime(app)).toBeCloseTo(8 - 1 / 30)
})

test('holding a frame button repeats it until it is released', async ({ app, page }) => {
  await app.openSample(SHORT_BOUT)
  await app.button('One frame forward').click({ delay: 1500 })
  await page.waitForTimeout(300)
  const timeAtRelease = await getCurrentTime(app)
  await page.waitForTimeout(500)
  expect(timeAtRelease).toBeGreaterThan(4 / 30)
  expect(await getCurrentTime(app)).toBe(timeAtRelease)
})

test('Loop stays on its touch', async ({ app, page }) => {
  await app.openSample(SHORT_BOUT)
  await app.text('Left on target').click()
  await app.button('Loop').click()
  await page.waitForTimeout(5000)
  expect(await getCurrentTime(app)).toBeLessThan(10)
  expect(await app.getVideoState()).toMatchObject({ paused: false })
})

test('a rotation keeps the position', async ({ app, page }) => {
  await app.openSample(SHORT_BOUT)
  await app.text('Left on target').click()
  await page.setViewportSize({ width: 844, height: 390 })
  await expect(app.button('Touches and tags')).toBeVisible()
  expect(await getCurrentTime(app)).toBe(6)
})

test('the overlay follows scrubbing', async ({ app, page }) => {
  await app.openSample(SHORT_BOUT)
  const { x, y } = await app.testId('touch-marker').nth(1).boundingBox()
  await page.mouse.move(x - 30, y)
  await page.mouse.down()
  await expect(app.picture('Left on-target light')).toBeHidden()
  await page.mouse.move(x + 10, y, { steps: 5 })
  await expect(app.picture('Left on-target light')).toBeVisible()
})

test.describe('paused on a hit', () => {
  test.beforeEach(async ({ app }) => {
    await app.openSample(SHORT_BOUT)
    await app.text('Left on target').click()
    await app.button('Go to the hit').click()
  })

  test('Swap sides mirrors the overlay', async ({ app }) => {
    await app.choose('Swap sides')
    expect((await app.picture('Left on-target light').boundingBox()).x).toBeGreaterThan(390 / 2)
  })

  test('Adjust sync delays the overlay', async ({ app }) => {
    await app.choose('Adjust sync')
    await app.button('Overlay later').click({ clickCount: 4, delay: 50 })
    await expect(app.text('+0.20 s')).toBeVisible()
    await expect(app.picture('Left on-target light')).toBeHidden()
  })
})

test('the list follows the playhead, and the controls stay in view', async ({ app, page }) => {
  await app.openSample(LONG_BOUT)
  await page.getByRole('slider').click({ position: { x: 300, y: 24 } })
  await expect(app.button('Go to the hit')).toBeInViewport({ ratio: 1 })
  await expect(app.chip('Points only')).toBeInViewport({ ratio: 1 })
})

test('the list does not follow playback while the user scrolls it', async ({ app, page }) => {
  await app.openSample({
    script: Array.from({ length: 40 }, (_, index) => [index * 1500, { leftScore: index }]),
  })
  await app.button('Play').click()
  await page.mouse.move(200, 700)
  for (let step = 0; step < 12; step++) {
    await page.mouse.wheel(0, 100)
    await page.waitForTimeout(300)
  }
  await page.waitForTimeout(2000)
  await expect(app.button('Go to the hit')).not.toBeInViewport()
})

for (const [name, viewport, isPortrait] of [
  ['upright', { width: 390, height: 844 }, false],
  ['with an upright video', { width: 390, height: 844 }, true],
  ['in the sideways panel', { width: 844, height: 390 }, false],
]) {
  test(`three rows show ${name}, with five tags`, async ({ app, page }) => {
    await page.setViewportSize(viewport)
    await app.openSample({ ...LONG_BOUT, isPortrait })
    if (viewport.width > viewport.height) await app.button('Touches and tags').click()
    await expect(app.testId('touch-row').nth(2)).toBeInViewport({ ratio: 1 })
  })
}

test('text typed in a dialog survives a rotation', async ({ app, page }) => {
  await app.openSample(SHORT_BOUT)
  await app.button('Add tag').click()
  await app.field('Tag name').fill('semi')
  await page.setViewportSize({ width: 844, height: 390 })
  await app.button('Touches and tags').waitFor()
  await expect(app.field('Tag name')).toHaveValue('semi')
})
