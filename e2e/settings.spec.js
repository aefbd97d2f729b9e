const { test, expect } = require('./support/test')

test.describe('Box Settings', () => {
  test.beforeEach(async ({ app }) => {
    await app.addBoxes({ strip: 1 }, { strip: 2 })
    await app.watch(1)
    await app.openBox('Strip 1')
    await app.button('Edit box').click()
  })

  test('checks the label', async ({ app }) => {
    for (const [label, message, enabled] of [
      ['  ', 'Enter 1 to 12 characters', false],
      ['Thirteen long', 'Too long: use 12 characters or fewer', false],
      [' STRÍP  2', 'Another box has this label', true],
    ]) {
      await app.field('Strip label').fill(label)
      await expect(app.text(message)).toBeVisible()
      await expect(app.button('Save')).toBeEnabled({ enabled })
    }
  })

  test('asks before discarding edits', async ({ app }) => {
    await app.field('Strip label').fill('Final')
    await app.back()
    await app.button('Cancel').click()
    await expect(app.field('Strip label')).toHaveValue('Final')
  })

  test('forgets a box', async ({ app }) => {
    await app.button('Forget this box').click()
    await app.button('Forget').click()
    await app.back()
    await expect(app.button('Watch (0)')).toBeVisible()
  })
})

test('Settings tell a bad packet from silence', async ({ app, page }) => {
  await app.button('Settings').click()
  await expect(app.text(/^Nothing has been heard/)).toBeVisible()
  await page.evaluate(() => window.hall.advertise({ address: 'A', name: null, data: 'iA4CEg==' }))
  await expect(app.text(/cannot be decoded/)).toBeVisible()
  await expect(app.testId('counter-bad')).toContainText('1')
})

test('the theme and language survive a restart', async ({ app, page }) => {
  await app.button('Settings').click()
  await app.button(/^Theme/).click()
  await app.radio('Dark').click()
  await app.button(/^Language/).click()
  await app.radio('Français').click()
  await app.restart()
  await expect(app.text('Recherche des boîtiers…')).toBeVisible()
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(12, 14, 19)')
})
