import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { hintDismissed, selectSettings } from '../../redux'
import Notice from './Notice'

/** A notice that never comes back once it is dismissed. */
const Hint = ({ id, text, icon = 'lightbulb-on-outline' }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isDismissed = useSelector((state) => selectSettings(state).dismissedHints.includes(id))

  if (isDismissed) return null
  const dismiss = { label: t('common.gotIt'), onPress: () => dispatch(hintDismissed(id)) }
  return <Notice icon={icon} text={text} action={dismiss} />
}

export default Hint
