import { Pressable, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { hasSpaceToStart, isRecorderBusy } from '../../recordings'
import { centred, circle, themedStyles } from '../../theme'
import useRecorder from './useRecorder'

const RecordButton = ({ onStart }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const [recorder, state] = useRecorder()
  const isBusy = isRecorderBusy(state)
  const isEnabled =
    state.status === 'recording' || (state.status === 'ready' && hasSpaceToStart(state.freeBytes))

  return (
    <Pressable
      role="button"
      aria-label={t(isBusy ? 'recorder.stop' : 'recorder.start')}
      disabled={!isEnabled}
      onPress={isBusy ? () => recorder.stopRecording() : onStart}
      style={({ pressed }) => [styles.ring, (pressed || !isEnabled) && styles.dimmed]}
    >
      <View style={isBusy ? styles.stop : styles.start} />
    </Pressable>
  )
}

const useStyles = themedStyles((colors) => ({
  ring: {
    ...circle(76),
    ...centred,
    borderWidth: 4,
    borderColor: colors.onRecording,
    backgroundColor: colors.stageScrim,
  },
  dimmed: { opacity: 0.5 },
  start: { ...circle(58), backgroundColor: colors.recordButton },
  stop: { width: 30, height: 30, borderRadius: 7, backgroundColor: colors.recordButton },
}))

export default RecordButton
