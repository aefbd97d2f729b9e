import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useDispatch } from 'react-redux'
import { IconAction, OverflowMenu } from '../../components'
import { editRecording } from '../../redux'

const RecordingActions = ({ review, onAdjustSync }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const { recording, openDialog, openShareSheet } = review
  const { id, boxId, swapped } = recording

  const menuItems = [
    {
      icon: 'pencil-outline',
      title: t('details.title'),
      onPress: () => openDialog({ name: 'editDetails' }),
    },
    boxId && {
      icon: 'swap-horizontal',
      title: t('common.swapSides'),
      onPress: () => dispatch(editRecording(id, { swapped: !swapped })),
    },
    boxId && { icon: 'timer-sync-outline', title: t('player.sync'), onPress: onAdjustSync },
    {
      icon: 'delete-outline',
      title: t('common.delete'),
      onPress: () => openDialog({ name: 'delete' }),
    },
  ]

  return (
    <>
      <IconAction
        icon="share-variant"
        label={t('share.title')}
        color={colors.onAppBar}
        onPress={openShareSheet}
      />
      <OverflowMenu items={menuItems} />
    </>
  )
}

export default RecordingActions
