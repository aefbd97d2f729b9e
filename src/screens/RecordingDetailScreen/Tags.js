import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Portal } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { Chip } from '../../components'
import { selectTagsById, untagRecording } from '../../redux'
import AddTagDialog from './dialogs/AddTagDialog'

const Tags = ({ recording }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const tagsById = useSelector(selectTagsById)
  const [isAdding, setIsAdding] = useState(false)

  return (
    <View style={styles.tags}>
      {recording.tagIds.map((tagId) => (
        <Chip
          key={tagId}
          text={tagsById[tagId].name}
          label={t('player.removeTag', { name: tagsById[tagId].name })}
          endIcon="close"
          isTinted
          onPress={() => dispatch(untagRecording(recording.id, tagId))}
        />
      ))}
      <Chip icon="plus" text={t('player.addTag')} onPress={() => setIsAdding(true)} />
      <Portal>
        {isAdding && <AddTagDialog recording={recording} onClose={() => setIsAdding(false)} />}
      </Portal>
    </View>
  )
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } })

export default Tags
