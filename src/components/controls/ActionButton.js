import { View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { centred, row, themedStyles, TOUCH_TARGET } from '../../theme'
import Icon from './Icon'

const LABEL_COLOR_BY_MODE = {
  text: 'primary',
  tonal: 'onPrimaryContainer',
  contained: 'onPrimary',
}

/** Paper's own Button is shorter than a touch target, and truncates a label that needs two lines. */
const ActionButton = ({
  label,
  icon,
  mode = 'text',
  color,
  isDestructive,
  disabled,
  style,
  onPress,
}) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const labelColor = color ?? colors[isDestructive ? 'error' : LABEL_COLOR_BY_MODE[mode]]
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[mode], disabled && styles.disabled, style]}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} size={20} color={labelColor} />}
        <Text variant="labelLarge" style={[styles.label, { color: labelColor }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  )
}

const useStyles = themedStyles((colors) => ({
  button: {
    ...centred,
    minHeight: TOUCH_TARGET,
    minWidth: 64,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: TOUCH_TARGET / 2,
  },
  tonal: { backgroundColor: colors.primaryContainer },
  contained: { paddingHorizontal: 28, backgroundColor: colors.primary },

  disabled: { opacity: 0.38 },
  content: { ...row, gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1, fontSize: 16, textAlign: 'center' },
}))

export default ActionButton
