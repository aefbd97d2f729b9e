import { Pressable, Text, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { row, themedStyles, TOUCH_TARGET, typefaces } from '../../theme'
import Icon from './Icon'

/** A chip inside a full-size touch target. With `isSelected` set, it is a filter that toggles. */
const Chip = ({
  text,
  count,
  label,
  icon,
  endIcon,
  isSelected,
  isTinted = isSelected,
  onPress,
}) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const color = isTinted ? colors.onPrimaryContainer : colors.onSurface
  const startIcon = isSelected ? 'check' : icon

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label ?? text}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isTinted && styles.tinted]}>
        {startIcon && <Icon name={startIcon} size={18} color={color} />}
        <Text numberOfLines={1} style={[styles.text, { color }]}>
          {text}
        </Text>
        {count > 0 && <Text style={styles.count}>{count}</Text>}
        {endIcon && <Icon name={endIcon} size={18} color={color} />}
      </View>
    </Pressable>
  )
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 260,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  chip: {
    ...row,
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tinted: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  count: { ...typefaces.regular, fontSize: 13, color: colors.onSurfaceVariant },
  text: { ...typefaces.medium, flexShrink: 1, fontSize: 15 },
}))

export default Chip
