import { memo } from 'react'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { LOST_BOARD_OPACITY, RADIUS, themedStyles } from '../../theme'
import Scoreboard from '../scoreboard/Scoreboard'
import StatusBand from './StatusBand'
import TileHeader from './TileHeader'
import { getTileMetrics, TILE_BORDER } from './tileMetrics'

/** A compact repeater in the box's colour. The status band covers only the passivity clock. */
const BoxTile = ({ boxId, summary, colour, width, height }) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const { barFontSize, barHeight, padding, boardSize } = getTileMetrics({ width, height })
  const { name, stripName, weapon, status } = summary
  const isLost = status?.kind === 'lost'
  const backgroundColor = isLost ? colors.lostBox : colors.box[colour]
  const barProps = {
    boxId,
    width: width - 2 * TILE_BORDER,
    height: barHeight,
    maxFontSize: barFontSize,
  }

  return (
    <View style={[styles.tile, { width, height, backgroundColor }]}>
      <TileHeader {...barProps} name={name} stripName={stripName} weapon={weapon} />
      <View style={[styles.body, { paddingTop: padding }]}>
        <View aria-hidden style={[boardSize, isLost && styles.lostBoard]}>
          <Scoreboard boxId={boxId} {...boardSize} footerHeight={barHeight} />
        </View>
        {status && <StatusBand {...barProps} status={status} />}
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  tile: { padding: TILE_BORDER, borderRadius: RADIUS },
  body: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS - TILE_BORDER,
    borderBottomRightRadius: RADIUS - TILE_BORDER,
    backgroundColor: colors.surface,
  },
  lostBoard: { opacity: LOST_BOARD_OPACITY },
}))

export default memo(BoxTile)
