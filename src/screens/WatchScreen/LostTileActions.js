import { Text, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { getGroupName, isInRange } from '../../boxes'
import { getTileLampsCentre } from '../../components'
import { useBox } from '../../hooks'
import { questionBoxChanged, selectListedIds } from '../../redux'
import { centred, themedStyles, TOUCH_TARGET, typefaces } from '../../theme'
import TileButton from './TileButton'

const selectIsInRange = ({ presence }) => isInRange(presence)

const PillButton = ({ text, fontSize, ...buttonProps }) => {
  const styles = useStyles()
  const size = { fontSize, paddingHorizontal: fontSize * 0.8, paddingVertical: fontSize * 0.25 }
  return (
    <TileButton {...buttonProps} style={styles.target}>
      <Text allowFontScaling={false} style={[styles.pill, size]}>
        {text}
      </Text>
    </TileButton>
  )
}

/** Renders `children` if any of `boxIds` is in range. */
const WhenAnyInRange = ({ boxIds: [firstId, ...otherIds], children }) => {
  if (useBox(firstId, selectIsInRange)) return children
  return otherIds.length > 0 && <WhenAnyInRange boxIds={otherIds}>{children}</WhenAnyInRange>
}

/** A lost tile's buttons. They lie over its lamps, which leaves the last score visible. */
const LostTileActions = ({ boxId, name, tileSize, onRemove }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const dispatch = useDispatch()
  const twinIds = useSelector(selectListedIds).filter(
    (id) => id !== boxId && getGroupName(id) === getGroupName(boxId),
  )
  const fontSize = Math.min(Math.max(Math.min(tileSize.width / 13, tileSize.height / 10), 11), 20)

  return (
    <View style={[styles.actions, { top: getTileLampsCentre(tileSize) - TOUCH_TARGET / 2 }]}>
      {twinIds.length > 0 && (
        <WhenAnyInRange boxIds={twinIds}>
          <PillButton
            text={t('watch.switchBox')}
            label={t('watch.switchBoxNamed', { name })}
            fontSize={fontSize}
            onPress={() => dispatch(questionBoxChanged(boxId))}
          />
        </WhenAnyInRange>
      )}
      <PillButton
        text={t('common.remove')}
        label={t('common.removeNamed', { name })}
        fontSize={fontSize}
        onPress={onRemove}
      />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  actions: {
    ...centred,
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    gap: 6,
    pointerEvents: 'box-none',
  },
  target: { ...centred, minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pill: {
    ...typefaces.strong,
    borderRadius: TOUCH_TARGET / 2,
    overflow: 'hidden',
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}))

export default LostTileActions
