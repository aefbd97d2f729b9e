import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useServices } from '../../hooks'
import { selectUnavailableReason } from '../../redux'
import Notice from '../layout/Notice'

/** Shows why Bluetooth is unavailable, if it is. */
const RadioBanner = () => {
  const { t } = useTranslation()
  const { scanner } = useServices()
  const unavailableReason = useSelector(selectUnavailableReason)

  if (!unavailableReason) return null
  const openSettings = { label: t('common.openSettings'), onPress: scanner.openSettings }
  return (
    <Notice
      role="alert"
      icon={unavailableReason.startsWith('location') ? 'map-marker-off' : 'bluetooth-off'}
      text={t(`radio.${unavailableReason}`)}
      action={unavailableReason === 'unsupported' ? null : openSettings}
    />
  )
}

export default RadioBanner
