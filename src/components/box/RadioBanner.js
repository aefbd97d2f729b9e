import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useServices } from '../../hooks'
import { selectObstacle } from '../../redux'
import Notice from '../layout/Notice'

/** Says what keeps the radio from hearing, if anything does. */
const RadioBanner = () => {
  const { t } = useTranslation()
  const { scanner } = useServices()
  const obstacle = useSelector(selectObstacle)

  if (!obstacle) return null
  const openSettings = { label: t('common.openSettings'), onPress: scanner.openSettings }
  return (
    <Notice
      role="alert"
      icon={obstacle.startsWith('location') ? 'map-marker-off' : 'bluetooth-off'}
      text={t(`radio.${obstacle}`)}
      action={obstacle === 'unsupported' ? null : openSettings}
    />
  )
}

export default RadioBanner
