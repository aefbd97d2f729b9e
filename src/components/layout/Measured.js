import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { fill } from '../../theme'

/** Fills its parent, and renders `children({ width, height })` once it has been measured. */
const Measured = ({ style, children }) => {
  const [size, setSize] = useState(null)

  function handleLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout
    // A covered screen can have a size of zero.
    const isNew = width > 0 && height > 0 && (width !== size?.width || height !== size?.height)
    if (isNew) setSize({ width, height })
  }

  return (
    <View style={[fill, style]} onLayout={handleLayout}>
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  )
}

export default Measured
