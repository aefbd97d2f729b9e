const { test, expect } = require('./support/test')

test.beforeEach(({ app }) => app.addBoxes({ strip: 1, leftScore: 6 }, { strip: 2, leftScore: 11 }))

for (const [conditions, message] of [
  [{ isCameraAllowed: false }, 'Camera and microphone needed'],
  [{ freeBytes: 150e6 }, /^Less than 200 MB/],
  [{ freeBytes: 500e6 }, 'Storage left for about 7 min'],
]) {
  test(`with ${JSON.stringify(conditions)}, the Recorder says so`, async ({ app }) => {
    await app.alterHall(conditions)
    await app.openRecorder('Strip 1')
    await expect(app.text(message)).toBeVisible()
  })
}

test('another box can be chosen before Start', async ({ app }) => {
  await app.openRecorder('Strip 1')
  await app.button('Box to record: Strip 1').click()
  await app.radio(/Strip 2/).click()
  await expect(app.testId('overlay')).toContainText('11')
})

test('recording goes on with no signal', async ({ app }) => {
  await app.openRecorder('Strip 1')
  await app.button('Start recording').click()
  await app.alterBox(1, { isSilent: true })
  await expect(app.text('No signal')).toBeVisible()
  await expect(app.button('Stop recording')).toBeEnabled()
})

test('running out of storage stops and saves', async ({ app, page }) => {
  await app.openRecorder('Strip 1')
  await app.button('Start recording').click()
  await page.waitForTimeout(2000)
  await app.alterHall({ freeBytes: 10e6 })
  await expect(app.text(/^Storage ran out/)).toBeVisible()
  await expect(app.button('Play')).toBeVisible()
})

test('a recording that a reload cuts off is recovered', async ({ app, page }) => {
  await app.openRecorder('Strip 1')
  await app.button('Start recording').click()
  await page.waitForTimeout(4000)
  await app.restart()
  await expect(app.text(/^An interrupted recording was recovered/)).toBeVisible()
  await app.button('Library').click()
  await expect(app.testId('recording-row')).toContainText('6–0')
})

test('a recording with no box is plain video', async ({ app }) => {
  await app.button('Library').click()
  await app.button('Record without a box').click()
  await app.recordBout()
  await expect(
    app.testId('overlay').or(app.button('Next touch')).or(app.chip('Points only')),
  ).toBeHidden()
})

test('each further bout, with a recurring fencer and tag, takes at most 8 taps', async ({
  app,
  page,
}) => {
  const opponents = ['Chen', 'Ortiz', 'Novak', 'Haddad', 'Zoé']
  await app.openRecorder('Strip 1')
  await app.recordBout()
  await app.addTag('pools')
  await app.button('Edit details').click()
  await app.field('Left fencer').fill('Maya')
  await app.field('Right fencer').fill(opponents[0])
  await app.button('Save').click()

  await page.evaluate(() => {
    window.tapCount = 0
    window.addEventListener('pointerdown', () => window.tapCount++, true)
  })
  for (const opponent of opponents.slice(1)) {
    await app.button('Record next bout').click()
    await app.recordBout()
    await app.button('Edit details').click()
    await app.button('Left fencer: Maya').click()
    await app.chip('pools').click()
    await app.field('Right fencer').click()
    await page.keyboard.type(opponent)
    await app.button('Save').click()
  }
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(4 * 8)

  await app.restart()
  await app.button('Library').click()
  await expect(app.testId('recording-row')).toHaveText(
    opponents.toReversed().map((opponent) => new RegExp(`Maya v ${opponent}.*pools`)),
  )
})
