import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text, TouchableRipple } from 'react-native-paper'
import { SPEEDS } from '../../recordings'
import { centred, themedStyles, TOUCH_TARGET } from '../../theme'
import { usePlayback } from './useReview'

const SpeedPicker = ({ review }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const chosen = usePlayback(review, ({ speed }) => speed)

  return (
    <View role="radiogroup" aria-label={t('player.speed')} style={styles.segments}>
      {SPEEDS.map((speed) => (
        <TouchableRipple
          key={speed}
          role="radio"
          aria-checked={speed === chosen}
          borderless
          style={[styles.segment, speed === chosen && styles.chosen]}
          onPress={() => review.playback.setSpeed(speed)}
        >
          <Text
            variant="labelLarge"
            maxFontSizeMultiplier={1.1}
            style={speed === chosen && styles.onChosen}
          >
            {t('player.speedValue', { speed })}
          </Text>
        </TouchableRipple>
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  segments: {
    flexDirection: 'row',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { ...centred, flex: 1, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
  chosen: { backgroundColor: colors.primary },
  onChosen: { color: colors.onPrimary },
}))

export default SpeedPicker
