import { HOUR, MINUTE } from '../../time'
import { getAdvertisedName, getGroupName } from '../boxId'
import { LOST_AFTER_MS, UNLISTED_AFTER_MS } from '../presence'
import { updateAssignments } from './assignment'
import { confirmBox } from './confirmation'
import { inferGroupName } from './namelessSources'
import { createRenumberingTracker } from './renumbering'
import { createSnapshot, restoreSource } from './snapshots'
import { createSource, isReplaced, isSourceLive, recordAdvert } from './source'
import {
  addBox,
  commitAssignments,
  createStripGroup,
  getEstablishedBoxes,
  isGroupSettled,
  isTransient,
  removeBox,
} from './stripGroup'

/**
 * @typedef {object} RegistryHost
 * @property {(boxId: string) => boolean} hasProfile
 * @property {(boxId: string) => boolean} isRecorded
 * @property {(boxId: string) => boolean} isSubscribed
 * @property {(box: object) => void} onSourceAssigned
 * @property {(boxId: string, trueSource: object, wrongSource: object) => void} onRetraction
 *   The adverts shown as `boxId` after the last one of `trueSource` came from another box.
 * @property {(boxId: string, successorId: ?string) => void} onBoxRemoved
 * @property {() => void} onIdentityChange
 */

const BOX_RETENTION_MS = 15 * MINUTE
const TWIN_RETENTION_MS = 7 * 24 * HOUR
const REPLACED_SOURCE_RETENTION_MS = 30 * MINUTE

