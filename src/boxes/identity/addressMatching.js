// Costs are negative natural logarithms of likelihood ratios, so a difference of 4 is about 55 to 1.
import { munkres } from 'munkres'
import { SECOND } from '../../time'
import { getBoutLikelihoodRatio } from '../model/likelihood'

const MIN_CERTAIN_MARGIN = 4
const NEW_BOX_COST = 11
// Twins go out of range one after the other, so a short earlier silence means little.
const MAX_EARLIER_SILENCE_COST = 7
const MAX_EARLIER_SILENCE_MS = 20 * SECOND
const REQUIRED_BOX_BONUS = 1e3
const IMPOSSIBLE_COST = 1e6

// The phone can move to another strip, so the RSSI change that means nothing grows with time.
const MIN_RSSI_TOLERANCE_DB = 9
const MAX_RSSI_TOLERANCE_DB = 22
const RSSI_DECORRELATION_MS = 20 * SECOND
const MAX_RSSI_COST = 8

function getSignalCost(previousRssi, nextRssi, elapsedMs) {
  if (previousRssi === null || nextRssi === null) return 0
  const growth = Math.min(elapsedMs / RSSI_DECORRELATION_MS, 1)
  const toleranceDb =
    MIN_RSSI_TOLERANCE_DB + (MAX_RSSI_TOLERANCE_DB - MIN_RSSI_TOLERANCE_DB) * growth
  return Math.min(((nextRssi - previousRssi) / toleranceDb) ** 4, MAX_RSSI_COST)
}

function getPairCost({ anchor }, { firstAdvert, rssi }) {
  if (!anchor.reading) return 0
  const elapsedMs = Math.max(firstAdvert.timestampMs - anchor.timestampMs, 0)
  const boutRatio = getBoutLikelihoodRatio(anchor.reading, firstAdvert.reading, elapsedMs)
  return getSignalCost(anchor.rssi, rssi, elapsedMs) - Math.log(boutRatio)
}

function getEarlierSilenceCost({ anchor }, latestAdvertMs) {
  // Both are -Infinity for boxes restored without an advert, and their difference would be NaN.
  if (anchor.timestampMs === latestAdvertMs) return 0
  const share = Math.min((latestAdvertMs - anchor.timestampMs) / MAX_EARLIER_SILENCE_MS, 1)
  return MAX_EARLIER_SILENCE_COST * share ** 2
}

/** False if `source` looks far more like an unrelated box than like `box`. */
export function isPlausibleMatch(box, source) {
  return getPairCost(box, source) < MIN_CERTAIN_MARGIN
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
    return getPairCost(box, source) + getEarlierSilenceCost(box, latestAdvertMs)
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
