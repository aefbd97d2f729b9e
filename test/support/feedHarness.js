import { encodeAdvert } from '../../dev/hall/encodeAdvert'
import { createHall } from '../../dev/hall/hall'
import { createFeed, formatScore, isInRange } from '../../src/boxes'
import { resumeClock, suspendClock } from '../../src/clock'

const ADVERT_INTERVAL_MS = 100

/** Parses "4-3" into the two score fields. */
export function parseScore(text) {
  const [leftScore, rightScore] = text.split('-').map(Number)
  return { leftScore, rightScore }
}

/** Returns a packet from strip 1 at address A by default. Other fields are the box's state. */
export function createPacket({
  address = 'A',
  name = 'SkF:1',
  rssi = -60,
  score = '0-0',
  ...state
} = {}) {
  return { address, name, rssi, data: encodeAdvert({ ...parseScore(score), ...state }) }
}

/** Runs a feed on a scanner, subscribes to every listed box, and mirrors all that it publishes. */
export function createFeedHarness({
  profiles = {},
  snapshots = {},
  getTargetScore = () => null,
  hall = createHall(),
  scanner = hall.scanner,
  onView,
} = {}) {
  const unsubscribeById = new Map()

  function subscribeToListedBoxes() {
    for (const [boxId, unsubscribe] of unsubscribeById) {
      if (!harness.listedIds.includes(boxId) && unsubscribeById.delete(boxId)) unsubscribe()
    }
    for (const boxId of harness.listedIds.filter((id) => !unsubscribeById.has(id))) {
      unsubscribeById.set(boxId, feed.subscribe(boxId))
    }
  }

  const feed = createFeed({
    getProfile: (boxId) => profiles[boxId],
    getTargetScore,
    onSnapshots: (snapshotsById) => void (harness.snapshots = snapshotsById),
    onBoxIdChange(previousId, nextId) {
      if (profiles[previousId]) profiles[nextId] ??= profiles[previousId]
      delete profiles[previousId]
      unsubscribeById.get(previousId)?.()
      unsubscribeById.delete(previousId)
    },
    onChange({ views, facts }) {
      Object.assign(harness, facts, { batchCount: harness.batchCount + 1 })
      for (const { boxId, view } of views) {
        harness.views[boxId] = view
        if (view) onView?.(boxId, view)
      }
      if (facts?.listedIds) subscribeToListedBoxes()
    },
  })

  const harness = {
    feed,
    hall,
    profiles,
    snapshots,
    views: {},
    listedIds: [],
    unconfirmedIds: [],
    isQuiet: false,
    batchCount: 0,

    /** Advances the time while each of `boxes` sends ten adverts a second. */
    advertise(durationMs, ...boxes) {
      const packets = boxes.map(createPacket)
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += ADVERT_INTERVAL_MS) {
        packets.forEach(hall.advertise)
        jest.advanceTimersByTime(ADVERT_INTERVAL_MS)
      }
    },

    /** Skips `durationMs` as a locked phone does, with no timer running. */
    lockPhone(durationMs) {
      suspendClock()
      feed.setListening(false)
      jest.setSystemTime(Date.now() + durationMs)
      resumeClock()
      feed.setListening(true)
    },

    /** Returns a new harness with only what this one stored. */
    restartApp() {
      const timeOfDay = Date.now()
      jest.clearAllTimers()
      jest.setSystemTime(timeOfDay + 5000)
      return createFeedHarness({
        profiles,
        snapshots: JSON.parse(JSON.stringify(harness.snapshots)),
      })
    },

    setLabel(boxId, stripLabel) {
      profiles[boxId] = { stripLabel, watched: true }
      feed.establishBox(boxId)
    },

    /** Returns each label's live score, or 'lost', or '?' while the app asks. */
    getScoresByLabel: () =>
      Object.fromEntries(
        Object.entries(profiles).map(([boxId, { stripLabel }]) => {
          const { bout, presence } = harness.views[boxId] ?? {}
          if (harness.unconfirmedIds.includes(boxId)) return [stripLabel, '?']
          return [stripLabel, isInRange(presence) ? formatScore(bout).replace('–', '-') : 'lost']
        }),
      ),

    unsubscribeAll: () => unsubscribeById.forEach((unsubscribe) => unsubscribe()),
  }

  feed.restoreSnapshots(snapshots)
  feed.connectScanner(scanner)
  feed.setListening(true)
  scanner.start()
  return harness
}

export const createBox = (address, score, fields) => ({ address, score, ...fields })

/** Returns a harness in which each of `boxes` is labelled with its address. */
export function labelBoxes(...boxes) {
  const harness = createFeedHarness()
  harness.advertise(2000, ...boxes)
  harness.listedIds.forEach((boxId, index) => harness.setLabel(boxId, boxes[index].address))
  return harness
}
