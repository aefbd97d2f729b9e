import { createBoxId } from '../boxId'
import { createSource, hasGoneQuiet } from './source'

/**
 * The boxes that share one name, and the sources that wait for one of them.
 *
 * @typedef {object} StripGroup
 * @property {string} name `SkF:4`, or `A41C` for an address with no name.
 * @property {KnownBox[]} boxes
 * @property {Set<import('./source').Source>} pendingSources
 * @property {number} lastMatchMs
 * @property {?string} matchKey The inputs of the last match, so that it is not repeated.
 * @property {import('./addressRegistry').RegistryHost} host
 *
 * @typedef {object} KnownBox
 * @property {string} id
 * @property {StripGroup} group
 * @property {import('./source').Source} source The source that is shown as this box.
 * @property {import('./source').Source} anchor Its last committed source, which matching starts
 *   from. While `source` differs, the assignment is provisional and can be revised.
 * @property {import('./source').Source} confirmedSource Its last source that was not a guess.
 * @property {boolean} isUnconfirmed The user must say which bout is this box's.
 * @property {boolean} isAnchorUnconfirmed A guess was committed, so matching cannot confirm it.
 * @property {?number} transientSinceMs Set for an extra box until it is an established twin.
 * @property {boolean} isRemoved
 */

/** @returns {StripGroup} */
export function createStripGroup(name, host) {
  return {
    name,
    boxes: [],
    pendingSources: new Set(),
    lastMatchMs: -Infinity,
    matchKey: null,
    host,
  }
}

export function isProvisional(box) {
  return box.source !== box.anchor
}

export function isTransient(box) {
  return box.transientSinceMs !== null
}

/** True if nothing can change until a new source arrives. */
export function isGroupSettled({ boxes, pendingSources }) {
  const isOpen = (box) => isProvisional(box) || isTransient(box) || box.isUnconfirmed
  return pendingSources.size === 0 && !boxes.some(isOpen)
}

export function isQuiet(group, oldSource, newSource) {
  return hasGoneQuiet(oldSource, newSource, group.boxes.length > 1)
}

export function getEstablishedBoxes(group) {
  return group.boxes.filter((box) => !isTransient(box))
}

export function getLastConfirmedSource(box) {
  return box.isUnconfirmed ? box.confirmedSource : box.source
}

/** Shows `source` as `box`, and delivers the adverts that it buffered. */
export function assignSource(box, source) {
  box.source = source
  source.box = box
  box.group.pendingSources.delete(source)
  box.group.host.onSourceAssigned(box)
}

export function addBox(group, source, { id, transientSinceMs = null } = {}) {
  const isTaken = (boxId) => group.boxes.some((box) => box.id === boxId)
  const box = {
    id: id ?? createBoxId(group.name, isTaken),
    group,
    source,
    anchor: source,
    confirmedSource: source,
    isUnconfirmed: false,
    isAnchorUnconfirmed: false,
    transientSinceMs,
    isRemoved: false,
  }
  source.box = box
  group.boxes.push(box)
  return box
}

/** With a `successorId`, the box's profile and subscribers move to that box. */
export function removeBox(box, successorId = null) {
  const { group } = box
  box.isRemoved = true
  group.boxes = group.boxes.filter((other) => other !== box)
  group.host.onBoxRemoved(box.id, successorId)

  // A strip number's only box has the plain ID, and needs no matching.
  if (group.boxes.length !== 1) return
  const [onlyBox] = group.boxes
  onlyBox.transientSinceMs = null
  if (onlyBox.id === group.name) return
  group.host.onBoxRemoved(onlyBox.id, group.name)
  onlyBox.id = group.name
  group.host.onSourceAssigned(onlyBox)
}

/** Withdraws everything shown as `box` since `trueSource` was last received. */
export function retractSource(box, trueSource) {
  const wrongSource = box.source
  if (wrongSource.box === box) wrongSource.box = null
  box.source = trueSource
  box.anchor = trueSource
  trueSource.box = box
  box.group.host.onRetraction(box.id, trueSource, wrongSource)
}

export function commitAssignments(group) {
  for (const box of group.boxes) {
    box.confirmedSource = getLastConfirmedSource(box)
    box.anchor = box.source
    box.isAnchorUnconfirmed = box.isUnconfirmed
  }
}

export function markConfirmed(box) {
  box.isUnconfirmed = false
  box.isAnchorUnconfirmed = false
}

export function establishTwins(group) {
  for (const box of group.boxes) box.transientSinceMs = null
}

/** Returns a source with no address that remembers the last advert of `source`. */
export function detachSource({ name, data, reading, rssi, timestampMs, firstAdvert }) {
  return { ...createSource(null, name), data, reading, rssi, timestampMs, firstAdvert }
}
