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
  { weapon: 'sabre', leftScore: 3, rightScore: 4, isPool: true, scoredLast: 'right', hitRight: ON_TARGET },
  { leftScore: 15, rightScore: 11, period: 3, clockMs: 64_000, scoredLast: 'left' },
  { leftScore: 2, rightScore: 1, isPool: true, clockMs: 141_000, shortLeft: true },
  { weapon: 'epee', leftScore: 7, rightScore: 5, period: 2, clockMs: 128_000, passivityMs: 12_000 },
].map((fields, index) => ({ strip: index + 1, rssi: -52 - 5 * index, ...fields }))

const RECORDINGS = [
  {
    strip: 8,
    rightName: 'Chen',
    tags: ['Winter Open', 'final'],
    bout: { weapon: 'foil', target: 15, seed: 3 },
  },
  ...['Okafor', 'Lindqvist', 'Rossi', 'Haddad', 'Novak'].map((rightName) => ({
    strip: 3,
    rightName,
    weapon: 'foil',
    tags: ['Winter Open', 'pool'],
  })),
].map((fields) => ({ leftName: 'Maya', ...fields }))

async function saveScreenshot({ page }, name) {
  await page.mouse.move(0, 0)
  await page.waitForTimeout(ANIMATION_DURATION_MS)
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) })
}

async function captureRepeaterScreens(app) {
  await app.watch(1, 2, 3, 4)
  await app.text('Check strip').waitFor()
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

async function captureRecorder(app) {
  await app.page.setViewportSize(PHONE_LANDSCAPE)
  await app.openRecorder('Strip 8')
  await app.recordBout(async () => {
    await app.text('00:04').waitFor()
    await app.referee(8, 'hit', 'left')
    await saveScreenshot(app, 'recorder')
  })
}

async function captureReviewScreens(app) {
  await app.page.setViewportSize(PHONE_PORTRAIT)
  await app.page.emulateMedia({ colorScheme: 'light' })
  await app.addSamples(RECORDINGS)
  await app.button('Library').click()
  await saveScreenshot(app, 'library')

  await app.testId('recording-row').first().click()
  await app.chip('Points only').click()
  await app.testId('touch-row').nth(2).click()
  await app.button('Go to the hit').click()
  await app.button('One frame forward').click({ clickCount: 9 })
  await saveScreenshot(app, 'player')

  await app.button('Share').click()
  await saveScreenshot(app, 'share')
  await app.button('Close').click({ position: { x: 2, y: 2 } })
  await app.back()
  await app.back()
}

withBrowser(async (newPage) => {
  const app = driveApp(await newPage({ viewport: PHONE_PORTRAIT, deviceScaleFactor: 1.5 }))
  await app.open()
  await app.addBoxes(...BOXES)
  await captureRepeaterScreens(app)
  await captureReviewScreens(app)
  await captureRecorder(app)
})
