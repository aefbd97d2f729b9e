const { test, expect } = require('./support/test')

test('the simulated hall fences by itself, and its panel works a box', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 })
  await app.open('')
  await expect(app.testId('box-row')).toHaveCount(10)
  await app.openBox('Strip 1')
  await page.getByRole('group', { name: 'right fencer' }).getByText('P-card').click()
  await expect(app.picture('Right yellow P-card')).toBeVisible()
})

test('the Scanner says why it lists nothing', async ({ app, page }) => {
  await expect(app.text('Listening for scoring boxes…')).toBeVisible()
  await expect(app.text('No scoring boxes nearby — make sure a box is switched on')).toBeVisible({
    timeout: 15_000,
  })
  await app.setBluetooth('locationOff')
  await expect(page.getByRole('alert')).toContainText('Location is off')
  await app.setBluetooth('unsupported')
  await expect(page.getByRole('alert')).toContainText('no Bluetooth Low Energy')
  await app.setBluetooth('denied')
  await app.button('Retry').click()
  expect(await page.evaluate(() => window.hall.systemRequests)).toEqual(['Bluetooth permission'])
})

test('twins get a row each, and are explained once', async ({ app }) => {
  const twins = [
    { strip: 1, leftScore: 2 },
    { strip: 1, leftScore: 9 },
  ]
  const notice = app.text(/^Two boxes share strip number 1/)
  await app.addBoxes(...twins)
  await expect(notice).toBeVisible()
  await app.button('Got it').click()
  await app.restart()
  await app.addBoxes(...twins)
  await expect(app.testId('box-row')).toContainText(['2–0', '9–0'])
  await expect(notice).toBeHidden()
})

test('an open box follows its late name, and says when it is not live', async ({ app }) => {
  await app.addBoxes({ strip: null, address: 'A4:1C' })
  await expect(app.row('Unlabelled')).toContainText('A41C')
  await app.openBox('Unlabelled')
  await app.alterBox(null, { strip: 4 })
  await expect(app.text('Strip 4')).toBeVisible()
  await app.referee(4, 'set', { sleeping: true })
  await expect(app.text('Asleep')).toBeVisible()
  await app.alterBox(4, { isSilent: true })
  await expect(app.text('Fading')).toBeVisible()
})

test('the clock is captioned, and priority differs from scoring last', async ({ app }) => {
  const board = app.testId('scoreboard')
  await app.addBoxes({
    strip: 1,
    period: 2,
    clockMs: 8400,
    passivityMs: 12_000,
    scoredLast: 'left',
  })
  await app.openBox('Strip 1')
  await expect(board).toContainText('Period 208.4Passivity 00:12')
  await expect(app.picture('Left scored last')).toBeVisible()
  await app.referee(1, 'set', { priority: 'right', clockMs: 60_000 })
  await expect(board).toContainText('Priority01:00')
  await expect(app.picture('Right has priority')).toBeVisible()
  await app.referee(1, 'set', { onBreak: true })
  await app.referee(1, 'hit', 'left', 'late', 183)
  await expect(board).toContainText(/Late 183 ms.*Break01:00/)
})

test('Box Settings checks the label, guards edits and forgets', async ({ app }) => {
  await app.addBoxes({ strip: 1 }, { strip: 2 })
  await app.watch(1)
  await app.openBox('Strip 1')
  await app.button('Edit box').click()
  for (const [label, message] of [
    ['  ', 'Enter 1 to 12 characters'],
    ['Thirteen long', 'Too long: use 12 characters or fewer'],
    [' STRÍP  2', 'Another box has this label'],
  ]) {
    await app.field('Strip label').fill(label)
    await expect(app.text(message)).toBeVisible()
    await expect(app.button('Save')).toBeEnabled({ enabled: message.startsWith('Another') })
  }
  await app.back()
  await app.button('Cancel').click()
  await expect(app.field('Strip label')).toHaveValue(' STRÍP  2')

  await app.button('Forget this box').click()
  await app.button('Forget').click()
  await app.back()
  await expect(app.button('Watch (0)')).toBeVisible()
})

test('the grid tags finished strips, and its boxes can be moved and removed', async ({ app }) => {
  await app.addBoxes({ strip: 1 }, { strip: 2 }, { strip: 3 })
  await app.watch(1, 2, 3)
  await app.restart()
  await app.addBoxes({ strip: 1, leftScore: 5 }, { strip: 2 })
  await app.openGrid()

  await expect(app.tile('Strip 3')).toContainText('Lost')
  await app.button('Remove Strip 3').click()
  await app.choose('Target score')
  await app.radio('5 touches').click()
  await expect(app.tile('Strip 1')).toContainText('Finished')
  await app.referee(1, 'clear')
  await expect(app.tile('Strip 1')).toContainText('Last 5–0')

  await app.choose('Arrange boxes')
  await app.button('Move Strip 1 later').click()
  await app.button('Done').click()
  await expect.poll(app.tileOrder).toEqual(['Strip 2', 'Strip 1'])
  await app.tile('Strip 2').click()
  await expect(app.button('Edit box')).toBeVisible()
  await app.back()
  await expect(app.tile('Strip 1')).toBeInViewport({ ratio: 1 })

  await app.choose('Remove all')
  await app.button('Remove all').click()
  await expect(app.text('You are not watching any boxes')).toBeVisible()
})

test('Settings tell what is heard, and keep the theme and language', async ({ app, page }) => {
  await app.button('Settings').click()
  await expect(app.text(/^Nothing has been heard/)).toBeVisible()
  await page.evaluate(() => window.hall.advertise({ address: 'A', name: null, data: 'iA4CEg==' }))
  await expect(app.text(/cannot be decoded/)).toBeVisible()
  await expect(app.testId('counter-bad')).toContainText('1')

  await app.button(/^Theme/).click()
  await app.radio('Dark').click()
  await app.button(/^Language/).click()
  await app.radio('Français').click()
  await app.restart()
  await expect(app.text('Recherche des boîtiers…')).toBeVisible()
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(12, 14, 19)')
})
