import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { ActionButton, AppBar, EmptyState, RepeaterScreen } from '../../components'
import { selectWatchedIds } from '../../redux'
import WatchGrid from './WatchGrid'
import WatchMenu from './WatchMenu'

const WatchScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const boxIds = useSelector(selectWatchedIds)
  const hasBoxes = boxIds.length > 0

  const renderAppBar = (fullScreenAction) => (
    <AppBar
      title={t('watch.title', { number: boxIds.length })}
      onBack={navigation.goBack}
      actions={hasBoxes ? [fullScreenAction] : []}
    >
      {hasBoxes && <WatchMenu />}
    </AppBar>
  )

  return (
    <RepeaterScreen renderAppBar={renderAppBar}>
      {hasBoxes ? (
        <WatchGrid boxIds={boxIds} />
      ) : (
        <EmptyState
          icon="view-grid-plus-outline"
          title={t('watch.empty')}
          help={t('watch.emptyHelp')}
        >
          <ActionButton
            mode="contained"
            label={t('watch.chooseBoxes')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      )}
    </RepeaterScreen>
  )
}

export default WatchScreen
