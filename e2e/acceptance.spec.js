const { test, expect, getOpacity } = require('./support/test')

const LONG_PRESS = { delay: 800 }

test('First scan', async ({ app }) => {
  const advert = { address: 'A', name: 'SkF:4', rssi: -62, data: 'iA4CEgBfDAAIBQAAhwUQ' }
  await app.page.evaluate((packet) => window.hall.advertise(packet), advert)
  await expect(app.row('Strip 4')).toContainText(/SkF:4 · Épée.*7–5/, { timeout: 3000 })
})

test('Score highlight', async ({ app }) => {
  await app.addBoxes({ strip: 1, leftScore: 3 })
  await app.openBox('Strip 1')
  await expect(app.testId('outline-left')).toHaveCSS('opacity', '0')

  await app.referee(1, 'award', 'left')
  await expect(app.text('4')).toBeVisible()
  await app.page.waitForTimeout(1500)
  await expect(app.testId('outline-left')).toHaveCSS('opacity', '1')
  await expect(app.testId('outline-right')).toHaveCSS('opacity', '0')
  await expect(app.testId('outline-left')).toHaveCSS('opacity', '0')
})

test('Weapon lights', async ({ app }) => {
  await app.addBoxes({ strip: 1, weapon: 'foil' })
  await app.openBox('Strip 1')
  await app.referee(1, 'hit', 'right', 'offTarget')

  const white = app.picture('Right off-target light')
  await expect(white.locator('rect')).toHaveCSS('fill', 'rgb(255, 255, 255)')
  expect((await white.boundingBox()).x).toBeGreaterThan(390 / 2)
  await expect(app.picture(/light$/)).toHaveCount(1)
})

test('Label and colour', async ({ app }) => {
  await app.addBoxes({ strip: 2 })
  await app.openBox('Strip 2')
  await app.button('Edit box').click()
  await app.field('Strip label').fill('Strip 4')
  await app.radio('Blue').click()
  await app.button('Save').click()
  await expect(app.button('Edit box')).toBeVisible()

  await app.restart()
  await app.addBoxes({ strip: 2, address: 'rotated meanwhile' })
  await expect(app.row('Strip 4').getByLabel('Blue')).toBeVisible()
})

test('Sleeping box', async ({ app }) => {
  await app.addBoxes({ strip: 1 })
  await app.row('Strip 1').click(LONG_PRESS)
  await app.openGrid()
  await app.referee(1, 'set', { sleeping: true })
  await expect(app.tile('Strip 1')).toHaveCSS('opacity', '0.4')
})

test('Edge of range', async ({ app, page }) => {
  await page.clock.install()
  await app.open()
  await app.addBoxes({ strip: 1 })
  await app.watch(1)
  await app.openGrid()
  const tile = app.tile('Strip 1')
  await tile.waitFor()
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000))
  await app.referee(1, 'set', {})
  await app.alterBox(1, { isSilent: true })

  for (const [ms, opacity] of [
    [2900, 1],
    [5100, 0.6],
    [4800, 0.216],
  ]) {
    await page.clock.runFor(ms)
    expect(await getOpacity(tile)).toBeCloseTo(opacity, 1)
    await expect(tile).not.toContainText('Lost')
  }
  await page.clock.runFor(400)
  await expect(tile).toContainText('Lost')

  await page.clock.resume()
  await app.alterBox(1, { isSilent: false })
  await expect(tile).not.toContainText('Lost')
  await expect(tile).toHaveCSS('opacity', '1')
})

test('Watch set limit', async ({ app }) => {
  await app.addBoxes(...[1, 2, 3, 4, 5, 6, 7, 8, 9].map((strip) => ({ strip })))
  await app.watch(2, 3, 4, 5, 6, 7, 8, 9)
  await app.row('Strip 1').click(LONG_PRESS)
  await expect(app.text('Remove a box first')).toBeInViewport()
  await expect(app.button('Watch (8)')).toBeVisible()
})

test('Bluetooth off', async ({ app, page }) => {
  await app.addBoxes({ strip: 1, leftScore: 3 })
  await expect(app.row('Strip 1')).toContainText('3–0')
  await app.setBluetooth('off')
  await app.referee(1, 'award', 'left')

  await expect(page.getByRole('alert')).toContainText('Bluetooth is off')
  await app.button('Open settings').click()
  expect(await page.evaluate(() => window.hall.systemRequests)).toEqual(['Bluetooth settings'])
  await expect(app.row('Strip 1')).toContainText('3–0')

  await app.setBluetooth('on')
  await expect(app.row('Strip 1')).toContainText('4–0')
})

