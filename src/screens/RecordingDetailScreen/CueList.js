import { useEffect, useMemo, useRef } from 'react'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { getTimestampMs } from '../../clock'
import { ListHeading } from '../../components'
import { describeSection } from '../../i18n'
import { findCueSection, findCurrentCueIndex } from '../../recordings'
import { GUTTER, themedStyles } from '../../theme'
import { SECOND } from '../../time'
import CueRow from './CueRow'
import { usePlayback } from './useReview'

const FOLLOW_PAUSE_MS = 4 * SECOND
const AUTO_SCROLL_DURATION_MS = SECOND

/** Returns `{ cue }` items, with a `{ section }` item before the first cue of each section. */
function buildListItems(cues, sections) {
  return cues.flatMap((cue, index) => {
    const section = findCueSection(sections, cue)
    const isNewSection = index === 0 || section !== findCueSection(sections, cues[index - 1])
    return isNewSection ? [{ section }, { cue }] : [{ cue }]
  })
}

/** Keeps the item at `index` in view, unless the user is scrolling. Returns props for the list. */
function useAutoScroll(index, playback) {
  const ref = useRef(null)
  const lastScrollMs = useRef({ byUser: -Infinity, automatic: -Infinity })

  useEffect(() => {
    const isUserScrolling = getTimestampMs() - lastScrollMs.current.byUser < FOLLOW_PAUSE_MS
    const { isPlaying, selectedCue } = playback.getState()
    if (index < 0 || (isUserScrolling && isPlaying && !selectedCue)) return
    lastScrollMs.current.automatic = getTimestampMs()
    ref.current.scrollToIndex({ index, viewPosition: 0.5, animated: true })
  }, [index, playback])

  return {
    ref,
    onScrollBeginDrag() {
      lastScrollMs.current.automatic = -Infinity
    },
    onScroll() {
      const isAutomatic =
        getTimestampMs() - lastScrollMs.current.automatic < AUTO_SCROLL_DURATION_MS
      if (!isAutomatic) lastScrollMs.current.byUser = getTimestampMs()
    },
  }
}

const CueList = ({ review, header }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { timeline, cues, playback, pointsOnly } = review
  const items = useMemo(() => buildListItems(cues, timeline?.sections), [cues, timeline])
  const currentCue = usePlayback(review, (state) => cues[findCurrentCueIndex(cues, state)] ?? null)
  const autoScrollProps = useAutoScroll(
    items.findIndex(({ cue }) => cue === currentCue),
    playback,
  )

  const emptyText = timeline && (
    <Text variant="bodyMedium" style={styles.empty}>
      {t(pointsOnly ? 'player.noPoints' : 'player.noTouches')}
    </Text>
  )

  return (
    <FlashList
      {...autoScrollProps}
      data={items}
      getItemType={({ cue }) => (cue ? 'cue' : 'section')}
      renderItem={({ item: { cue, section } }) =>
        cue ? (
          <CueRow review={review} cue={cue} isCurrent={cue === currentCue} />
        ) : (
          <ListHeading title={describeSection(t, section)} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyText}
    />
  )
}

const useStyles = themedStyles((colors) => ({
  empty: { padding: GUTTER, color: colors.onSurfaceVariant },
}))

export default CueList
