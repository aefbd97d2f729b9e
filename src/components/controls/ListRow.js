import { View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { GUTTER, row, themedStyles, TOUCH_TARGET } from '../../theme'
import Icon from './Icon'

/** A row of a list, menu or dialog: an icon, text that wraps, and `children` at its end. */
const ListRow = ({ icon, iconColor, title, description, children, onPress, style, ...rest }) => {
  const styles = useStyles()
  const { colors } = useTheme()

  const content = (
    <View style={[styles.row, style]}>
      {icon && <Icon name={icon} color={iconColor ?? colors.onSurfaceVariant} />}
      <View style={styles.texts}>
        <Text variant="bodyLarge">{title}</Text>
        {description && (
          <Text variant="bodyMedium" style={styles.description}>
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  )

  if (!onPress) return <View {...rest}>{content}</View>
  return (
    <TouchableRipple role="button" onPress={onPress} {...rest}>
      {content}
    </TouchableRipple>
  )
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, gap: GUTTER, minHeight: TOUCH_TARGET, paddingHorizontal: GUTTER },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: 12 },
  description: { color: colors.onSurfaceVariant },
}))

export default ListRow
