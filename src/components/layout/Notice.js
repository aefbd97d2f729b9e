import { View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { GUTTER, readableColumn, row, themedStyles, TOUCH_TARGET } from '../../theme'
import ActionButton from '../controls/ActionButton'
import Icon from '../controls/Icon'

/** A tinted band with a message and, if there is something to do, a button. */
const Notice = ({ icon, text, action, role }) => {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <View role={role} style={styles.band}>
      <View style={styles.content}>
        <Icon name={icon} color={colors.onPrimaryContainer} />
        <Text variant="bodyMedium" maxFontSizeMultiplier={1.4} style={styles.text}>
          {text}
        </Text>
        <View style={styles.action}>{action && <ActionButton {...action} />}</View>
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  band: { backgroundColor: colors.primaryContainer },
  content: { ...readableColumn, ...row, minHeight: TOUCH_TARGET, paddingLeft: GUTTER },
  text: { flex: 1, paddingVertical: 8, paddingLeft: 12, color: colors.onPrimaryContainer },
  action: { minWidth: GUTTER, maxWidth: '36%' },
}))

export default Notice
