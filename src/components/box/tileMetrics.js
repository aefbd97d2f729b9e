import { getBoardLayout } from '../../scoreboard'

export const TILE_BORDER = 2
export const MIN_BAR_FONT_SIZE = 11

const BAR_HEIGHT_EMS = 1.45
const MAX_BAR_FONT_SIZE = 48

/** Returns the font size and height of a tile's header and status band, and its board's size. */
export function getTileMetrics({ width, height }) {
  const preferredFontSize = Math.min(
    width * 0.116,
    height * 0.136,
    Math.sqrt(width * height) * 0.105,
  )
  const barFontSize = Math.min(Math.max(preferredFontSize, MIN_BAR_FONT_SIZE), MAX_BAR_FONT_SIZE)
  const barHeight = Math.round(barFontSize * BAR_HEIGHT_EMS)
  const padding = Math.min(Math.min(width, height) * 0.022, 12)
  // The grid also compares tiles that are too small to hold anything.
  const boardSize = {
    width: Math.max(width - 2 * (TILE_BORDER + padding), 1),
    height: Math.max(height - 2 * (TILE_BORDER + barHeight) - 1.5 * padding, 1),
  }
  return { barFontSize, barHeight, padding, boardSize }
}

export function getTileScoreFontSize(tileSize) {
  const { boardSize, barHeight } = getTileMetrics(tileSize)
  return getBoardLayout(boardSize, { footerHeight: barHeight }).scoreFontSize
}

/** Returns the distance from a tile's top to the middle of its lamps. */
export function getTileLampsCentre(tileSize) {
  const { boardSize, barHeight, padding } = getTileMetrics(tileSize)
  const { housing } = getBoardLayout(boardSize, { footerHeight: barHeight })
  return TILE_BORDER + barHeight + padding + housing.height / 2
}
