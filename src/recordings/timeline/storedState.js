import isEqual from 'fast-deep-equal'

const NO_CARDS = { yellow: false, red: 0, black: false, pCard: null }

// Part of the stored format: a field with this value is left out of a row. Never change one.
const DEFAULT_FIELDS = {
  isPool: false,
  highlight: null,
  lights: { leftOn: false, leftOff: false, rightOn: false, rightOff: false },
  hitLeft: null,
  hitRight: null,
  clockRunning: true,
  clockExpired: false,
  breakMs: null,
  priority: null,
  priorityMs: null,
  passivityMs: null,
  cardsLeft: NO_CARDS,
  cardsRight: NO_CARDS,
  shortLeft: false,
  shortRight: false,
  faultLeft: false,
  faultRight: false,
  triangle: null,
  sleeping: false,
}

/** A bout as a row's JSON. No signal is stored as `null`. */
export function packState(bout) {
  const differsFromDefault = ([field, value]) => !isEqual(value, DEFAULT_FIELDS[field])
  return JSON.stringify(bout && Object.fromEntries(Object.entries(bout).filter(differsFromDefault)))
}

export function unpackState(json) {
  const storedFields = JSON.parse(json)
  return storedFields && { ...DEFAULT_FIELDS, ...storedFields }
}
