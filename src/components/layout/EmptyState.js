import { ScrollView, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { centred, circle, themedStyles } from '../../theme'
import Icon from '../controls/Icon'

/** Says why there is nothing here. `children` are the buttons for what to do next. */
const EmptyState = ({ icon, title, help, children }) => {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={styles.disc}>
        <Icon name={icon} size={40} color={colors.primary} />
      </View>
      <Text variant="titleMedium" aria-live="polite" style={styles.title}>
        {title}
      </Text>
      {help && (
        <Text variant="bodyLarge" style={styles.help}>
          {help}
        </Text>
      )}
      {children && <View style={styles.buttons}>{children}</View>}
    </ScrollView>
  )
}

const useStyles = themedStyles((colors) => ({
  content: { ...centred, flexGrow: 1, gap: 12, padding: 24 },
  disc: { ...circle(84), ...centred, backgroundColor: colors.primaryContainer },
  title: { maxWidth: 520, fontSize: 19, lineHeight: 26, textAlign: 'center' },
  help: { maxWidth: 520, color: colors.onSurfaceVariant, textAlign: 'center' },
  buttons: { ...centred, flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
}))

export default EmptyState
