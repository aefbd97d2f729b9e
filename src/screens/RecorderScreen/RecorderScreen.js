import { useEffect, useLayoutEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ThemeProvider } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { ActionButton, AppBar, EmptyState, LibraryGate, Measured, Screen } from '../../components'
import { useForegroundChange, useKeepAwake, useServices } from '../../hooks'
import { measureFreeSpace, recorderOpened, selectLibraryStatus } from '../../redux'
import { themes } from '../../theme'
import { SECOND } from '../../time'
import Studio from './Studio'

/** True or false, or null while the system is asking. Checked again on return from its settings. */
function useCameraAccess() {
  const { camera } = useServices()
  const [hasAccess, setHasAccess] = useState(null)
  useEffect(() => void camera.requestAccess().then(setHasAccess), [camera])
  useForegroundChange(() => hasAccess === false && camera.hasAccess().then(setHasAccess))
  return hasAccess
}

function useFreeSpacePolling() {
  const dispatch = useDispatch()
  useEffect(() => {
    dispatch(measureFreeSpace())
    const timer = setInterval(() => dispatch(measureFreeSpace()), SECOND)
    return () => clearInterval(timer)
  }, [dispatch])
}

const RecorderScreen = ({ navigation, route }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { camera } = useServices()
  const hasAccess = useCameraAccess()
  const canSave = useSelector(selectLibraryStatus) === 'ready'
  const { boxId } = route.params

  useKeepAwake()
  useFreeSpacePolling()
  useLayoutEffect(() => void dispatch(recorderOpened(boxId)), [dispatch, boxId])

  if (canSave && hasAccess !== false) {
    return (
      <ThemeProvider theme={themes.dark}>
        <Screen isDark>
          {hasAccess && <Measured>{(size) => <Studio size={size} />}</Measured>}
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
