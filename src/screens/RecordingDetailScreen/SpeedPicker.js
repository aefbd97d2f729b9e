import { Pressable, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { SPEEDS } from '../../recordings'
import { centred, row, themedStyles, TOUCH_TARGET } from '../../theme'
import { usePlayback } from './useReview'

const SpeedPicker = ({ review }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const selectedSpeed = usePlayback(review, ({ speed }) => speed)

  return (
    <View role="radiogroup" aria-label={t('player.speed')} style={row}>
      {SPEEDS.map((speed) => (
        <Pressable
          key={speed}
          role="radio"
          aria-checked={speed === selectedSpeed}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          onPress={() => review.playback.setSpeed(speed)}
        >
          <View style={[styles.segment, speed === selectedSpeed && styles.selected]}>
            <Text
              variant="labelLarge"
              maxFontSizeMultiplier={1.1}
              style={speed === selectedSpeed && styles.selectedText}
            >
              {t('player.speedValue', { speed })}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  target: { width: 52, height: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  segment: {
    ...centred,
    width: 49,
    height: 36,
    borderRadius: 10,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
  selectedText: { color: colors.onPrimary },
}))

export default SpeedPicker
