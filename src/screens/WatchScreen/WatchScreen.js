import { StyleSheet } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import {
  ActionButton,
  AppBar,
  EmptyState,
  Hint,
  Measured,
  RadioBanner,
  Screen,
} from '../../components'
import { useKeepAwake, useLiveBoxes } from '../../hooks'
import { selectWatchedIds } from '../../redux'
import { TILE_GAP } from './chooseGrid'
import WatchGrid, { DRAG_HINT } from './WatchGrid'
import WatchMenu from './WatchMenu'

const WatchScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const boxIds = useSelector(selectWatchedIds)
  useLiveBoxes(boxIds)
  useKeepAwake()

  const appBar = (
    <AppBar title={t('watch.title', { number: boxIds.length })} onBack={navigation.goBack}>
      {boxIds.length > 0 && <WatchMenu />}
    </AppBar>
  )

  return (
    <Screen appBar={appBar}>
      <RadioBanner />
      {boxIds.length > 0 ? (
        <Measured style={styles.grid}>
          {(room) => <WatchGrid boxIds={boxIds} room={room} />}
        </Measured>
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
      {boxIds.length > 1 && <Hint id={DRAG_HINT} text={t('watch.dragHint')} />}
    </Screen>
  )
}

const styles = StyleSheet.create({ grid: { margin: TILE_GAP } })

export default WatchScreen
