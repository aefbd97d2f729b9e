import { fitFontSize } from './frames'

/**
 * One drawn part of a scoreboard, as plain data. The app draws it with native views, and the video
 * export draws it on a canvas.
 *
 * @typedef {object} Shape
 * @property {'rect' | 'outline' | 'icon' | 'text'} type
 * @property {string} key Unique within a scoreboard.
 * @property {import('./frames').Frame} frame
 * @property {string} [label] Its meaning, for a screen reader.
 * @property {string} [fill] With `stroke`, `strokeWidth` and `radius`: for a rect or an outline.
 * @property {boolean} [isShown] For an outline, which fades out instead of being removed.
 * @property {{ d: string, fill: string, stroke?: string, strokeWidth?: number }[]} [paths] For an
 *   icon: SVG paths on a square grid of ICON_GRID_SIZE, centred in the frame.
 * @property {string} [text] With `fontSize`, `color`, `align` and `isUppercase`. The frame is its line.
 */

export const ICON_GRID_SIZE = 24
// Barlow's line is 1.2 ems high. These are measured from its top.
export const TEXT_BASELINE_EMS = 1
const LINE_HEIGHT_EMS = 1.2
const CAPITALS_CENTRE_EMS = 0.65

/** Returns one line of text, centred vertically in `frame` and as large as `textEms` allows. */
export function buildTextShape(key, text, frame, textEms, style) {
  const fontSize = fitFontSize(frame, textEms)
  const top = frame.top + frame.height / 2 - fontSize * CAPITALS_CENTRE_EMS
  const lineFrame = { ...frame, top, height: fontSize * LINE_HEIGHT_EMS }
  return { type: 'text', key, frame: lineFrame, fontSize, align: 'center', ...style, text }
}

/** Returns the dash between the scores, and the dark housing that makes a white lamp visible. */
export function buildBackgroundShapes({ housing, middle: { divider } }, colors) {
  const shapes = [
    {
      type: 'rect',
      key: 'housing',
      frame: housing,
      radius: Math.min(housing.height * 0.2, 22),
      fill: colors.housing,
    },
  ]
  if (divider)
    shapes.push({ type: 'rect', key: 'divider', frame: divider, radius: 0, fill: colors.outline })
  return shapes
}
