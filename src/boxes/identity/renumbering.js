import { SECOND } from '../../time'
import { getStripNumber } from '../boxId'
import {
  detachSource,
  getEstablishedBoxes,
  isProvisional,
  isTransient,
  removeBox,
  retractSource,
} from './stripGroup'

// A referee steps through the numbers in between, which must not receive a twin's profile.
const SETTLED_AFTER_MS = 5 * SECOND

/** Follows addresses whose name changes: a late first name, or another strip number. */
export function createRenumberingTracker(host) {
  /** By address: `{ box, isTwin, timestampMs }` for each box that the address has left. */
  const departuresByAddress = new Map()

  /** Takes `source` off its box. The registry then treats the address as new to its next name. */
  function addDeparture(source, timestampMs) {
    const { box, address } = source
    const departures = departuresByAddress.get(address) ?? []
    const isTwin =
      Boolean(box && source.name) && !box.isUnconfirmed && getEstablishedBoxes(box.group).length > 1
    if (box && isProvisional(box) && !isTransient(box) && !isTwin) {
      retractSource(box, box.anchor)
    } else if (box) {
      box.source = { ...detachSource(source), box }
      box.anchor = box.source
      departures.push({ box, isTwin })
    }
    departuresByAddress.set(
      address,
      departures.map((departure) => ({ ...departure, timestampMs })),
    )
  }

  /** Returns false while the outcome is still open. */
  function resolveDeparture({ box, isTwin, timestampMs }, source) {
    const isStillVacant = box.source.address === null && !box.isRemoved
    if (!source || !isStillVacant) return true
    if (!source.box) return false

    const belongsToStrip = host.hasProfile(box.id) && getStripNumber(box.id) !== null
    if (belongsToStrip && isTwin && source.timestampMs - timestampMs < SETTLED_AFTER_MS)
      return false
    if (!belongsToStrip || (isTwin && !host.hasProfile(source.box.id))) {
      removeBox(box, source.box.id)
      if (host.hasProfile(source.box.id)) source.box.transientSinceMs = null
    }
    return true
  }

  function resolveDepartures(getSource) {
    for (const [address, departures] of departuresByAddress) {
      const openDepartures = departures.filter(
        (departure) => !resolveDeparture(departure, getSource(address)),
      )
      if (openDepartures.length > 0) departuresByAddress.set(address, openDepartures)
      else departuresByAddress.delete(address)
    }
  }

  return { addDeparture, resolveDepartures }
}
