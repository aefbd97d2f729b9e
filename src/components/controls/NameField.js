import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text, TextInput, useTheme } from 'react-native-paper'
import { countCharacters } from '../../text'
import { RADIUS } from '../../theme'
import Icon from './Icon'

/** An outlined input with its count, and its `errorCode` or else its `warning`, below. */
const NameField = ({ label, value, maxLength, errorCode, warning, ...inputProps }) => {
  const { t } = useTranslation()
  const { colors, dark } = useTheme()
  const note = errorCode ? t(`common.name.${errorCode}`, { max: maxLength }) : warning
  const color = errorCode ? colors.error : colors.warning

  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        value={value}
        error={Boolean(errorCode)}
        autoCorrect={false}
        returnKeyType="done"
        keyboardAppearance={dark ? 'dark' : 'light'}
        outlineStyle={styles.outline}
        {...inputProps}
      />
      <View style={styles.below}>
        <View aria-live="polite" style={styles.note}>
          {note && <Icon name="alert-outline" size={18} color={color} />}
          <Text variant="bodyMedium" style={[styles.noteText, { color }]}>
            {note}
          </Text>
        </View>
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          {`${countCharacters(value)}/${maxLength}`}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS },
  below: { flexDirection: 'row', gap: 12, paddingTop: 6, paddingHorizontal: 4 },
  note: { flex: 1, flexDirection: 'row', gap: 6 },
  noteText: { flex: 1 },
})

export default NameField
