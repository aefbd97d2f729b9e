// Decides when a strip number's provisional assignments become final.
import { SECOND } from '../../time'
import { FADING_AFTER_MS } from '../presence'
import { isPlausibleMatch } from './addressMatching'
import { haveOverlapped, showsSameBout } from './source'
import { assignSource, getEstablishedBoxes, isProvisional, isQuiet } from './stripGroup'

const PROVISIONAL_MS = 15 * SECOND

/** True if the box's true successor may still arrive and replace its provisional source. */
function mayBeContested(box) {
  const { group, anchor, source } = box
  const firstAdvertMs = source.firstAdvert.timestampMs
  const isTwinMissing =
    firstAdvertMs - anchor.timestampMs >= FADING_AFTER_MS &&
    getEstablishedBoxes(group).some((twin) => twin.source.timestampMs < firstAdvertMs)
  return (
    group.host.isRecorded(box.id) ||
    isTwinMissing ||
    haveOverlapped(anchor, source) ||
    !isPlausibleMatch(box, source)
  )
}

/** Lets a recorded box's provisional source rotate without becoming final. */
export function followRecordedRotations(group, newSources) {
  for (const box of group.boxes.filter(isProvisional)) {
    const successors = newSources.filter(
      (source) => !source.box && isQuiet(group, box.source, source),
    )
    const isOnlySuccessor =
      successors.length === 1 &&
      group.boxes.every((other) => other === box || !isQuiet(group, other.source, successors[0]))
    if (
      isOnlySuccessor &&
      group.host.isRecorded(box.id) &&
      showsSameBout(box.source, successors[0])
    ) {
      successors[0].firstAdvert = box.source.firstAdvert
      assignSource(box, successors[0])
    }
  }
}

export function isCommitDue(group, newSources, timestampMs) {
  const provisionalBoxes = group.boxes.filter(isProvisional)
  const hasRotatedAgain = (box) => newSources.some((source) => isQuiet(group, box.source, source))
  if (provisionalBoxes.some(hasRotatedAgain)) return true
  return timestampMs - group.lastMatchMs >= PROVISIONAL_MS && !provisionalBoxes.some(mayBeContested)
}
