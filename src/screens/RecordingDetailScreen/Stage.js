import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { Measured, ScoreOverlay } from '../../components'
import { useServices } from '../../hooks'
import { OVERLAY_MARGIN_SHARE } from '../../scoreboard'
import { centred, themedStyles } from '../../theme'
import { usePlayback } from './useReview'

const ReplayOverlay = ({ review, getBoutAt, pictureSize }) => {
  const bout = usePlayback(review, ({ positionMs }) => getBoutAt(positionMs))
  return <ScoreOverlay bout={bout} recording={review.recording} pictureSize={pictureSize} />
}

const Picture = ({ review, getBoutAt, stageSize }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { files, PlayerView } = useServices()
  const { attachPlayer, handlePlayerEvent } = review.playback
  const { aspectRatio, videoUri } = review.recording
  const hasFailed = usePlayback(review, (state) => state.hasFailed)
  const width = Math.min(stageSize.width, stageSize.height * aspectRatio)
  const pictureSize = { width, height: width / aspectRatio }
  const overlayBottom =
    (stageSize.height - pictureSize.height) / 2 + pictureSize.height * OVERLAY_MARGIN_SHARE

  return (
    <View style={styles.stage}>
      <PlayerView
        ref={attachPlayer}
        uri={files.getUri(videoUri)}
        onEvent={handlePlayerEvent}
        style={pictureSize}
      />
      <View style={[styles.overlay, { bottom: overlayBottom }]}>
        {getBoutAt && (
          <ReplayOverlay review={review} getBoutAt={getBoutAt} pictureSize={pictureSize} />
        )}
      </View>
      {hasFailed && (
        <View role="alert" style={[StyleSheet.absoluteFill, styles.stage]}>
          <Text variant="titleMedium" style={styles.failure}>
            {t('player.unplayable')}
          </Text>
        </View>
      )}
    </View>
  )
}

const Stage = (props) => (
  <Measured>{(stageSize) => <Picture {...props} stageSize={stageSize} />}</Measured>
)

const useStyles = themedStyles((colors) => ({
  stage: { ...centred, flex: 1, backgroundColor: colors.stage },
  overlay: { position: 'absolute', alignSelf: 'center' },
  failure: { color: colors.onWell },
}))

export default Stage
