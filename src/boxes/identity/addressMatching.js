// Costs are negative natural logarithms of likelihood ratios, so a difference of 4 is about 55 to 1.
import { munkres } from 'munkres'
import { MINUTE, SECOND } from '../../time'
import { getBoutLikelihoodRatio } from '../model/likelihood'

const MIN_CERTAIN_MARGIN = 4
const NEW_BOX_COST = 11
const ALREADY_SILENT_COST = 7
const ALREADY_SILENT_AFTER_MS = 3 * SECOND
const REQUIRED_BOX_BONUS = 1e3
const IMPOSSIBLE_COST = 1e6

// The phone moves around the hall, so the expected RSSI difference grows with time.
const MIN_RSSI_DEVIATION_DB = 5
const MAX_RSSI_DEVIATION_DB = 10
const RSSI_DECORRELATION_MS = MINUTE
const MAX_RSSI_COST = 8

function getSignalCost(previousRssi, nextRssi, elapsedMs) {
  if (previousRssi === null || nextRssi === null) return 0
  const growth = Math.min(elapsedMs / RSSI_DECORRELATION_MS, 1)
  const deviationDb =
    MIN_RSSI_DEVIATION_DB + (MAX_RSSI_DEVIATION_DB - MIN_RSSI_DEVIATION_DB) * growth
  return Math.min(((nextRssi - previousRssi) / deviationDb) ** 2 / 2, MAX_RSSI_COST)
}

function getPairCost({ anchor }, { firstAdvert, rssi }) {
  if (!anchor.reading) return 0
  const elapsedMs = Math.max(firstAdvert.timestampMs - anchor.timestampMs, 0)
  const boutRatio = getBoutLikelihoodRatio(anchor.reading, firstAdvert.reading, elapsedMs)
  return getSignalCost(anchor.rssi, rssi, elapsedMs) - Math.log(boutRatio)
}

function solveAssignment(costs) {
  const pairs = munkres(costs)
  return { pairs, totalCost: pairs.reduce((sum, [row, column]) => sum + costs[row][column], 0) }
}

function getCostWithoutPair(costs, row, column) {
  const otherCosts = costs.map((rowCosts) => [...rowCosts])
  otherCosts[row][column] = IMPOSSIBLE_COST
  return solveAssignment(otherCosts).totalCost
}

/**
 * Finds the likeliest assignment of all `sources` of one strip number to its `boxes`.
 * A match is certain if every assignment without it is far less likely.
 *
 * @param {import('./source').Source[]} sources
 * @param {{ anchor: import('./source').Source }[]} boxes `anchor` is a box's last known advert.
 * @param {(box: object, source: object) => boolean} canMatch
 * @param {?object} requiredBox Gets a source whenever one is possible, whatever its bout shows.
 * @returns {{ source: object, box: ?object, isCertain: boolean }[]} A null `box` is a new box.
 */
export function matchAddresses(sources, boxes, canMatch, requiredBox) {
  const latestAdvertMs = Math.max(...boxes.map(({ anchor }) => anchor.timestampMs))

  function getCost(box, source) {
    if (!canMatch(box, source)) return IMPOSSIBLE_COST
    if (box === requiredBox) return getPairCost(box, source) - REQUIRED_BOX_BONUS
    const wasAlreadySilent = box.anchor.timestampMs < latestAdvertMs - ALREADY_SILENT_AFTER_MS
    return getPairCost(box, source) + (wasAlreadySilent ? ALREADY_SILENT_COST : 0)
  }

  const costs = sources.map((source) => [
    ...boxes.map((box) => getCost(box, source)),
    ...sources.map(() => NEW_BOX_COST),
  ])
  const { pairs, totalCost } = solveAssignment(costs)
  return pairs
    .sort(([rowA], [rowB]) => rowA - rowB)
    .map(([row, column]) => {
      const box = boxes[column] ?? null
      const isCertain =
        !box || getCostWithoutPair(costs, row, column) - totalCost >= MIN_CERTAIN_MARGIN
      return { source: sources[row], box, isCertain }
    })
}
