import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Portal } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { ActionButton, EmptyState, Measured, Screen } from '../../components'
import { useServices } from '../../hooks'
import { selectRecording } from '../../redux'
import DeleteDialog from './dialogs/DeleteDialog'
import Player from './Player'
import RecordingBar from './RecordingBar'

const MissingVideo = ({ recording }) => {
  const { t } = useTranslation()
  const [isDeleting, setIsDeleting] = useState(false)
  return (
    <Screen appBar={<RecordingBar recording={recording} />}>
      <EmptyState
        icon="movie-open-off-outline"
        title={t('player.missing')}
        help={t('player.missingHelp')}
      >
        <ActionButton
          isDestructive
          label={t('player.deleteRecording')}
          onPress={() => setIsDeleting(true)}
        />
      </EmptyState>
      <Portal>
        {isDeleting && <DeleteDialog recording={recording} onClose={() => setIsDeleting(false)} />}
      </Portal>
    </Screen>
  )
}

const RecordingDetailScreen = ({ navigation, route }) => {
  const { files } = useServices()
  const recording = useSelector((state) => selectRecording(state, route.params.id))
  const [hasVideo] = useState(() => files.exists(recording.videoUri))
  const isDeleted = !recording

  useEffect(() => void (isDeleted && navigation.goBack()), [navigation, isDeleted])

  if (isDeleted) return null
  if (!hasVideo) return <MissingVideo recording={recording} />
  return <Measured>{(size) => <Player recording={recording} size={size} />}</Measured>
}

export default RecordingDetailScreen
