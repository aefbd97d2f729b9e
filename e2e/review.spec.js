const fs = require('node:fs')
const { test, expect } = require('./support/test')

/** An off-target on the right, a hit on the left, its point, and a clear before Stop. */
async function filmShortBout(app) {
  await app.addBoxes({ strip: 1, leftScore: 4, rightScore: 2 })
  await app.openRecorder('Strip 1')
  await app.film(async () => {
    await app.page.waitForTimeout(1200)
    for (const call of [
      ['hit', 'right', 'offTarget'],
      ['hit', 'left'],
      ['award', 'left'],
      ['clear'],
    ]) {
      await app.page.waitForTimeout(1300)
      await app.referee(1, ...call)
    }
  })
}

test('a coach narrows a bout to its points, and steps through the touch', async ({ app, page }) => {
  await filmShortBout(app)
  const rows = app.testId('touch-row')
  await expect(rows).toContainText([
    'Right off target',
    'Left on target',
    '5–2Point left',
    'Score cleared',
  ])
  await app.chip('Points only').click()
  await expect(rows).toHaveText([/5–2Left on target/])
  await expect(app.testId('touch-marker')).toHaveCount(1)

  const [, hitMs] = await app.storedTouchTimes()
  await rows.click()
  for (const name of ['forward', 'forward', 'back']) await app.button(`One frame ${name}`).click()
  const { currentTime } = await app.video()
  expect(currentTime).toBeCloseTo(hitMs / 1000 - 2 + 1 / 30)

  await page.setViewportSize({ width: 844, height: 390 })
  await expect(app.button('Touches and tags')).toBeVisible()
  expect(await app.video()).toMatchObject({ currentTime })

  await app.restart()
  await app.button('Library').click()
  await expect(app.testId('recording-row')).toContainText('5–2')
  await app.testId('recording-row').click()
  await expect(app.testId('touch-marker')).toHaveCount(1)
})

test('the overlay follows scrubbing, a swap of sides and the sync nudge', async ({ app, page }) => {
  await filmShortBout(app)
  const light = app.picture('Left on-target light')
  const { x, width, y } = await app.testId('touch-marker').nth(1).boundingBox()
  await page.mouse.move(x - 30, y)
  await page.mouse.down()
  await expect(light).toBeHidden()
  await page.mouse.move(x + width / 2 + 4, y, { steps: 5 })
  await expect(light).toBeVisible()
  await page.mouse.up()

  await app.choose('Swap sides')
  expect((await light.boundingBox()).x).toBeGreaterThan(390 / 2)
  await app.choose('Adjust sync')
  await app.button('Overlay later').click({ clickCount: 4, delay: 50 })
  await expect(app.text('+0.20 s')).toBeVisible()
  await expect(light).toBeHidden()
})

test('a parent renames a bout, tags it, shares it and finds it again', async ({ app, page }) => {
  async function share(item) {
    const [download] = await Promise.all([page.waitForEvent('download'), app.choose(item, 'Share')])
    return download
  }
  await filmShortBout(app)
  await app.choose('Rename')
  await app.field('Title').fill('  Zoé / final ')
  await app.button('Save').click()
  await app.addTag('   ')
  await expect(app.text('Enter 1 to 24 characters')).toBeVisible()
  await app.field('Tag name').fill('Épée')
  await app.button('Add').click()
  await app.button('Remove tag Épée').click()
  await app.button('Add tag').click()
  await app.field('Tag name').fill('epe')
  await app.button('Épée').click()

  expect((await share('Share video')).suggestedFilename()).toMatch(/^Zoé final [\d-]{10} 5-2\.mp4$/)
  expect(fs.readFileSync(await (await share('Share subtitles')).path(), 'utf8')).toContain(
    '5–2\nPoint left',
  )

  await app.restart()
  await app.button('Library').click()
  await page.getByRole('searchbox').fill(' ZOE epee')
  await expect(app.testId('recording-row')).toHaveCount(1)
  await page.getByRole('searchbox').fill('%')
  await expect(app.text('Nothing matches')).toBeVisible()
  await app.button('Show all').click()
  await app.chip('Épée').click()
  await app.choose('Manage tags')
  await app.button('Delete tag Épée').click()
  await app.button('Delete').click()
  await app.button('Done').click()
  await expect(app.testId('recording-row')).not.toContainText('Épée')
})

test('the Recorder says what stands in its way', async ({ app }) => {
  await app.addBoxes({ strip: 1 }, { strip: 2, leftScore: 11 })
  await app.openBox('Strip 1')
  for (const [conditions, message] of [
    [{ isCameraAllowed: false }, 'Camera and microphone needed'],
    [{ isCameraAllowed: true, freeBytes: 150e6 }, /^Less than 200 MB/],
  ]) {
    await app.alterHall(conditions)
    await app.button('Record').click()
    await expect(app.text(message)).toBeVisible()
    await app.back()
  }

  await app.alterHall({ freeBytes: 500e6 })
  await app.button('Record').click()
  await expect(app.text('Storage left for about 7 min')).toBeVisible()
  await app.button('Box to record: Strip 1').click()
  await app.radio(/Strip 2/).click()
  await expect(app.testId('overlay')).toContainText('11')
  await app.button('Start recording').click()
  await app.alterBox(2, { isSilent: true })
  await expect(app.text('No signal')).toBeVisible()
  await app.alterHall({ freeBytes: 10e6 })
  await expect(app.text(/^Storage ran out/)).toBeVisible()
  await expect(app.button('Play')).toBeVisible()
})

test('a recording that a reload cuts off is recovered', async ({ app, page }) => {
  await app.addBoxes({ strip: 1, leftScore: 6 })
  await app.openRecorder('Strip 1')
  await app.button('Start recording').click()
  await page.waitForTimeout(4000)
  await app.restart()
  await expect(app.text(/^An interrupted recording was recovered/)).toBeVisible()
  await app.button('Library').click()
  await expect(app.testId('recording-row')).toContainText('6–0')
})

test('a recording with no box is plain video, and can be deleted without its file', async ({
  app,
  page,
}) => {
  await app.button('Library').click()
  await app.button('Record without a box').click()
  await app.film()
  await expect(
    app.testId('overlay').or(app.button('Next touch')).or(app.chip('Points only')),
  ).toBeHidden()
  await app.back()

  await page.evaluate(() => {
    const { files } = window.hall.core.services
    return Promise.all(files.list().map(files.remove))
  })
  await app.testId('recording-row').click()
  await expect(app.text('The video file is missing')).toBeVisible()
  await app.button('Delete recording').click()
  await app.button('Delete').click()
  await expect(app.text(/^No recordings yet/)).toBeVisible()
})

test('text typed in a dialog survives a rotation', async ({ app, page }) => {
  await app.addSamples([{}])
  await app.button('Library').click()
  await app.testId('recording-row').click()
  await app.button('Add tag').click()
  await app.field('Tag name').fill('semi')
  await page.setViewportSize({ width: 844, height: 390 })
  await app.button('Touches and tags').waitFor()
  await expect(app.field('Tag name')).toHaveValue('semi')
})
