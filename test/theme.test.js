import Color from 'color'
import { themes } from '../src/theme'

// Text colours, by the background that they are written on.
const TEXT_ON = {
  background: ['onSurface', 'onSurfaceVariant', 'primary', 'error', 'warning', 'breakClock'],
  surface: ['onSurface', 'onSurfaceVariant', 'primary', 'warning', 'breakClock'],
  raised: ['onSurface', 'onSurfaceVariant', 'primary', 'error'],
  surfaceVariant: ['onSurface', 'onSurfaceVariant'],
  primary: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer', 'primary', 'onSurface', 'onSurfaceVariant'],
  appBar: ['onAppBar', 'onAppBarMuted'],
  toast: ['onToast', 'toastAction'],
  well: ['onWell'],
  recording: ['onRecording'],
  amber: ['onAmber'],
  lostBox: ['onBox'],
}

test.each(['light', 'dark'])('all text in the %s theme has a contrast of 4.5', (name) => {
  const { colors } = themes[name]
  const backgrounds = { ...colors, ...colors.box }
  const pairs = [
    ...Object.entries(TEXT_ON).flatMap(([background, textColours]) =>
      textColours.map((textColour) => [textColour, background]),
    ),
    ...Object.keys(colors.box).map((background) => ['onBox', background]),
  ]
  const tooFaint = pairs.filter(
    ([textColour, background]) =>
      Color(colors[textColour]).contrast(Color(backgrounds[background])) < 4.5,
  )
  expect(tooFaint).toEqual([])
})

test.each(['light', 'dark'])('every status in the %s theme has a contrast of 4.5', (name) => {
  const contrasts = Object.values(themes[name].colors.status).map(({ foreground, background }) =>
    Color(foreground).contrast(Color(background)),
  )
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5)
})
