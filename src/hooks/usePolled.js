import { useEffect, useState } from 'react'
import { SECOND } from '../time'

/** The result of a stable `read`, renewed at intervals: for what the store does not hold. */
export default function usePolled(read, intervalMs = SECOND) {
  const [value, setValue] = useState(read)
  useEffect(() => {
    const timer = setInterval(() => setValue(read()), intervalMs)
    return () => clearInterval(timer)
  }, [read, intervalMs])
  return value
}
