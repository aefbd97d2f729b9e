import { useState } from 'react'
import { StyleSheet } from 'react-native'
import Sortable from 'react-native-sortables'

/** A button that shares its touches with the drag. `actions` are extras for a screen reader. */
const TileButton = ({ label, onPress, actions = [], style, children }) => {
  const [isPressed, setIsPressed] = useState(false)
  const allActions = [{ name: 'activate', run: onPress }, ...actions]

  return (
    <Sortable.Touchable
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={allActions.map(({ run, ...action }) => action)}
      onAccessibilityAction={({ nativeEvent }) =>
        allActions.find(({ name }) => name === nativeEvent.actionName).run()
      }
      onTap={onPress}
      onTouchesDown={() => setIsPressed(true)}
      onTouchesUp={() => setIsPressed(false)}
      style={[style, isPressed && styles.pressed]}
    >
      {children}
    </Sortable.Touchable>
  )
}

const styles = StyleSheet.create({ pressed: { transform: [{ scale: 0.985 }] } })

export default TileButton
