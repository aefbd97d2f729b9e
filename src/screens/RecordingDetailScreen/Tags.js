import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { Chip } from '../../components'
import { selectTagsById, untagRecording } from '../../redux'

const Tags = ({ recording, onAddTag }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const tagsById = useSelector(selectTagsById)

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
      <Chip icon="plus" text={t('player.addTag')} onPress={onAddTag} />
    </View>
  )
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } })

export default Tags
