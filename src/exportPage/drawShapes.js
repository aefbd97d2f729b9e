import { ICON_GRID_SIZE, TEXT_BASELINE_EMS } from '../scoreboard'

export const FONT_FAMILY = 'PistelightOverlay'

const ANCHOR_BY_ALIGNMENT = { left: 0, center: 0.5, right: 1 }

function paintPath(context, path, { fill, stroke, strokeWidth }) {
  if (fill && fill !== 'none') {
    context.fillStyle = fill
    context.fill(path, 'evenodd')
  }
  if (stroke) {
    Object.assign(context, { strokeStyle: stroke, lineWidth: strokeWidth })
    context.stroke(path)
  }
}

function drawRect(context, shape) {
  const { frame, radius, strokeWidth = 0 } = shape
  const path = new Path2D()
  path.roundRect(
    strokeWidth / 2,
    strokeWidth / 2,
    frame.width - strokeWidth,
    frame.height - strokeWidth,
    radius,
  )
  paintPath(context, path, shape)
}

function drawOutline(context, shape) {
  if (shape.isShown) drawRect(context, shape)
}

function drawIcon(context, { frame, paths }) {
  const size = Math.min(frame.width, frame.height)
  context.translate((frame.width - size) / 2, (frame.height - size) / 2)
  context.scale(size / ICON_GRID_SIZE, size / ICON_GRID_SIZE)
  for (const { d, ...paint } of paths) paintPath(context, new Path2D(d), paint)
}

function drawText(context, { frame, text, fontSize, color, align, isUppercase }) {
  Object.assign(context, {
    font: `${fontSize}px ${FONT_FAMILY}, sans-serif`,
    fillStyle: color,
    textAlign: align,
  })
  const x = frame.width * ANCHOR_BY_ALIGNMENT[align]
  context.fillText(
    isUppercase ? text.toUpperCase() : text,
    x,
    fontSize * TEXT_BASELINE_EMS,
    frame.width,
  )
}

const DRAW_BY_TYPE = { rect: drawRect, outline: drawOutline, icon: drawIcon, text: drawText }

/** Draws the Shapes of `src/scoreboard` on a 2D canvas context. */
export function drawShapes(context, shapes) {
  for (const shape of shapes) {
    context.save()
    context.translate(shape.frame.left, shape.frame.top)
    DRAW_BY_TYPE[shape.type](context, shape)
    context.restore()
  }
}
