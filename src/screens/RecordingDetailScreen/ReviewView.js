import { useState } from 'react'
import { View } from 'react-native'
import { ThemeProvider } from 'react-native-paper'
import { Screen } from '../../components'
import { fill, GUTTER, readableColumn, themedStyles, themes } from '../../theme'
import CueList from './CueList'
import { SideRail, TOP_BAND_HEIGHT, TopBand } from './LandscapeControls'
import NextBoutBar from './NextBoutBar'
import PlaybackOptions from './PlaybackOptions'
import RecordingActions from './RecordingActions'
import RecordingBar from './RecordingBar'
import getReviewLayout from './reviewLayout'
import Stage from './Stage'
import SyncPanel from './SyncPanel'
import Tags from './Tags'
import TimelineStrip from './TimelineStrip'
import Transport from './Transport'
import useReview from './useReview'

// Stage has the same tree position in every layout, so a rotation does not reload the video.
const ReviewView = ({ recording, openDialog, size }) => {
  const styles = useStyles()
  const { review, getBoutAt } = useReview(recording, openDialog)
  const [isPanelOpen, setIsPanelOpen] = useState(false)
  const [isSyncing, setIsSyncing] = useState(false)
  const { mode, stageSize, hasFixedTags } = getReviewLayout(size, recording.aspectRatio)
  const isSideways = mode === 'sideways'

  const actions = <RecordingActions review={review} onAdjustSync={() => setIsSyncing(true)} />
  const tags = <Tags recording={recording} openDialog={openDialog} />
  const nextBoutBar = <NextBoutBar openDialog={openDialog} />
  const buttons = (
    <>
      <Transport review={review} />
      <PlaybackOptions review={review} />
    </>
  )
  const list = isSyncing ? (
    <SyncPanel recording={recording} onClose={() => setIsSyncing(false)} />
  ) : (
    <CueList review={review} header={hasFixedTags ? null : tags} />
  )

  const controls = (
    <View style={mode === 'split' ? styles.splitControls : readableColumn}>
      <TimelineStrip review={review} style={styles.timeline} />
      {buttons}
      {hasFixedTags && tags}
    </View>
  )
  const sidewaysPanel =
    isPanelOpen || isSyncing ? (
      <View style={styles.sidewaysPanel}>
        {buttons}
        {list}
      </View>
    ) : (
      <SideRail review={review} />
    )

  return (
    <Screen
      isDark={isSideways}
      appBar={!isSideways && <RecordingBar recording={recording}>{actions}</RecordingBar>}
    >
      <View style={mode === 'stacked' ? fill : styles.sideBySide}>
        <View style={isSideways ? fill : { width: stageSize.width }}>
          <View style={stageSize ?? fill}>
            <Stage review={review} getBoutAt={getBoutAt} />
          </View>
          {isSideways ? <ThemeProvider theme={themes.dark}>{nextBoutBar}</ThemeProvider> : controls}
        </View>
        {isSideways ? (
          sidewaysPanel
        ) : (
          <View style={[fill, mode === 'split' ? styles.splitList : readableColumn]}>
            {list}
            {nextBoutBar}
          </View>
        )}
      </View>
      {isSideways && (
        <TopBand review={review} onToggleList={() => setIsPanelOpen(!isPanelOpen)}>
          {actions}
        </TopBand>
      )}
    </Screen>
  )
}

const useStyles = themedStyles((colors) => ({
  sideBySide: { flex: 1, flexDirection: 'row' },
  timeline: { paddingHorizontal: GUTTER },
  splitControls: { flex: 1, justifyContent: 'space-evenly' },
  splitList: { borderLeftWidth: 1, borderColor: colors.outlineVariant },
  sidewaysPanel: { width: 324, marginTop: TOP_BAND_HEIGHT, backgroundColor: colors.background },
}))

export default ReviewView
