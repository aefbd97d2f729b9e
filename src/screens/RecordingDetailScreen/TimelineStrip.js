import { memo, useMemo, useState } from 'react'
import { Text, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { circle, row, themedStyles, TOUCH_TARGET, typefaces } from '../../theme'
import { formatDuration, SECOND } from '../../time'
import Markers from './Markers'
import { usePlayback } from './useReview'

const THUMB_SIZE = 14
const SCREEN_READER_STEPS = { increment: 5 * SECOND, decrement: -5 * SECOND }
const SCREEN_READER_ACTIONS = Object.keys(SCREEN_READER_STEPS).map((name) => ({ name }))

const Playhead = ({ review, width }) => {
  const styles = useStyles()
  const { durationMs } = review.recording
  const x = usePlayback(review, ({ positionMs }) =>
    Math.round(width * Math.min(positionMs / durationMs, 1)),
  )
  return (
    <View style={styles.line}>
      <View style={[styles.played, { width: x }]} />
      <View style={styles.thumb} />
    </View>
  )
}

const PeriodMarks = memo(function PeriodMarks({ sections, durationMs }) {
  const styles = useStyles()
  return sections.slice(1).map(({ tMs, period }, index) => (
    <View
      key={index}
      testID="period-mark"
      style={[styles.periodMark, { left: `${(100 * tMs) / durationMs}%` }]}
    >
      <Text allowFontScaling={false} style={styles.periodNumber}>
        {period}
      </Text>
    </View>
  ))
})

/** The scrubbing line with its markers. The times are under it, or beside it if `isInline`. */
const TimelineStrip = ({ review, isInline, style }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { playback, cues, timeline } = review
  const { durationMs, swapped } = review.recording
  const [width, setWidth] = useState(0)
  const seconds = usePlayback(review, ({ positionMs }) => Math.floor(positionMs / SECOND))
  const position = formatDuration(seconds * SECOND)

  const scrubGesture = useMemo(() => {
    const seekToTouch = ({ x }) => playback.seekTo((durationMs * x) / Math.max(width, 1))
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin((event) => {
        playback.startScrubbing()
        seekToTouch(event)
      })
      .onUpdate(seekToTouch)
      .onFinalize(playback.endScrubbing)
  }, [playback, durationMs, width])

  function handleAccessibilityAction({ nativeEvent }) {
    playback.seekTo(playback.getState().positionMs + SCREEN_READER_STEPS[nativeEvent.actionName])
  }

  return (
    <View style={[isInline && styles.inline, style]}>
      <GestureDetector gesture={scrubGesture}>
        <View
          accessible
          role="slider"
          aria-label={t('player.position')}
          aria-valuemin={0}
          aria-valuemax={Math.ceil(durationMs / SECOND)}
          aria-valuenow={seconds}
          aria-valuetext={position}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.track}
        >
          {width > 0 && (
            <Markers cues={cues} durationMs={durationMs} swapped={swapped} width={width} />
          )}
          <Playhead review={review} width={width} />
          {timeline && <PeriodMarks sections={timeline.sections} durationMs={durationMs} />}
        </View>
      </GestureDetector>
      <View style={[styles.times, !isInline && styles.timesBelow]}>
        <Text maxFontSizeMultiplier={1.3} style={styles.time}>
          {isInline ? `${position} / ` : position}
        </Text>
        <Text maxFontSizeMultiplier={1.3} style={styles.time}>
          {formatDuration(durationMs)}
        </Text>
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  inline: { ...row, flex: 1, gap: 16, paddingHorizontal: 12 },
  track: { flexGrow: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  line: {
    ...row,
    position: 'absolute',
    width: '100%',
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.outlineVariant,
  },
  played: { height: 4, borderRadius: 2, backgroundColor: colors.primary },
  thumb: { ...circle(THUMB_SIZE), marginLeft: -THUMB_SIZE / 2, backgroundColor: colors.primary },
  periodMark: {
    position: 'absolute',
    width: 1,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.outline,
  },
  periodNumber: {
    ...typefaces.digits,
    ...circle(14),
    overflow: 'hidden',
    fontSize: 10,
    lineHeight: 13,
    textAlign: 'center',
    color: colors.background,
    backgroundColor: colors.onSurfaceVariant,
  },
  times: { ...row, justifyContent: 'space-between', pointerEvents: 'none' },
  timesBelow: { marginTop: -2, marginBottom: -4 },
  time: { ...typefaces.digits, ...typefaces.medium, fontSize: 13, color: colors.onSurfaceVariant },
}))

export default TimelineStrip
