import { useState } from 'react'
import { View } from 'react-native'
import { AppDialog, NameField } from '../../../components'
import { validateName, normalizeText } from '../../../text'
import { GUTTER, themedStyles } from '../../../theme'

/**
 * Asks for a name. It stays open, with the text, until `onSubmit` resolves to true.
 * `children(text, submit)` can offer names to pick instead.
 */
const NameDialog = ({
  title,
  submitLabel,
  initial = '',
  onSubmit,
  onClose,
  children,
  ...field
}) => {
  const styles = useStyles()
  const [text, setText] = useState(initial)
  const [hasTried, setHasTried] = useState(false)
  const errorCode = validateName(text, field.maxLength)

  async function submit(name) {
    if (validateName(name, field.maxLength)) setHasTried(true)
    else if (await onSubmit(normalizeText(name))) onClose()
  }

  return (
    <AppDialog
      title={title}
      onClose={onClose}
      holdsTypedText={text !== initial}
      action={{ label: submitLabel, onPress: () => submit(text) }}
    >
      <View style={styles.form}>
        <NameField
          {...field}
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => submit(text)}
          errorCode={hasTried || errorCode === 'tooLong' ? errorCode : null}
          style={styles.input}
        />
        {children?.(text, submit)}
      </View>
    </AppDialog>
  )
}

const useStyles = themedStyles((colors) => ({
  form: { paddingHorizontal: GUTTER },
  input: { backgroundColor: colors.raised },
}))

export default NameDialog
