import { useState } from 'react'
import { View } from 'react-native'
import { Portal, Text } from 'react-native-paper'
import { Screen } from '../../components'
import { GUTTER, readableColumn, themedStyles } from '../../theme'
import AddTagDialog from './dialogs/AddTagDialog'
import DeleteDialog from './dialogs/DeleteDialog'
import RenameDialog from './dialogs/RenameDialog'
import { SideRail, TOP_BAND_HEIGHT, TopBand } from './LandscapeControls'
import RecordingBar from './RecordingBar'
import RecordingMenus from './RecordingMenus'
import SpeedPicker from './SpeedPicker'
import Stage from './Stage'
import SyncPanel from './SyncPanel'
import TimelineStrip from './TimelineStrip'
import TouchList from './TouchList'
import Transport from './Transport'
import useReview from './useReview'

const TABLET_WIDTH = 1000
const MAX_STAGE_SHARE = 0.46
const DIALOGS = { addTag: AddTagDialog, rename: RenameDialog, delete: DeleteDialog }

// Stage and the dialogs have the same tree position in both orientations, so a rotation neither
// reloads the video nor discards typed text.
const Player = ({ recording, size }) => {
  const styles = useStyles()
  const review = useReview(recording)
  const [hasSideList, setHasSideList] = useState(Math.max(size.width, size.height) >= TABLET_WIDTH)
  const [isSyncing, setIsSyncing] = useState(false)
  const [dialogName, setDialogName] = useState(null)
  const Dialog = DIALOGS[dialogName]
  const isLandscape = size.width > size.height
  const stageHeight = Math.min(size.width / recording.aspectRatio, size.height * MAX_STAGE_SHARE)

  const menus = (
    <RecordingMenus
      recording={recording}
      onRename={() => setDialogName('rename')}
      onAdjustSync={() => setIsSyncing(true)}
      onDelete={() => setDialogName('delete')}
    />
  )
  const details = isSyncing ? (
    <SyncPanel recording={recording} onClose={() => setIsSyncing(false)} />
  ) : (
    <TouchList review={review} onAddTag={() => setDialogName('addTag')}>
      <SpeedPicker review={review} />
      {isLandscape && (
        <Text role="heading" variant="titleMedium" style={styles.title}>
          {recording.title}
        </Text>
      )}
    </TouchList>
  )

  const side =
    hasSideList || isSyncing ? (
      <View style={styles.side}>
        <Transport review={review} />
        {details}
      </View>
    ) : (
      <SideRail review={review} />
    )

  return (
    <Screen
      isDark={isLandscape}
      appBar={!isLandscape && <RecordingBar recording={recording}>{menus}</RecordingBar>}
    >
      <View style={isLandscape ? styles.sideBySide : { height: stageHeight }}>
        <Stage review={review} />
        {isLandscape && side}
      </View>
      {isLandscape ? (
        <TopBand review={review} onToggleList={() => setHasSideList(!hasSideList)}>
          {menus}
        </TopBand>
      ) : (
        <>
          <View style={styles.controls}>
            <TimelineStrip review={review} />
            <Transport review={review} />
          </View>
          {details}
        </>
      )}
      <Portal>
        {Dialog && <Dialog recording={recording} onClose={() => setDialogName(null)} />}
      </Portal>
    </Screen>
  )
}

const useStyles = themedStyles((colors) => ({
  sideBySide: { flex: 1, flexDirection: 'row' },
  side: {
    width: 300,
    gap: 8,
    paddingTop: 12,
    marginTop: TOP_BAND_HEIGHT,
    backgroundColor: colors.background,
  },
  title: { paddingTop: 12 },
  controls: { ...readableColumn, paddingHorizontal: GUTTER, paddingVertical: 8 },
}))

export default Player
