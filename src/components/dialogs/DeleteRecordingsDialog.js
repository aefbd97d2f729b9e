import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { useServices } from '../../hooks'
import { describeBytes } from '../../i18n'
import { deleteRecordings } from '../../redux'
import ConfirmDialog from './ConfirmDialog'

const DeleteRecordingsDialog = ({ recordings, onClose, onDeleted }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { files } = useServices()
  const [byteCount] = useState(() =>
    recordings.reduce((sum, { videoUri }) => sum + files.getSize(videoUri), 0),
  )

  async function handleConfirm() {
    if (await dispatch(deleteRecordings(recordings.map(({ id }) => id)))) onDeleted?.()
  }

  return (
    <ConfirmDialog
      title={t('library.deleteQuestion', { count: recordings.length })}
      help={t('library.deleteHelp', { size: describeBytes(t, byteCount) })}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  )
}

export default DeleteRecordingsDialog
