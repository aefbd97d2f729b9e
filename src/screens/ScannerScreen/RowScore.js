import { memo } from 'react'
import { Text, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { shallowEqual } from 'react-redux'
import { formatScore, getLight } from '../../boxes'
import { Icon, STATUS_ICONS } from '../../components'
import { useBox } from '../../hooks'
import { row, themedStyles, typefaces } from '../../theme'
import { formatTimer } from '../../time'

const MAX_TEXT_SCALE = 1.3

function selectLampsAndScore({ bout }) {
  return (
    bout && {
      score: formatScore(bout),
      left: getLight(bout, 'left'),
      right: getLight(bout, 'right'),
    }
  )
}

function selectClockText({ bout }) {
  return bout && formatTimer(bout.clockMs)
}

const SmallLamp = memo(function SmallLamp({ side, light, styles }) {
  const litStyle = light && styles[light === 'onTarget' ? side : 'white']
  return <View testID="small-lamp" style={[styles.lamp, litStyle]} />
})

const LampsAndScore = ({ boxId, isLost, styles }) => {
  const { score, left, right } = useBox(boxId, selectLampsAndScore, shallowEqual) ?? {}
  return (
    <View style={styles.lampsAndScore}>
      <SmallLamp side="left" light={!isLost && left} styles={styles} />
      <Text
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[styles.score, isLost && styles.lostScore]}
      >
        {score}
      </Text>
      <SmallLamp side="right" light={!isLost && right} styles={styles} />
    </View>
  )
}

const Clock = ({ boxId, styles }) => (
  <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.clock}>
    {useBox(boxId, selectClockText)}
  </Text>
)

const StatusBadge = ({ status: { kind, text }, styles }) => {
  const { background, foreground: color } = useTheme().colors.status[kind]
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Icon name={STATUS_ICONS[kind]} size={14} color={color} />
      <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.badgeText, { color }]}>
        {text}
      </Text>
    </View>
  )
}

/** Lamps and score, over the box's `status` or else its clock. */
const RowScore = ({ boxId, status }) => {
  const styles = useStyles()
  return (
    <View style={styles.column}>
      <LampsAndScore boxId={boxId} isLost={status?.kind === 'lost'} styles={styles} />
      {status ? (
        <StatusBadge status={status} styles={styles} />
      ) : (
        <Clock boxId={boxId} styles={styles} />
      )}
    </View>
  )
}

const SECOND_LINE = { fontSize: 14, lineHeight: 19, textAlign: 'center' }

const useStyles = themedStyles((colors) => ({
  column: { gap: 2 },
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
    marginHorizontal: 'auto',
    minWidth: 70,
    fontSize: 23,
    lineHeight: 30,
    textAlign: 'center',
    color: colors.onWell,
  },
  lostScore: { color: colors.lostBox },
  clock: {
    ...typefaces.digits,
    ...typefaces.medium,
    ...SECOND_LINE,
    color: colors.onSurfaceVariant,
  },
  badge: { ...row, justifyContent: 'center', gap: 3, paddingHorizontal: 4, borderRadius: 6 },
  badgeText: { ...typefaces.condensed, ...SECOND_LINE },
}))

export default memo(RowScore)
