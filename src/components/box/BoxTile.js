import { memo } from 'react'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { FADED_OPACITY } from '../../boxes'
import { centred, RADIUS, themedStyles } from '../../theme'
import { boardLayout } from '../scoreboard/layout'
import LiveScoreboard from './LiveScoreboard'
import TileHeader from './TileHeader'

const BORDER = 2

function measureTile({ width, height }) {
  const headerHeight = Math.min(Math.max(Math.min(width * 0.1, height * 0.17), 22), 44)
  const inset = 2 * (BORDER + Math.min(Math.min(width, height) * 0.028, 12))
  // The grid also weighs tiles that are too small to hold anything.
  const board = {
    width: Math.max(width - inset, 1),
    height: Math.max(height - headerHeight - inset, 1),
  }
  return { headerHeight, board }
}

/** The font size of the scores in a tile of this size. */
export function tileScoreSize(size) {
  return boardLayout(measureTile(size).board).scoreSize
}

/** A compact repeater in the box's colour. A lost box's name stays readable over its faint board. */
const BoxTile = ({ boxId, colour, isLost, width, height, ...words }) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const { headerHeight, board } = measureTile({ width, height })
  const backgroundColor = isLost ? colors.lostBox : colors.box[colour]

  return (
    <View style={[styles.tile, { width, height, backgroundColor }]}>
      <TileHeader boxId={boxId} width={width - 2 * BORDER} height={headerHeight} {...words} />
      <View style={styles.face}>
        <View aria-hidden style={[board, isLost && styles.faint]}>
          <LiveScoreboard boxId={boxId} {...board} />
        </View>
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  tile: { padding: BORDER, borderRadius: RADIUS },
  face: {
    ...centred,
    flex: 1,
    borderBottomLeftRadius: RADIUS - BORDER,
    borderBottomRightRadius: RADIUS - BORDER,
    backgroundColor: colors.surface,
  },
  faint: { opacity: FADED_OPACITY },
}))

export default memo(BoxTile)
