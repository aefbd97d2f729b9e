import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { useTranslation } from 'react-i18next'
import { Modal, Text } from 'react-native-paper'
import { GUTTER, themedStyles } from '../../theme'
import ActionButton from '../controls/ActionButton'

/** Every dialog's frame. Its buttons stay in view, above the keyboard. Render it inside a Portal. */
const AppDialog = ({
  title,
  help,
  children,
  closeLabel,
  onClose,
  action,
  isDismissable = true,
}) => {
  const { t } = useTranslation()
  const styles = useStyles()
  // Numeric, because on iOS Paper applies `width` and `maxWidth` to two different views.
  const width = Math.min(useWindowDimensions().width * 0.92, 440)

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.aboveKeyboard}>
        <Modal
          visible
          dismissable={isDismissable}
          onDismiss={onClose}
          overlayAccessibilityLabel={t('common.close')}
          style={styles.modal}
          contentContainerStyle={[styles.card, { width }]}
        >
          <View role="dialog" aria-label={title} style={styles.content}>
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.scrollArea}>
              <View style={styles.heading}>
                <Text role="heading" variant="titleLarge">
                  {title}
                </Text>
                {help && (
                  <Text variant="bodyLarge" style={styles.help}>
                    {help}
                  </Text>
                )}
              </View>
              <View style={styles.body}>{children}</View>
            </ScrollView>
            <View style={styles.actions}>
              <ActionButton label={closeLabel ?? t('common.cancel')} onPress={onClose} />
              {action && <ActionButton {...action} />}
            </View>
          </View>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  )
}

const useStyles = themedStyles((colors) => ({
  aboveKeyboard: { flex: 1 },
  modal: { paddingVertical: GUTTER },
  card: {
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: 24,
    backgroundColor: colors.raised,
  },
  content: { flexShrink: 1 },
  scrollArea: { flexGrow: 0 },
  heading: { gap: 8, padding: 24, paddingBottom: 12 },
  help: { color: colors.onSurfaceVariant },
  body: { paddingHorizontal: 24 - GUTTER },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
}))

export default AppDialog
