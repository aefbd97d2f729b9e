import { useCallback } from 'react'
import { useFocusEffect } from '@react-navigation/native'
import useServices from './useServices'

/** Keeps a box, or a stable list of boxes, live in the store while this screen shows. */
export default function useLiveBoxes(boxIds) {
  const { feed } = useServices()
  useFocusEffect(useCallback(() => feed.subscribeToViews([boxIds].flat()), [feed, boxIds]))
}
