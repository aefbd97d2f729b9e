import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { getGroupName, getLiveBout } from '../../boxes'
import { getTimestampMs } from '../../clock'
import { useBox, useBoxName, usePolled, useServices } from '../../hooks'
import { describeAge, describeBout, getBoxName } from '../../i18n'
import {
  confirmBox,
  questionBoxChanged,
  selectIsUnconfirmed,
  selectListedIds,
  selectProfile,
} from '../../redux'
import ListRow from '../controls/ListRow'
import AppDialog from '../dialogs/AppDialog'
import SignalBars from './SignalBars'

const LiveBoutRow = ({ boxId, onPress }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const bout = useBox(boxId, getLiveBout)
  const name = useBoxName(boxId)

  return (
    bout && (
      <ListRow icon="fencing" title={describeBout(t, bout)} description={name} onPress={onPress}>
        <SignalBars boxId={boxId} color={colors.onSurface} />
      </ListRow>
    )
  )
}

/** Lets the user say which of the live bouts with its strip number belongs to `boxId`. */
const IdentityDialog = ({ boxId }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { feed } = useServices()
  const stripLabel = useSelector((state) => selectProfile(state, boxId)?.stripLabel)
  const isUnconfirmed = useSelector((state) => selectIsUnconfirmed(state, boxId))
  const candidateIds = useSelector(selectListedIds).filter(
    (id) => getGroupName(id) === getGroupName(boxId),
  )
  const [lastAdvert] = useState(() => ({ ...feed.getLastConfirmedAdvert(boxId) }))
  const age = describeAge(t, usePolled(getTimestampMs) - lastAdvert.timestampMs)
  const closeDialog = useCallback(() => dispatch(questionBoxChanged(null)), [dispatch])

  useEffect(() => feed.subscribe(boxId, { onIdChange: closeDialog }), [feed, boxId, closeDialog])

  return (
    <AppDialog
      title={t('identity.question', { name: getBoxName(t, boxId, stripLabel) })}
      help={
        lastAdvert.reading &&
        t('identity.lastKnown', { bout: describeBout(t, lastAdvert.reading), age })
      }
      onClose={closeDialog}
    >
      {candidateIds.map((id) => (
        <LiveBoutRow key={id} boxId={id} onPress={() => dispatch(confirmBox(boxId, id))} />
      ))}
      {isUnconfirmed && (
        <ListRow
          icon="signal-off"
          title={t('identity.none')}
          onPress={() => dispatch(confirmBox(boxId, null))}
        />
      )}
    </AppDialog>
  )
}

export default IdentityDialog
