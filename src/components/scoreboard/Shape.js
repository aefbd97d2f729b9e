import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import isEqual from 'fast-deep-equal'
import Animated from 'react-native-reanimated'
import { Path, Rect, Svg } from 'react-native-svg'
import { ICON_GRID_SIZE } from '../../scoreboard'
import { centred, typefaces } from '../../theme'

const OUTLINE_FADE_MS = 150

function getAccessibilityProps(label) {
  return label && { accessible: true, role: 'img', 'aria-label': label }
}

const RectShape = ({ shape: { frame, radius, fill, stroke, strokeWidth, label } }) => {
  const { width, height } = frame
  if (!stroke)
    return <View style={[styles.frame, frame, { borderRadius: radius, backgroundColor: fill }]} />
  return (
    <View style={[styles.frame, frame]} {...getAccessibilityProps(label)}>
      <Svg width={width} height={height}>
        <Rect
          x={strokeWidth / 2}
          y={strokeWidth / 2}
          width={width - strokeWidth}
          height={height - strokeWidth}
          rx={radius}
          fill={fill}
          stroke={stroke}
          strokeWidth={strokeWidth}
        />
      </Svg>
    </View>
  )
}

const OutlineShape = ({ shape: { key, frame, radius, stroke, strokeWidth, isShown } }) => {
  const outline = {
    borderColor: stroke,
    borderWidth: strokeWidth,
    borderRadius: radius,
    opacity: isShown ? 1 : 0,
    // Reanimated runs this transition off the JavaScript thread.
    transitionProperty: 'opacity',
    transitionDuration: isShown ? 0 : OUTLINE_FADE_MS,
  }
  return <Animated.View testID={key} style={[styles.frame, frame, outline]} />
}

const IconShape = ({ shape: { frame, paths, label } }) => {
  const size = Math.min(frame.width, frame.height)
  return (
    <View style={[styles.frame, frame]} {...getAccessibilityProps(label)}>
      <Svg width={size} height={size} viewBox={`0 0 ${ICON_GRID_SIZE} ${ICON_GRID_SIZE}`}>
        {paths.map((path, index) => (
          <Path key={index} fillRule="evenodd" {...path} />
        ))}
      </Svg>
    </View>
  )
}

const TextShape = ({ shape: { frame, text, fontSize, color, align, isUppercase } }) => (
  <Text
    allowFontScaling={false}
    numberOfLines={1}
    style={[
      styles.text,
      styles[align],
      isUppercase && styles.uppercase,
      { ...frame, fontSize, lineHeight: frame.height, color },
    ]}
  >
    {text}
  </Text>
)

const COMPONENT_BY_TYPE = {
  rect: RectShape,
  outline: OutlineShape,
  icon: IconShape,
  text: TextShape,
}

/** Draws one Shape of `src/scoreboard` with native views. */
const Shape = ({ shape }) => {
  const Component = COMPONENT_BY_TYPE[shape.type]
  return <Component shape={shape} />
}

const styles = StyleSheet.create({
  frame: { ...centred, position: 'absolute' },
  text: { ...typefaces.digits, position: 'absolute', includeFontPadding: false },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  uppercase: { textTransform: 'uppercase' },
})

const MemoizedShape = memo(Shape, isEqual)

export default function renderShape(shape) {
  return <MemoizedShape key={shape.key} shape={shape} />
}
