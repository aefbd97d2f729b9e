import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Divider, Modal, Text, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'
import { formatScore } from '../../../boxes'
import { ListRow } from '../../../components'
import { describeBytes } from '../../../i18n'
import {
  estimateExportBytes,
  getPlanDurationMs,
  planClips,
  planWholeBout,
  selectHighlightCues,
} from '../../../recordings'
import { useServices } from '../../../hooks'
import { shareSubtitles } from '../../../redux'
import { GUTTER, themedStyles } from '../../../theme'
import { formatDuration } from '../../../time'

/** Returns `{ icon, title, summary, plan, suffix }` for each export that the recording allows. */
function listExports(t, { durationMs, swapped }, timeline, cue) {
  const score = cue && formatScore(cue.call?.score ?? cue.score, swapped)
  const highlightCues = selectHighlightCues(timeline.pointCues)
  const pointCount = highlightCues.reduce((sum, { call }) => sum + call.pointCount, 0)
  return [
    cue && {
      icon: 'crosshairs',
      title: t('share.touch'),
      summary: score,
      plan: planClips([cue], durationMs),
      suffix: t('share.touchSuffix', { score }),
    },
    pointCount > 0 && {
      icon: 'star-outline',
      title: t('share.highlights'),
      summary: t('share.points', { count: pointCount }),
      plan: planClips(highlightCues, durationMs),
      suffix: t('share.highlights'),
    },
    { icon: 'filmstrip', title: t('share.wholeBout'), plan: planWholeBout(durationMs) },
  ].filter(Boolean)
}

function describeExport(t, { summary, plan }) {
  const size = t('share.aboutSize', { size: describeBytes(t, estimateExportBytes(plan)) })
  return [summary, formatDuration(getPlanDurationMs(plan)), size].filter(Boolean).join(' · ')
}

const ShareSheet = ({ recording, timeline, cue, openDialog, onClose }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const dispatch = useDispatch()
  const { files } = useServices()
  const width = Math.min(useWindowDimensions().width, 520)
  const paddingBottom = useSafeAreaInsets().bottom + 8
  const rowProps = { role: 'menuitem', iconColor: colors.primary }

  function handleShareSubtitles() {
    onClose()
    dispatch(shareSubtitles(recording))
  }

  return (
    <Modal
      visible
      onDismiss={onClose}
      overlayAccessibilityLabel={t('common.close')}
      style={styles.modal}
      contentContainerStyle={[styles.sheet, { width }]}
    >
      <ScrollView style={styles.scrollArea} contentContainerStyle={{ paddingBottom }}>
        <Text role="heading" variant="titleLarge" style={styles.title}>
          {t('share.withScore')}
        </Text>
        <View role="menu">
          {listExports(t, recording, timeline, cue).map((choice) => (
            <ListRow
              key={choice.icon}
              {...rowProps}
              icon={choice.icon}
              title={choice.title}
              description={describeExport(t, choice)}
              onPress={() => openDialog({ name: 'export', choice })}
            />
          ))}
          <Divider />
          <ListRow
            {...rowProps}
            icon="file-video-outline"
            title={t('share.original')}
            description={`${t('share.noScore')} · ${describeBytes(t, files.getSize(recording.videoUri))}`}
            onPress={() => openDialog({ name: 'shareOriginal' })}
          />
          <ListRow
            {...rowProps}
            icon="subtitles-outline"
            title={t('share.subtitles')}
            description={t('share.subtitlesHelp')}
            onPress={handleShareSubtitles}
          />
        </View>
      </ScrollView>
    </Modal>
  )
}

const useStyles = themedStyles((colors) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: GUTTER },
  sheet: {
    maxHeight: '100%',
    alignSelf: 'center',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.raised,
  },
  scrollArea: { flexGrow: 0 },
  title: { padding: GUTTER, paddingTop: 20, paddingBottom: 4 },
}))

export default ShareSheet
