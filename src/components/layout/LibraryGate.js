import { ActivityIndicator, StyleSheet } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { selectLibraryStatus } from '../../redux'
import EmptyState from './EmptyState'

/** Shows its children once the library is open, or else why it is not. */
const LibraryGate = ({ children }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const status = useSelector(selectLibraryStatus)

  if (status === 'ready') return children
  if (status === 'opening') {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.wait}
      />
    )
  }
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t(`library.${status}`)}
      help={t(`library.${status}Help`)}
    />
  )
}

const styles = StyleSheet.create({ wait: { flex: 1 } })

export default LibraryGate
