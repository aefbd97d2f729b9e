import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { sharedStripNumber } from '../../boxes'
import { Hint } from '../../components'
import { selectListedIds, selectWatchedIds } from '../../redux'

/** These sit under the list, where their coming and going moves no row. */
const ScannerHints = () => {
  const { t } = useTranslation()
  const listedIds = useSelector(selectListedIds)
  const isWatching = useSelector(selectWatchedIds).length > 0
  const number = sharedStripNumber(listedIds)

  if (number !== null) {
    return (
      <Hint id={`twins ${number}`} icon="content-duplicate" text={t('scanner.twins', { number })} />
    )
  }
  return listedIds.length > 0 && !isWatching && <Hint id="watch" text={t('scanner.watchHint')} />
}

export default ScannerHints
