import { memo } from 'react'
import { useTheme } from 'react-native-paper'
import { Path, Svg } from 'react-native-svg'
import Part from './Part'

// Drawn on a 24 × 24 grid. A red card has a clipped corner, so colour is not its only sign.
const CARD_SHAPES = {
  yellow: 'M6 2h12a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2z',
  red: 'M6 2h9l5 5v13a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2z',
}
const LETTER_P = 'M9.5 18V7.5h3a3 3 0 0 1 0 6h-3'
const WIRING_SHAPES = {
  short: 'M14.5 1.5 4.5 14h6l-1 8.5 10-12.5h-6z',
  fault: 'M12 2l11 19H1zm-1.2 7v6.5h2.4V9zm0 8v2.2h2.4V17z',
}
const TRIANGLES = { left: 'M21 3v18L4 12z', right: 'M3 3v18l17-9z' }
const PRIORITY_BARS = { left: 'M1 3h3v18H1z', right: 'M20 3h3v18h-3z' }

const Mark = ({ frame, children, ...meaning }) => {
  const size = Math.min(frame.width, frame.height)
  return (
    <Part frame={frame} {...meaning}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {children}
      </Svg>
    </Part>
  )
}

export const Card = memo(function Card({ frame, side, colour, isPCard }) {
  const { colors } = useTheme()
  return (
    <Mark frame={frame} side={side} meaning={isPCard ? `${colour}P` : colour}>
      <Path
        d={CARD_SHAPES[colour]}
        fill={colors.card[colour]}
        stroke={colors.cardEdge}
        strokeWidth={0.6}
      />
      {isPCard && <Path d={LETTER_P} fill="none" stroke={colors.onCard} strokeWidth={2.2} />}
    </Mark>
  )
})

/** `kind` is 'short' or 'fault'. */
export const WiringIcon = memo(function WiringIcon({ frame, side, kind }) {
  const { colors } = useTheme()
  return (
    <Mark frame={frame} side={side} meaning={kind}>
      <Path d={WIRING_SHAPES[kind]} fill={colors.warning} fillRule="evenodd" />
    </Mark>
  )
})

/** `meaning` is 'scoredLast', null, or 'priority', which adds a bar at the tip. */
export const Triangle = memo(function Triangle({ frame, side, pointsTo, meaning }) {
  const { colors } = useTheme()
  const fills = { priority: colors.warning, scoredLast: colors.onSurface }
  const shape = TRIANGLES[pointsTo] + (meaning === 'priority' ? PRIORITY_BARS[pointsTo] : '')
  return (
    <Mark frame={frame} side={side} meaning={meaning}>
      <Path d={shape} fill={fills[meaning] ?? colors.surfaceVariant} />
    </Mark>
  )
})
