const { test: base, expect } = require('@playwright/test')
const { driveApp } = require('./app')

// Paper and the toast library ask for the native animation driver, which a browser lacks.
const LIBRARY_NOISE = /useNativeDriver/

/** Every test starts on a fresh install, and fails if the app logs a problem or calls out. */
const test = base.extend({
  async app({ page, baseURL }, run) {
    const problems = []
    page.on('pageerror', (error) => problems.push(error.stack))
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type())
      if (isProblem && !LIBRARY_NOISE.test(message.text())) problems.push(message.text())
    })
    page.context().on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(`Request to ${request.url()}`)
    })

    const app = driveApp(page)
    await app.open()
    await run(app)
    expect(problems).toEqual([])
  },
})

function getOpacity(locator) {
  return locator.evaluate((element) => Number(getComputedStyle(element).opacity))
}

module.exports = { test, expect, getOpacity }
