import { memo } from 'react'
import { Text, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { row, themedStyles, typefaces } from '../../theme'
import SignalBars from './SignalBars'

const SMALL = 0.8
const MIN_FONT_SIZE = 10
const ONE_LINE = { numberOfLines: 1, allowFontScaling: false }

/** A generous guess at a text's width in ems, since measuring it would cost a frame. */
function emsOf(text) {
  return text.length * 0.56 + text.replace(/[^A-Zmw]/g, '').length * 0.2
}

const Tag = ({ text, fontSize }) => {
  const styles = useStyles()
  return (
    <View style={[styles.tag, { paddingHorizontal: fontSize * 0.6 }]}>
      <Text {...ONE_LINE} style={[styles.tagText, { fontSize, lineHeight: fontSize * 1.35 }]}>
        {text}
      </Text>
    </View>
  )
}

/** When room is short the weapon gives way first, then the signal. The name and the tag stay. */
const TileHeader = ({ boxId, name, weapon, tag, width, height }) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const essentialEms = emsOf(name) + (tag ? emsOf(tag) * SMALL + 1.4 : 0) + 1.2
  const fontSize = Math.min(height * 0.6, width / essentialEms)
  const spareEms = width / fontSize - essentialEms

  if (tag && fontSize < MIN_FONT_SIZE) {
    return (
      <View style={[styles.twoLines, { height }]}>
        <Text {...ONE_LINE} style={[styles.name, styles.nameOverTag]}>
          {name}
        </Text>
        <Tag text={tag} fontSize={MIN_FONT_SIZE * SMALL} />
      </View>
    )
  }

  return (
    <View style={[styles.header, { height, gap: fontSize / 3, paddingHorizontal: fontSize / 2.5 }]}>
      <Text {...ONE_LINE} style={[styles.name, { fontSize }]}>
        {name}
      </Text>
      <Text {...ONE_LINE} style={[styles.weapon, { fontSize: fontSize * SMALL }]}>
        {spareEms > 4.5 && weapon}
      </Text>
      {tag && <Tag text={tag} fontSize={fontSize * SMALL} />}
      {spareEms > 1.2 && <SignalBars boxId={boxId} color={colors.onBox} size={fontSize * 0.9} />}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  header: { ...row, paddingBottom: 2 },
  twoLines: { alignItems: 'center' },
  name: { ...typefaces.strong, flexShrink: 1, color: colors.onBox },
  nameOverTag: { flexShrink: 0, marginTop: -2, fontSize: MIN_FONT_SIZE, lineHeight: 12 },
  weapon: { ...typefaces.medium, flex: 1, color: colors.onBox },
  tag: { borderRadius: 99, backgroundColor: colors.onBox },
  tagText: { ...typefaces.strong, color: colors.onWell },
}))

export default memo(TileHeader)
