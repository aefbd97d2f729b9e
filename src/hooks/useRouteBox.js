import { useEffect } from 'react'
import { useNavigation, useRoute } from '@react-navigation/native'
import useLiveBoxes from './useLiveBoxes'
import useServices from './useServices'

/** The ID of the box that this screen is about. The screen follows the box to a new ID. */
export default function useRouteBox() {
  const { feed } = useServices()
  const navigation = useNavigation()
  const { boxId } = useRoute().params

  useLiveBoxes(boxId)
  useEffect(
    () => feed.onMove(({ from, to }) => from === boxId && navigation.setParams({ boxId: to })),
    [feed, navigation, boxId],
  )
  return boxId
}
