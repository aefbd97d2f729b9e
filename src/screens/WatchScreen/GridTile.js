import { memo } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { BoxTile, PresenceFade } from '../../components'
import { useBoxSummary } from '../../hooks'
import { checkIdentity, moveWatchedBox, selectBoxColour, unwatchBox } from '../../redux'
import LostTileActions from './LostTileActions'
import TileButton from './TileButton'

const GridTile = ({ boxId, width, height, runUnlessDoubleTap }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const colour = useSelector((state) => selectBoxColour(state, boxId))
  const summary = useBoxSummary(boxId)
  const { name, status, sentence } = summary

  const createMoveAction = (actionName, offset) => ({
    name: actionName,
    label: t(`watch.${actionName}`, { name }),
    run: () => dispatch(moveWatchedBox(boxId, offset)),
  })

  function openBox() {
    if (dispatch(checkIdentity(boxId))) navigation.navigate('SingleBox', { boxId })
  }

  return (
    <PresenceFade testID="box-tile" boxId={boxId} style={{ width, height }}>
      <TileButton
        label={sentence}
        onPress={() => runUnlessDoubleTap(openBox)}
        actions={[createMoveAction('moveEarlier', -1), createMoveAction('moveLater', 1)]}
      >
        <BoxTile {...{ boxId, summary, colour, width, height }} />
      </TileButton>
      {status?.kind === 'lost' && (
        <LostTileActions
          boxId={boxId}
          name={name}
          tileSize={{ width, height }}
          onRemove={() => runUnlessDoubleTap(() => dispatch(unwatchBox(boxId)))}
        />
      )}
    </PresenceFade>
  )
}

export default memo(GridTile)
