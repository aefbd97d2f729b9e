import isEqual from 'fast-deep-equal'
import { getTimestampMs } from '../clock'
import { SECOND } from '../time'
import { getTwinNumber } from './boxId'
import { createBoxViews } from './boxViews'
import { createAddressRegistry } from './identity/addressRegistry'
import { isRoutineAdvert, recordAdvert, showsSameBout } from './identity/source'
import { getLastConfirmedSource } from './identity/stripGroup'
import { decodePayload, hasBoxCompanyId } from './payload'
import { createPublisher } from './publisher'
import { createSubscriptions } from './subscriptions'

const TICK_INTERVAL_MS = 100
const MAINTENANCE_INTERVAL_MS = 5 * SECOND
const HALL_QUIET_AFTER_MS = 10 * SECOND

/**
 * The path from raw packets to what is drawn: drop foreign, skip unchanged, decode, identify, track.
 *
 * @param {object} options
 * @param {(boxId: string) => ?object} options.getProfile
 * @param {(boxId: string) => ?number} options.getTargetScore
 * @param {(batch: { views: object[], facts: ?object }) => void} options.onChange
 * @param {(previousId: string, nextId: string) => void} options.onBoxIdChange
 * @param {(snapshotsById: object) => void} options.onSnapshots
 */
export function createFeed({ getProfile, getTargetScore, onChange, onBoxIdChange, onSnapshots }) {
  const counters = { decoded: 0, bad: 0, foreign: 0, ignored: 0 }
  const publisher = createPublisher(onChange)
  const subscriptions = createSubscriptions()
  const isWatched = (boxId) => getProfile(boxId)?.watched
  const views = createBoxViews({ publisher, subscriptions, isWatched, getTargetScore })
  const registry = createAddressRegistry({
    hasProfile: (boxId) => Boolean(getProfile(boxId)),
    isRecorded: subscriptions.isRecorded,
    isSubscribed: subscriptions.isSubscribed,
    onSourceAssigned: handleSourceAssigned,
    onRetraction: handleRetraction,
    onBoxRemoved: handleBoxRemoved,
    onIdentityChange: () => void (hasIdentityChanged = true),
  })
  const facts = { isQuiet: false, unconfirmedIds: [] }
  // Null during a gap: the background, sleep, Bluetooth off, or before the start.
  let listeningSinceMs = null
  let lastAdvertMs = -Infinity
  let hasIdentityChanged = false

  function deliverAdvert(source, advert) {
    if (!views.addAdvert(source.box.id, advert, source.rssi)) counters.ignored++
  }

  function handleSourceAssigned({ id, source, anchor }) {
    if (source !== anchor && !showsSameBout(anchor, source)) views.markDiscontinuity(id)
    subscriptions.assignAddress(source.address, id)
    const adverts = source.bufferedAdverts.splice(0)
    if (adverts.length === 0 && source.firstAdvert) adverts.push(source)
    adverts.forEach((advert) => deliverAdvert(source, advert))
    hasIdentityChanged = true
  }

  function handleRetraction(boxId, trueSource, wrongSource) {
    subscriptions.retractAdverts(boxId, trueSource.timestampMs, wrongSource.address)
    views.resetBox(boxId, trueSource.firstAdvert && trueSource, getTimestampMs())
  }

  function handleBoxRemoved(boxId, successorId) {
    views.removeBox(boxId)
    hasIdentityChanged = true
    if (!successorId) return
    onBoxIdChange(boxId, successorId)
    subscriptions.changeBoxId(boxId, successorId)
  }

  function handlePacket(packet) {
    if (!hasBoxCompanyId(packet.data)) return void counters.foreign++
    const knownSource = registry.getSource(packet.address)
    const reading =
      knownSource?.data === packet.data ? knownSource.reading : decodePayload(packet.data)
    if (!reading) return void counters.bad++
    if (listeningSinceMs === null) return

    counters.decoded++
    lastAdvertMs = getTimestampMs()
    if (knownSource && isRoutineAdvert(knownSource, packet)) {
      recordAdvert(knownSource, packet, reading, lastAdvertMs)
      deliverAdvert(knownSource, knownSource)
    } else {
      const source = registry.addAdvert(packet, reading, lastAdvertMs)
      if (source) deliverAdvert(source, source)
    }
    publisher.endBatch(lastAdvertMs)
  }

  function updateFact(name, value) {
    if (!isEqual(facts[name], value)) publisher.setFacts({ [name]: value })
    facts[name] = value
  }

  function updateBoxes() {
    const timestampMs = getTimestampMs()
    if (listeningSinceMs !== null) registry.updateAssignments(timestampMs, listeningSinceMs)
    for (const boxId of subscriptions.listBoxIds()) views.updateView(boxId, timestampMs)
    views.unlistSilentBoxes(timestampMs)
    const quietSinceMs = Math.max(lastAdvertMs, listeningSinceMs ?? timestampMs)
    updateFact('isQuiet', timestampMs - quietSinceMs >= HALL_QUIET_AFTER_MS)
    if (hasIdentityChanged) {
      hasIdentityChanged = false
      updateFact('unconfirmedIds', registry.listUnconfirmedIds())
      onSnapshots(registry.createSnapshots(timestampMs))
    }
    publisher.endBatch(timestampMs)
  }

  function publishIdentityChange() {
    hasIdentityChanged = true
    updateBoxes()
    publisher.flushChanges()
  }

  function runMaintenance() {
    if (listeningSinceMs === null) return
    registry.removeExpiredEntries(getTimestampMs(), listeningSinceMs)
    // Only twins need their latest bouts after a crash.
    const snapshotsById = registry.createSnapshots(getTimestampMs())
    if (Object.keys(snapshotsById).some((boxId) => getTwinNumber(boxId) > 1))
      onSnapshots(snapshotsById)
  }

  return {
    /** Handles the packets of `scanner`. Returns the function that disconnects it. */
    connectScanner(scanner) {
      const unsubscribe = scanner.onPacket(handlePacket)
      const timers = [
        setInterval(updateBoxes, TICK_INTERVAL_MS),
        setInterval(runMaintenance, MAINTENANCE_INTERVAL_MS),
      ]
      return () => {
        unsubscribe()
        timers.forEach((timer) => clearInterval(timer))
      }
    },

    /** Starts or ends a gap. Silence during a gap is no evidence about a box's identity. */
    setListening(isListening) {
      if (!isListening) registry.startGap()
      listeningSinceMs = isListening ? (listeningSinceMs ?? getTimestampMs()) : null
      publishIdentityChange()
    },

    /**
     * Publishes the view of `boxId` now and on every change. Returns the unsubscribe function.
     *
     * @param {import('./subscriptions').BoxSubscriber} [subscriber]
     */
    subscribe(boxId, subscriber) {
      const unsubscribe = subscriptions.subscribe(boxId, subscriber, views.getLastAdvertMs(boxId))
      views.updateView(boxId, getTimestampMs(), Boolean(subscriber?.onReading))
      publisher.flushChanges()
      return unsubscribe
    },

    /** Call when the user has saved a profile for `boxId`. */
    establishBox(boxId) {
      registry.establishBox(boxId, getTimestampMs())
      publishIdentityChange()
    },

    /** Records that `boxId` is the bout now shown as `shownAsId`, or none of them for null. */
    confirmBox(boxId, shownAsId) {
      registry.confirmBox(boxId, shownAsId, getTimestampMs())
      publishIdentityChange()
    },

    /** Returns the last `{ address, reading, timestampMs }` known to be from `boxId`, or null. */
    getLastConfirmedAdvert(boxId) {
      const box = registry.findBox(boxId)
      return box ? getLastConfirmedSource(box) : null
    },

    restoreSnapshots: (snapshotsById) => registry.restoreSnapshots(snapshotsById, getTimestampMs()),
    getCounters: () => ({ ...counters }),
  }
}
