import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { AppBar } from '../../components'
import { describeMoment, getRecordingStripName, getRecordingTitle } from '../../i18n'

const RecordingBar = ({ recording, children }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const title = getRecordingTitle(t, recording)
  const stripName = getRecordingStripName(t, recording)
  const subtitle = [stripName !== title && stripName, describeMoment(t, recording.startedAt)]
    .filter(Boolean)
    .join(' · ')
  return (
    <AppBar title={title} subtitle={subtitle} onBack={navigation.goBack}>
      {children}
    </AppBar>
  )
}

export default RecordingBar
