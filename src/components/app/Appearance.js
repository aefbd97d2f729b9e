import { useEffect, useLayoutEffect, useMemo } from 'react'
import { useColorScheme } from 'react-native'
import { useFonts } from 'expo-font'
import { useLocales } from 'expo-localization'
import { NavigationBar } from 'expo-navigation-bar'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { PaperProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { useSelector } from 'react-redux'
import i18n, { resolveLanguage } from '../../i18n'
import { selectSettings } from '../../redux'
import { FONT_FILES, themes } from '../../theme'
import Icon from '../controls/Icon'

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> }

function useChosenTheme() {
  const setting = useSelector((state) => selectSettings(state).theme)
  const systemScheme = useColorScheme()
  const scale = useReducedMotion() ? 0 : 1
  const theme = themes[setting] ?? themes[systemScheme] ?? themes.light
  return useMemo(() => ({ ...theme, animation: { scale } }), [theme, scale])
}

/** Applies the theme, the language and the fonts, to the app and to the system's bars. */
const Appearance = ({ children }) => {
  const theme = useChosenTheme()
  const locales = useLocales()
  const language = useSelector((state) => resolveLanguage(selectSettings(state).language, locales))
  const [hasFonts, fontError] = useFonts(FONT_FILES)

  useLayoutEffect(() => void i18n.changeLanguage(language), [language])
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme])

  if (!hasFonts && !fontError) return null
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {/* The status bar lies over the app bar, which is indigo or near black. */}
      <StatusBar style="light" />
      <NavigationBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  )
}

export default Appearance
