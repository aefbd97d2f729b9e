import { memo, useLayoutEffect, useMemo, useRef } from 'react'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { ListHeading } from '../../components'
import { describeDay } from '../../i18n'
import RecordingRow from './RecordingRow'
import { insertDayHeadings } from './searchIndex'

const NO_SCROLL_ANCHORING = { disabled: true }

const getItemType = ({ recording }) => (recording ? 'recording' : 'day')
const getItemKey = ({ recording, day }) => recording?.id ?? String(day)

const DayHeading = memo(function DayHeading({ startedAt, count }) {
  const { t } = useTranslation()
  return (
    <ListHeading title={describeDay(t, startedAt)} detail={t('library.recordings', { count })} />
  )
})

const RecordingList = ({ entries, filter, selection: { selectedIds, toggleRecording } }) => {
  const list = useRef(null)
  const items = useMemo(() => insertDayHeadings(entries), [entries])

  useLayoutEffect(() => list.current.scrollToOffset({ offset: 0, animated: false }), [filter])

  function renderItem({ item: { recording, startedAt, recordingCount } }) {
    if (!recording) return <DayHeading startedAt={startedAt} count={recordingCount} />
    return (
      <RecordingRow
        recording={recording}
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
      drawDistance={100}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  )
}

export default RecordingList
