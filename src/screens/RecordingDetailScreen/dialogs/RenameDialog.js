import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { MAX_TITLE_LENGTH } from '../../../recordings'
import { editRecording } from '../../../redux'
import NameDialog from './NameDialog'

const RenameDialog = ({ recording, onClose }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <NameDialog
      title={t('player.rename')}
      label={t('player.titleField')}
      submitLabel={t('common.save')}
      initial={recording.title}
      maxLength={MAX_TITLE_LENGTH}
      selectTextOnFocus
      onSubmit={(title) => dispatch(editRecording(recording.id, { title }))}
      onClose={onClose}
    />
  )
}

export default RenameDialog
