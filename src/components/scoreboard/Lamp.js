import { memo } from 'react'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { Rect, Svg } from 'react-native-svg'
import Part from './Part'

/** The dark ground of all the lamps, which makes a white light plain on a light screen. */
export const Housing = memo(function Housing({ frame }) {
  const { colors } = useTheme()
  const borderRadius = Math.min(frame.height * 0.2, 22)
  return <View style={[frame, { borderRadius, backgroundColor: colors.housing }]} />
})

/** `light` is 'onTarget', 'offTarget' or null. Unlit, a coloured lamp keeps a rim of its colour. */
const Lamp = ({ frame, side, light, isWhite }) => {
  const { colors } = useTheme()
  const { width, height } = frame
  const rim = Math.min(height / 10, 2)
  const fills = { onTarget: colors.lamp[side], offTarget: colors.whiteLamp }
  const unlitEdge = isWhite ? colors.wellEdge : colors.lampEdge[side]

  return (
    <Part frame={frame} side={side} meaning={light}>
      <Svg width={width} height={height}>
        <Rect
          x={rim / 2}
          y={rim / 2}
          width={width - rim}
          height={height - rim}
          rx={Math.min(height * 0.28, width * 0.12, 15)}
          fill={fills[light] ?? colors.well}
          stroke={fills[light] ?? unlitEdge}
          strokeWidth={rim}
        />
      </Svg>
    </Part>
  )
}

export default memo(Lamp)
