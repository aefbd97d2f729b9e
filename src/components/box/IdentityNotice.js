import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { getGroupName } from '../../boxes'
import { getBoxName } from '../../i18n'
import { askWhichIsWhich, selectUnconfirmedIds } from '../../redux'
import Notice from '../layout/Notice'

/** Asks which twin is which: about `boxId`, or without one about any box. */
const IdentityNotice = ({ boxId }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const unconfirmedId = useSelector(selectUnconfirmedIds).find(
    (id) => boxId === undefined || id === boxId,
  )

  if (!unconfirmedId) return null
  return (
    <Notice
      role="alert"
      icon="help-circle-outline"
      text={t('identity.notice', { name: getBoxName(t, getGroupName(unconfirmedId)) })}
      action={{
        label: t('identity.choose'),
        onPress: () => dispatch(askWhichIsWhich(unconfirmedId)),
      }}
    />
  )
}

export default IdentityNotice
