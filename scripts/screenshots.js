// Regenerates docs/screenshots from the production export of the dev entry.
const path = require('node:path')
const { driveApp } = require('../e2e/support/app')
const { withBrowser } = require('./browser')

const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/screenshots')
const PHONE_PORTRAIT = { width: 390, height: 844 }
const PHONE_LANDSCAPE = { width: 844, height: 390 }
const TABLET_LANDSCAPE = { width: 1180, height: 820 }
const ANIMATION_DURATION_MS = 1000

const ON_TARGET = { kind: 'onTarget', ms: 999 }
const OFF_TARGET = { kind: 'offTarget', ms: 999 }

// prettier-ignore
const BOXES = [
  { leftScore: 12, rightScore: 9, period: 2, clockMs: 95_000, passivityMs: 21_000, scoredLast: 'left', hitLeft: ON_TARGET, hitRight: OFF_TARGET, cardsRight: { yellow: true } },
  { weapon: 'epee', leftScore: 4, rightScore: 4, priority: 'right', clockMs: 41_000 },
  { weapon: 'sabre', leftScore: 8, rightScore: 6, onBreak: true, clockMs: 52_000, scoredLast: 'left' },
  { weapon: 'epee', leftScore: 13, rightScore: 14, period: 3, clockMs: 8400, hitLeft: ON_TARGET, hitRight: ON_TARGET },
  { weapon: 'sabre', leftScore: 3, rightScore: 5, scoredLast: 'right', hitRight: ON_TARGET },
  { leftScore: 15, rightScore: 11, period: 3, clockMs: 64_000, scoredLast: 'left' },
  { sleeping: true },
  { weapon: 'epee', leftScore: 7, rightScore: 5, period: 2, clockMs: 128_000, passivityMs: 12_000 },
].map((fields, index) => ({ strip: index + 1, rssi: -52 - 5 * index, ...fields }))

async function saveScreenshot({ page }, name) {
  await page.mouse.move(0, 0)
  await page.waitForTimeout(ANIMATION_DURATION_MS)
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) })
}

async function captureRepeaterScreens(app) {
  await app.watch(1, 2, 3, 4)
  await saveScreenshot(app, 'scanner')
  await app.watch(5, 6, 7, 8)

  await app.page.emulateMedia({ colorScheme: 'dark' })
  await app.openBox('Strip 1')
  await saveScreenshot(app, 'single-box')
  await app.back()

  await app.page.setViewportSize(TABLET_LANDSCAPE)
  await app.openGrid()
  await app.button('Got it').click()
  await app.choose('Target score')
  await app.radio('15 touches').click()
  await saveScreenshot(app, 'grid')
  await app.back()
}

async function scoreTouch(app, side) {
  await app.page.waitForTimeout(2500)
  await app.referee(8, 'hit', side)
  await app.page.waitForTimeout(1500)
  await app.referee(8, 'lightsOut')
  await app.referee(8, 'award', side)
}

async function captureRecordingScreens(app) {
  await app.page.setViewportSize(PHONE_LANDSCAPE)
  await app.openRecorder('Strip 8')
  await app.recordBout(async () => {
    for (const side of ['left', 'right', 'left']) await scoreTouch(app, side)
    await saveScreenshot(app, 'recorder')
  })

  await app.page.setViewportSize(PHONE_PORTRAIT)
  await app.page.emulateMedia({ colorScheme: 'light' })
  await app.addTag('table of 16')
  await app
    .testId('touch-marker')
    .nth(2)
    .click({ position: { x: 9, y: 6 } })
  await saveScreenshot(app, 'player')
}

withBrowser(async (newPage) => {
  const app = driveApp(await newPage({ viewport: PHONE_PORTRAIT, deviceScaleFactor: 1.5 }))
  await app.open()
  await app.addBoxes(...BOXES)
  await captureRepeaterScreens(app)
  await captureRecordingScreens(app)
})
