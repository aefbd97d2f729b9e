import { useCallback, useMemo, useState } from 'react'
import { useLiveBoxes } from '../../hooks'

export const INITIAL_ROW_COUNT = 12
// Rows just outside the viewport are updated too, so that they are current when scrolled in.
const OVERSCAN_ROW_COUNT = 2

/** Subscribes to the boxes in a FlatList's viewport. Returns its `onViewableItemsChanged`. */
export default function useLiveViewableRows(boxIds) {
  const [range, setRange] = useState({ start: 0, end: INITIAL_ROW_COUNT })
  const viewableIds = useMemo(() => boxIds.slice(range.start, range.end), [boxIds, range])
  useLiveBoxes(viewableIds)

  return useCallback(({ viewableItems }) => {
    if (viewableItems.length === 0) return
    const indexes = viewableItems.map(({ index }) => index)
    setRange({
      start: Math.max(Math.min(...indexes) - OVERSCAN_ROW_COUNT, 0),
      end: Math.max(...indexes) + 1 + OVERSCAN_ROW_COUNT,
    })
  }, [])
}
