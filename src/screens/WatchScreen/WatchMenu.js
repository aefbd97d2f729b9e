import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Portal } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { ConfirmDialog, OverflowMenu, TargetScoreDialog } from '../../components'
import { selectSettings, settingsChanged, watchCleared } from '../../redux'
import ArrangeDialog from './ArrangeDialog'

const WatchMenu = () => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { targetScore } = useSelector(selectSettings)
  const [dialog, setDialog] = useState(null)
  const close = () => setDialog(null)

  const items = [
    {
      icon: 'flag-checkered',
      title: t('watch.target'),
      description: t(targetScore ? 'watch.touches' : 'watch.noTarget', { number: targetScore }),
      onPress: () => setDialog('target'),
    },
    { icon: 'swap-vertical', title: t('watch.arrange'), onPress: () => setDialog('arrange') },
    { icon: 'eye-off-outline', title: t('watch.clear'), onPress: () => setDialog('clear') },
  ]

  return (
    <>
      <OverflowMenu items={items} />
      <Portal>
        {dialog === 'target' && (
          <TargetScoreDialog
            nullTitle={t('watch.noTarget')}
            chosen={targetScore}
            onChoose={(value) => dispatch(settingsChanged({ targetScore: value }))}
            onClose={close}
          />
        )}
        {dialog === 'arrange' && <ArrangeDialog onClose={close} />}
        {dialog === 'clear' && (
          <ConfirmDialog
            title={t('watch.clearQuestion')}
            help={t('watch.clearHelp')}
            confirmLabel={t('watch.clear')}
            onConfirm={() => dispatch(watchCleared())}
            onClose={close}
          />
        )}
      </Portal>
    </>
  )
}

export default WatchMenu
