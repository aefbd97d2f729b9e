// Decides when a strip number's sources are matched, and applies the result.
import { MINUTE } from '../../time'
import { matchAddresses } from './addressMatching'
import { followRecordedRotations, isCommitDue } from './commitment'
import { withdrawQuestions } from './confirmation'
import { haveOverlapped, isSourceLive } from './source'
import {
  addBox,
  assignSource,
  commitAssignments,
  getEstablishedBoxes,
  isProvisional,
  isQuiet,
  isTransient,
  markConfirmed,
  removeBox,
  retractSource,
} from './stripGroup'

const ESTABLISHED_AFTER_MS = MINUTE

/** True once each box is known to be either live beside `source` or quiet. */
function isReady(group, source) {
  return group.boxes.every(
    (box) => haveOverlapped(box.source, source) || isQuiet(group, box.source, source),
  )
}

/** Returns the strip number's one established box, or null if it has twins. */
function findOnlyBox(group) {
  const boxes = getEstablishedBoxes(group)
  return boxes.length === 1 ? boxes[0] : null
}

function canMatch(box, source) {
  const { group, anchor } = box
  if (source === box.source) return isProvisional(box)
  if (!isQuiet(group, anchor, source)) return false
  const isRecorded = group.host.isRecorded(box.id)
  if (isRecorded && anchor.reading && anchor.reading.weapon !== source.firstAdvert.reading.weapon)
    return false
  const acceptsSpare = !isRecorded && box === findOnlyBox(group)
  const wasLiveBesideBox =
    source.box && isTransient(source.box) && source.box.transientSinceMs <= anchor.timestampMs
  return acceptsSpare || !(wasLiveBesideBox || haveOverlapped(anchor, source))
}

/** An address that advertises again never rotated, so whatever replaced it is another box. */
function restoreReturningSource(source) {
  const { box } = source.replacedSource
  const displacedSource = box.source
  retractSource(box, source.replacedSource)
  if (source.replacedSource === box.confirmedSource) markConfirmed(box)
  if (displacedSource.firstAdvert && !displacedSource.box)
    box.group.pendingSources.add(displacedSource)
  source.replacedSource = null
  box.anchor = source
  assignSource(box, source)
}

function applyMatches(group, openBoxes, matches) {
  const findMatch = (box) => matches.find((match) => match.box === box)
  const hasGuess = matches.some(({ isCertain }) => !isCertain)
  const previousBoxes = new Map(matches.map(({ source }) => [source, source.box]))

  for (const box of openBoxes) {
    const match = findMatch(box)
    box.isUnconfirmed = box.isAnchorUnconfirmed || (match ? !match.isCertain : hasGuess)
    if (isProvisional(box) && box.source !== match?.source) retractSource(box, box.anchor)
  }
  for (const { source, box } of matches) {
    if (!box || box.source === source) continue
    const previousBox = previousBoxes.get(source)
    if (previousBox && isTransient(previousBox) && !findMatch(previousBox))
      removeBox(previousBox, box.id)
    assignSource(box, source)
  }
  for (const { source } of matches.filter((match) => !match.source.box)) {
    const transientSinceMs = group.boxes.length > 0 ? source.timestampMs : null
    assignSource(addBox(group, source, { transientSinceMs }), source)
  }
}

function matchSources(group, sources, timestampMs) {
  const openBoxes = group.boxes.filter((box) => sources.some((source) => canMatch(box, source)))
  const describeOptions = (source) => [
    source.address,
    ...openBoxes.filter((box) => canMatch(box, source)).map(({ id }) => id),
  ]
  const matchKey = sources.map(describeOptions).sort().join(';')
  if (matchKey === group.matchKey && sources.every(({ box }) => box)) return

  group.matchKey = matchKey
  const onlyBox = findOnlyBox(group)
  const isRecordedAmongOthers = onlyBox && group.host.isRecorded(onlyBox.id) && openBoxes.length > 1
  const requiredBox = isRecordedAmongOthers ? null : onlyBox
  applyMatches(group, openBoxes, matchAddresses(sources, openBoxes, canMatch, requiredBox))
  group.lastMatchMs = timestampMs
  group.host.onIdentityChange()
}

function establishLastingTwins(group) {
  for (const box of group.boxes.filter(isTransient)) {
    const hasLasted = ({ source }) =>
      source.timestampMs - box.transientSinceMs >= ESTABLISHED_AFTER_MS
    if (hasLasted(box) && getEstablishedBoxes(group).some(hasLasted)) {
      box.transientSinceMs = null
      group.host.onIdentityChange()
    }
  }
}

export function updateAssignments(group, timestampMs) {
  const isLive = (source) => isSourceLive(source, timestampMs)
  const findReadySources = () =>
    [...group.pendingSources].filter((source) => isLive(source) && isReady(group, source))

  for (const source of findReadySources()) {
    if (group.boxes.includes(source.replacedSource?.box)) restoreReturningSource(source)
  }
  followRecordedRotations(group, findReadySources())
  establishLastingTwins(group)

  const transientSources = group.boxes.filter(isTransient).map(({ source }) => source)
  const newSources = [...findReadySources(), ...transientSources.filter(isLive)]
  if (isCommitDue(group, newSources, timestampMs)) commitAssignments(group)

  const provisionalSources = group.boxes.filter(isProvisional).map(({ source }) => source)
  const sources = [...new Set([...provisionalSources, ...newSources])]
  if (sources.length > 0) matchSources(group, sources, timestampMs)
  withdrawQuestions(group)
}
