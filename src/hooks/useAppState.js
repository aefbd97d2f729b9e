import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

/** Calls back whenever the app becomes 'active' or goes to the 'background'. */
export default function useAppState(wanted, callback) {
  const onChange = useEffectEvent((appState) => appState === wanted && callback())
  useEffect(() => {
    const subscription = AppState.addEventListener('change', onChange)
    return () => subscription.remove()
  }, [])
}
