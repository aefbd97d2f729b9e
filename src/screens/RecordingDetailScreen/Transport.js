import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { IconAction } from '../../components'
import { nextJump, previousJump } from '../../recordings'
import { circle, row, themedStyles } from '../../theme'
import { usePlayback } from './useReview'

const JumpButton = ({ review, findJump, ...looks }) => {
  const { playback, stops, recording } = review
  const hasNowhereToGo = usePlayback(review, (state) => findJump(stops, state) === null)

  function jump() {
    const positionMs = findJump(stops, playback.getState())
    if (positionMs !== null) playback.seek(positionMs)
  }

  return (
    recording.boxId && <IconAction {...looks} size={32} disabled={hasNowhereToGo} onPress={jump} />
  )
}

const PlayButton = ({ review }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const action = usePlayback(review, ({ isPlaying }) => (isPlaying ? 'pause' : 'play'))
  return (
    <IconAction
      icon={action}
      label={t(`player.${action}`)}
      size={34}
      color={colors.onPrimary}
      style={styles.play}
      onPress={review.playback[action]}
    />
  )
}

const Transport = ({ review, isUpright }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { stepFrames } = review.playback

  const previous = (
    <JumpButton
      review={review}
      findJump={previousJump}
      icon="skip-previous"
      label={t('player.previous')}
    />
  )
  const next = (
    <JumpButton review={review} findJump={nextJump} icon="skip-next" label={t('player.next')} />
  )
  const back = (
    <IconAction icon="step-backward" label={t('player.frameBack')} onPress={() => stepFrames(-1)} />
  )
  const forward = (
    <IconAction
      icon="step-forward"
      label={t('player.frameForward')}
      onPress={() => stepFrames(1)}
    />
  )

  return isUpright ? (
    <View style={styles.upright}>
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
  upright: { gap: 6 },
  buttons: { ...row, justifyContent: 'space-evenly' },
  play: { ...circle(60), alignSelf: 'center', backgroundColor: colors.primary },
}))

export default Transport
