import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { Chip } from '../../../components'
import { MAX_TAG_LENGTH } from '../../../recordings'
import { selectTags, tagRecording } from '../../../redux'
import { foldText } from '../../../text'
import NameDialog from './NameDialog'

const MAX_SUGGESTIONS = 8

const AddTagDialog = ({ recording, onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const otherTags = useSelector(selectTags).filter(({ id }) => !recording.tagIds.includes(id))

  return (
    <NameDialog
      title={t('player.addTag')}
      label={t('player.tagName')}
      submitLabel={t('player.add')}
      maxLength={MAX_TAG_LENGTH}
      autoCapitalize="none"
      onSubmit={(name) => dispatch(tagRecording(recording.id, name))}
      onClose={onClose}
    >
      {(text, submit) => (
        <View style={styles.suggestions}>
          {otherTags
            .filter(({ foldedName }) => foldedName.includes(foldText(text)))
            .slice(0, MAX_SUGGESTIONS)
            .map(({ id, name }) => (
              <Chip key={id} text={name} onPress={() => submit(name)} />
            ))}
        </View>
      )}
    </NameDialog>
  )
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
})

export default AddTagDialog
