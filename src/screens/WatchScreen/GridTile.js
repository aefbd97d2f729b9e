import { memo } from 'react'
import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { BoxTile, PresenceFade, PresenceNotice } from '../../components'
import { useBoxSummary } from '../../hooks'
import { moveWatchedBox, selectBoxColour, unwatchBox } from '../../redux'
import { centred, themedStyles, TOUCH_TARGET } from '../../theme'
import TileButton from './TileButton'

const ROOMY_TILE = 240

const LostCover = ({ boxId, name, isCompact }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const dispatch = useDispatch()

  return (
    <View style={styles.cover}>
      <PresenceNotice boxId={boxId} isCompact={isCompact} />
      <TileButton
        label={t('common.removeNamed', { name })}
        onPress={() => dispatch(unwatchBox(boxId))}
        style={styles.removeTarget}
      >
        <Text variant="labelLarge" allowFontScaling={false} style={styles.remove}>
          {t('common.remove')}
        </Text>
      </TileButton>
    </View>
  )
}

const Face = ({ boxId, width, height }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const colour = useSelector((state) => selectBoxColour(state, boxId))
  const { name, weapon, presence, status, sentence } = useBoxSummary(boxId)
  const isLost = presence === 'lost'

  const move = (action, places) => ({
    name: action,
    label: t(`watch.${action}`, { name }),
    run: () => dispatch(moveWatchedBox(boxId, places)),
  })

  return (
    <>
      <TileButton
        label={sentence}
        onPress={() => navigation.navigate('SingleBox', { boxId })}
        actions={[move('moveEarlier', -1), move('moveLater', 1)]}
      >
        <BoxTile
          {...{ boxId, name, weapon, colour, isLost, width, height }}
          tag={isLost ? null : status}
        />
      </TileButton>
      {isLost && (
        <LostCover boxId={boxId} name={name} isCompact={Math.min(width, height) < ROOMY_TILE} />
      )}
    </>
  )
}

const GridTile = ({ boxId, width, height }) => (
  <PresenceFade testID="box-tile" boxId={boxId} lostOpacity={1} style={{ width, height }}>
    <Face boxId={boxId} width={width} height={height} />
  </PresenceFade>
)

const useStyles = themedStyles((colors) => ({
  cover: {
    ...centred,
    position: 'absolute',
    top: 22,
    right: 4,
    bottom: 0,
    left: 4,
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 8,
    pointerEvents: 'box-none',
  },
  removeTarget: { ...centred, minHeight: TOUCH_TARGET },
  remove: {
    paddingHorizontal: 18,
    paddingVertical: 7,
    borderRadius: 17,
    overflow: 'hidden',
    color: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
  },
}))

export default memo(GridTile)