test('Record and review', async ({ app, page }) => {
  await app.addBoxes({ strip: 1, weapon: 'epee' })
  await app.openRecorder('Strip 1')
  await app.recordBout(async () => {
    for (const side of ['left', 'right', 'left']) {
      await page.waitForTimeout(8000)
      await app.referee(1, 'hit', side)
      await app.referee(1, 'award', side)
      await page.waitForTimeout(2000)
      await app.referee(1, 'lightsOut')
    }
  })
  await expect(app.testId('touch-marker')).toHaveCount(3)
  await expect.poll(async () => (await app.getVideoState()).duration).toBeGreaterThan(29)

  const touchTimes = (await app.readTouchTimes()).filter((timeMs, index) => index % 2 === 0)
  for (const touchMs of touchTimes) {
    await app.button('Next touch').click()
    expect((await app.getVideoState()).currentTime).toBeCloseTo(touchMs / 1000 - 2)
  }
  await expect(app.button('Next touch')).toBeDisabled()

  await app.radio('0.25×').click()
  expect(await app.getVideoState()).toMatchObject({ paused: true })
  const [shownAtMs] = await app.playAndTimeLights(1)
  expect(await app.getVideoState()).toMatchObject({ paused: false, playbackRate: 0.25 })

  // The stand-in camera films the box's own lamp, so the picture itself tells when the hit was.
  await app.button('Pause').click()
  expect(await app.isLeftLampLitInPicture(shownAtMs - 300)).toBe(false)
  expect(await app.isLeftLampLitInPicture(shownAtMs + 300)).toBe(true)
})

test('Tag filter', async ({ app }) => {
  await app.addBoxes({ strip: 1 }, { strip: 2 })
  for (const name of ['Strip 1', 'Strip 2']) {
    await app.openRecorder(name)
    await app.recordBout()
    if (name === 'Strip 1') await app.addTag('final')
    await app.back()
    await app.back()
  }
  await app.button('Library').click()
  await expect(app.testId('recording-row')).toContainText(['Strip 2', 'Strip 1'])
  await app.chip('final').click()
  await expect(app.testId('recording-row')).toHaveText([/Strip 1/])
})

test('Delete recording', async ({ app, page }) => {
  const listFiles = () => page.evaluate(() => window.hall.core.services.files.list())
  await app.addBoxes({ strip: 1 })
  await app.openRecorder('Strip 1')
  await app.recordBout()

  await app.restart()
  await app.button('Library').click()
  await app.testId('recording-row').click()
  expect(await listFiles()).toHaveLength(2)
  await app.choose('Delete')
  await app.button('Delete').click()
  await expect(app.text('No recordings yet — start one from a box view')).toBeVisible()
  expect(await listFiles()).toEqual([])
})

test('Keep awake', async ({ app, page }) => {
  async function isOnAfterAMinute() {
    await page.clock.fastForward(60_000)
    return page.evaluate(() => window.hall.screen.isOn())
  }
  await page.clock.install()
  await app.open()
  await app.addBoxes({ strip: 1 })

  await app.openBox('Strip 1')
  expect(await isOnAfterAMinute()).toBe(true)
  await app.back()
  expect(await isOnAfterAMinute()).toBe(false)

  await app.button('Settings').click()
  await page.getByRole('switch', { name: 'Keep awake' }).click()
  await app.back()
  await app.openBox('Strip 1')
  expect(await isOnAfterAMinute()).toBe(false)
})

test('Drag reorder', async ({ app, page }) => {
  await app.addBoxes({ strip: 1 }, { strip: 2 }, { strip: 3 })
  await app.watch(1, 2, 3)
  await app.openGrid()
  // The grid measures its tiles before it takes a drag.
  await page.waitForTimeout(1000)
  await app.tile('Strip 1').hover()
  await page.mouse.down()
  await page.waitForTimeout(600)
  await page.mouse.move(195, 720, { steps: 25 })
  await app.referee(1, 'set', { leftScore: 14 })
  await expect(app.tile('Strip 1')).toContainText('14')
  await page.mouse.up()

  const expectNewOrder = () =>
    expect.poll(app.getTileOrder).toEqual(['Strip 2', 'Strip 3', 'Strip 1'])
  await expectNewOrder()
  await page.setViewportSize({ width: 844, height: 390 })
  await expect(app.tile('Strip 1')).toBeInViewport({ ratio: 1 })
  await expectNewOrder()
  await app.restart()
  await app.openGrid()
  await expectNewOrder()
})
