import { ErrorBoundary as Boundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { createErrorLogger } from '../../logger'
import ActionButton from '../controls/ActionButton'
import AppBar from '../layout/AppBar'
import EmptyState from '../layout/EmptyState'
import Screen from '../layout/Screen'

const CrashScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation()
  return (
    <Screen appBar={<AppBar title={t('scanner.title')} />}>
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} help={t('crash.help')}>
        <ActionButton mode="contained" label={t('crash.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  )
}

const ErrorBoundary = ({ children }) => (
  <Boundary FallbackComponent={CrashScreen} onError={createErrorLogger('Rendering a screen')}>
    {children}
  </Boundary>
)

export default ErrorBoundary
