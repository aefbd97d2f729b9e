'use dom'

// On a phone, Expo runs this component in a web view, whose WebCodecs reach the video hardware.
// Its props are async functions, and only JSON crosses to them.
import { useEffect, useEffectEvent } from 'react'
import { renderVideo, UnsupportedCodecError } from './renderVideo'

async function runExport({ loadJob, reportSuccess, reportFailure, ...bridge }) {
  try {
    await renderVideo(await loadJob(), bridge)
    await reportSuccess()
  } catch (error) {
    await reportFailure(
      error instanceof UnsupportedCodecError ? 'unsupported' : 'unknown',
      `${error.message}\n${error.stack}`,
    )
  }
}

const ExportPage = (props) => {
  const startExport = useEffectEvent(() => runExport(props))
  useEffect(() => void startExport(), [])
  return null
}

export default ExportPage
