import { TextInput, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { Icon, IconAction } from '../../components'
import { GUTTER, row, themedStyles, TOUCH_TARGET, typefaces } from '../../theme'

const SearchField = ({ value, onChange }) => {
  const { t } = useTranslation()
  const { colors, dark } = useTheme()
  const styles = useStyles()

  return (
    <View style={styles.field}>
      <Icon name="magnify" color={colors.onSurfaceVariant} />
      <TextInput
        role="searchbox"
        aria-label={t('library.search')}
        placeholder={t('library.search')}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={styles.input}
      />
      {value !== '' && (
        <IconAction icon="close" label={t('library.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  field: {
    ...row,
    marginHorizontal: GUTTER,
    paddingLeft: GUTTER,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    ...typefaces.regular,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: TOUCH_TARGET / 2,
    fontSize: 17,
    color: colors.onSurface,
  },
}))

export default SearchField
