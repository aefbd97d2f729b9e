import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** Takes all the room that it is given, and calls `children({ width, height })` once it knows it. */
const Measured = ({ style, children }) => {
  const [size, setSize] = useState(null)

  function measure({ nativeEvent: { layout } }) {
    const { width, height } = layout
    // A covered screen can measure as nothing.
    const isNew = width > 0 && height > 0 && (width !== size?.width || height !== size?.height)
    if (isNew) setSize({ width, height })
  }

  return (
    <View style={[styles.room, style]} onLayout={measure}>
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  )
}

const styles = StyleSheet.create({ room: { flex: 1 } })

export default Measured
