import { useState } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { getDisplaySide, SIDES } from '../../../boxes'
import { AppDialog, Chip, ChipRow, NameField } from '../../../components'
import { editRecording, selectPreviousRecording, selectTags, tagRecordings } from '../../../redux'
import { GUTTER, themedStyles } from '../../../theme'
import {
  FIELDS_BY_SIDE,
  findFormErrors,
  getFormValues,
  getRecordingChanges,
  MAX_LENGTHS,
} from './detailsForm'
import FencerFields from './FencerFields'

/** Returns the previous bout's tags that `recording` lacks. */
function useSuggestedTags({ id, tagIds }) {
  const previousRecording = useSelector((state) => selectPreviousRecording(state, id))
  return useSelector(selectTags).filter(
    (tag) => previousRecording?.tagIds.includes(tag.id) && !tagIds.includes(tag.id),
  )
}

const EditDetailsDialog = ({ recording, onClose }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const dispatch = useDispatch()
  const suggestedTags = useSuggestedTags(recording)
  const [edits, setEdits] = useState({})
  const [isSelectedByTagId, setIsSelectedByTagId] = useState({})
  const values = { ...getFormValues(recording), ...edits }
  const errors = findFormErrors(values)
  const editValues = (changes) => setEdits((previousEdits) => ({ ...previousEdits, ...changes }))

  function saveDetails() {
    dispatch(editRecording(recording.id, getRecordingChanges(values, edits)))
    for (const { id, name } of suggestedTags)
      if (isSelectedByTagId[id]) dispatch(tagRecordings([recording.id], name))
    onClose()
  }

  return (
    <AppDialog
      title={t('details.title')}
      help={recording.isScorePartial && t('details.partialScore')}
      isDismissable={Object.keys(edits).length === 0}
      action={{
        label: t('common.save'),
        disabled: Object.keys(errors).length > 0,
        onPress: saveDetails,
      }}
      onClose={onClose}
    >
      {SIDES.map((displaySide) => (
        <FencerFields
          key={displaySide}
          displaySide={displaySide}
          fields={FIELDS_BY_SIDE[getDisplaySide(displaySide, recording.swapped)]}
          values={values}
          errors={errors}
          onEdit={editValues}
        />
      ))}
      <View style={styles.inset}>
        {errors.score && (
          <Text aria-live="polite" variant="bodyMedium" style={styles.error}>
            {t('details.invalidScore')}
          </Text>
        )}
        <NameField
          label={t('details.titleField')}
          value={values.title}
          maxLength={MAX_LENGTHS.title}
          errorCode={errors.title}
          style={styles.input}
          onChangeText={(title) => editValues({ title })}
        />
      </View>
      <ChipRow>
        {suggestedTags.map(({ id, name }) => (
          <Chip
            key={id}
            icon="tag-plus-outline"
            text={name}
            isSelected={Boolean(isSelectedByTagId[id])}
            onPress={() =>
              setIsSelectedByTagId({ ...isSelectedByTagId, [id]: !isSelectedByTagId[id] })
            }
          />
        ))}
      </ChipRow>
    </AppDialog>
  )
}

const useStyles = themedStyles((colors) => ({
  inset: { paddingHorizontal: GUTTER },
  input: { backgroundColor: colors.raised },
  error: { paddingBottom: 8, color: colors.error },
}))

export default EditDetailsDialog
