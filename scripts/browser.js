const fs = require('node:fs')
const http = require('node:http')
const path = require('node:path')
const { chromium } = require('@playwright/test')
const serveHandler = require('serve-handler')

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => fs.existsSync(candidate))
  const found = process.env.CHROMIUM ?? onPath
  if (!found)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM to its path.')
  return found
}

function getLaunchOptions(extraArgs = []) {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic', ...extraArgs] }
}

/** Serves the export of the dev entry on a free loopback port. */
async function serveExport(exportDirectory = path.join(__dirname, '../dev/dist')) {
  const options = { public: exportDirectory }
  const server = http.createServer((request, response) => serveHandler(request, response, options))
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve))
  return { baseURL: `http://127.0.0.1:${server.address().port}`, close: () => server.close() }
}

/** Runs `task(newPage)` with the export served and Chromium open, and closes both. */
async function withBrowser(task, { extraArgs, exportDirectory } = {}) {
  const { baseURL, close } = await serveExport(exportDirectory)
  const browser = await chromium.launch(getLaunchOptions(extraArgs))
  try {
    return await task(async (options) =>
      (await browser.newContext({ baseURL, ...options })).newPage(),
    )
  } finally {
    await browser.close()
    close()
  }
}

module.exports = { getLaunchOptions, serveExport, withBrowser }
