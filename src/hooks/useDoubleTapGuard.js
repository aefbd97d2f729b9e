import { useCallback, useRef } from 'react'
import { getTimestampMs } from '../clock'

const DOUBLE_TAP_MS = 400

/**
 * Returns `runUnlessDoubleTap(action)`. Use it where a removal moves the next item under the
 * finger, so that the second tap of a double tap does not remove that one too.
 */
export default function useDoubleTapGuard() {
  const lastRunMs = useRef(-Infinity)
  return useCallback((action) => {
    if (getTimestampMs() - lastRunMs.current < DOUBLE_TAP_MS) return
    lastRunMs.current = getTimestampMs()
    action()
  }, [])
}
