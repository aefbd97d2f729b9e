import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { useDispatch, useSelector } from 'react-redux'
import i18n from '../../i18n'
import { selectToast } from '../../redux'
import { GUTTER, RADIUS, row, themedStyles } from '../../theme'
import ActionButton from '../controls/ActionButton'

const MIN_DURATION_MS = 3500
const MIN_UNDO_DURATION_MS = 7000
const DURATION_MS_PER_CHARACTER = 90
// Keeps a toast above the buttons at the bottom of a screen.
const BOTTOM_OFFSET = 88

const ToastCard = ({ text, undoAction }) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const dispatch = useDispatch()

  function handleUndo() {
    Toast.hide()
    dispatch(undoAction)
  }

  return (
    <View role="alert" style={styles.card}>
      <Text variant="bodyLarge" style={styles.text}>
        {text}
      </Text>
      {undoAction && (
        <ActionButton
          label={i18n.t('common.undo')}
          color={colors.toastAction}
          onPress={handleUndo}
        />
      )}
    </View>
  )
}

const TOAST_TYPES = {
  info: ({ text1, props, isVisible }) => isVisible && <ToastCard text={text1} {...props} />,
}

const Toasts = () => {
  const toast = useSelector(selectToast)
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    const { message, values, undoAction } = toast
    const text = i18n.t(`toast.${message}`, values)
    const minDurationMs = undoAction ? MIN_UNDO_DURATION_MS : MIN_DURATION_MS
    const visibilityTime = Math.max(text.length * DURATION_MS_PER_CHARACTER, minDurationMs)
    Toast.show({ text1: text, visibilityTime, props: { undoAction } })
    AccessibilityInfo.announceForAccessibility(text)
  }, [toast])

  return (
    <Toast
      type="info"
      config={TOAST_TYPES}
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  )
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...row,
    maxWidth: 480,
    marginHorizontal: GUTTER,
    paddingHorizontal: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.toast,
  },
  text: { flexShrink: 1, paddingHorizontal: GUTTER, paddingVertical: 12, color: colors.onToast },
}))

export default Toasts
