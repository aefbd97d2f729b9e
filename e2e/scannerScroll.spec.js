const { test, expect } = require('./support/test')

function addStrips(app, firstStrip, count) {
  return app.addBoxes(
    ...Array.from({ length: count }, (_, index) => ({ strip: firstStrip + index })),
  )
}

async function scrollToRow(app, name) {
  await app.testId('box-row').first().hover()
  await expect(async () => {
    await app.page.mouse.wheel(0, 200)
    await expect(app.row(name)).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [0] })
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
