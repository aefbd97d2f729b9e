import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular'
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium'
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold'
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold'
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
import { MD3LightTheme } from 'react-native-paper'

export const FONT_FILES = {
  Barlow_400Regular,
  Barlow_500Medium,
  Barlow_600SemiBold,
  BarlowSemiCondensed_700Bold,
  MaterialDesignIcons,
}

export const typefaces = {
  regular: { fontFamily: 'Barlow_400Regular' },
  medium: { fontFamily: 'Barlow_500Medium' },
  strong: { fontFamily: 'Barlow_600SemiBold' },
  condensed: { fontFamily: 'BarlowSemiCondensed_700Bold' },
  digits: { fontFamily: 'BarlowSemiCondensed_700Bold', fontVariant: ['tabular-nums'] },
}

// Barlow runs small, so Material's smaller sizes go up a point.
function inBarlow([variant, style]) {
  const typeface = /^(body|default)/.test(variant) ? typefaces.regular : typefaces.strong
  const size = style.fontSize <= 16 && { fontSize: style.fontSize + 1 }
  return [variant, { ...style, ...typeface, ...size, fontWeight: 'normal', letterSpacing: 0 }]
}

export const typeScale = Object.fromEntries(Object.entries(MD3LightTheme.fonts).map(inBarlow))
