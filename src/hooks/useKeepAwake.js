import { useCallback } from 'react'
import { useFocusEffect, useRoute } from '@react-navigation/native'
import { useSelector } from 'react-redux'
import { selectSettings } from '../redux'
import useServices from './useServices'

/** Holds the display on while this screen shows, if the setting allows. */
export default function useKeepAwake() {
  const { screen } = useServices()
  const { key } = useRoute()
  const isAllowed = useSelector((state) => selectSettings(state).keepAwake)

  useFocusEffect(
    useCallback(() => (isAllowed ? screen.keepAwake(key) : undefined), [screen, key, isAllowed]),
  )
}
