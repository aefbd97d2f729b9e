import { formatTimer } from '../time'
import { buildTextShape } from './shapes'

const CLOCK_EMS = { width: 2.65, height: 0.92 }
const CAPTION_EMS = { width: 4.9, height: 1.2 }
const PASSIVITY_EMS = { width: 7.9, height: 1.35 }

/** Names what the box's one clock is timing. `phase` is 'period', 'break' or 'priority'. */
export function buildCaptionShapes({ phase, period, isPool }, frame, { colors, t }) {
  const text = t(phase === 'period' && isPool ? 'board.pool' : `board.${phase}`, { period })
  const color = {
    period: colors.onSurfaceVariant,
    break: colors.breakClock,
    priority: colors.onAmber,
  }[phase]
  const caption = buildTextShape('caption', text, frame, CAPTION_EMS, { color, isUppercase: true })
  if (phase !== 'priority') return [caption]

  // Amber text is unreadable on a light background, so the amber goes behind the text.
  const width = caption.fontSize * CAPTION_EMS.width
  const height = caption.fontSize * 1.1
  const badgeFrame = {
    left: frame.left + (frame.width - width) / 2,
    top: frame.top + (frame.height - height) / 2,
    width,
    height,
  }
  return [
    { type: 'rect', key: 'badge', frame: badgeFrame, radius: height / 4, fill: colors.amber },
    caption,
  ]
}

export function buildClockShape(clockMs, phase, frame, { colors }) {
  const color = {
    period: colors.onSurface,
    break: colors.breakClock,
    priority: colors.priorityClock,
  }[phase]
  return buildTextShape('clock', formatTimer(clockMs), frame, CLOCK_EMS, { color })
}

export function buildPassivityShape(caption, passivityMs, frame, { colors }) {
  const style = { color: colors.onSurfaceVariant, isUppercase: true }
  return buildTextShape(
    'passivity',
    `${caption} ${formatTimer(passivityMs)}`,
    frame,
    PASSIVITY_EMS,
    style,
  )
}
