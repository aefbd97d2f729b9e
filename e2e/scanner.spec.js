const { test, expect } = require('./support/test')

function addStrips(app, firstStrip, count) {
  return app.addBoxes(
    ...Array.from({ length: count }, (_, index) => ({ strip: firstStrip + index })),
  )
}

async function scrollToRow(app, name) {
  await expect(async () => {
    await app.testId('box-row').last().scrollIntoViewIfNeeded()
    await expect(app.row(name)).toBeAttached({ timeout: 500 })
  }).toPass({ intervals: [0] })
  await app.row(name).scrollIntoViewIfNeeded()
}

test('a row that changed off screen is current when scrolled into view', async ({ app }) => {
  await addStrips(app, 1, 30)
  await app.row('Strip 1').waitFor()
  await app.referee(30, 'award', 'left')
  await scrollToRow(app, 'Strip 30')
  await expect(app.row('Strip 30')).toContainText('1–0')
})

test('visible rows stay live after rows are inserted above them', async ({ app, page }) => {
  await addStrips(app, 11, 30)
  await scrollToRow(app, 'Strip 30')
  await addStrips(app, 1, 10)
  await page.waitForTimeout(500)
  await app.row('Strip 25').scrollIntoViewIfNeeded()
  await app.referee(25, 'award', 'left')
  await expect(app.row('Strip 25')).toContainText('1–0')
})

test('with nothing heard for 10 s, the Scanner says so', async ({ app }) => {
  await expect(app.text('Listening for scoring boxes…')).toBeVisible()
  await expect(app.text('No scoring boxes nearby — make sure a box is switched on')).toBeVisible({
    timeout: 15_000,
  })
})

test('with ten silent boxes listed, the message and each "Lost" are plain', async ({
  app,
  page,
}) => {
  await addStrips(app, 1, 10)
  await app.row('Strip 10').waitFor()
  await page.evaluate(() => window.hall.boxes.forEach((box) => (box.isSilent = true)))
  await expect(app.row('Strip 1')).toContainText('Lost', { timeout: 15_000 })
  await expect(app.row('Strip 1')).toHaveCSS('opacity', '1')
  await expect(app.text(/^No scoring boxes nearby/)).toBeInViewport({ ratio: 1 })
})

for (const [setting, message] of [
  ['locationOff', 'Location is off'],
  ['unsupported', 'no Bluetooth Low Energy'],
]) {
  test(`the banner explains the ${setting} state`, async ({ app, page }) => {
    await app.setBluetooth(setting)
    await expect(page.getByRole('alert')).toContainText(message)
  })
}

test('Retry asks for a denied permission again', async ({ app, page }) => {
  await app.setBluetooth('denied')
  await app.button('Retry').click()
  expect(await page.evaluate(() => window.hall.systemRequests)).toEqual(['Bluetooth permission'])
})

test('twins are explained once', async ({ app }) => {
  const twins = [
    { strip: 1, leftScore: 2 },
    { strip: 1, leftScore: 9 },
  ]
  const hint = app.text(/^2 boxes share strip number 1/)
  await app.addBoxes(...twins)
  await expect(hint).toBeVisible()
  await app.button('Got it').click()
  await app.restart()
  await app.addBoxes(...twins)
  await expect(app.testId('box-row')).toContainText(['2–0', '9–0'])
  await expect(hint).toBeHidden()
})
