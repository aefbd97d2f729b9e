import Color from 'color'
import { themes } from '../src/theme'

// Text colours, by the ground that they are written on.
const TEXT_ON = {
  background: ['onSurface', 'onSurfaceVariant', 'primary', 'error', 'warning', 'breakClock'],
  surface: ['onSurface', 'onSurfaceVariant', 'primary', 'warning', 'breakClock'],
  raised: ['onSurface', 'onSurfaceVariant', 'primary', 'error'],
  surfaceVariant: ['onSurface', 'onSurfaceVariant'],
  primary: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer', 'primary', 'onSurface', 'onSurfaceVariant'],
  appBar: ['onAppBar', 'onAppBarMuted'],
  toast: ['onToast'],
  well: ['onWell'],
  recording: ['onRecording'],
  lostBox: ['onBox'],
}

test.each(['light', 'dark'])('all text in the %s theme has a contrast of 4.5', (name) => {
  const { colors } = themes[name]
  const grounds = { ...colors, ...colors.box }
  const pairs = [
    ...Object.entries(TEXT_ON).flatMap(([ground, inks]) => inks.map((ink) => [ink, ground])),
    ...Object.keys(colors.box).map((ground) => ['onBox', ground]),
  ]
  const tooFaint = pairs.filter(
    ([ink, ground]) => Color(colors[ink]).contrast(Color(grounds[ground])) < 4.5,
  )
  expect(tooFaint).toEqual([])
})
