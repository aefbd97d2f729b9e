import { useCallback } from 'react'
import Sortable from 'react-native-sortables'
import { useDispatch } from 'react-redux'
import { hintDismissed, watchReordered } from '../../redux'
import chooseGrid, { TILE_GAP } from './chooseGrid'
import GridTile from './GridTile'

export const DRAG_HINT = 'drag'

const WatchGrid = ({ boxIds, room }) => {
  const dispatch = useDispatch()
  const { columns, width, height } = chooseGrid(boxIds.length, room)

  const renderTile = useCallback(
    ({ item }) => <GridTile boxId={item} width={width} height={height} />,
    [width, height],
  )

  function keepOrder({ data, fromIndex, toIndex }) {
    if (fromIndex === toIndex) return
    dispatch(watchReordered(data))
    dispatch(hintDismissed(DRAG_HINT))
  }

  return (
    <Sortable.Grid
      data={boxIds}
      keyExtractor={String}
      renderItem={renderTile}
      columns={columns}
      rowGap={TILE_GAP}
      columnGap={TILE_GAP}
      activeItemScale={1.03}
      // Dimming means asleep here, so the other tiles stay bright during a drag.
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      onDragEnd={keepOrder}
    />
  )
}

export default WatchGrid
