import { SECOND } from '../../time'
import { getTotalScore } from '../bout'
import { getAddressSuffix } from '../boxId'
import { FADING_AFTER_MS } from '../presence'
import { hasGoneQuiet, haveOverlapped, showsSameBout } from './source'

const NAME_TIMEOUT_MS = 2 * SECOND

function findContinuedBox(source, boxes, listeningSinceMs) {
  const { reading, timestampMs } = source.firstAdvert
  if (getTotalScore(reading) === 0) return null
  const earliestAdvertMs = Math.max(timestampMs - FADING_AFTER_MS, listeningSinceMs)
  const candidates = boxes.filter(
    (box) =>
      box.source.timestampMs >= earliestAdvertMs &&
      showsSameBout(box.source, source) &&
      !haveOverlapped(box.source, source),
  )
  return candidates.length === 1 && hasGoneQuiet(candidates[0].source, source)
    ? candidates[0]
    : null
}

/** Returns the name of the strip group for a source with no name, or null to keep waiting. */
export function inferGroupName(source, boxes, { listeningSinceMs, timestampMs }) {
  const continuedBox = findContinuedBox(source, boxes, listeningSinceMs)
  if (continuedBox) return continuedBox.group.name
  const hasTimedOut = timestampMs - source.firstAdvert.timestampMs >= NAME_TIMEOUT_MS
  return hasTimedOut ? getAddressSuffix(source.address) : null
}
