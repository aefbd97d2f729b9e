import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { selectRecordings, selectTagsById } from '../../redux'
import { buildSearchIndex, searchEntries } from './searchIndex'

export const EMPTY_FILTER = { query: '', tagIds: [] }

/** Returns the `filter`, its setter, and the search index `entries` that match it. */
export default function useLibrarySearch() {
  const { t } = useTranslation()
  const recordings = useSelector(selectRecordings)
  const tagsById = useSelector(selectTagsById)
  const [filter, setFilter] = useState(EMPTY_FILTER)
  const index = useMemo(() => buildSearchIndex(recordings, tagsById, t), [recordings, tagsById, t])

  const entries = useMemo(() => {
    const existingTagIds = filter.tagIds.filter((tagId) => tagId in tagsById)
    return searchEntries(index, filter.query, existingTagIds)
  }, [index, filter, tagsById])

  return { filter, setFilter, entries }
}
