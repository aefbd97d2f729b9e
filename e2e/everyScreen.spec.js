const { AxeBuilder } = require('@axe-core/playwright')
const { test, expect } = require('./support/test')
const { visitEveryScreen } = require('./support/tour')

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa']
const DIMMED_BOX = '[data-testid^="box-"][style*="opacity: 0."]'
const CONTROLS = ['button', 'checkbox', 'radio', 'switch', 'slider', 'menuitem']
  .map((role) => `[role="${role}"]`)
  .concat('input')
  .join()

function findSmallTargets(page) {
  return page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility())
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
      .map((control) => control.ariaLabel ?? control.textContent),
  )
}

/** Text that is cut off inside a row, a tile, a board or an overlay. */
function findClippedText(page) {
  const liveParts = page.locator(
    '[data-testid^="box-"], [data-testid="scoreboard"], [data-testid="overlay"]',
  )
  return liveParts
    .locator('[dir]')
    .evaluateAll((texts) =>
      texts.filter((text) => text.scrollWidth > text.clientWidth).map((text) => text.textContent),
    )
}

for (const [width, height, colorScheme] of [
  [320, 568, 'light'],
  [390, 844, 'dark'],
  [844, 390, 'light'],
  [1180, 820, 'dark'],
]) {
  test.describe(`at ${width} × ${height} in the ${colorScheme} theme`, () => {
    test.use({ viewport: { width, height }, colorScheme })

    test('a whole visit is accessible, unclipped and makes no outside request', async ({
      app,
      page,
    }) => {
      test.slow()
      await visitEveryScreen(app, async (screen) => {
        await page.waitForTimeout(500)
        const { violations } = await new AxeBuilder({ page })
          .withTags(WCAG_AA)
          .exclude(DIMMED_BOX)
          .analyze()
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screen,
          )
          .toEqual([])
        expect.soft(await findSmallTargets(page), screen).toEqual([])
        expect.soft(await findClippedText(page), screen).toEqual([])
      })
    })
  })
}

test('French text is not clipped on the smallest screen', async ({ app, page }) => {
  test.slow()
  await page.setViewportSize({ width: 320, height: 568 })
  await visitEveryScreen(app, async (screen) => {
    await app.setLanguage('fr')
    await page.waitForTimeout(300)
    expect.soft(await findClippedText(page), screen).toEqual([])
    await app.setLanguage('en')
  })
})
