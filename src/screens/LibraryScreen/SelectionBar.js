import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Portal } from 'react-native-paper'
import { AddTagDialog, AppBar, DeleteRecordingsDialog } from '../../components'

const SelectionBar = ({
  selection: { selectedRecordings, areAllSelected, toggleAll, endSelection },
}) => {
  const { t } = useTranslation()
  const [dialogName, setDialogName] = useState(null)
  const count = selectedRecordings.length
  const dialogProps = { recordings: selectedRecordings, onClose: () => setDialogName(null) }

  const actions = [
    {
      icon: areAllSelected ? 'select-off' : 'select-all',
      label: t(areAllSelected ? 'library.selectNone' : 'library.selectAll'),
      onPress: toggleAll,
    },
    {
      icon: 'tag-plus-outline',
      label: t('player.addTag'),
      disabled: count === 0,
      onPress: () => setDialogName('addTag'),
    },
    {
      icon: 'delete-outline',
      label: t('library.deleteSelected'),
      disabled: count === 0,
      onPress: () => setDialogName('delete'),
    },
  ]

  return (
    <>
      <AppBar title={t('library.selected', { count })} onBack={endSelection} actions={actions} />
      <Portal>
        {dialogName === 'addTag' && <AddTagDialog {...dialogProps} />}
        {dialogName === 'delete' && (
          <DeleteRecordingsDialog {...dialogProps} onDeleted={endSelection} />
        )}
      </Portal>
    </>
  )
}

export default SelectionBar
