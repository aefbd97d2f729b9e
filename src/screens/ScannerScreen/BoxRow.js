import { memo } from 'react'
import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { ColourDot, IconAction, PresenceFade, SignalBars } from '../../components'
import { useBoxName, useBoxSummary } from '../../hooks'
import { selectConfirmedProfile, unwatchBox, watchBox } from '../../redux'
import { dividedRow, GUTTER, row, themedStyles } from '../../theme'
import RowScore from './RowScore'

const MIN_ROW_HEIGHT = 72

const WatchToggle = ({ boxId }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const name = useBoxName(boxId)
  const isWatched = useSelector((state) => selectConfirmedProfile(state, boxId)?.watched)

  return (
    <IconAction
      icon={isWatched ? 'eye' : 'eye-plus-outline'}
      label={t(isWatched ? 'scanner.unwatchBox' : 'scanner.watchBox', { name })}
      color={isWatched ? colors.primary : colors.onSurfaceVariant}
      onPress={() => dispatch(isWatched ? unwatchBox(boxId) : watchBox(boxId))}
    />
  )
}

const Names = memo(function Names({ boxId, name, weapon }) {
  const styles = useStyles()
  return (
    <>
      <ColourDot boxId={boxId} />
      <View style={styles.names}>
        <Text variant="titleMedium">{name}</Text>
        <Text variant="bodySmall" style={styles.detail}>
          {[boxId, weapon].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </>
  )
})

const Summary = ({ boxId }) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { name, weapon, status, sentence } = useBoxSummary(boxId)

  return (
    <TouchableRipple
      role="button"
      aria-label={sentence}
      style={styles.button}
      onPress={() => navigation.navigate('SingleBox', { boxId })}
      onLongPress={() => dispatch(watchBox(boxId))}
    >
      <View style={styles.summary}>
        <Names boxId={boxId} name={name} weapon={weapon} />
        <RowScore boxId={boxId} status={status} />
        <SignalBars boxId={boxId} color={colors.onSurface} />
      </View>
    </TouchableRipple>
  )
}

const BoxRow = ({ boxId }) => {
  const styles = useStyles()
  return (
    <View style={styles.background}>
      <PresenceFade testID="box-row" boxId={boxId} style={styles.row}>
        <Summary boxId={boxId} />
        <WatchToggle boxId={boxId} />
      </PresenceFade>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  background: dividedRow(colors),
  row,
  button: { flex: 1 },
  summary: {
    ...row,
    gap: 8,
    minHeight: MIN_ROW_HEIGHT,
    paddingVertical: 8,
    paddingLeft: GUTTER,
    paddingRight: 2,
  },
  names: { flex: 1 },
  detail: { color: colors.onSurfaceVariant },
}))

export default memo(BoxRow)
