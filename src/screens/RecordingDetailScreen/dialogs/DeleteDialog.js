import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { ConfirmDialog } from '../../../components'
import { deleteRecording } from '../../../redux'

const DeleteDialog = ({ recording, onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <ConfirmDialog
      title={t('player.deleteQuestion')}
      help={t('player.deleteHelp')}
      confirmLabel={t('common.delete')}
      onConfirm={() => dispatch(deleteRecording(recording.id))}
      onClose={onClose}
    />
  )
}

export default DeleteDialog
