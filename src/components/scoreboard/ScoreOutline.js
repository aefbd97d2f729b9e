import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import Animated from 'react-native-reanimated'

const FADE_MS = 150

const ScoreOutline = ({ frame, side, isShown }) => {
  const { colors } = useTheme()
  const size = Math.min(frame.width, frame.height)
  const outline = {
    borderColor: colors.fencer[side],
    borderWidth: Math.max(size * 0.028, 1.5),
    borderRadius: size * 0.11,
    opacity: isShown ? 1 : 0,
    // Reanimated runs this transition off the JavaScript thread.
    transitionProperty: 'opacity',
    transitionDuration: isShown ? 0 : FADE_MS,
  }
  return <Animated.View testID={`outline-${side}`} style={[styles.outline, frame, outline]} />
}

const styles = StyleSheet.create({ outline: { position: 'absolute' } })

export default memo(ScoreOutline)
