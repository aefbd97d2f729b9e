import { memo } from 'react'
import { Text, View } from 'react-native'
import { GUTTER, row, themedStyles, typefaces } from '../../theme'

const ListHeading = ({ title, detail }) => {
  const styles = useStyles()
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {detail && <Text style={styles.detail}>{detail}</Text>}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  heading: { ...row, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 6 },
  title: {
    ...typefaces.strong,
    flex: 1,
    fontSize: 14,
    fontWeight: 'normal',
    color: colors.onSurfaceVariant,
  },
  detail: { ...typefaces.regular, fontSize: 14, color: colors.onSurfaceVariant },
}))

export default memo(ListHeading)
