import { useTranslation } from 'react-i18next'
import { ActionButton, EmptyState, Screen } from '../../components'
import NextBoutBar from './NextBoutBar'
import RecordingBar from './RecordingBar'

const UnavailableVideo = ({ recording, hasFile, openDialog }) => {
  const { t } = useTranslation()
  const reason = hasFile ? 'unplayable' : 'missing'
  return (
    <Screen appBar={<RecordingBar recording={recording} />}>
      <EmptyState
        icon="movie-open-off-outline"
        title={t(`player.${reason}`)}
        help={t(`player.${reason}Help`)}
      >
        {hasFile && (
          <ActionButton
            mode="contained"
            label={t('share.title')}
            onPress={() => openDialog({ name: 'shareOriginal' })}
          />
        )}
        <ActionButton
          isDestructive
          label={t('player.deleteRecording')}
          onPress={() => openDialog({ name: 'delete' })}
        />
      </EmptyState>
      <NextBoutBar openDialog={openDialog} />
    </Screen>
  )
}

export default UnavailableVideo
