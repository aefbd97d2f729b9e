import {
  getChangedScoreSide,
  FIELDS,
  isCleared,
  SIDES,
  getTopScore,
  getTotalScore,
} from '../../boxes'

function startsAnotherBout(before, after) {
  // A clear that happened out of range shows only as a score that has collapsed.
  const hasCollapsed = getTotalScore(before) - getTotalScore(after) > 2
  return isCleared(before, after) || hasCollapsed
}

function takeBack(sheet, side, newScore) {
  const field = FIELDS[side].score
  const isGone = (point) => point.side === side && point.score[field] > newScore
  sheet.points = sheet.points.filter((point) => !isGone(point))
  for (const { score } of sheet.points) score[field] = Math.min(score[field], newScore)
}

function enter(sheet, { tMs, before, after }) {
  sheet.result = after
  for (const side of SIDES) {
    const field = FIELDS[side].score
    const score = { leftScore: after.leftScore, rightScore: after.rightScore }
    if (after[field] > before[field]) sheet.points.push({ tMs, side, score, bout: after })
    if (after[field] < before[field]) takeBack(sheet, side, after[field])
  }
}

function createSheet(result, firstRowIndex) {
  return { points: [], result, firstRowIndex, hasOnTargetLight: false }
}

/** True if the change restores the score of the sheet before the last clear. */
function isClearUndone(sheets, { before, after }) {
  if (sheets.length < 2 || getTotalScore(before) > 0) return false
  const isFirstPoint = getTopScore(after) === 1 && sheets.at(-1).hasOnTargetLight
  return !isFirstPoint && !getChangedScoreSide(sheets.at(-2).result, after)
}

/**
 * One sheet for each bout that the box showed: the points that stood, and its last state as
 * `result`. A clear starts a new sheet, and undoing the clear goes back to the one before.
 */
export function keepScoresheets(firstBout, changes) {
  const sheets = [createSheet(firstBout, 0)]
  for (const change of changes) {
    const { before, after } = change
    if (after.lights.leftOn || after.lights.rightOn) sheets.at(-1).hasOnTargetLight = true
    if (!getChangedScoreSide(before, after)) continue
    if (isClearUndone(sheets, change)) sheets.pop()
    else if (startsAnotherBout(before, after)) sheets.push(createSheet(after, change.rowIndex))
    else enter(sheets.at(-1), change)
  }
  return sheets
}

/**
 * Returns the result of the filmed bout, not of an adjacent one: the sheet with the most points,
 * then with the most timeline rows (clock ticks and lights), then the latest.
 */
export function getFilmedResult(sheets, totalRowCount) {
  const candidates = sheets.map(({ points, result, firstRowIndex }, index) => {
    const endRowIndex = sheets[index + 1]?.firstRowIndex ?? totalRowCount
    return { result, index, pointCount: points.length, rowCount: endRowIndex - firstRowIndex }
  })
  candidates.sort(
    (a, b) => b.pointCount - a.pointCount || b.rowCount - a.rowCount || b.index - a.index,
  )
  return candidates[0].result
}
