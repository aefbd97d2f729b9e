import { ScrollView, StyleSheet } from 'react-native'
import { GUTTER } from '../../theme'

/** One line of chips, which scrolls sideways. */
const ChipRow = ({ style, children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.row, style]}
    contentContainerStyle={styles.chips}
  >
    {children}
  </ScrollView>
)

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER },
})

export default ChipRow
