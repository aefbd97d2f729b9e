import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { Chip } from '../../components'
import { settingsChanged } from '../../redux'
import { GUTTER, row } from '../../theme'
import SpeedPicker from './SpeedPicker'

const PlaybackOptions = ({ review }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { recording, pointsOnly } = review
  return (
    <View style={styles.options}>
      <SpeedPicker review={review} />
      {recording.boxId && (
        <Chip
          text={t('player.pointsOnly')}
          isSelected={pointsOnly}
          onPress={() => dispatch(settingsChanged({ pointsOnly: !pointsOnly }))}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  options: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: GUTTER },
})

export default PlaybackOptions
