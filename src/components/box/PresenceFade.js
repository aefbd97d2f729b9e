import { useEffect } from 'react'
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { shallowEqual } from 'react-redux'
import { FADED_OPACITY, getOpacity, LOST_AFTER_MS } from '../../boxes'
import { getTimestampMs } from '../../clock'
import { useBox } from '../../hooks'

// The fade shows how long a box has been silent and nothing moves, so reduced motion keeps it.
const LINEAR_TIMING = { easing: Easing.linear, reduceMotion: ReduceMotion.Never }

function selectPresence({ presence, silentSinceMs, bout }) {
  return { presence, silentSinceMs, sleeping: bout?.sleeping }
}

function getSilenceMs({ presence, silentSinceMs }) {
  return presence === 'fading' ? getTimestampMs() - silentSinceMs : 0
}

function getCurrentOpacity(box) {
  return box.presence === 'lost' ? 1 : getOpacity(getSilenceMs(box), box.sleeping)
}

/** Dims a sleeping box and fades a silent one. A lost box is opaque, so that "Lost" is readable. */
const PresenceFade = ({ boxId, style, ...viewProps }) => {
  const box = useBox(boxId, selectPresence, shallowEqual)
  const opacity = useSharedValue(getCurrentOpacity(box))

  useEffect(() => {
    opacity.set(getCurrentOpacity(box))
    if (box.presence !== 'fading') return
    const duration = Math.max(LOST_AFTER_MS - getSilenceMs(box), 0)
    opacity.set(withTiming(FADED_OPACITY, { ...LINEAR_TIMING, duration }))
  }, [opacity, box])

  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return <Animated.View style={[style, fadeStyle]} {...viewProps} />
}

export default PresenceFade
