import { tileScoreSize } from '../../components'

export const TILE_GAP = 6

/** The columns and tile size that make the scores largest, with every tile on the screen. */
export default function chooseGrid(count, room) {
  const share = (length, parts) => Math.floor((length - TILE_GAP * (parts - 1)) / parts)
  return Array.from({ length: count }, (_, index) => index + 1)
    .map((columns) => ({
      columns,
      width: share(room.width, columns),
      height: share(room.height, Math.ceil(count / columns)),
    }))
    .reduce((best, grid) => (tileScoreSize(grid) > tileScoreSize(best) ? grid : best))
}
