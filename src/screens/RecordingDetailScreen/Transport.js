import { useEffect, useState } from 'react'
import { Text, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { TouchableRipple, useTheme } from 'react-native-paper'
import { Icon, IconAction } from '../../components'
import { findNextCue, findPreviousCue } from '../../recordings'
import { centred, circle, RADIUS, row, themedStyles, TOUCH_TARGET, typefaces } from '../../theme'
import { usePlayback } from './useReview'

const HOLD_DELAY_MS = 350
const FRAME_REPEAT_INTERVAL_MS = 120

const CaptionedButton = ({ icon, caption, label, ...pressProps }) => {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      style={[styles.button, pressProps.disabled && styles.disabled]}
      {...pressProps}
    >
      <>
        <Icon name={icon} size={28} color={colors.onSurface} />
        <Text maxFontSizeMultiplier={1.2} style={styles.caption}>
          {caption}
        </Text>
      </>
    </TouchableRipple>
  )
}

const CueButton = ({ review, findCue, icon, label }) => {
  const { t } = useTranslation()
  const { playback, cues, recording } = review
  const isDisabled = usePlayback(review, (state) => findCue(cues, state) === null)

  function goToCue() {
    const cue = findCue(cues, playback.getState())
    if (cue) playback.goToCue(cue)
  }

  return (
    recording.boxId && (
      <CaptionedButton
        icon={icon}
        caption={t('player.touch')}
        label={label}
        disabled={isDisabled}
        onPress={goToCue}
      />
    )
  )
}

/** Holding it repeats the step, in scrubbing mode so that no seek cancels the one before. */
const FrameButton = ({ review: { playback }, frameCount, icon, label }) => {
  const { t } = useTranslation()
  const [isHeld, setIsHeld] = useState(false)

  useEffect(() => {
    if (!isHeld) return
    playback.stepFrames(frameCount)
    playback.startScrubbing()
    const timer = setInterval(() => playback.stepFrames(frameCount), FRAME_REPEAT_INTERVAL_MS)
    return () => {
      clearInterval(timer)
      playback.endScrubbing()
    }
  }, [playback, frameCount, isHeld])

  return (
    <CaptionedButton
      icon={icon}
      caption={t('player.frame')}
      label={label}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => playback.stepFrames(frameCount)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  )
}

const PlayButton = ({ review }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const isPlaying = usePlayback(review, (state) => state.isPlaying)
  const { playVideo, pauseVideo } = review.playback
  return (
    <IconAction
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'player.pause' : 'player.play')}
      size={32}
      color={colors.onPrimary}
      style={styles.play}
      onPress={isPlaying ? pauseVideo : playVideo}
    />
  )
}

const Transport = ({ review, isVertical }) => {
  const { t } = useTranslation()
  const styles = useStyles()

  const previous = (
    <CueButton
      review={review}
      findCue={findPreviousCue}
      icon="skip-previous"
      label={t('player.previous')}
    />
  )
  const next = (
    <CueButton review={review} findCue={findNextCue} icon="skip-next" label={t('player.next')} />
  )
  const back = (
    <FrameButton
      review={review}
      frameCount={-1}
      icon="chevron-left"
      label={t('player.frameBack')}
    />
  )
  const forward = (
    <FrameButton
      review={review}
      frameCount={1}
      icon="chevron-right"
      label={t('player.frameForward')}
    />
  )

  return isVertical ? (
    <View style={styles.vertical}>
      <View style={styles.buttons}>
        {previous}
        {next}
      </View>
      <PlayButton review={review} />
      <View style={styles.buttons}>
        {back}
        {forward}
      </View>
    </View>
  ) : (
    <View style={styles.buttons}>
      {previous}
      {back}
      <PlayButton review={review} />
      {forward}
      {next}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  vertical: { gap: 6 },
  buttons: { ...row, justifyContent: 'space-evenly', paddingTop: 2 },
  button: { ...centred, minWidth: 56, minHeight: TOUCH_TARGET, borderRadius: RADIUS },
  disabled: { opacity: 0.32 },
  caption: { ...typefaces.medium, fontSize: 12, color: colors.onSurfaceVariant },
  play: { ...circle(52), alignSelf: 'center', backgroundColor: colors.primary },
}))

export default Transport
