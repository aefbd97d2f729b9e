import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { circle, themedStyles } from '../../theme'

/** A bar for on target, a white disc for off target and a diamond for a change of score. */
const TouchMark = ({ touch: { side, kind } }) => {
  const styles = useStyles()
  const color = useTheme().colors.fencer[side]

  if (kind === 'offTarget') return <View style={[styles.disc, { borderColor: color }]} />
  return (
    <View style={[kind === 'onTarget' ? styles.bar : styles.diamond, { backgroundColor: color }]} />
  )
}

const useStyles = themedStyles((colors) => ({
  bar: { width: 4, height: 13, borderRadius: 2 },
  disc: { ...circle(9), borderWidth: 1.5, backgroundColor: colors.whiteLamp },
  diamond: { width: 6, height: 6, transform: [{ rotate: '45deg' }] },
}))

export default TouchMark
