import { useEffect } from 'react'
import { NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import * as SplashScreen from 'expo-splash-screen'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useTheme } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider, useDispatch } from 'react-redux'
import { PersistGate } from 'redux-persist/integration/react'
import { Appearance, ErrorBoundary, ScreenHost, Toasts } from './src/components'
import { ServicesContext } from './src/hooks'
import { startListening } from './src/redux'
import {
  BoxSettingsScreen,
  LibraryScreen,
  RecorderScreen,
  RecordingDetailScreen,
  ScannerScreen,
  SettingsScreen,
  SingleBoxScreen,
  WatchScreen,
} from './src/screens'

// The splash covers the wait for the saved theme and the fonts, so nothing flashes.
SplashScreen.preventAutoHideAsync()

const Stack = createStackNavigator()

// A swipe from the edge would conflict with scrubbing, and with the hand that holds the camera.
const NO_SWIPE_BACK = { gestureEnabled: false }
// With no transition, a replaced player is released before the camera needs the iOS microphone.
const RECORDER_OPTIONS = { ...NO_SWIPE_BACK, animation: 'none' }

function renderScreenLayout({ children }) {
  return <ScreenHost>{children}</ScreenHost>
}

const Screens = ({ containerProps, screenOptions }) => {
  const theme = useTheme()
  const animation = useReducedMotion() ? 'none' : undefined

  return (
    <NavigationContainer theme={theme.navigation} {...containerProps}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, ...screenOptions }}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="SingleBox" component={SingleBoxScreen} />
        <Stack.Screen name="Watch" component={WatchScreen} />
        <Stack.Screen name="BoxSettings" component={BoxSettingsScreen} />
        <Stack.Screen name="Recorder" component={RecorderScreen} options={RECORDER_OPTIONS} />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Recording" component={RecordingDetailScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}

const RunningApp = ({ navigation }) => {
  const dispatch = useDispatch()

  useEffect(() => {
    SplashScreen.hide()
    return dispatch(startListening())
  }, [dispatch])

  return (
    <>
      <ErrorBoundary>
        <Screens {...navigation} />
      </ErrorBoundary>
      <Toasts />
    </>
  )
}

/**
 * `core` comes from `createAppCore`, to which an entry passes the device's adapters.
 * An entry can extend the navigator with `navigation: { containerProps, screenOptions }`.
 */
const App = ({ core: { store, persistor, services }, navigation }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <PersistGate persistor={persistor}>
            <Appearance>
              <RunningApp navigation={navigation} />
            </Appearance>
          </PersistGate>
        </StoreProvider>
      </ServicesContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
)

export default App
