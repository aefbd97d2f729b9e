import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { ActionButton, EmptyState, LibraryGate, Screen } from '../../components'
import { selectRecordings } from '../../redux'
import { readableColumn } from '../../theme'
import LibraryBar from './LibraryBar'
import RecordingList from './RecordingList'
import SearchField from './SearchField'
import SelectionBar from './SelectionBar'
import TagFilter from './TagFilter'
import useLibrarySearch, { EMPTY_FILTER } from './useLibrarySearch'
import useSelection from './useSelection'

const LibraryScreen = () => {
  const { t } = useTranslation()
  const recordingCount = useSelector(selectRecordings).length
  const { filter, setFilter, entries } = useLibrarySearch()
  const selection = useSelection(entries)

  const appBar = selection.selectedIds ? (
    <SelectionBar selection={selection} />
  ) : (
    <LibraryBar recordingCount={recordingCount} onSelect={selection.startSelection} />
  )

  const results =
    entries.length > 0 ? (
      <RecordingList entries={entries} filter={filter} selection={selection} />
    ) : (
      <EmptyState icon="magnify-close" title={t('library.noMatch')} help={t('library.noMatchHelp')}>
        <ActionButton label={t('library.showAll')} onPress={() => setFilter(EMPTY_FILTER)} />
      </EmptyState>
    )

  return (
    <Screen appBar={appBar}>
      <LibraryGate>
        {recordingCount === 0 ? (
          <EmptyState icon="filmstrip" title={t('library.empty')} />
        ) : (
          <View style={styles.column}>
            <SearchField
              value={filter.query}
              onChange={(query) => setFilter({ ...filter, query })}
            />
            <TagFilter
              entries={entries}
              selectedTagIds={filter.tagIds}
              onChange={(tagIds) => setFilter({ ...filter, tagIds })}
            />
            {results}
          </View>
        )}
      </LibraryGate>
    </Screen>
  )
}

const styles = StyleSheet.create({ column: { ...readableColumn, flex: 1, gap: 4, paddingTop: 12 } })

export default LibraryScreen
