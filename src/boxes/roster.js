import { getAdvertisedName, newBoxId } from './boxId'
import { LOST_AFTER_MS } from './presence'
import { judgeSender } from './succession'

const ADDRESSES_KEPT_PER_BOX = 4

/**
 * Knows which box each Bluetooth address speaks for.
 *
 * A sender is one address. A box is a lasting identity with a line of senders, oldest first, of
 * which the last speaks for it. A sender that is not placed yet waits with its adverts held back,
 * and they are delivered in order once it is.
 */
export function createRoster({ isRecording, onAdvert, onAddress, onMove }) {
  const senders = new Map()
  const boxes = new Map()
  const waiting = new Set()

  function addSender(address, name) {
    const sender = { address, name, box: null, first: null, last: null, heldBack: [] }
    senders.set(address, sender)
    return sender
  }

  function dropSender(sender) {
    senders.delete(sender.address)
    waiting.delete(sender)
  }

  function addBox(id) {
    const box = { id, name: getAdvertisedName(id), line: [], last: null }
    boxes.set(id, box)
    return box
  }

  function forget(boxId) {
    boxes.get(boxId)?.line.forEach(dropSender)
    boxes.delete(boxId)
  }

  function join(sender, box) {
    sender.box = box
    box.line.push(sender)
    if (box.line.length > ADDRESSES_KEPT_PER_BOX) dropSender(box.line.shift())
  }

  function leave(sender) {
    sender.box.line = sender.box.line.filter((other) => other !== sender)
    sender.box = null
  }

  function deliver(box, advert) {
    box.last = advert
    onAdvert(box.id, advert)
  }

  function place(sender, knownBox) {
    const box = knownBox ?? addBox(newBoxId(sender, (id) => boxes.has(id)))
    const former = sender.box
    waiting.delete(sender)
    if (former) {
      leave(sender)
      forget(former.id)
      sender.heldBack = [sender.last]
      onMove(former.id, box.id)
    }
    join(sender, box)
    onAddress(box.id, sender.address)
    sender.heldBack.splice(0).forEach((advert) => deliver(box, advert))
  }

  function judge(sender, at) {
    return judgeSender(sender, boxes.values(), { at, isRecording })
  }

  function tryToPlace(sender, at) {
    const verdict = judge(sender, at)
    if (verdict) place(sender, verdict.box)
    else waiting.add(sender)
  }

  // An old address that speaks again never rotated, so those that came after it are other boxes.
  function reclaim(sender) {
    const { id, line } = sender.box
    line.slice(line.indexOf(sender) + 1).forEach(leave)
    onAddress(id, sender.address)
  }

  function learnName(sender, name) {
    const wasMatchedWrongly = !sender.name && sender.box?.name && sender.box.name !== name
    if (wasMatchedWrongly) leave(sender)
    // A box given another strip number is new to that number from now on.
    if (sender.name) sender.first = sender.last
    sender.name = name
    waiting.delete(sender)
  }

  function hear(advert) {
    const sender = senders.get(advert.address) ?? addSender(advert.address, null)
    sender.first ??= advert
    sender.last = advert

    const name = advert.name === sender.name ? sender.name : getAdvertisedName(advert.name)
    const hasNewName = name !== null && name !== sender.name
    if (hasNewName) learnName(sender, name)

    const { box } = sender
    if (box && box.line.at(-1) !== sender) reclaim(sender)
    if (box) deliver(box, advert)
    else sender.heldBack.push(advert)

    const needsPlace = box ? hasNewName && box.name !== name : !waiting.has(sender)
    if (needsPlace) tryToPlace(sender, advert.at)
  }

  /** Places the senders that have waited long enough, closest matches first. */
  function settle(at) {
    const ready = []
    for (const sender of waiting) {
      const verdict = judge(sender, at)
      if (verdict) ready.push({ sender, distance: verdict.distance })
      else if (!sender.box && at - sender.last.at >= LOST_AFTER_MS) dropSender(sender)
    }
    ready.sort((a, b) => a.distance - b.distance).forEach(({ sender }) => tryToPlace(sender, at))
  }

  /** Introduces a box from an earlier launch, with the address that it had then. */
  function remember(boxId, address) {
    if (boxes.has(boxId)) return
    const box = addBox(boxId)
    if (address && !senders.has(address)) join(addSender(address, null), box)
  }

  return {
    hear,
    settle,
    remember,
    forget,
    lastAdvertFrom: (address) => senders.get(address)?.last,
    addressOf: (boxId) => boxes.get(boxId)?.line.at(-1)?.address ?? null,
    countEntries: () => senders.size + boxes.size,
  }
}
