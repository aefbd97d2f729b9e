import { useMemo, useState } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { ActionButton, EmptyState } from '../../components'
import { searchRecordings } from '../../recordings'
import { selectSearchIndex, selectTagsById } from '../../redux'
import { readableColumn } from '../../theme'
import RecordingRow from './RecordingRow'
import SearchField from './SearchField'
import TagFilter from './TagFilter'

function renderRow({ item }) {
  return <RecordingRow recording={item} />
}

// With index keys, a new search updates the mounted rows instead of remounting them.
function getIndexKey(recording, index) {
  return String(index)
}

const RecordingList = () => {
  const { t } = useTranslation()
  const index = useSelector(selectSearchIndex)
  const tagsById = useSelector(selectTagsById)
  const [query, setQuery] = useState('')
  const [chosenIds, setChosenIds] = useState([])

  const found = useMemo(() => {
    // A chosen tag may have been deleted since.
    const tagIds = chosenIds.filter((id) => id in tagsById)
    return searchRecordings(index, { query, tagIds })
  }, [index, query, chosenIds, tagsById])

  function showAll() {
    setQuery('')
    setChosenIds([])
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchField value={query} onChange={setQuery} />
        <TagFilter chosenIds={chosenIds} onChange={setChosenIds} />
      </View>
      {found.length > 0 ? (
        <FlatList
          data={found}
          keyExtractor={getIndexKey}
          renderItem={renderRow}
          initialNumToRender={8}
          windowSize={3}
          contentContainerStyle={readableColumn}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      ) : (
        <EmptyState
          icon="magnify-close"
          title={t('library.noMatch')}
          help={t('library.noMatchHelp')}
        >
          <ActionButton label={t('library.showAll')} onPress={showAll} />
        </EmptyState>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  filters: { ...readableColumn, gap: 6, paddingTop: 12, paddingBottom: 6 },
})

export default RecordingList
