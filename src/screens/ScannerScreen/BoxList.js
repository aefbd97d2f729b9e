import { FlatList, View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { FAB, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { EmptyState } from '../../components'
import {
  selectIsHallQuiet,
  selectListedIds,
  selectUnavailableReason,
  selectWatchedIds,
} from '../../redux'
import { GUTTER, readableColumn, themedStyles } from '../../theme'
import BoxRow from './BoxRow'
import useLiveVisibleRows from './useLiveVisibleRows'

const HallNews = () => {
  const { t } = useTranslation()
  const isQuiet = useSelector(selectIsHallQuiet)
  const unavailableReason = useSelector(selectUnavailableReason)
  const isEmpty = useSelector(selectListedIds).length === 0

  if (unavailableReason) return null
  if (isQuiet) return <EmptyState icon="access-point-off" title={t('scanner.nothingHeard')} />
  return isEmpty && <EmptyState icon="access-point" title={t('scanner.listening')} />
}

function renderRow({ item }) {
  return <BoxRow boxId={item} />
}

const BoxList = () => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const navigation = useNavigation()
  const listedIds = useSelector(selectListedIds)
  const watchedIds = useSelector(selectWatchedIds)
  const { onScroll, onContentSizeChange } = useLiveVisibleRows(listedIds)

  return (
    <View style={styles.room}>
      <FlatList
        data={listedIds}
        keyExtractor={String}
        renderItem={renderRow}
        onScroll={onScroll}
        onContentSizeChange={onContentSizeChange}
        scrollEventThrottle={16}
        initialNumToRender={12}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListFooterComponent={HallNews}
        ListFooterComponentStyle={styles.news}
      />
      <FAB
        icon="view-grid"
        label={t('watch.title', { number: watchedIds.length })}
        color={colors.onPrimary}
        style={styles.watchButton}
        onPress={() => navigation.navigate('Watch')}
      />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  room: { flex: 1 },
  list: { ...readableColumn, flexGrow: 1, paddingBottom: 88 },
  news: { flexGrow: 1 },
  watchButton: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    backgroundColor: colors.primary,
  },
}))

export default BoxList
