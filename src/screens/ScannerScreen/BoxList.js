import { FlatList, View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { FAB, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { EmptyState, Notice } from '../../components'
import {
  selectIsHallQuiet,
  selectListedIds,
  selectUnavailableReason,
  selectWatchedIds,
} from '../../redux'
import { fill, GUTTER, readableColumn, themedStyles } from '../../theme'
import BoxRow from './BoxRow'

const EmptyList = () => {
  const { t } = useTranslation()
  const isQuiet = useSelector(selectIsHallQuiet)
  const unavailableReason = useSelector(selectUnavailableReason)

  if (unavailableReason) return null
  if (isQuiet) return <EmptyState icon="access-point-off" title={t('scanner.noBoxes')} />
  return <EmptyState icon="access-point" title={t('scanner.listening')} />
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
  const isQuiet = useSelector(selectIsHallQuiet)

  return (
    <View style={fill}>
      {isQuiet && listedIds.length > 0 && (
        <Notice icon="access-point-off" text={t('scanner.noBoxes')} />
      )}
      <FlatList
        data={listedIds}
        keyExtractor={String}
        renderItem={renderRow}
        initialNumToRender={12}
        // Every mounted row is live, so few are mounted beyond the viewport.
        windowSize={2}
        contentContainerStyle={styles.list}
        ListEmptyComponent={EmptyList}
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
  list: { ...readableColumn, flexGrow: 1, paddingBottom: 88 },
  watchButton: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    backgroundColor: colors.primary,
  },
}))

export default BoxList
