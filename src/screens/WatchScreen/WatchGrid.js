import { useCallback } from 'react'
import { StyleSheet } from 'react-native'
import { useTranslation } from 'react-i18next'
import Sortable from 'react-native-sortables'
import { useDispatch } from 'react-redux'
import { Hint, Measured } from '../../components'
import { useDoubleTapGuard } from '../../hooks'
import { hintDismissed, watchReordered } from '../../redux'
import { chooseColumnCount, getTileSize, TILE_GAP } from './chooseGrid'
import GridTile from './GridTile'

const DRAG_HINT_ID = 'drag'

const SortableTiles = ({ boxIds, columnCount, gridSize }) => {
  const dispatch = useDispatch()
  const runUnlessDoubleTap = useDoubleTapGuard()
  const { width, height } = getTileSize(boxIds.length, columnCount, gridSize)

  const renderTile = useCallback(
    ({ item }) => <GridTile boxId={item} {...{ width, height, runUnlessDoubleTap }} />,
    [width, height, runUnlessDoubleTap],
  )

  function saveOrder({ data, fromIndex, toIndex }) {
    if (fromIndex === toIndex) return
    dispatch(watchReordered(data))
    dispatch(hintDismissed(DRAG_HINT_ID))
  }

  return (
    <Sortable.Grid
      data={boxIds}
      keyExtractor={String}
      renderItem={renderTile}
      columns={columnCount}
      rowGap={TILE_GAP}
      columnGap={TILE_GAP}
      activeItemScale={1.03}
      // Dimming means asleep here, so the other tiles stay bright during a drag.
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      onDragEnd={saveOrder}
    />
  )
}

// The columns are chosen for the area that includes the hint, so dismissing it cannot change them.
const WatchGrid = ({ boxIds }) => {
  const { t } = useTranslation()
  return (
    <Measured>
      {(areaSize) => (
        <>
          <Measured style={styles.grid}>
            {(gridSize) => (
              <SortableTiles
                boxIds={boxIds}
                columnCount={chooseColumnCount(boxIds.length, areaSize)}
                gridSize={gridSize}
              />
            )}
          </Measured>
          {boxIds.length > 1 && <Hint id={DRAG_HINT_ID} text={t('watch.dragHint')} />}
        </>
      )}
    </Measured>
  )
}

const styles = StyleSheet.create({ grid: { margin: TILE_GAP } })

export default WatchGrid
