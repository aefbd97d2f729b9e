import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold'
import { Asset } from 'expo-asset'
import isEqual from 'fast-deep-equal'
import i18n from '../i18n'
import { createErrorLogger } from '../logger'
import { createPlanBoutLookup } from '../recordings'
import { buildOverlayShapes, getOverlaySize, OVERLAY_MARGIN_SHARE } from '../scoreboard'
import darkColors from '../theme/dark'
import { constantUses } from '../theme/palette'
import { drawShapes, FONT_FAMILY } from './drawShapes'

async function loadFont() {
  const { uri } = Asset.fromModule(BarlowSemiCondensed_700Bold)
  // A canvas has no other way to select tabular digits.
  const font = new FontFace(FONT_FAMILY, `url("${uri}")`, { featureSettings: '"tnum"' })
  document.fonts.add(await font.load())
}

/** Resolves to `paintOverlay(videoMs)`, which draws on `context`. The band is redrawn only when it changes. */
export async function createOverlayPainter(context, { plan, rows, recording, language }) {
  await loadFont().catch(createErrorLogger('Loading the overlay font'))
  const picture = context.canvas
  const size = getOverlaySize(picture)
  const left = Math.round((picture.width - size.width) / 2)
  const top = Math.round(picture.height * (1 - OVERLAY_MARGIN_SHARE) - size.height)
  const band = new OffscreenCanvas(Math.ceil(size.width), Math.ceil(size.height))
  const bandContext = band.getContext('2d')
  const shapeContext = { colors: { ...constantUses, ...darkColors }, t: i18n.getFixedT(language) }
  const getBoutAt = createPlanBoutLookup(rows, plan, recording.nudgeMs)
  let paintedBout

  return function paintOverlay(videoMs) {
    const bout = getBoutAt(videoMs)
    if (!isEqual(bout, paintedBout)) {
      bandContext.clearRect(0, 0, band.width, band.height)
      drawShapes(bandContext, buildOverlayShapes(bout, recording, size, shapeContext))
      paintedBout = bout
    }
    context.drawImage(band, left, top)
  }
}
