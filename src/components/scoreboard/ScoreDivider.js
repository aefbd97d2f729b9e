import { memo } from 'react'
import { View } from 'react-native'
import { themedStyles } from '../../theme'

/** Separates adjacent scores, so that 11 and 13 do not read as 1113 from a distance. */
const ScoreDivider = ({ frame }) => {
  const styles = useStyles()
  return <View style={[styles.divider, frame]} />
}

const useStyles = themedStyles((colors) => ({
  divider: { position: 'absolute', backgroundColor: colors.outline },
}))

export default memo(ScoreDivider)
