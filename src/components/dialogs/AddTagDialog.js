import { useState } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { MAX_TAG_LENGTH } from '../../recordings'
import { selectPreviousRecording, selectTags, tagRecordings } from '../../redux'
import { foldText, validateName } from '../../text'
import { GUTTER, themedStyles } from '../../theme'
import Chip from '../controls/Chip'
import NameField from '../controls/NameField'
import AppDialog from './AppDialog'

const MAX_SUGGESTION_COUNT = 8

/** Returns the tags that match `text` and that a recording lacks. The previous bout's come first. */
function useTagSuggestions(recordings, text) {
  const previousRecording = useSelector((state) =>
    selectPreviousRecording(state, recordings.at(-1).id),
  )
  const getRank = ({ id }) => (previousRecording?.tagIds.includes(id) ? 0 : 1)
  return useSelector(selectTags)
    .filter(
      ({ id, foldedName }) =>
        foldedName.includes(foldText(text)) &&
        recordings.some(({ tagIds }) => !tagIds.includes(id)),
    )
    .sort((a, b) => getRank(a) - getRank(b))
    .slice(0, MAX_SUGGESTION_COUNT)
}

/** Adds one tag to all of `recordings`. It stays open, with its text, if that fails. */
const AddTagDialog = ({ recordings, onClose }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const dispatch = useDispatch()
  const [text, setText] = useState('')
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const suggestions = useTagSuggestions(recordings, text)
  const errorCode = validateName(text, MAX_TAG_LENGTH)

  async function addTag(name) {
    if (validateName(name, MAX_TAG_LENGTH)) setHasSubmitted(true)
    else if (
      await dispatch(
        tagRecordings(
          recordings.map(({ id }) => id),
          name,
        ),
      )
    )
      onClose()
  }

  return (
    <AppDialog
      title={t('player.addTag')}
      onClose={onClose}
      isDismissable={text === ''}
      action={{ label: t('player.add'), onPress: () => addTag(text) }}
    >
      <View style={styles.form}>
        <NameField
          autoFocus
          autoCapitalize="none"
          label={t('player.tagName')}
          maxLength={MAX_TAG_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => addTag(text)}
          errorCode={hasSubmitted || errorCode === 'tooLong' ? errorCode : null}
          style={styles.input}
        />
        <View style={styles.suggestions}>
          {suggestions.map(({ id, name }) => (
            <Chip key={id} text={name} onPress={() => addTag(name)} />
          ))}
        </View>
      </View>
    </AppDialog>
  )
}

const useStyles = themedStyles((colors) => ({
  form: { paddingHorizontal: GUTTER },
  input: { backgroundColor: colors.raised },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
}))

export default AddTagDialog
