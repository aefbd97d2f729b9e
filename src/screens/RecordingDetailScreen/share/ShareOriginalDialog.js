import { useEffect, useEffectEvent } from 'react'
import { ActivityIndicator } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useDispatch } from 'react-redux'
import { AppDialog } from '../../../components'
import { shareOriginalVideo } from '../../../redux'

/** Shown while a large video is copied for the share sheet. */
const ShareOriginalDialog = ({ recording, onClose }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const shareVideo = useEffectEvent((signal) => dispatch(shareOriginalVideo(recording, signal)))
  const closeDialog = useEffectEvent(onClose)

  useEffect(() => {
    const controller = new AbortController()
    shareVideo(controller.signal).then(() => !controller.signal.aborted && closeDialog())
    return () => controller.abort()
  }, [])

  return (
    <AppDialog title={t('share.preparing')} onClose={onClose}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} color={colors.primary} />
    </AppDialog>
  )
}

export default ShareOriginalDialog
