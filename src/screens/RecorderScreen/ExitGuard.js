import { useEffect } from 'react'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Portal } from 'react-native-paper'
import { ConfirmDialog } from '../../components'
import { isRecorderBusy } from '../../recordings'
import useRecorder from './useRecorder'

/** Keeps the Recorder open until the recording is saved, and then leaves it. */
const ExitGuard = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [recorder, state] = useRecorder()
  const { status, exitRequest, recordingId } = state

  usePreventRemove(isRecorderBusy(state), () => recorder.sendEvent('exitRequested'))
  useEffect(() => {
    if (status !== 'finished') return
    if (exitRequest) navigation.goBack()
    else navigation.replace('Recording', { id: recordingId, isJustRecorded: true })
  }, [navigation, status, exitRequest, recordingId])

  function stopAndExit() {
    recorder.sendEvent('exitConfirmed')
    recorder.stopRecording()
  }

  return (
    exitRequest === 'asking' && (
      <Portal>
        <ConfirmDialog
          title={t('recorder.leaveQuestion')}
          help={t('recorder.leaveHelp')}
          closeLabel={t('recorder.keepRecording')}
          confirmLabel={t('recorder.leaveConfirm')}
          isDestructive={false}
          onConfirm={stopAndExit}
          onClose={() => recorder.sendEvent('exitCancelled')}
        />
      </Portal>
    )
  )
}

export default ExitGuard
