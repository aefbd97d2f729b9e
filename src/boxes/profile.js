import { getStripNumber, getTwinNumber } from './boxId'

export const BOX_COLOURS = ['blue', 'cyan', 'teal', 'violet', 'pink', 'orange', 'sand', 'slate']
export const NEUTRAL_COLOUR = 'slate'
export const MAX_WATCHED = 8
export const MAX_LABEL_LENGTH = 12

/** Returns a box's colour until the user picks one. Neighbouring strips and twins differ widely. */
export function getDefaultColour(boxId) {
  const stripNumber = getStripNumber(boxId)
  if (!stripNumber) return NEUTRAL_COLOUR
  const index = (stripNumber - 1) * 5 + (getTwinNumber(boxId) - 1) * 3
  return BOX_COLOURS[index % BOX_COLOURS.length]
}

/** Returns `preferredColour` if it is unused, else the first colour that is. */
export function findUnusedColour(preferredColour, usedColours) {
  return (
    [preferredColour, ...BOX_COLOURS].find((colour) => !usedColours.includes(colour)) ??
    preferredColour
  )
}
