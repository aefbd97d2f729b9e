import { memo } from 'react'
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'

/** Icons are decoration: the control around one carries the label. */
const Icon = ({ name, color, size = 24 }) => (
  <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />
)

export default memo(Icon)
