import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { MAX_BARS } from '../../boxes'
import { useBox } from '../../hooks'

const BARS = Array.from({ length: MAX_BARS }, (_, index) => index + 1)

const selectBars = ({ bars }) => bars

const SignalBars = ({ boxId, color, size = 16 }) => {
  const { t } = useTranslation()
  const bars = useBox(boxId, selectBars)

  return (
    <View role="img" aria-label={t('box.signal', { bars, max: MAX_BARS })} style={styles.meter}>
      {BARS.map((bar) => (
        <View
          key={bar}
          style={[
            { width: size / 5, height: (size * bar) / MAX_BARS, backgroundColor: color },
            bar > bars && styles.unlit,
          ]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  unlit: { opacity: 0.25 },
})

export default memo(SignalBars)
