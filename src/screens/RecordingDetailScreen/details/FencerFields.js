import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { TextInput } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { Chip, ChipRow, NameField } from '../../../components'
import { selectFencerNames } from '../../../redux'
import { foldText } from '../../../text'
import { fill, GUTTER, RADIUS, themedStyles } from '../../../theme'
import { MAX_LENGTHS } from './detailsForm'

const MAX_SUGGESTION_COUNT = 8

/** One fencer's name and final score, with the names used before. `fields` names both in `values`. */
const FencerFields = ({ displaySide, fields, values, errors, onEdit }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const typedText = foldText(values[fields.name])
  const enteredNames = [values.leftName, values.rightName]
  const suggestions = useSelector(selectFencerNames)
    .filter((name) => !enteredNames.includes(name) && foldText(name).includes(typedText))
    .slice(0, MAX_SUGGESTION_COUNT)

  return (
    <View>
      <View style={styles.fields}>
        <View style={fill}>
          <NameField
            autoCapitalize="words"
            label={t(`details.name.${displaySide}`)}
            value={values[fields.name]}
            maxLength={MAX_LENGTHS[fields.name]}
            errorCode={errors[fields.name]}
            style={styles.input}
            onChangeText={(text) => onEdit({ [fields.name]: text })}
          />
        </View>
        <TextInput
          mode="outlined"
          inputMode="numeric"
          selectTextOnFocus
          label={t('details.score')}
          aria-label={t(`details.finalScore.${displaySide}`)}
          value={values[fields.score]}
          error={Boolean(errors.score)}
          outlineStyle={styles.outline}
          style={[styles.input, styles.score]}
          onChangeText={(text) => onEdit({ [fields.score]: text })}
        />
      </View>
      <ChipRow>
        {suggestions.map((name) => (
          <Chip
            key={name}
            text={name}
            label={`${t(`details.name.${displaySide}`)}: ${name}`}
            onPress={() => onEdit({ [fields.name]: name })}
          />
        ))}
      </ChipRow>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  fields: { flexDirection: 'row', alignItems: 'flex-start', gap: 8, paddingHorizontal: GUTTER },
  input: { backgroundColor: colors.raised },
  outline: { borderRadius: RADIUS },
  // Without a limit, a phone stretches it to the height of the name and its character count.
  score: { width: 76, maxHeight: 56 },
}))

export default FencerFields
