import { StyleSheet } from 'react-native'
import { DarkTheme, DefaultTheme } from '@react-navigation/native'
import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper'
import dark from './dark'
import { typeScale } from './fonts'
import light from './light'
import { constantUses, neutral, translucent } from './palette'

function buildTheme(paperTheme, navigationTheme, own) {
  const elevationLevels = [1, 2, 3, 4, 5].map((level) => [`level${level}`, own.raised])
  return {
    ...paperTheme,
    fonts: typeScale,
    colors: {
      ...paperTheme.colors,
      ...constantUses,
      ...own,
      onBackground: own.onSurface,
      secondaryContainer: own.primaryContainer,
      onSecondaryContainer: own.onPrimaryContainer,
      backdrop: translucent(neutral(4), 0.6),
      elevation: { level0: 'transparent', ...Object.fromEntries(elevationLevels) },
    },
    navigation: {
      ...navigationTheme,
      colors: { ...navigationTheme.colors, background: own.background },
    },
  }
}

export const themes = {
  light: buildTheme(MD3LightTheme, DefaultTheme, light),
  dark: buildTheme(MD3DarkTheme, DarkTheme, dark),
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function themedStyles(build) {
  const forLight = StyleSheet.create(build(themes.light.colors))
  const forDark = StyleSheet.create(build(themes.dark.colors))
  return function useStyles() {
    return useTheme().dark ? forDark : forLight
  }
}
