import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { getDisplaySide } from '../../boxes'
import { isLight } from '../../recordings'
import { centred } from '../../theme'
import TouchMark from './TouchMark'

const SIZE = 12
const WIDTH_FOR_A_FULL_SIZE_MARK = 3.5

/**
 * The left fencer's touches stand above the line, and the right fencer's below. Lights keep next
 * to the line and scores further out, so a point never hides the light that earned it.
 */
const Markers = ({ stops, durationMs, swapped, width }) => {
  const touches = stops.flatMap((stop) => stop.touches)
  const roomEach = width / touches.length / WIDTH_FOR_A_FULL_SIZE_MARK
  const transform = [{ scale: Math.min(Math.max(roomEach, 0.55), 1) }]

  return touches.map((touch, index) => {
    const edge = getDisplaySide(touch.side, swapped) === 'left' ? 'top' : 'bottom'
    const place = { [edge]: isLight(touch) ? 9 : -2, left: `${(100 * touch.tMs) / durationMs}%` }
    return (
      <View key={index} testID="touch-marker" style={[styles.marker, place, { transform }]}>
        <TouchMark touch={touch} />
      </View>
    )
  })
}

const styles = StyleSheet.create({
  marker: { ...centred, position: 'absolute', width: SIZE, height: SIZE, marginLeft: -SIZE / 2 },
})

export default memo(Markers)
