import { Children } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { dividedRow, GUTTER, themedStyles } from '../../theme'

const Section = ({ title, children }) => {
  const styles = useStyles()
  return (
    <View>
      <Text role="heading" aria-level={2} variant="titleSmall" style={styles.title}>
        {title}
      </Text>
      {Children.map(children, (child) => (
        <View style={styles.row}>{child}</View>
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  title: { paddingHorizontal: GUTTER, paddingTop: 20, paddingBottom: 8, color: colors.primary },
  row: dividedRow(colors),
}))

export default Section
