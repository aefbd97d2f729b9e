import { useEffect, useState } from 'react'
import { Portal } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { AddTagDialog, DeleteRecordingsDialog, Measured } from '../../components'
import { useServices } from '../../hooks'
import { isPlayable } from '../../recordings'
import { selectRecording } from '../../redux'
import EditDetailsDialog from './details/EditDetailsDialog'
import ReviewView from './ReviewView'
import ExportDialog from './share/ExportDialog'
import ShareOriginalDialog from './share/ShareOriginalDialog'
import ShareSheet from './share/ShareSheet'
import UnavailableVideo from './UnavailableVideo'

const DIALOGS = {
  addTag: AddTagDialog,
  delete: DeleteRecordingsDialog,
  editDetails: EditDetailsDialog,
  export: ExportDialog,
  share: ShareSheet,
  shareOriginal: ShareOriginalDialog,
}

const RecordingDetailScreen = ({ navigation, route }) => {
  const { files } = useServices()
  const recording = useSelector((state) => selectRecording(state, route.params.id))
  const [hasFile] = useState(() => files.exists(recording.videoUri))
  // Null, or a key of DIALOGS as `name`, with that dialog's own props.
  const [dialog, openDialog] = useState(null)
  const isDeleted = !recording

  useEffect(() => void (isDeleted && navigation.goBack()), [navigation, isDeleted])

  if (isDeleted) return null
  const Dialog = DIALOGS[dialog?.name]
  const commonProps = { recording, openDialog }
  return (
    <>
      {hasFile && isPlayable(recording) ? (
        <Measured>{(size) => <ReviewView {...commonProps} size={size} />}</Measured>
      ) : (
        <UnavailableVideo {...commonProps} hasFile={hasFile} />
      )}
      {Dialog && (
        <Portal>
          <Dialog
            {...dialog}
            {...commonProps}
            recordings={[recording]}
            onClose={() => openDialog(null)}
          />
        </Portal>
      )}
    </>
  )
}

export default RecordingDetailScreen
