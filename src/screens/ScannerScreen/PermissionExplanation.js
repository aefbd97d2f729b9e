import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { ActionButton, EmptyState } from '../../components'
import { useServices } from '../../hooks'
import { selectUnavailableReason } from '../../redux'

// The system may refuse to ask a second time, so its settings are offered beside the retry.
const PermissionExplanation = () => {
  const { t } = useTranslation()
  const { scanner } = useServices()
  const unavailableReason = useSelector(selectUnavailableReason)

  return (
    <EmptyState
      icon="bluetooth-settings"
      title={t('scanner.permissionTitle')}
      help={t(`radio.${unavailableReason}`)}
    >
      <ActionButton mode="contained" label={t('common.retry')} onPress={scanner.retry} />
      <ActionButton label={t('common.openSettings')} onPress={scanner.openSettings} />
    </EmptyState>
  )
}

export default PermissionExplanation
