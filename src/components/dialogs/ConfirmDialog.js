import AppDialog from './AppDialog'

const ConfirmDialog = ({ confirmLabel, onConfirm, onClose, isDestructive = true, ...texts }) => {
  function confirm() {
    onClose()
    onConfirm()
  }

  return (
    <AppDialog
      {...texts}
      onClose={onClose}
      action={{ label: confirmLabel, isDestructive, onPress: confirm }}
    />
  )
}

export default ConfirmDialog
