import { StyleSheet, View } from 'react-native'
import { VideoView } from 'expo-video'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { Measured, ScoreOverlay } from '../../components'
import { centred, themedStyles } from '../../theme'
import { usePlayback } from './useReview'

const ReplayOverlay = ({ review, pictureSize }) => {
  const { timeline, recording } = review
  const bout = usePlayback(review, ({ positionMs }) =>
    timeline.boutAt(positionMs - recording.nudgeMs),
  )
  return <ScoreOverlay bout={bout} recording={recording} pictureSize={pictureSize} />
}

/** The view is cut to the video's own shape, so that the overlay stays on the picture. */
const Picture = ({ review, room }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const hasFailed = usePlayback(review, (state) => state.hasFailed)
  const { aspectRatio } = review.recording
  const width = Math.min(room.width, room.height * aspectRatio)
  const size = { width, height: width / aspectRatio }

  return (
    <View style={styles.room}>
      <View style={size}>
        <VideoView
          player={review.player}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          contentFit="contain"
          // Android's default surface ignores the fade of a screen's transition.
          surfaceType="textureView"
          style={size}
        />
        <View style={styles.overlay}>
          {review.timeline && <ReplayOverlay review={review} pictureSize={size} />}
        </View>
      </View>
      {hasFailed && (
        <View role="alert" style={[StyleSheet.absoluteFill, styles.room]}>
          <Text variant="titleMedium" style={styles.failure}>
            {t('player.unplayable')}
          </Text>
        </View>
      )}
    </View>
  )
}

const Stage = ({ review }) => (
  <Measured>{(room) => <Picture review={review} room={room} />}</Measured>
)

const useStyles = themedStyles((colors) => ({
  room: { ...centred, flex: 1, backgroundColor: colors.stage },
  overlay: { position: 'absolute', bottom: '2.5%', alignSelf: 'center' },
  failure: { color: colors.onWell },
}))

export default Stage
