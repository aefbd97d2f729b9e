import { useMemo, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useLiveBoxes } from '../../hooks'
import { MIN_ROW_HEIGHT } from './BoxRow'

/**
 * Subscribes to the boxes whose rows can be in the viewport, and returns props for the FlatList.
 * The range comes from the scroll offset, because FlatList's viewable items can be stale after
 * rows are inserted, which would leave a visible row frozen.
 */
export default function useLiveVisibleRows(boxIds) {
  const windowHeight = useWindowDimensions().height
  const [contentHeight, setContentHeight] = useState(0)
  const [scrolledRowCount, setScrolledRowCount] = useState(0)

  // Rows taller than MIN_ROW_HEIGHT make `scrolledRowCount` too high, by at most this many.
  const maxOverestimate = Math.max(Math.ceil(contentHeight / MIN_ROW_HEIGHT) - boxIds.length, 0)
  const startIndex = Math.max(scrolledRowCount - maxOverestimate, 0)
  const endIndex = scrolledRowCount + Math.ceil(windowHeight / MIN_ROW_HEIGHT) + 1
  const visibleIds = useMemo(
    () => boxIds.slice(startIndex, endIndex),
    [boxIds, startIndex, endIndex],
  )
  useLiveBoxes(visibleIds)

  return {
    onContentSizeChange(width, height) {
      setContentHeight(height)
    },
    onScroll({ nativeEvent }) {
      const offset = Math.max(nativeEvent.contentOffset.y, 0)
      setScrolledRowCount(Math.floor(offset / MIN_ROW_HEIGHT))
    },
  }
}
