import { useEffect } from 'react'
import { useNavigation, useRoute } from '@react-navigation/native'
import useServices from './useServices'

/** Returns the `boxId` of this screen's route, which follows the box when its ID changes. */
export default function useRouteBoxId() {
  const { feed } = useServices()
  const navigation = useNavigation()
  const { boxId } = useRoute().params

  useEffect(
    () =>
      feed.subscribe(boxId, { onIdChange: (nextId) => navigation.setParams({ boxId: nextId }) }),
    [feed, navigation, boxId],
  )
  return boxId
}
