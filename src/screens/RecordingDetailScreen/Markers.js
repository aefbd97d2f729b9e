import { memo } from 'react'
import { View } from 'react-native'
import { getDisplaySide } from '../../boxes'
import useMarkStyles, { getMarkStyle } from './useMarkStyles'

// Lights are next to the line and score changes further out, so a point never hides its light.
const EDGE_OFFSET_BY_KIND = { onTarget: 8, offTarget: 14 }
const SCORE_EDGE_OFFSET = 2
const MIN_SPACING = 4

/** The left fencer's touches are above the line, and the right fencer's below. */
const Markers = ({ cues, durationMs, swapped, width }) => {
  const styles = useMarkStyles()
  const lastXByLane = {}
  const markers = []

  for (const touch of cues.flatMap((cue) => cue.touches)) {
    const x = (width * touch.tMs) / durationMs
    const edge = getDisplaySide(touch.side, swapped) === 'left' ? 'top' : 'bottom'
    const edgeOffset = EDGE_OFFSET_BY_KIND[touch.kind] ?? SCORE_EDGE_OFFSET
    const lane = edge + edgeOffset
    // In a long recording, equal marks that would overlap are drawn once.
    if (x - lastXByLane[lane] < MIN_SPACING) continue
    lastXByLane[lane] = x
    const position = { position: 'absolute', left: x - 2, [edge]: edgeOffset }
    markers.push(
      <View
        key={markers.length}
        testID="touch-marker"
        style={[getMarkStyle(styles, touch), position]}
      />,
    )
  }
  return markers
}

export default memo(Markers)
