import { useState } from 'react'
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'
import { themes } from '../../src/theme'
import ControlPanel from './ControlPanel'

const { colors } = themes.dark
const WIDE_WINDOW = 1000

/**
 * The app with the hall's control panel beside it, or under it and never over it.
 * `panel` is 'auto' (open on a wide window), 'folded' or 'off'.
 */
const Workbench = ({ hall, panel, children }) => {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW
  const [choice, setChoice] = useState(null)
  const isOpen = choice ?? (panel === 'auto' && isWide)

  return (
    <View style={[styles.fill, isOpen && isWide && styles.sideBySide]}>
      <View style={styles.fill}>{children}</View>
      {panel !== 'off' && (
        <View
          role="complementary"
          style={[styles.panel, isOpen && (isWide ? styles.beside : styles.under)]}
        >
          <Pressable role="button" aria-expanded={isOpen} onPress={() => setChoice(!isOpen)}>
            <Text style={[styles.handle, isOpen && styles.heading]}>
              {isOpen ? 'Simulated hall ▾' : 'Simulated hall ▴'}
            </Text>
          </Pressable>
          {isOpen && <ControlPanel hall={hall} />}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row' },
  panel: { paddingBottom: initialWindowMetrics?.insets.bottom, backgroundColor: colors.well },
  beside: { width: 380 },
  under: { height: '42%' },
  handle: { fontSize: 12, lineHeight: 24, textAlign: 'center', color: colors.onSurface },
  heading: {
    paddingHorizontal: 14,
    fontSize: 17,
    lineHeight: 48,
    fontWeight: '600',
    textAlign: 'left',
  },
})

export default Workbench
