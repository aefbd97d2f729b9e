// The band that lies over a video. Its lengths are in units, and one unit is at least one point.
import { getClockPhase, SIDES } from '../boxes'
import { buildCaptionShapes, buildClockShape } from './clockShapes'
import { buildFencerShapes, getFencerState } from './fencerShapes'
import {
  createFrame,
  mirrorFrames,
  splitIntoColumns,
  splitIntoLamps,
  splitIntoRows,
} from './frames'
import { buildTextShape } from './shapes'
import { truncateText } from './textWidth'

/** The space under the band, as a share of the picture's height. */
export const OVERLAY_MARGIN_SHARE = 0.025

const WIDTH = 312
const HEIGHT = 40
const PADDING = 4
const INNER_HEIGHT = HEIGHT - 2 * PADDING
const NAME_FONT_SIZE = 11
const NO_SIGNAL_EMS = { width: 6, height: 2 }

/** Returns the overlay's size over a picture. On a narrow picture, it is wider than the picture. */
export function getOverlaySize(pictureSize) {
  const widthShare = pictureSize.width > pictureSize.height ? 0.56 : 0.92
  const width = Math.max(pictureSize.width * widthShare, WIDTH)
  return { width, height: (width * HEIGHT) / WIDTH }
}

function getOverlayLayout(unit, { hasWhiteLamps, hasNames }) {
  const createColumn = (left, width) =>
    createFrame(left * unit, PADDING * unit, width * unit, INNER_HEIGHT * unit)
  const { upper, lower } = splitIntoRows(createColumn(41, 53), { upper: 1, lower: 1 })
  const details = hasNames
    ? {
        name: upper,
        ...splitIntoColumns(lower, {
          yellow: 1,
          red: 1,
          pCard: 1,
          short: 1,
          fault: 1,
          triangle: 1,
        }),
      }
    : {
        ...splitIntoColumns(upper, { yellow: 1, red: 1, pCard: 1 }),
        ...splitIntoColumns(lower, { short: 1, fault: 1, triangle: 1 }),
      }
  const left = {
    ...splitIntoLamps(createColumn(PADDING, 34), unit, hasWhiteLamps),
    ...details,
    score: createColumn(95, 33),
  }
  const middle = splitIntoRows(createColumn(130, 52), { clock: 20, caption: 12 })
  return { left, middle, right: mirrorFrames(left, WIDTH * unit) }
}

function buildNameShape(name, { side, displaySide }, frame, unit, colors) {
  const widthEms = frame.width / (NAME_FONT_SIZE * unit)
  const style = { color: colors.onSurface, align: displaySide }
  return buildTextShape(
    `name-${side}`,
    truncateText(name, widthEms),
    frame,
    { width: widthEms, height: 1 },
    style,
  )
}

/**
 * Returns every shape of the overlay, back to front. A null `bout` is no signal.
 *
 * @param {{ swapped: boolean, leftName?: string, rightName?: string }} recording
 * @param {{ colors: object, t: Function }} context The dark theme's colours, and the translator.
 * @returns {import('./shapes').Shape[]}
 */
export function buildOverlayShapes(bout, { swapped, leftName, rightName }, size, context) {
  const { colors, t } = context
  const unit = size.width / WIDTH
  const frame = createFrame(0, 0, size.width, size.height)
  const background = {
    type: 'rect',
    key: 'background',
    frame,
    radius: 8 * unit,
    fill: colors.stageScrim,
  }
  if (!bout)
    return [
      background,
      buildTextShape('noSignal', t('board.noSignal'), frame, NO_SIGNAL_EMS, {
        color: colors.amber,
      }),
    ]

  const names = { left: leftName, right: rightName }
  const layout = getOverlayLayout(unit, {
    hasWhiteLamps: bout.weapon !== 'epee',
    hasNames: Boolean(leftName || rightName),
  })
  const phase = getClockPhase(bout)
  const fencerShapes = SIDES.flatMap((side) => {
    const fencer = getFencerState(bout, side, swapped)
    const frames = layout[fencer.displaySide]
    const shapes = buildFencerShapes(fencer, frames, { ...context, isCompact: true })
    return names[side]
      ? [...shapes, buildNameShape(names[side], fencer, frames.name, unit, colors)]
      : shapes
  })
  return [
    background,
    ...fencerShapes,
    buildClockShape(bout.clockMs, phase, layout.middle.clock, context),
    ...buildCaptionShapes({ ...bout, phase }, layout.middle.caption, context),
  ]
}
