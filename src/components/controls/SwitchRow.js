import { View } from 'react-native'
import { circle, themedStyles } from '../../theme'
import ListRow from './ListRow'

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
const SwitchRow = ({ isOn, onChange, ...rowProps }) => {
  const styles = useStyles()
  return (
    <ListRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...rowProps}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={isOn ? styles.thumbOn : styles.thumb} />
      </View>
    </ListRow>
  )
}

const useStyles = themedStyles((colors) => ({
  track: {
    ...circle(32),
    width: 52,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { ...circle(16), marginLeft: 6, backgroundColor: colors.outline },
  thumbOn: { ...circle(24), marginLeft: 22, backgroundColor: colors.onPrimary },
}))

export default SwitchRow
