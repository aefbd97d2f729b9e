import { toByteArray } from 'base64-js'
import { createEmitter } from '../emitter'
import { getTimestampMs } from '../clock'
import { MINUTE, SECOND } from '../time'
import { ADVERT_LENGTH, decodeAdvert } from './advert'
import { compareBoxIds } from './boxId'
import { isInRange, UNLISTED_AFTER_MS } from './presence'
import { createPublisher } from './publisher'
import { createReferenceCounter } from './referenceCounter'
import { createRoster } from './roster'
import { createTracker, UNHEARD_BOX } from './tracker'

export const MAX_LISTED_BOXES = 200

const TICK_MS = 100
const HALL_QUIET_AFTER_MS = 10 * SECOND
// Long enough to know twins apart again after the phone has been in a pocket.
const FORGOTTEN_AFTER_MS = 15 * MINUTE

const ADVERT_CHARACTERS = (ADVERT_LENGTH / 3) * 4

/** Looks for the company ID as base64 spells it, so a foreign advert is dropped undecoded. */
function isFromBox(data) {
  return data && data[0] === 'i' && data[1] === 'A' && data[2] >= '4' && data[2] <= '7'
}

function decode(data) {
  if (data.length < ADVERT_CHARACTERS) return null
  return decodeAdvert(toByteArray(data.slice(0, ADVERT_CHARACTERS)))
}

/** A box's bout, or null when it has no signal. */
export function getLiveBout({ bout, presence }) {
  return isInRange(presence) ? bout : null
}

/**
 * The way from raw packets to what is drawn: drop foreign, skip unchanged, decode, identify, track.
 * `profileOf(boxId)` gives the user's saved profile of a box, if there is one.
 */
export function createFeed({ profileOf, onChange, onAddress }) {
  const counters = { decoded: 0, bad: 0, foreign: 0, ignored: 0 }
  const trackers = new Map()
  const listed = new Set()
  const visibleBoxes = createReferenceCounter()
  const followers = new Set()
  const moves = createEmitter()
  const publisher = createPublisher(onChange)
  const roster = createRoster({ isRecording: isFollowed, onAdvert: track, onAddress, onMove: move })
  let quietSince = getTimestampMs()
  let isQuiet = false

  function isFollowed(boxId) {
    return followers.size > 0 && [...followers].some((follower) => follower.boxId === boxId)
  }

  /** Views are computed only for boxes that a screen or a recording subscribes to. */
  function hasSubscribers(boxId) {
    return visibleBoxes.has(boxId) || isFollowed(boxId)
  }

  function refreshView(boxId) {
    trackers.get(boxId)?.updateView(getTimestampMs())
  }

  function tell({ boxId, listener }, at) {
    const { view = UNHEARD_BOX, reading } = trackers.get(boxId) ?? {}
    listener({ at, bout: getLiveBout(view), reading })
  }

  function addTracker(boxId) {
    const tracker = createTracker((before, at) => {
      for (const follower of followers) {
        const isNews = follower.boxId === boxId && getLiveBout(tracker.view) !== getLiveBout(before)
        if (isNews) tell(follower, at)
      }
      publisher.setView(boxId, tracker.view, before)
    })
    trackers.set(boxId, tracker)
    return tracker
  }

  function publishList() {
    publisher.setFacts({ listedIds: [...listed].sort(compareBoxIds) })
  }

  function setQuiet(value) {
    if (value !== isQuiet) publisher.setFacts({ isQuiet: value })
    isQuiet = value
  }

  function restartQuietWait(at = getTimestampMs()) {
    quietSince = at
    setQuiet(false)
  }

  function remove(boxId) {
    if (listed.delete(boxId)) publishList()
    if (trackers.delete(boxId)) publisher.removeView(boxId)
  }

  function forgetUnlessWanted(boxId) {
    if (profileOf(boxId) || isFollowed(boxId)) return
    roster.forget(boxId)
    remove(boxId)
  }

  function hasRoomFor(boxId) {
    return listed.size < MAX_LISTED_BOXES || profileOf(boxId)?.watched || isFollowed(boxId)
  }

  function track(boxId, advert) {
    const isNew = !listed.has(boxId)
    if (isNew && !hasRoomFor(boxId)) {
      counters.ignored++
      return forgetUnlessWanted(boxId)
    }
    const tracker = trackers.get(boxId) ?? addTracker(boxId)
    tracker.hear(advert)
    if (isNew || hasSubscribers(boxId)) tracker.updateView(advert.at)
    if (isNew) {
      listed.add(boxId)
      publishList()
    }
  }

  function move(from, to) {
    for (const follower of followers) if (follower.boxId === from) follower.boxId = to
    moves.emit({ from, to })
    remove(from)
  }

  function hear({ address, name, rssi, data }) {
    if (!isFromBox(data)) return void counters.foreign++
    const last = roster.lastAdvertFrom(address)
    const reading = last?.data === data ? last.reading : decode(data)
    if (!reading) return void counters.bad++

    const at = getTimestampMs()
    counters.decoded++
    roster.hear({ address, name, rssi, data, reading, at })
    restartQuietWait(at)
  }

  function tick() {
    const at = getTimestampMs()
    roster.settle(at)
    trackers.forEach((tracker, boxId) => {
      if (hasSubscribers(boxId)) tracker.updateView(at)
      const silentMs = at - tracker.lastHeardAt
      if (silentMs >= UNLISTED_AFTER_MS && listed.delete(boxId)) publishList()
      if (silentMs >= FORGOTTEN_AFTER_MS) forgetUnlessWanted(boxId)
    })
    setQuiet(at - quietSince >= HALL_QUIET_AFTER_MS)
  }

  return {
    /** Takes a scanner's packets until the returned function is called. */
    listenTo(scanner) {
      const unsubscribe = scanner.onPacket(hear)
      const stopPublishing = publisher.start()
      const ticker = setInterval(tick, TICK_MS)
      restartQuietWait()
      return () => {
        unsubscribe()
        stopPublishing()
        clearInterval(ticker)
      }
    },

    /** Tells a box's bout now and at every change, ahead of any batching. */
    follow(boxId, listener) {
      const follower = { boxId, listener }
      refreshView(boxId)
      followers.add(follower)
      tell(follower, getTimestampMs())
      return () => void followers.delete(follower)
    },

    /** Publishes the views of `boxIds` now and on every change. Returns the unsubscribe function. */
    subscribeToViews(boxIds) {
      boxIds.forEach(visibleBoxes.increment)
      boxIds.forEach(refreshView)
      publisher.flush()
      return () => boxIds.forEach(visibleBoxes.decrement)
    },

    /** Tells when a box takes another ID: its name came late, or its strip number was changed. */
    onMove: moves.subscribe,
    remember: roster.remember,
    addressOf: roster.addressOf,
    restartQuietWait,
    refresh() {
      tick()
      publisher.flush()
    },
    readCounters: () => ({ ...counters, retained: trackers.size + roster.countEntries() }),
  }
}
