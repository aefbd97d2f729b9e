const { test, expect } = require('./support/test')

test("the simulated hall's panel controls a box", async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 })
  await app.open('')
  await expect(app.testId('box-row')).toHaveCount(10)
  await app.openBox('Strip 1')
  await page.getByRole('group', { name: 'right fencer' }).getByText('P-card').click()
  await expect(app.picture('Right yellow P-card')).toBeVisible()
})

test('a hidden page with the wall clock moved forward is a sleeping phone', async ({
  app,
  page,
}) => {
  await app.addBoxes({ strip: 1 })
  await app.openBox('Strip 1')
  await page.evaluate(() => {
    function setVisibility(value) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    }
    const getRealTime = Date.now
    window.hall.boxes[0].isSilent = true
    setVisibility('hidden')
    Date.now = () => getRealTime() + 20 * 60_000
    setVisibility('visible')
  })
  await expect(app.text('Lost · Last heard 20 min ago')).toBeVisible({ timeout: 2000 })
})

test('an open box follows its late name', async ({ app }) => {
  await app.addBoxes({ strip: null, address: 'A4:1C' })
  await expect(app.row('Unlabelled')).toContainText('A41C')
  await app.openBox('Unlabelled')
  await app.alterBox(null, { strip: 4 })
  await expect(app.page.getByRole('heading', { name: 'Strip 4' })).toBeVisible()
})

for (const [fields, text] of [
  [{ period: 2, clockMs: 8400, passivityMs: 12_000 }, 'Period 208.4Passivity 00:12'],
  [{ isPool: true }, 'Pool03:00'],
  [{ priority: 'right', clockMs: 60_000 }, 'Priority01:00'],
  [{ onBreak: true, clockMs: 60_000 }, 'Break01:00'],
  [{ hitLeft: { kind: 'late', ms: 183 } }, 'Late 183 ms'],
]) {
  test(`the board shows "${text}"`, async ({ app }) => {
    await app.addBoxes({ strip: 1, ...fields })
    await app.openBox('Strip 1')
    await expect(app.testId('scoreboard')).toContainText(text)
  })
}

test('priority differs from scoring last', async ({ app }) => {
  await app.addBoxes({ strip: 1, scoredLast: 'left' })
  await app.openBox('Strip 1')
  await expect(app.picture('Left scored last')).toBeVisible()
  await app.referee(1, 'set', { priority: 'right' })
  await expect(app.picture('Right has priority')).toBeVisible()
})

test('Swap sides puts the left light on the right', async ({ app }) => {
  await app.addBoxes({ strip: 1, hitLeft: { kind: 'onTarget', ms: 999 } })
  await app.openBox('Strip 1')
  await app.button('Swap sides').click()
  expect((await app.picture('Left on-target light').boundingBox()).x).toBeGreaterThan(390 / 2)
})
