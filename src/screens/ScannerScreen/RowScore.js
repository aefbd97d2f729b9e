import { memo } from 'react'
import { Text, View } from 'react-native'
import { useSelector } from 'react-redux'
import { formatScore, getLight } from '../../boxes'
import { selectBox } from '../../redux'
import { row, themedStyles, typefaces } from '../../theme'
import { formatTimer } from '../../time'

const MAX_TEXT_SCALE = 1.3

const SmallLamp = memo(function SmallLamp({ side, light }) {
  const styles = useStyles()
  const lit = light && styles[light === 'onTarget' ? side : 'white']
  return <View testID="small-lamp" style={[styles.lamp, lit]} />
})

const Figures = memo(function Figures({ style, children }) {
  return (
    <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={style}>
      {children}
    </Text>
  )
})

/** Lamps and score over the clock, which gives its place to the box's `status` if it has one. */
const RowScore = ({ boxId, status }) => {
  const styles = useStyles()
  const bout = useSelector((state) => selectBox(state, boxId).bout)

  if (!bout) return null
  return (
    <View>
      <View style={styles.lampsAndScore}>
        <SmallLamp side="left" light={getLight(bout, 'left')} />
        <Figures style={styles.score}>{formatScore(bout)}</Figures>
        <SmallLamp side="right" light={getLight(bout, 'right')} />
      </View>
      <Figures style={status ? styles.status : styles.clock}>
        {status ?? formatTimer(bout.clockMs)}
      </Figures>
    </View>
  )
}

const secondLine = { ...typefaces.digits, fontSize: 13, textAlign: 'center' }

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
  clock: { ...secondLine, ...typefaces.medium, color: colors.onSurfaceVariant },
  status: { ...secondLine, ...typefaces.strong, color: colors.onSurface },
}))

export default memo(RowScore)
