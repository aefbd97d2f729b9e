import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { getGroupName } from '../../boxes'
import { ActionButton, Icon } from '../../components'
import { getBoxName } from '../../i18n'
import {
  getMinutesLeft,
  hasSpaceToStart,
  isCapturing,
  MEGABYTE,
  MIN_BYTES_TO_START,
} from '../../recordings'
import {
  askWhichIsWhich,
  selectIsUnconfirmed,
  selectSettings,
  selectUnavailableReason,
} from '../../redux'
import { RADIUS, row, themedStyles } from '../../theme'
import useRecorder from './useRecorder'

const LOW_STORAGE_MINUTES = 30

const Message = ({ icon, text, action }) => {
  const { colors } = useTheme()
  const styles = useStyles()
  return (
    <View role="alert" style={styles.message}>
      <Icon name={icon} color={colors.warning} />
      <Text variant="bodyMedium" style={styles.text}>
        {text}
      </Text>
      {action && <ActionButton {...action} />}
    </View>
  )
}

const StorageMessage = ({ state }) => {
  const { t } = useTranslation()
  const minutes = getMinutesLeft(state.freeBytes)

  if (!isCapturing(state) && !hasSpaceToStart(state.freeBytes)) {
    return (
      <Message
        icon="alert-outline"
        text={t('recorder.storageLow', { megabytes: MIN_BYTES_TO_START / MEGABYTE })}
      />
    )
  }
  if (minutes > LOW_STORAGE_MINUTES) return null
  return (
    <Message
      icon="timer-sand"
      text={t(minutes > 0 ? 'recorder.minutesLeft' : 'recorder.lastMinute', { minutes })}
    />
  )
}

const RecorderMessages = () => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [recorder, state] = useRecorder()
  const { status, boxId } = state
  const unavailableReason = useSelector(selectUnavailableReason)
  const isUnconfirmed = useSelector((appState) => selectIsUnconfirmed(appState, boxId))
  const { keepAwake } = useSelector(selectSettings)

  if (status === 'saving')
    return <Message icon="content-save-outline" text={t('recorder.saving')} />
  if (status === 'cameraFailed') {
    const retry = {
      label: t('common.retry'),
      onPress: () => recorder.sendEvent('cameraInvalidated'),
    }
    return <Message icon="video-off-outline" text={t('recorder.cameraFailed')} action={retry} />
  }
  return (
    <>
      {boxId && unavailableReason && (
        <Message icon="bluetooth-off" text={t(`radio.${unavailableReason}`)} />
      )}
      {isUnconfirmed && (
        <Message
          icon="help-circle-outline"
          text={t('identity.notice', { name: getBoxName(t, getGroupName(boxId)) })}
          action={{ label: t('identity.choose'), onPress: () => dispatch(askWhichIsWhich(boxId)) }}
        />
      )}
      <StorageMessage state={state} />
      {!keepAwake && <Message icon="cellphone-lock" text={t('recorder.screenLock')} />}
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  message: {
    ...row,
    alignSelf: 'flex-start',
    gap: 10,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.stageScrim,
  },
  text: { flexShrink: 1, maxWidth: 380, paddingVertical: 8 },
}))

export default RecorderMessages
