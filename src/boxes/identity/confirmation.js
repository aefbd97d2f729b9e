// Ends the question "Which bout is this box?", by the user's answer or by new evidence.
import { isSourceLive } from './source'
import {
  addBox,
  assignSource,
  commitAssignments,
  detachSource,
  establishTwins,
  markConfirmed,
  removeBox,
  retractSource,
} from './stripGroup'

function replaceSource(box, source) {
  retractSource(box, detachSource(box.confirmedSource))
  if (source) assignSource(box, source)
}

function addUnconfirmedBox(group, source) {
  const box = addBox(group, source)
  box.isUnconfirmed = true
  assignSource(box, source)
}

/** `shownAs` is the box that shows the true bout of `box` now, or null if none does. */
export function confirmBox(box, shownAs, timestampMs) {
  const { group } = box
  const getLiveSource = ({ source }) =>
    source.address && isSourceLive(source, timestampMs) ? source : null

  if (shownAs !== box) {
    const wrongSource = getLiveSource(box)
    replaceSource(box, shownAs?.source)
    if (shownAs && !wrongSource && !group.host.hasProfile(shownAs.id)) removeBox(shownAs, box.id)
    else if (shownAs) replaceSource(shownAs, wrongSource)
    else if (wrongSource) addUnconfirmedBox(group, wrongSource)
  }
  markConfirmed(box)

  const remainingBoxes = group.boxes.filter(({ isUnconfirmed }) => isUnconfirmed)
  const isChoiceLeft =
    remainingBoxes.length > 1 &&
    remainingBoxes.some(getLiveSource) &&
    remainingBoxes.some(({ id }) => group.host.hasProfile(id))
  if (!isChoiceLeft) remainingBoxes.forEach(markConfirmed)

  establishTwins(group)
  commitAssignments(group)
  group.host.onIdentityChange()
}

/** Confirms the boxes that no longer need an answer. */
export function withdrawQuestions({ boxes, host, lastMatchMs }) {
  const unconfirmedBoxes = boxes.filter(({ isUnconfirmed }) => isUnconfirmed)
  // A question needs an alternative, and a profile that the answer would affect.
  const isAnswerNeeded = boxes.length > 1 && unconfirmedBoxes.some(({ id }) => host.hasProfile(id))
  for (const box of unconfirmedBoxes) {
    const isAtOwnAddress =
      box.source === box.confirmedSource && box.source.timestampMs > lastMatchMs
    if (isAnswerNeeded && !isAtOwnAddress) continue
    markConfirmed(box)
    host.onIdentityChange()
  }
}
