import { useCallback } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useStore } from 'react-redux'
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector'
import { selectBoxView } from '../redux'
import useServices from './useServices'

/**
 * Returns `select(view)` for a box, and keeps it current while this screen is focused.
 * A covered screen is not subscribed, so it costs nothing.
 */
export default function useBox(boxId, select, isEqual) {
  const store = useStore()
  const { feed } = useServices()
  const isFocused = useIsFocused()

  const subscribe = useCallback(
    (onChange) => {
      const cleanups = isFocused ? [store.subscribe(onChange), feed.subscribe(boxId)] : []
      return () => cleanups.forEach((cleanup) => cleanup())
    },
    [store, feed, boxId, isFocused],
  )
  const getView = useCallback(() => selectBoxView(store.getState(), boxId), [store, boxId])
  return useSyncExternalStoreWithSelector(subscribe, getView, getView, select, isEqual)
}
