import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { AppDialog, ConfirmDialog, IconAction, ListRow } from '../../components'
import { useDoubleTapGuard } from '../../hooks'
import { deleteTag, selectRecordings, selectTags } from '../../redux'
import { countRecordingsByTag } from './searchIndex'

// The confirmation opens over the list, so that the list keeps its scroll position.
const ManageTagsDialog = ({ onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const tags = useSelector(selectTags)
  const counts = countRecordingsByTag(useSelector(selectRecordings))
  const runUnlessDoubleTap = useDoubleTapGuard()
  const [tagToConfirm, setTagToConfirm] = useState(null)

  function requestDeletion(tag) {
    if (counts[tag.id]) setTagToConfirm(tag)
    else dispatch(deleteTag(tag.id))
  }

  return (
    <>
      <AppDialog
        title={t('library.manageTags')}
        help={tags.length === 0 && t('library.noTags')}
        closeLabel={t('common.done')}
        onClose={onClose}
      >
        {tags.map((tag) => (
          <ListRow
            key={tag.id}
            title={tag.name}
            description={t('library.recordings', { count: counts[tag.id] ?? 0 })}
            style={styles.row}
          >
            <IconAction
              icon="delete-outline"
              label={t('library.deleteTag', { name: tag.name })}
              onPress={() => runUnlessDoubleTap(() => requestDeletion(tag))}
            />
          </ListRow>
        ))}
      </AppDialog>
      {tagToConfirm && (
        <ConfirmDialog
          title={t('library.deleteTagQuestion', { name: tagToConfirm.name })}
          help={t('library.deleteTagHelp')}
          confirmLabel={t('common.delete')}
          onConfirm={() => dispatch(deleteTag(tagToConfirm.id))}
          onClose={() => setTagToConfirm(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ row: { paddingRight: 4 } })

export default ManageTagsDialog
