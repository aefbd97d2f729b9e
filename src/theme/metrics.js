export const GUTTER = 16
export const TOUCH_TARGET = 48
export const RADIUS = 12

/** Keeps lists and forms readable on a tablet. */
export const readableColumn = { width: '100%', maxWidth: 720, alignSelf: 'center' }

export const centred = { alignItems: 'center', justifyContent: 'center' }

export const row = { flexDirection: 'row', alignItems: 'center' }

export function circle(size) {
  return { width: size, height: size, borderRadius: size / 2 }
}

/** The ground of a row in a flat, divided list. */
export function dividedRow(colors) {
  return {
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  }
}
