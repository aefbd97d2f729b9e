const { test, expect } = require('./support/test')

async function openGrid(app, tileCount, fields) {
  const strips = Array.from({ length: tileCount }, (_, index) => index + 1)
  await app.addBoxes(...strips.map((strip) => ({ strip, ...fields })))
  await app.watch(...strips)
  await app.openGrid()
  // The grid measures its tiles before it positions them.
  await app.page.waitForTimeout(1000)
}

test('the target score marks a strip as finished, and moves nothing', async ({ app }) => {
  await openGrid(app, 2, { leftScore: 5 })
  const score = app.tile('Strip 1').getByText('5', { exact: true })
  const initialFrame = await score.boundingBox()
  await app.choose('Target score')
  await app.radio('5 touches').click()
  await expect(app.tile('Strip 1')).toContainText('Finished')
  expect(await score.boundingBox()).toEqual(initialFrame)
})

test('Arrange moves a tile', async ({ app }) => {
  await openGrid(app, 2)
  await app.choose('Arrange boxes')
  await app.button('Move Strip 1 later').click()
  await app.button('Done').click()
  await expect.poll(app.getTileOrder).toEqual(['Strip 2', 'Strip 1'])
})

test('a tile opens its box, and the grid is intact on return', async ({ app }) => {
  await openGrid(app, 2)
  await app.tile('Strip 2').click()
  await expect(app.button('Edit box')).toBeVisible()
  await app.back()
  await expect(app.tile('Strip 1')).toBeInViewport({ ratio: 1 })
})

test('Remove all empties the grid', async ({ app }) => {
  await openGrid(app, 2)
  await app.choose('Remove all')
  await app.button('Remove all').click()
  await expect(app.text('You are not watching any boxes')).toBeVisible()
})

test('dismissing the drag hint keeps the columns', async ({ app, page }) => {
  await page.setViewportSize({ width: 667, height: 375 })
  await openGrid(app, 4)
  const { width } = await app.tile('Strip 1').boundingBox()
  await app.button('Got it').click()
  await page.waitForTimeout(500)
  expect((await app.tile('Strip 1').boundingBox()).width).toBe(width)
})

for (const viewport of [
  { width: 320, height: 568 },
  { width: 667, height: 375 },
]) {
  test(`at ${viewport.width} points wide, Lost does not cover the last score`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport)
    await openGrid(app, 8, { leftScore: 13, rightScore: 11 })
    await app.alterBox(1, { isSilent: true })
    await page.evaluate(() => window.hall.lockPhone(40_000))

    const tile = app.tile('Strip 1')
    const [remove, score, status] = await Promise.all(
      ['Remove', '13', 'Lost'].map((text) => tile.getByText(text, { exact: true }).boundingBox()),
    )
    // The top quarter of a line is above its digits.
    expect(remove.y + remove.height).toBeLessThan(score.y + score.height / 4)
    expect(status.y).toBeGreaterThan(score.y + score.height)
  })
}
