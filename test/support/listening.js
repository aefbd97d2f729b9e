import { encodeAdvert } from '../../dev/hall/encodeAdvert'
import { createHall } from '../../dev/hall/hall'
import { createFeed } from '../../src/boxes'

/** A packet from strip 1 at address A, unless told otherwise. Other fields are the box's state. */
export function packet({ address = 'A', name = 'SkF:1', rssi = -60, ...state } = {}) {
  return { address, name, rssi, data: encodeAdvert(state) }
}

/** A feed that hears a scanner, and a mirror of all that it has published. */
export function listen({
  profiles = {},
  hall = createHall(),
  scanner = hall.scanner,
  onView,
} = {}) {
  const heard = { views: {}, listedIds: [], isQuiet: false, batches: 0, hall }

  let hideListed = null

  // Shows whatever is listed, as the Scanner does.
  function showListed() {
    const hideEarlier = hideListed
    hideListed = heard.feed.subscribeToViews(heard.listedIds)
    hideEarlier?.()
  }

  heard.hideAll = () => hideListed()
  heard.feed = createFeed({
    profileOf: (boxId) => profiles[boxId],
    onAddress() {},
    onChange({ views, facts }) {
      for (const { boxId, view } of views) {
        if (view) onView?.(boxId, view)
        heard.views[boxId] = view
      }
      Object.assign(heard, facts, { batches: heard.batches + 1 })
      if (facts?.listedIds) showListed()
    },
  })
  for (const [boxId, { lastAddress }] of Object.entries(profiles)) {
    heard.feed.remember(boxId, lastAddress)
  }
  heard.feed.listenTo(scanner)
  scanner.start()

  /** Lets time advanceTime while these boxes each send ten adverts a second. */
  heard.during = (ms, ...boxes) => {
    const packets = boxes.map(packet)
    for (let at = 0; at < ms; at += 100) {
      packets.forEach(hall.advertise)
      jest.advanceTimersByTime(100)
    }
  }
  return heard
}
