import { FlatList, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { Chip } from '../../components'
import { currentStopIndex } from '../../recordings'
import { selectSettings, settingsChanged } from '../../redux'
import { GUTTER, readableColumn, row, themedStyles } from '../../theme'
import Tags from './Tags'
import TouchRow from './TouchRow'
import { usePlayback } from './useReview'

const TouchesHeading = ({ isEmpty }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const dispatch = useDispatch()
  const { pointsOnly } = useSelector(selectSettings)

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="titleMedium">
          {t('player.touches')}
        </Text>
        <Chip
          text={t('player.pointsOnly')}
          isSelected={pointsOnly}
          onPress={() => dispatch(settingsChanged({ pointsOnly: !pointsOnly }))}
        />
      </View>
      {isEmpty && (
        <Text variant="bodyMedium" style={styles.empty}>
          {t(pointsOnly ? 'player.noPoints' : 'player.noTouches')}
        </Text>
      )}
    </>
  )
}

/** The scrolling part of the player: `children`, the tags, then the touches. */
const TouchList = ({ review, onAddTag, children }) => {
  const styles = useStyles()
  const { recording, timeline, stops, playback } = review
  const currentIndex = usePlayback(review, (state) => currentStopIndex(stops, state))

  const header = (
    <View style={styles.header}>
      {children}
      <Tags recording={recording} onAddTag={onAddTag} />
      {timeline && <TouchesHeading isEmpty={stops.length === 0} />}
    </View>
  )

  return (
    <FlatList
      data={stops}
      ListHeaderComponent={header}
      contentContainerStyle={readableColumn}
      windowSize={5}
      renderItem={({ item, index }) => (
        <TouchRow
          stop={item}
          swapped={recording.swapped}
          isCurrent={index === currentIndex}
          onSeek={playback.seek}
        />
      )}
    />
  )
}

const useStyles = themedStyles((colors) => ({
  header: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 4 },
  heading: { ...row, flexWrap: 'wrap', justifyContent: 'space-between' },
  empty: { paddingBottom: GUTTER, color: colors.onSurfaceVariant },
}))

export default TouchList
