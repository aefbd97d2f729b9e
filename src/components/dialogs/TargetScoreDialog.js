import { useTranslation } from 'react-i18next'
import { TARGET_SCORES } from '../../boxes'
import ChoiceDialog from './ChoiceDialog'

/** Picks a target score, or null, which is named `nullTitle`. */
const TargetScoreDialog = ({ nullTitle, ...dialogProps }) => {
  const { t } = useTranslation()
  const choices = TARGET_SCORES.map((value) => ({
    value,
    title: t('watch.touches', { number: value }),
  }))
  return (
    <ChoiceDialog
      title={t('watch.target')}
      help={t('watch.targetHelp')}
      choices={[{ value: null, title: nullTitle }, ...choices]}
      {...dialogProps}
    />
  )
}

export default TargetScoreDialog
