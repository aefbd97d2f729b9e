import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { OverflowMenu } from '../../components'
import { editRecording, shareSubtitles, shareVideo } from '../../redux'

const RecordingMenus = ({ recording, onRename, onAdjustSync, onDelete }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { id, boxId, swapped } = recording

  const shareItems = [
    {
      icon: 'movie-outline',
      title: t('player.shareVideo'),
      description: boxId && t('player.shareVideoHelp'),
      onPress: () => dispatch(shareVideo(recording)),
    },
    recording.finalLeft !== null && {
      icon: 'subtitles-outline',
      title: t('player.shareSubtitles'),
      description: t('player.shareSubtitlesHelp'),
      onPress: () => dispatch(shareSubtitles(recording)),
    },
  ]
  const editItems = [
    { icon: 'pencil-outline', title: t('player.rename'), onPress: onRename },
    boxId && {
      icon: 'swap-horizontal',
      title: t('common.swapSides'),
      onPress: () => dispatch(editRecording(id, { swapped: !swapped })),
    },
    boxId && {
      icon: 'timer-sync-outline',
      title: t('player.sync'),
      onPress: onAdjustSync,
    },
    { icon: 'delete-outline', title: t('common.delete'), onPress: onDelete },
  ]

  return (
    <>
      <OverflowMenu icon="share-variant" label={t('player.share')} items={shareItems} />
      <OverflowMenu items={editItems} />
    </>
  )
}

export default RecordingMenus
