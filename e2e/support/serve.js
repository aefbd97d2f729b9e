const { serveExport } = require('../../scripts/browser')

module.exports = async function serve() {
  const { baseURL, close } = await serveExport()
  process.env.PLAYWRIGHT_TEST_BASE_URL = baseURL
  return close
}
