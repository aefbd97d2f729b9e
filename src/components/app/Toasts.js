import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { useSelector } from 'react-redux'
import i18n from '../../i18n'
import { selectToast } from '../../redux'
import { GUTTER, RADIUS, themedStyles } from '../../theme'

const MIN_READING_MS = 3500
const READING_MS_PER_CHARACTER = 90
const CLEAR_OF_BUTTONS = 88

const ToastCard = ({ text }) => {
  const styles = useStyles()
  return (
    <View role="alert" style={styles.card}>
      <Text variant="bodyLarge" style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const TOAST_TYPES = { info: ({ text1, isVisible }) => isVisible && <ToastCard text={text1} /> }

const Toasts = () => {
  const toast = useSelector(selectToast)
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    const text = i18n.t(`toast.${toast.message}`)
    const visibilityTime = Math.max(text.length * READING_MS_PER_CHARACTER, MIN_READING_MS)
    Toast.show({ text1: text, visibilityTime })
    AccessibilityInfo.announceForAccessibility(text)
  }, [toast])

  return (
    <Toast
      type="info"
      config={TOAST_TYPES}
      position="bottom"
      bottomOffset={bottom + CLEAR_OF_BUTTONS}
    />
  )
}

const useStyles = themedStyles((colors) => ({
  card: {
    maxWidth: 480,
    marginHorizontal: GUTTER,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.toast,
  },
  text: { color: colors.onToast },
}))

export default Toasts
