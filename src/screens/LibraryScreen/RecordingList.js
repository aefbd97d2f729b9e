import { useLayoutEffect, useMemo, useRef } from 'react'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { ListHeading } from '../../components'
import { describeDay } from '../../i18n'
import { selectTagsById } from '../../redux'
import RecordingRow from './RecordingRow'
import { insertDayHeadings } from './searchIndex'

const ROW_HEIGHT = 96
const NO_SCROLL_ANCHORING = { disabled: true }

const getItemType = ({ recording }) => (recording ? 'recording' : 'day')
const getItemKey = ({ recording, day }) => recording?.id ?? String(day)

const RecordingList = ({ entries, filter, selection: { selectedIds, toggleRecording } }) => {
  const { t } = useTranslation()
  const tagsById = useSelector(selectTagsById)
  const list = useRef(null)
  const items = useMemo(() => insertDayHeadings(entries), [entries])

  useLayoutEffect(() => list.current.scrollToOffset({ offset: 0, animated: false }), [filter])

  function renderItem({ item: { recording, day, recordingCount } }) {
    if (!recording)
      return (
        <ListHeading
          title={describeDay(t, day)}
          detail={t('library.recordings', { count: recordingCount })}
        />
      )
    return (
      <RecordingRow
        {...{ recording, tagsById, t }}
        isSelected={selectedIds?.has(recording.id)}
        onToggle={toggleRecording}
      />
    )
  }

  return (
    <FlashList
      ref={list}
      data={items}
      getItemType={getItemType}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      drawDistance={ROW_HEIGHT / 2}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  )
}

export default RecordingList
