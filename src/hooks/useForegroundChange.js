import { useEffect, useEffectEvent } from 'react'
import useServices from './useServices'

/** Calls `listener(isInForeground)` whenever the app enters or leaves the foreground. */
export default function useForegroundChange(listener) {
  const { lifeCycle } = useServices()
  const handleChange = useEffectEvent(listener)
  useEffect(() => lifeCycle.onForegroundChange(handleChange), [lifeCycle])
}
