import { memo } from 'react'
import { Text, View } from 'react-native'
import { useSelector } from 'react-redux'
import { formatScore, lightOf } from '../../boxes'
import { selectBox } from '../../redux'
import { row, themedStyles, typefaces } from '../../theme'
import { formatTimer } from '../../time'

const MAX_TEXT_SCALE = 1.3

function useBoutValue(boxId, read) {
  return useSelector((state) => {
    const { bout } = selectBox(state, boxId)
    return bout && read(bout)
  })
}

const SmallLamp = ({ boxId, side }) => {
  const styles = useStyles()
  const light = useBoutValue(boxId, (bout) => lightOf(bout, side))
  return (
    <View
      testID="small-lamp"
      style={[styles.lamp, light && styles[light === 'onTarget' ? side : 'white']]}
    />
  )
}

const LiveScore = ({ boxId }) => useBoutValue(boxId, formatScore)

const LiveClock = ({ boxId }) => formatTimer(useBoutValue(boxId, (bout) => bout.clockMs))

/** Lamps and score over the clock, which gives its place to the box's `status` if it has one. */
const RowScore = ({ boxId, status }) => {
  const styles = useStyles()
  return (
    <View>
      <View style={styles.lampsAndScore}>
        <SmallLamp boxId={boxId} side="left" />
        <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.score}>
          <LiveScore boxId={boxId} />
        </Text>
        <SmallLamp boxId={boxId} side="right" />
      </View>
      <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.clock, status && styles.status]}>
        {status ?? <LiveClock boxId={boxId} />}
      </Text>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  lampsAndScore: {
    ...row,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 9,
    backgroundColor: colors.housing,
  },
  lamp: { width: 9, height: 24, borderRadius: 4, backgroundColor: colors.unlitSmallLamp },
  left: { backgroundColor: colors.lamp.left },
  right: { backgroundColor: colors.lamp.right },
  white: { backgroundColor: colors.whiteLamp },
  score: {
    ...typefaces.digits,
    flexGrow: 1,
    minWidth: 70,
    fontSize: 23,
    lineHeight: 30,
    textAlign: 'center',
    color: colors.onWell,
  },
  clock: {
    ...typefaces.digits,
    ...typefaces.medium,
    fontSize: 13,
    textAlign: 'center',
    color: colors.onSurfaceVariant,
  },
  status: { ...typefaces.strong, color: colors.onSurface },
}))

export default memo(RowScore)
