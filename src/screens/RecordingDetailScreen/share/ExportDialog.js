import { memo, useEffect, useState, useSyncExternalStore } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { AppDialog } from '../../../components'
import { useKeepAwake, useServices } from '../../../hooks'
import { getRecordingTitle } from '../../../i18n'
import { createExportSession, getExportFileName } from '../../../recordings'
import { GUTTER, themedStyles } from '../../../theme'

function useExportState(session, field) {
  return useSyncExternalStore(session.subscribe, () => session.getState()[field])
}

const ProgressBar = ({ session }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const percent = Math.floor(useExportState(session, 'progress') * 100)
  // A locked screen would end the export.
  useKeepAwake()

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('share.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  )
}

// iOS suspends a web view that is not on screen, so the blank page is part of this dialog.
const PageHost = memo(function PageHost({ session }) {
  const styles = useStyles()
  const { Page } = useServices().exporter
  return (
    <View aria-hidden style={styles.page}>
      <Page {...session.pageProps} />
    </View>
  )
})

const ExportDialog = ({ recording, choice: { title, plan, suffix }, openDialog, onClose }) => {
  const { t, i18n } = useTranslation()
  const services = useServices()
  const [session] = useState(() => {
    const fileName = getExportFileName(recording, {
      title: getRecordingTitle(t, recording),
      suffix,
      extension: 'mp4',
    })
    return createExportSession(services, { recording, plan, fileName, language: i18n.language })
  })
  const status = useExportState(session, 'status')
  const errorCode = useExportState(session, 'errorCode')

  useEffect(() => session.startExport(), [session])
  useEffect(() => void (status === 'finished' && onClose()), [status, onClose])

  if (status === 'failed') {
    return (
      <AppDialog
        title={t('share.notExported')}
        help={`${t(`share.error.${errorCode}`)} ${t('share.originalIsSafe')}`}
        closeLabel={t('common.close')}
        action={{
          label: t('share.original'),
          onPress: () => openDialog({ name: 'shareOriginal' }),
        }}
        onClose={onClose}
      />
    )
  }
  return (
    <AppDialog
      title={title}
      help={t('share.keepOpen')}
      isDismissable={false}
      onClose={status === 'sharing' ? onClose : session.cancelExport}
    >
      <ProgressBar session={session} />
      {status === 'rendering' && <PageHost session={session} />}
    </AppDialog>
  )
}

const useStyles = themedStyles((colors) => ({
  track: {
    marginHorizontal: GUTTER,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  progress: { height: 8, backgroundColor: colors.primary },
  page: { position: 'absolute', width: 8, height: 8, overflow: 'hidden' },
}))

export default ExportDialog
