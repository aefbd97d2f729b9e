import { memo } from 'react'
import { Text, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { estimateTextEms } from '../../scoreboard'
import { row, themedStyles, typefaces } from '../../theme'
import SignalBars from './SignalBars'
import { MIN_BAR_FONT_SIZE } from './tileMetrics'

const MIN_DETAIL_FONT_SIZE = 9
const SINGLE_LINE_PROPS = { numberOfLines: 1, allowFontScaling: false }

/** In a narrow tile the weapon is omitted first, then the signal. The name and the strip stay. */
const TileHeader = ({ boxId, name, stripName, weapon, width, height, maxFontSize }) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const gap = maxFontSize / 4
  const detailFontSize = Math.max(maxFontSize * 0.55, MIN_DETAIL_FONT_SIZE)
  const signalSize = detailFontSize * 1.1
  const getDetailWidth = (text) => estimateTextEms(text) * detailFontSize

  const nameWidthLimit = width - 4 * gap - getDetailWidth(stripName ?? '')
  const fontSize = Math.max(
    Math.min(maxFontSize, nameWidthLimit / estimateTextEms(name)),
    MIN_BAR_FONT_SIZE,
  )
  const spareWidth = nameWidthLimit - estimateTextEms(name) * fontSize - 1.3 * signalSize - gap
  const hasWeapon = weapon && spareWidth >= getDetailWidth(` · ${weapon}`)

  return (
    <View style={[styles.header, { height, gap, paddingHorizontal: 1.5 * gap }]}>
      <Text {...SINGLE_LINE_PROPS} style={[styles.name, { fontSize }]}>
        {name}
      </Text>
      <Text
        {...SINGLE_LINE_PROPS}
        style={[
          styles.detail,
          { fontSize: detailFontSize, marginTop: (fontSize - detailFontSize) * 0.7 },
        ]}
      >
        {[stripName, hasWeapon && weapon].filter(Boolean).join(' · ')}
      </Text>
      {spareWidth >= 0 && <SignalBars boxId={boxId} color={colors.onBox} size={signalSize} />}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  header: { ...row, paddingBottom: 2 },
  name: { ...typefaces.condensed, flexShrink: 1, color: colors.onBox },
  detail: { ...typefaces.condensed, flexGrow: 1, flexShrink: 0, color: colors.onBox },
}))

export default memo(TileHeader)
