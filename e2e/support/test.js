const { test: base, expect } = require('@playwright/test')
const { driveApp } = require('./app')

// Paper and the toast library ask for the native animation driver, which a browser lacks.
const LIBRARY_NOISE = /useNativeDriver/

/** Every test starts on a fresh install, and fails if the app logs a problem or calls out. */
const test = base.extend({
  /** A pattern for the errors that a test provokes on purpose. */
  expectedError: null,

  async app({ page, baseURL, expectedError }, run) {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.stack))
    page.on('console', (message) => {
      const isError = ['error', 'warning'].includes(message.type())
      const isExpected = LIBRARY_NOISE.test(message.text()) || expectedError?.test(message.text())
      if (isError && !isExpected) errors.push(message.text())
    })
    page.context().on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) errors.push(`Request to ${request.url()}`)
    })

    const app = driveApp(page)
    await app.open()
    await run(app)
    expect(errors).toEqual([])
  },
})

function getOpacity(locator) {
  return locator.evaluate((element) => Number(getComputedStyle(element).opacity))
}

module.exports = { test, expect, getOpacity }
