export const GUTTER = 16
export const TOUCH_TARGET = 48
export const RADIUS = 12
export const LOST_BOARD_OPACITY = 0.5

/** Keeps lists and forms readable on a tablet. */
export const readableColumn = { width: '100%', maxWidth: 720, alignSelf: 'center' }

export const fill = { flex: 1 }

export const centred = { alignItems: 'center', justifyContent: 'center' }

export const row = { flexDirection: 'row', alignItems: 'center' }

export function circle(size) {
  return { width: size, height: size, borderRadius: size / 2 }
}

/** The background of a row in a flat, divided list. */
export function dividedRow(colors) {
  return {
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  }
}
