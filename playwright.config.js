const { defineConfig } = require('@playwright/test')
const { getLaunchOptions } = require('./scripts/browser')

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serve.js',
  fullyParallel: true,
  forbidOnly: true,
  // Several tests film in real time, and a starved browser drops frames.
  workers: '50%',
  timeout: 120_000,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
})
