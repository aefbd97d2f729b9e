import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { ActionButton, Chip, ChipRow, IconAction } from '../../components'
import { useDoubleTapGuard } from '../../hooks'
import { selectTagsById, untagRecording } from '../../redux'
import { row } from '../../theme'

const Tags = ({ recording, openDialog }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const tagsById = useSelector(selectTagsById)
  const runUnlessDoubleTap = useDoubleTapGuard()
  const addButtonProps = {
    icon: 'tag-plus-outline',
    label: t('player.addTag'),
    onPress: () => openDialog({ name: 'addTag' }),
  }

  return (
    <View style={styles.tags}>
      <ChipRow>
        {recording.tagIds.map((tagId) => (
          <Chip
            key={tagId}
            text={tagsById[tagId].name}
            label={t('player.removeTag', { name: tagsById[tagId].name })}
            endIcon="close"
            isTinted
            onPress={() => runUnlessDoubleTap(() => dispatch(untagRecording(recording.id, tagId)))}
          />
        ))}
      </ChipRow>
      {recording.tagIds.length > 1 ? (
        <IconAction {...addButtonProps} color={colors.primary} />
      ) : (
        <ActionButton {...addButtonProps} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ tags: { ...row, justifyContent: 'space-between' } })

export default Tags
