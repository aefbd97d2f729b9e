import { getTileScoreFontSize } from '../../components'

export const TILE_GAP = 6

export function getTileSize(tileCount, columnCount, gridSize) {
  const divideLength = (length, count) => Math.floor((length - TILE_GAP * (count - 1)) / count)
  return {
    width: divideLength(gridSize.width, columnCount),
    height: divideLength(gridSize.height, Math.ceil(tileCount / columnCount)),
  }
}

/** Returns the column count that makes the scores largest and leaves the fewest cells empty. */
export function chooseColumnCount(tileCount, gridSize) {
  function getRating(columnCount) {
    const filledShare = tileCount / (columnCount * Math.ceil(tileCount / columnCount))
    return getTileScoreFontSize(getTileSize(tileCount, columnCount, gridSize)) * filledShare
  }
  return Array.from({ length: tileCount }, (_, index) => index + 1).reduce((best, candidate) =>
    getRating(candidate) > getRating(best) ? candidate : best,
  )
}
