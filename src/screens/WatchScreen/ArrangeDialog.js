import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { AppDialog, ColourDot, IconAction } from '../../components'
import { useBoxSummary, useDoubleTapGuard } from '../../hooks'
import { moveWatchedBox, selectWatchedIds, unwatchBox } from '../../redux'
import { GUTTER, row } from '../../theme'

const ArrangeRow = ({ boxId, isFirst, isLast, onRemove }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { name, weapon } = useBoxSummary(boxId)

  return (
    <View style={styles.row}>
      <ColourDot boxId={boxId} />
      <View style={styles.names}>
        <Text variant="bodyLarge">{name}</Text>
        <Text variant="bodySmall">{[boxId, weapon].filter(Boolean).join(' · ')}</Text>
      </View>
      <IconAction
        icon="arrow-up"
        label={t('watch.moveEarlier', { name })}
        disabled={isFirst}
        onPress={() => dispatch(moveWatchedBox(boxId, -1))}
      />
      <IconAction
        icon="arrow-down"
        label={t('watch.moveLater', { name })}
        disabled={isLast}
        onPress={() => dispatch(moveWatchedBox(boxId, 1))}
      />
      <IconAction icon="close" label={t('common.removeNamed', { name })} onPress={onRemove} />
    </View>
  )
}

/** Reorders and removes tiles with buttons, as an alternative to dragging. */
const ArrangeDialog = ({ onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const runUnlessDoubleTap = useDoubleTapGuard()
  const boxIds = useSelector(selectWatchedIds)
  return (
    <AppDialog title={t('watch.arrange')} closeLabel={t('common.done')} onClose={onClose}>
      {boxIds.map((boxId, index) => (
        <ArrangeRow
          key={boxId}
          boxId={boxId}
          isFirst={index === 0}
          isLast={index === boxIds.length - 1}
          onRemove={() => runUnlessDoubleTap(() => dispatch(unwatchBox(boxId)))}
        />
      ))}
    </AppDialog>
  )
}

const styles = StyleSheet.create({
  row: { ...row, paddingLeft: GUTTER },
  names: { flex: 1, marginLeft: 10 },
})

export default ArrangeDialog
