import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { Icon, IconAction } from '../../components'
import { usePolled } from '../../hooks'
import { BYTES_NEEDED_TO_START, MEGABYTE } from '../../recordings'
import { selectRecorder } from '../../redux'
import { RADIUS, row, themedStyles, typefaces } from '../../theme'
import { getTimestampMs } from '../../clock'
import { formatDuration } from '../../time'
import BoxChooser from './BoxChooser'

const Elapsed = ({ startedAt }) => {
  const styles = useStyles()
  const elapsedMs = usePolled(getTimestampMs, 250) - startedAt
  return (
    <View role="timer" style={styles.elapsed}>
      <Text maxFontSizeMultiplier={1.3} style={styles.elapsedText}>
        {formatDuration(elapsedMs)}
      </Text>
    </View>
  )
}

function useMessage(hasCameraFailed) {
  const { t } = useTranslation()
  const { phase, canStart, minutesLeft } = useSelector(selectRecorder)

  if (phase === 'saving') return { icon: 'content-save-outline', text: t('recorder.saving') }
  if (hasCameraFailed) return { icon: 'video-off-outline', text: t('recorder.cameraFailed') }
  if (phase === 'idle' && !canStart) {
    const megabytes = BYTES_NEEDED_TO_START / MEGABYTE
    return { icon: 'alert-outline', text: t('recorder.storageLow', { megabytes }) }
  }
  if (minutesLeft === null) return null
  return {
    icon: 'timer-sand',
    text: t('recorder.minutesLeft', { minutes: Math.max(minutesLeft, 1) }),
  }
}

const TopBar = ({ hasCameraFailed }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const navigation = useNavigation()
  const { phase, startedAt } = useSelector(selectRecorder)
  const message = useMessage(hasCameraFailed)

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
        {phase === 'filming' && <Elapsed startedAt={startedAt} />}
      </View>
      {message && (
        <View role="alert" style={[styles.onPicture, styles.message]}>
          <Icon name={message.icon} color={colors.warning} />
          <Text variant="bodyMedium" style={styles.messageText}>
            {message.text}
          </Text>
        </View>
      )}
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
  message: {
    ...row,
    alignSelf: 'flex-start',
    gap: 10,
    maxWidth: 360,
    padding: 12,
    borderRadius: RADIUS,
  },
  messageText: { flexShrink: 1 },
}))

export default TopBar
