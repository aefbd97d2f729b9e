import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { AppDialog, ConfirmDialog, IconAction, ListRow } from '../../components'
import { deleteTag, selectTagCounts, selectTags } from '../../redux'

const ManageTagsDialog = ({ onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const tags = useSelector(selectTags)
  const counts = useSelector(selectTagCounts)
  const [tagInQuestion, setTagInQuestion] = useState(null)

  if (tagInQuestion) {
    return (
      <ConfirmDialog
        title={t('library.deleteTagQuestion', { name: tagInQuestion.name })}
        help={t('library.deleteTagHelp')}
        confirmLabel={t('common.delete')}
        onConfirm={() => dispatch(deleteTag(tagInQuestion.id))}
        onClose={() => setTagInQuestion(null)}
      />
    )
  }

  return (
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
            onPress={() => (counts[tag.id] ? setTagInQuestion(tag) : dispatch(deleteTag(tag.id)))}
          />
        </ListRow>
      ))}
    </AppDialog>
  )
}

const styles = StyleSheet.create({ row: { paddingRight: 4 } })

export default ManageTagsDialog
