import { memo } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text, TouchableRipple } from 'react-native-paper'
import { formatScore } from '../../boxes'
import { describeStop } from '../../i18n'
import { leadInOf } from '../../recordings'
import { dividedRow, GUTTER, row, themedStyles, typefaces } from '../../theme'
import { formatDuration } from '../../time'
import TouchMark from './TouchMark'

const TouchRow = ({ stop, swapped, isCurrent, onSeek }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const score = formatScore(stop.score, swapped)
  const words = describeStop(t, stop, swapped)
  const time = formatDuration(stop.tMs)

  return (
    <TouchableRipple
      testID="touch-row"
      role="button"
      aria-label={[words, score, time].join(', ')}
      style={[styles.ground, isCurrent && styles.current]}
      onPress={() => onSeek(leadInOf(stop))}
    >
      <View style={styles.row}>
        <View style={styles.marks}>
          {stop.touches.map((touch) => (
            <TouchMark key={touch.side} touch={touch} />
          ))}
        </View>
        <Text style={styles.score}>{score}</Text>
        <Text variant="bodyMedium" style={[styles.words, isCurrent && typefaces.strong]}>
          {words}
        </Text>
        <Text variant="bodyMedium" style={styles.time}>
          {time}
        </Text>
      </View>
    </TouchableRipple>
  )
}

const useStyles = themedStyles((colors) => ({
  ground: dividedRow(colors),
  current: { backgroundColor: colors.primaryContainer },
  row: { ...row, gap: 8, minHeight: 52, paddingVertical: 4, paddingLeft: 12, paddingRight: GUTTER },
  marks: { ...row, justifyContent: 'center', gap: 3, width: 22 },
  score: { ...typefaces.digits, minWidth: 58, fontSize: 21 },
  words: { flex: 1 },
  time: { color: colors.onSurfaceVariant, fontVariant: ['tabular-nums'] },
}))

export default memo(TouchRow)
