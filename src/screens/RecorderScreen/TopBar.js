import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { IconAction } from '../../components'
import { usePolled } from '../../hooks'
import { isCapturing } from '../../recordings'
import { row, themedStyles, typefaces } from '../../theme'
import { getTimestampMs } from '../../clock'
import { formatDuration } from '../../time'
import BoxChooser from './BoxChooser'
import RecorderMessages from './RecorderMessages'
import useRecorder from './useRecorder'

const Elapsed = ({ startMs }) => {
  const styles = useStyles()
  const elapsedMs = usePolled(getTimestampMs, 250) - startMs
  return (
    <View role="timer" style={styles.elapsed}>
      <Text maxFontSizeMultiplier={1.3} style={styles.elapsedText}>
        {formatDuration(elapsedMs)}
      </Text>
    </View>
  )
}

const TopBar = () => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const [, state] = useRecorder()

  return (
    <View style={styles.top}>
      <View style={styles.bar}>
        <IconAction
          icon="arrow-left"
          label={t('common.back')}
          style={styles.onPicture}
          onPress={navigation.goBack}
        />
        <BoxChooser />
        {isCapturing(state) && <Elapsed startMs={state.startMs} />}
      </View>
      <RecorderMessages />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  top: { gap: 8, padding: 12, pointerEvents: 'box-none' },
  bar: { ...row, gap: 8, pointerEvents: 'box-none' },
  onPicture: { backgroundColor: colors.stageScrim },
  elapsed: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.recording,
  },
  elapsedText: { ...typefaces.digits, fontSize: 20, color: colors.onRecording },
}))

export default TopBar
