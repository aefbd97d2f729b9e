import { getStripNumber } from './boxId'

export const BOX_COLOURS = ['blue', 'cyan', 'teal', 'violet', 'pink', 'orange', 'sand', 'slate']
export const MAX_WATCHED = 8
export const MAX_LABEL_LENGTH = 12

/** A box's colour until the user picks one. Steps of five keep neighbouring strips far apart. */
export function getDefaultColour(boxId) {
  const strip = getStripNumber(boxId)
  return strip ? BOX_COLOURS[((strip - 1) * 5) % BOX_COLOURS.length] : 'slate'
}

/** The preferred colour if it is free, else the first one that is. */
export function findUnusedColour(preferred, takenColours) {
  return [preferred, ...BOX_COLOURS].find((colour) => !takenColours.includes(colour)) ?? preferred
}
