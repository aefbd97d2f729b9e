import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { MAX_LISTED_BOXES } from '../../boxes'
import { ListRow } from '../../components'
import { usePolled, useServices } from '../../hooks'
import { GUTTER, row, themedStyles, typefaces } from '../../theme'

const DIAGNOSTIC_COUNTERS = ['decoded', 'bad', 'foreign']

/** Shows the packet counters, which distinguish no reception from a decoding failure. */
const Reception = () => {
  const { t, i18n } = useTranslation()
  const styles = useStyles()
  const { feed } = useServices()
  const counters = usePolled(feed.getCounters)
  const diagnosis = DIAGNOSTIC_COUNTERS.find((name) => counters[name] > 0) ?? 'nothing'

  return (
    <View style={styles.reception}>
      <ListRow
        icon="access-point"
        title={t('settings.reception')}
        description={t(`settings.diagnosis.${diagnosis}`)}
      />
      {[...DIAGNOSTIC_COUNTERS, 'ignored'].map((name) => (
        <View key={name} accessible testID={`counter-${name}`} style={styles.counter}>
          <Text variant="bodyMedium" style={styles.name}>
            {t(`settings.counters.${name}`, { max: MAX_LISTED_BOXES })}
          </Text>
          <Text variant="bodyLarge" style={typefaces.digits}>
            {counters[name].toLocaleString(i18n.language)}
          </Text>
        </View>
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  reception: { paddingBottom: GUTTER },
  counter: { ...row, gap: GUTTER, paddingVertical: 3, paddingLeft: 56, paddingRight: GUTTER },
  name: { flex: 1, color: colors.onSurfaceVariant },
}))

export default Reception