/** Maps Bluetooth addresses to box IDs. docs/identity.md has the rules. */
export function createAddressRegistry(host) {
  const sourcesByAddress = new Map()
  const groupsByName = new Map()
  const unsettledGroups = new Set()
  const namelessSources = new Set()
  const renumberings = createRenumberingTracker(host)

  const getSource = (address) => sourcesByAddress.get(address)
  const listBoxes = () => [...groupsByName.values()].flatMap(({ boxes }) => boxes)
  const hasAnyProfile = (group) => group.boxes.some(({ id }) => host.hasProfile(id))

  function findBox(boxId) {
    return groupsByName.get(getGroupName(boxId))?.boxes.find(({ id }) => id === boxId)
  }

  function getGroup(name) {
    if (!groupsByName.has(name)) groupsByName.set(name, createStripGroup(name, host))
    return groupsByName.get(name)
  }

  function addPendingSource(name, source) {
    getGroup(name).pendingSources.add(source)
    unsettledGroups.add(getGroup(name))
  }

  function removeSource(source) {
    sourcesByAddress.delete(source.address)
    namelessSources.delete(source)
    for (const group of groupsByName.values()) group.pendingSources.delete(source)
  }

  /** Starts a source for an address that is new, has another name, or returns after being replaced. */
  function addSource(address, advertisedName, timestampMs) {
    const previousSource = getSource(address)
    const source = createSource(address, advertisedName ?? previousSource?.name ?? null)
    if (previousSource) {
      removeSource(previousSource)
      if (isReplaced(previousSource)) source.replacedSource = previousSource
      else renumberings.addDeparture(previousSource, timestampMs)
      // Its adverts so far are still evidence that the box's previous address has gone quiet.
      if (!previousSource.name && !source.replacedSource) {
        const { firstAdvert, bufferedAdverts, rssi, rssiSampleCount } = previousSource
        Object.assign(source, { firstAdvert, bufferedAdverts, rssi, rssiSampleCount })
      }
    }
    sourcesByAddress.set(address, source)
    if (source.name) addPendingSource(source.name, source)
    else namelessSources.add(source)
    return source
  }

  function resolveSource({ address, name }, timestampMs) {
    const source = getSource(address)
    const advertisedName = getAdvertisedName(name)
    if (!source || isReplaced(source)) return addSource(address, advertisedName, timestampMs)
    if (advertisedName === source.box?.group.name) source.name = advertisedName
    const hasNewName = advertisedName && advertisedName !== source.name
    return hasNewName ? addSource(address, advertisedName, timestampMs) : source
  }

  function getRetentionMs(box) {
    if (isTransient(box)) return UNLISTED_AFTER_MS
    return hasAnyProfile(box.group) ? TWIN_RETENTION_MS : BOX_RETENTION_MS
  }

  return {
    getSource,
    findBox,

    /** Returns the advert's source if it has a box. Otherwise the advert is buffered until it does. */
    addAdvert(packet, reading, timestampMs) {
      const source = resolveSource(packet, timestampMs)
      recordAdvert(source, packet, reading, timestampMs)
      if (source.box) return source
      source.bufferedAdverts.push({ reading, timestampMs })
      const group = groupsByName.get(source.name)
      if (group?.boxes.length === 0) updateAssignments(group, timestampMs)
      return null
    },

    updateAssignments(timestampMs, listeningSinceMs) {
      for (const source of namelessSources) {
        const name = inferGroupName(source, listBoxes(), { listeningSinceMs, timestampMs })
        if (!name) continue
        namelessSources.delete(source)
        addPendingSource(name, source)
      }
      for (const group of unsettledGroups) {
        updateAssignments(group, timestampMs)
        if (isGroupSettled(group)) unsettledGroups.delete(group)
      }
      renumberings.resolveDepartures(getSource)
    },

    /** Silence from before `listeningSinceMs` does not count against a transient box. */
    removeExpiredEntries(timestampMs, listeningSinceMs) {
      for (const box of listBoxes()) {
        const silentSinceMs = Math.max(
          box.source.timestampMs,
          isTransient(box) ? listeningSinceMs : -Infinity,
        )
        const hasExpired = timestampMs - silentSinceMs >= getRetentionMs(box)
        if (hasExpired && !host.hasProfile(box.id) && !host.isSubscribed(box.id)) removeBox(box)
      }
      for (const source of sourcesByAddress.values()) {
        const retentionMs = source.box ? REPLACED_SOURCE_RETENTION_MS : LOST_AFTER_MS
        const isShown = source.box && !isReplaced(source)
        if (!isShown && timestampMs - source.timestampMs >= retentionMs) removeSource(source)
      }
      for (const { name, boxes, pendingSources } of groupsByName.values()) {
        if (boxes.length + pendingSources.size === 0) groupsByName.delete(name)
      }
    },

    /** Discards incomplete evidence, because what follows a gap says nothing about it. */
    startGap() {
      groupsByName.forEach(commitAssignments)
      for (const source of sourcesByAddress.values()) if (!source.box) removeSource(source)
    },

    /** Makes the current source of `boxId` final, and the boxes that are live beside it its twins. */
    establishBox(boxId, timestampMs) {
      const group = findBox(boxId)?.group
      if (!group) return
      commitAssignments(group)
      for (const box of group.boxes) {
        if (isSourceLive(box.source, timestampMs) || box.id === boxId) box.transientSinceMs = null
      }
    },

    confirmBox(boxId, shownAsId, timestampMs) {
      const [box, shownAs] = [findBox(boxId), shownAsId && findBox(shownAsId)]
      if (!box || (shownAsId && !shownAs)) return
      const previousSource = box.source
      confirmBox(box, shownAs, timestampMs)
      // If a source that lost its box advertises again, it starts as a new one.
      if (!previousSource.box) removeSource(previousSource)
    },

    listUnconfirmedIds: () => listBoxes().flatMap((box) => (box.isUnconfirmed ? box.id : [])),

    /** Returns a snapshot, by box ID, of every box that has a profile or shares its name with one. */
    createSnapshots(timestampMs) {
      const boxes = [...groupsByName.values()].filter(hasAnyProfile).flatMap(getEstablishedBoxes)
      return Object.fromEntries(boxes.map((box) => [box.id, createSnapshot(box, timestampMs)]))
    },

    restoreSnapshots(snapshotsById, timestampMs) {
      for (const [id, snapshot] of Object.entries(snapshotsById)) {
        const source = restoreSource(snapshot, getAdvertisedName(id), timestampMs)
        if (source.address) sourcesByAddress.set(source.address, source)
        addBox(getGroup(getGroupName(id)), source, { id })
      }
    },
  }
}
