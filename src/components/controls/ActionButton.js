import { Text, TouchableRipple } from 'react-native-paper'
import { centred, themedStyles, TOUCH_TARGET } from '../../theme'

/** Paper's own Button is shorter than a touch target, and cuts a label that needs two lines. */
const ActionButton = ({ label, mode = 'text', isDestructive, disabled, onPress }) => {
  const styles = useStyles()
  const isContained = mode === 'contained'
  return (
    <TouchableRipple
      role="button"
      borderless
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, isContained && styles.contained, disabled && styles.disabled]}
    >
      <Text
        variant="labelLarge"
        style={[
          styles.label,
          isContained && styles.onContained,
          isDestructive && styles.destructive,
        ]}
      >
        {label}
      </Text>
    </TouchableRipple>
  )
}

const useStyles = themedStyles((colors) => ({
  button: {
    ...centred,
    minHeight: TOUCH_TARGET,
    minWidth: 64,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: TOUCH_TARGET / 2,
  },
  contained: { paddingHorizontal: 28, backgroundColor: colors.primary },
  disabled: { opacity: 0.38 },
  label: { color: colors.primary, fontSize: 16, textAlign: 'center' },
  onContained: { color: colors.onPrimary },
  destructive: { color: colors.error },
}))

export default ActionButton
