import { StyleSheet } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'
import { centred, circle, TOUCH_TARGET } from '../../theme'
import Icon from './Icon'

const IconAction = ({ icon, label, color, size, disabled, style, ...pressProps }) => {
  const { colors } = useTheme()
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...pressProps}
    >
      <Icon name={icon} size={size} color={color ?? colors.onSurface} />
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  target: { ...circle(TOUCH_TARGET), ...centred },
  disabled: { opacity: 0.32 },
})

export default IconAction
