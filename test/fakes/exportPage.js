// The web view that hosts the export page. A test plays the page through `phone.exportPage`.
// As on a phone, every call is asynchronous and only JSON crosses.
import { useEffect } from 'react'
import { phone } from './phone'

function cloneAsJson(value) {
  return JSON.parse(JSON.stringify({ value })).value
}

function createBridge({ dom, ...actions }) {
  const entries = Object.entries(actions).map(([name, action]) => [
    name,
    async (...args) => cloneAsJson(await action(...cloneAsJson(args))),
  ])
  return { ...Object.fromEntries(entries), killProcess: dom.onContentProcessDidTerminate }
}

export default function FakeExportPage(props) {
  useEffect(() => {
    phone.exportPage = createBridge(props)
  }, [props])
  return null
}
