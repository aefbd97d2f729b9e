import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Text } from 'react-native-paper'
import { circle, row, themedStyles, TOUCH_TARGET, typefaces } from '../../theme'
import { formatDuration, SECOND } from '../../time'
import Markers from './Markers'
import { usePlayback } from './useReview'

const THUMB = 14
const SCREEN_READER_STEPS = { increment: 5 * SECOND, decrement: -5 * SECOND }
const SCREEN_READER_ACTIONS = Object.keys(SCREEN_READER_STEPS).map((name) => ({ name }))

const Playhead = ({ review, width }) => {
  const styles = useStyles()
  const { durationMs } = review.recording
  const x = usePlayback(review, ({ positionMs }) => Math.round((width * positionMs) / durationMs))
  return (
    <View style={styles.line}>
      <View style={[styles.played, { width: x }]} />
      <View style={styles.thumb} />
    </View>
  )
}

/** The scrubbing line with its markers. The times stand under it, or beside it if `isInline`. */
const TimelineStrip = ({ review, isInline }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { playback, stops } = review
  const { durationMs, swapped } = review.recording
  const [width, setWidth] = useState(1)
  const seconds = usePlayback(review, ({ positionMs }) => Math.floor(positionMs / SECOND))
  const position = formatDuration(seconds * SECOND)

  const scrub = useMemo(() => {
    const seekTo = ({ x }) => playback.seek((durationMs * x) / width)
    return Gesture.Pan().runOnJS(true).minDistance(0).onBegin(seekTo).onUpdate(seekTo)
  }, [playback, durationMs, width])

  function step({ nativeEvent }) {
    playback.seek(playback.getState().positionMs + SCREEN_READER_STEPS[nativeEvent.actionName])
  }

  return (
    <View style={isInline && styles.inline}>
      <GestureDetector gesture={scrub}>
        <View
          accessible
          role="slider"
          aria-label={t('player.position')}
          aria-valuemin={0}
          aria-valuemax={Math.ceil(durationMs / SECOND)}
          aria-valuenow={seconds}
          aria-valuetext={position}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={step}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.track}
        >
          <Markers stops={stops} durationMs={durationMs} swapped={swapped} width={width} />
          <Playhead review={review} width={width} />
        </View>
      </GestureDetector>
      <View style={styles.times}>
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
  thumb: { ...circle(THUMB), marginLeft: -THUMB / 2, backgroundColor: colors.primary },
  times: { ...row, justifyContent: 'space-between' },
  time: { ...typefaces.digits, ...typefaces.medium, fontSize: 14, color: colors.onSurfaceVariant },
}))

export default TimelineStrip
