import { useEffect, useLayoutEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ThemeProvider } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { ActionButton, AppBar, EmptyState, LibraryGate, Measured, Screen } from '../../components'
import { useForegroundChange, useKeepAwake, useServices } from '../../hooks'
import { openRecorder, selectLibraryStatus } from '../../redux'
import { themes } from '../../theme'
import RecorderView from './RecorderView'

/** True or false, or null while the system is asking. Checked again on return from its settings. */
function useCameraAccess() {
  const { camera } = useServices()
  const [hasAccess, setHasAccess] = useState(null)
  useEffect(() => void camera.requestAccess().then(setHasAccess), [camera])
  useForegroundChange(() => hasAccess === false && camera.hasAccess().then(setHasAccess))
  return hasAccess
}

const RecorderScreen = ({ navigation, route }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { camera } = useServices()
  const hasAccess = useCameraAccess()
  const canSave = useSelector(selectLibraryStatus) === 'ready'

  useKeepAwake()
  useLayoutEffect(() => dispatch(openRecorder(route.params)), [dispatch, route.params])

  if (canSave && hasAccess !== false) {
    return (
      <ThemeProvider theme={themes.dark}>
        <Screen isDark>
          {hasAccess && <Measured>{(size) => <RecorderView size={size} />}</Measured>}
        </Screen>
      </ThemeProvider>
    )
  }

  return (
    <Screen appBar={<AppBar title={t('recorder.title')} onBack={navigation.goBack} />}>
      <LibraryGate>
        <EmptyState
          icon="video-off-outline"
          title={t('recorder.permissionTitle')}
          help={t('recorder.permissionHelp')}
        >
          <ActionButton
            mode="contained"
            label={t('common.openSettings')}
            onPress={camera.openSettings}
          />
        </EmptyState>
      </LibraryGate>
    </Screen>
  )
}

export default RecorderScreen
