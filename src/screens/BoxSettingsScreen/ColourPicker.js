import { Pressable, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'
import { BOX_COLOURS } from '../../boxes'
import { Icon } from '../../components'
import { centred, circle, themedStyles, TOUCH_TARGET } from '../../theme'

const ColourPicker = ({ chosen, onChoose }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()

  return (
    <View>
      <Text variant="bodyMedium" style={styles.caption}>
        {t('boxSettings.colour')}
      </Text>
      <View role="radiogroup" aria-label={t('boxSettings.colour')} style={styles.swatches}>
        {BOX_COLOURS.map((colour) => (
          <Pressable
            key={colour}
            role="radio"
            aria-checked={colour === chosen}
            aria-label={t(`box.colour.${colour}`)}
            onPress={() => onChoose(colour)}
            style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
          >
            <View style={[styles.ring, colour === chosen && styles.chosenRing]}>
              <View style={[styles.swatch, { backgroundColor: colors.box[colour] }]}>
                {colour === chosen && <Icon name="check" color={colors.onBox} />}
              </View>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  caption: { color: colors.onSurfaceVariant },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { ...centred, width: '25%', paddingVertical: 4 },
  pressed: { opacity: 0.7 },
  ring: { ...circle(TOUCH_TARGET + 12), ...centred, borderWidth: 2.5, borderColor: 'transparent' },
  chosenRing: { borderColor: colors.onSurface },
  swatch: { ...circle(TOUCH_TARGET), ...centred },
}))

export default ColourPicker
