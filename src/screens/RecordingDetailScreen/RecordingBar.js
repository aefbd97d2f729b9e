import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { AppBar } from '../../components'
import { describeMoment } from '../../i18n'

const RecordingBar = ({ recording, children }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <AppBar
      title={recording.title}
      subtitle={describeMoment(t, recording.startedAt)}
      onBack={navigation.goBack}
    >
      {children}
    </AppBar>
  )
}

export default RecordingBar
