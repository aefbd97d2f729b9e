const { test, expect } = require('./support/test')

const SAMPLE = { script: [[0, {}]], durationMs: 5000 }

test('a title is found after a restart, whatever its case and accents', async ({ app, page }) => {
  await app.openSample({ ...SAMPLE, tags: ['Épée'] })
  await app.choose('Edit details')
  await app.field('Title').fill('  Zoé / final ')
  await app.button('Save').click()
  await app.restart()
  await app.button('Library').click()
  await page.getByRole('searchbox').fill(' ZOE epee')
  await expect(app.testId('recording-row')).toContainText('Zoé / final')
})

test('a search with no match offers to show all', async ({ app, page }) => {
  await app.addSamples([{}])
  await app.button('Library').click()
  await page.getByRole('searchbox').fill('%')
  await app.button('Show all').click()
  await expect(app.testId('recording-row')).toHaveCount(1)
})

test('a new search starts at the top', async ({ app, page }) => {
  await app.addSamples(
    Array.from({ length: 80 }, (_, index) => ({
      title: `Bout ${index}`,
      tags: [index % 2 ? 'odd' : 'even'],
    })),
  )
  await app.button('Library').click()
  await app.text('Bout 1').hover()
  await page.mouse.wheel(0, 2000)
  await expect(app.text('Bout 1')).not.toBeInViewport()
  await page.getByRole('searchbox').fill('odd')
  await expect(app.text('Bout 1')).toBeInViewport()
})

test('an empty tag is refused with a message', async ({ app }) => {
  await app.openSample(SAMPLE)
  await app.addTag(' \u200b ')
  await expect(app.text('Enter 1 to 24 characters')).toBeVisible()
})

test('a removed tag is still suggested', async ({ app }) => {
  await app.openSample({ ...SAMPLE, tags: ['Épée'] })
  await app.button('Remove tag Épée').click()
  await app.button('Add tag').click()
  await app.field('Tag name').fill('epe')
  await app.button('Épée').click()
  await expect(app.button('Remove tag Épée')).toBeVisible()
})

test('Undo restores a removed tag', async ({ app }) => {
  await app.openSample({ ...SAMPLE, tags: ['Épée'] })
  await app.button('Remove tag Épée').click()
  await app.button('Undo').click()
  await expect(app.button('Remove tag Épée')).toBeVisible()
})

test('Manage tags keeps its position and its Done button through a deletion', async ({ app }) => {
  await app.addSamples([{ tags: Array.from({ length: 30 }, (_, index) => `tag ${10 + index}`) }])
  await app.button('Library').click()
  await app.choose('Manage tags')
  await app.button('Delete tag tag 30').click()
  await app.button('Delete').click()
  await expect(app.button('Delete tag tag 30')).toBeHidden()
  await expect(app.button('Delete tag tag 29')).toBeInViewport()
  await expect(app.button('Done')).toBeInViewport({ ratio: 1 })
})

test('a recording whose file is missing can be deleted', async ({ app, page }) => {
  await app.addSamples([{}])
  await page.evaluate(() => {
    const { files } = window.hall.core.services
    return Promise.all(files.list().map(files.remove))
  })
  await app.button('Library').click()
  await app.testId('recording-row').click()
  await expect(app.text('The video file is missing')).toBeVisible()
  await app.button('Delete recording').click()
  await app.button('Delete').click()
  await expect(app.text(/^No recordings yet/)).toBeVisible()
})
