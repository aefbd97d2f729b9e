import { useCallback, useState } from 'react'
import { usePreventRemove } from '@react-navigation/native'

/**
 * Tracks the selection among `entries`. `selectedIds` is null outside selection mode.
 * A recording that a filter hides is not in `selectedRecordings`, so it cannot be deleted unseen.
 */
export default function useSelection(entries) {
  const [selectedIds, setSelectedIds] = useState(null)
  const startSelection = useCallback(() => setSelectedIds(new Set()), [])
  const endSelection = () => setSelectedIds(null)
  usePreventRemove(selectedIds !== null, endSelection)

  const toggleRecording = useCallback((id) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds)
      if (!ids.delete(id)) ids.add(id)
      return ids
    })
  }, [])

  const shownRecordings = selectedIds ? entries.map(({ recording }) => recording) : []
  const selectedRecordings = shownRecordings.filter(({ id }) => selectedIds.has(id))
  const areAllSelected = selectedRecordings.length === entries.length

  return {
    selectedIds,
    selectedRecordings,
    areAllSelected,
    toggleRecording,
    endSelection,
    startSelection,
    toggleAll: () =>
      setSelectedIds(new Set(areAllSelected ? [] : shownRecordings.map(({ id }) => id))),
  }
}
