import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { findSharedStripNumbers } from '../../boxes'
import { Hint } from '../../components'
import { selectListedIds, selectSettings, selectWatchedIds } from '../../redux'

function getTwinHintId({ stripNumber }) {
  return `twins ${stripNumber}`
}

/** These are below the list, so that showing or hiding one moves no row. */
const ScannerHints = () => {
  const { t } = useTranslation()
  const listedIds = useSelector(selectListedIds)
  const { dismissedHints } = useSelector(selectSettings)
  const isWatching = useSelector(selectWatchedIds).length > 0
  const twins = findSharedStripNumbers(listedIds).find(
    (entry) => !dismissedHints.includes(getTwinHintId(entry)),
  )

  if (twins) {
    const text = t('scanner.twins', { boxCount: twins.boxCount, number: twins.stripNumber })
    return <Hint id={getTwinHintId(twins)} icon="content-duplicate" text={text} />
  }
  return listedIds.length > 0 && !isWatching && <Hint id="watch" text={t('scanner.watchHint')} />
}

export default ScannerHints
