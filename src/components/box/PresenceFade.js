import { useEffect } from 'react'
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { shallowEqual, useSelector } from 'react-redux'
import { FADED_OPACITY, LOST_AFTER_MS, getOpacity } from '../../boxes'
import { selectBox } from '../../redux'
import { getTimestampMs } from '../../clock'

// The fade tells how long a box has been silent and nothing moves, so reduced motion keeps it.
const STEADY = { easing: Easing.linear, reduceMotion: ReduceMotion.Never }

function selectPresence(state, boxId) {
  const { presence, silentSince, bout } = selectBox(state, boxId)
  return { presence, silentSince, sleeping: bout?.sleeping }
}

/** Dims a sleeping box and fades a silent one. */
const PresenceFade = ({ boxId, lostOpacity = FADED_OPACITY, style, ...viewProps }) => {
  const box = useSelector((state) => selectPresence(state, boxId), shallowEqual)
  const opacity = useSharedValue(
    box.presence === 'lost' ? lostOpacity : getOpacity(0, box.sleeping),
  )

  useEffect(() => {
    const silentMs = box.presence === 'fading' ? getTimestampMs() - box.silentSince : 0
    opacity.set(box.presence === 'lost' ? lostOpacity : getOpacity(silentMs, box.sleeping))
    if (box.presence !== 'fading') return
    const duration = Math.max(LOST_AFTER_MS - silentMs, 0)
    opacity.set(withTiming(FADED_OPACITY, { ...STEADY, duration }))
  }, [opacity, box, lostOpacity])

  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return <Animated.View style={[style, fade]} {...viewProps} />
}

export default PresenceFade
