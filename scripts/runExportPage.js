// Runs a release's export page from file://, as a phone's web view does, behind Expo's own bridge protocol.
const fs = require('node:fs')
const { pathToFileURL } = require('node:url')
const { chromium } = require('@playwright/test')
const { getLaunchOptions } = require('./browser')

const SOURCE_BYTES = fs.readFileSync(require.resolve('../e2e/fixtures/h264-aac.mov'))
const JOB = {
  plan: { clips: [{ startMs: 1000, endMs: 2000 }], earlyScores: [] },
  rows: [[0, 0, '{"weapon":"foil","period":1,"leftScore":3,"rightScore":2,"clockMs":95000}']],
  recording: { nudgeMs: 0, swapped: false, leftName: 'Maya', rightName: null },
  language: 'fr',
  sourceSize: SOURCE_BYTES.length,
}

/** Runs in the page. */
function installBridge(actionNames) {
  window.ReactNativeWebView = {
    injectedObjectJson: () =>
      JSON.stringify({ EXPO_DOM_HOST_OS: 'ios', initialProps: { names: actionNames, props: {} } }),
    async postMessage(json) {
      const { type, data } = JSON.parse(json)
      if (type !== '$$native_action') return
      const result = await window.runNativeAction(data.actionId, data.args)
      const detail = { type: '$$native_action_result', data: { ...data, result } }
      window.dispatchEvent(new CustomEvent('$$dom_event', { detail }))
    },
  }
}

/** Resolves to the page's `outcome`, its `outputByteCount` and the `requestedUrls`. */
async function runExportPage(htmlPath) {
  const browser = await chromium.launch(getLaunchOptions())
  try {
    const page = await browser.newPage()
    const result = { outcome: null, outputByteCount: 0, requestedUrls: [] }
    const actions = {
      loadJob: () => JOB,
      readSource: (position, length) =>
        SOURCE_BYTES.toString('base64', position, position + length),
      writeOutput: (position, base64) =>
        (result.outputByteCount += Buffer.byteLength(base64, 'base64')),
      reportProgress: () => {},
    }
    const outcome = new Promise((resolve) => {
      actions.reportSuccess = () => resolve('success')
      actions.reportFailure = (errorCode, message) => resolve(message)
      page.on('pageerror', (error) => resolve(error.stack))
    })
    page.on('request', (request) => result.requestedUrls.push(request.url()))
    await page.exposeFunction('runNativeAction', (name, args) => actions[name](...args))
    await page.addInitScript(installBridge, Object.keys(actions))
    await page.goto(pathToFileURL(htmlPath).href)
    result.outcome = await outcome
    return result
  } finally {
    await browser.close()
  }
}

module.exports = { runExportPage }
