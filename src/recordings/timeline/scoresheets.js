import { changedScoreSide, FIELDS, isCleared, SIDES, totalScore } from '../../boxes'

function startsAnotherBout(before, after) {
  // A clear that happened out of range shows only as a score that has collapsed.
  const hasCollapsed = totalScore(before) - totalScore(after) > 2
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

/**
 * One sheet for each bout that the box showed: the points that stood, and its last state as
 * `result`. A clear starts a new sheet, and undoing the clear goes back to the one before.
 */
export function keepScoresheets(firstBout, changes) {
  const sheets = [{ points: [], result: firstBout }]
  for (const change of changes) {
    const { before, after } = change
    if (!changedScoreSide(before, after)) continue
    const cleared = totalScore(before) === 0 && sheets.at(-2)?.result
    if (cleared && !changedScoreSide(cleared, after)) sheets.pop()
    else if (startsAnotherBout(before, after)) sheets.push({ points: [], result: after })
    else enter(sheets.at(-1), change)
  }
  return sheets
}

/** The result of the bout that was filmed, not of the end or start of a neighbouring one. */
export function filmedResult(sheets) {
  return sheets.reduce((best, sheet) => (sheet.points.length >= best.points.length ? sheet : best))
    .result
}
