// Every part of a scoreboard has a fixed frame, so nothing moves when a digit or a card changes.
// An arrangement places the middle and the left fencer's side; the right is its mirror image.

const MIN_PASSIVITY_HEIGHT = 9

/** The room that a text needs, in ems of its font size. */
export const TWO_DIGITS = { width: 1.28, height: 0.94 }
export const CLOCK_DIGITS = { width: 2.65, height: 0.86 }

export function fontSizeIn(frame, room) {
  return Math.min(frame.width / room.width, frame.height / room.height)
}

function frameAt(left, top, width, height) {
  return { left, top, width, height }
}

/** Divides a frame along one axis, in proportion to the named shares. */
function divide(frame, [start, length], shares) {
  const unit = frame[length] / Object.values(shares).reduce((sum, share) => sum + share)
  let offset = frame[start]
  const parts = {}
  for (const [name, share] of Object.entries(shares)) {
    if (share > 0) parts[name] = { ...frame, [start]: offset, [length]: share * unit }
    offset += share * unit
  }
  return parts
}

const rows = (frame, shares) => divide(frame, ['top', 'height'], shares)
const columns = (frame, shares) => divide(frame, ['left', 'width'], shares)

const CARDS = { yellow: 1, red: 1, pCard: 1 }

function clockRows(frame) {
  const passivity = frame.height * 0.23 >= MIN_PASSIVITY_HEIGHT ? 0.23 : 0
  return rows(frame, { caption: passivity ? 0.23 : 0.3, clock: 0.54, passivity })
}

function lampsIn(housing, gap, hasWhiteLamps) {
  const frame = frameAt(gap, gap, housing.width / 2 - 1.5 * gap, housing.height - 2 * gap)
  return lampRows(frame, gap, hasWhiteLamps)
}

function lampRows(frame, gap, hasWhiteLamps) {
  if (!hasWhiteLamps) return { lamp: frame }
  const lit = frame.height - gap
  const { lamp, whiteLamp } = rows(frame, { lamp: lit * 0.68, gap, whiteLamp: lit * 0.32 })
  return { lamp, whiteLamp }
}

/** Lamps, scores, cards and clock, one under the other. */
function stacked({ width, height }, gap, hasWhiteLamps) {
  const half = (width - gap) / 2
  const scoreHeight = Math.min(half * 0.9, height * 0.34)
  const marksHeight = Math.min(width / 8, height * 0.11)
  const clockHeight = Math.min(width * 0.48, height * 0.28)
  const scoreTop = height - clockHeight - marksHeight - scoreHeight
  const clockTop = height - clockHeight
  const iconWidth = Math.min(width * 0.11, clockHeight * 0.4)
  const housing = frameAt(0, 0, width, scoreTop - gap)

  return {
    housing,
    middle: {
      divider: frameAt(half + gap / 3, scoreTop + scoreHeight / 8, gap / 3, scoreHeight * 0.75),
      ...clockRows(frameAt(iconWidth, clockTop, width - 2 * iconWidth, clockHeight)),
    },
    ...lampsIn(housing, gap, hasWhiteLamps),
    score: frameAt(0, scoreTop, half, scoreHeight),
    ...columns(frameAt(0, scoreTop + scoreHeight, half, marksHeight), { ...CARDS, triangle: 1 }),
    ...rows(frameAt(0, clockTop + clockHeight / 2 - iconWidth, iconWidth, 2 * iconWidth), {
      short: 1,
      fault: 1,
    }),
  }
}

/** Lamps on top, and under them the clock between the scores. */
function wide({ width, height }, gap, hasWhiteLamps) {
  const bodyHeight = Math.min(height * 0.66 - gap, width * 0.31)
  const top = height - bodyHeight
  const cardWidth = Math.min(width * 0.06, bodyHeight * 0.3)
  const scoreWidth = Math.min(width * 0.285, bodyHeight * 1.4)
  const middleLeft = cardWidth + scoreWidth + gap / 2
  const middle = frameAt(middleLeft, top, width - 2 * middleLeft, bodyHeight)
  const { times, marks } = rows(middle, { times: 0.79, marks: 0.21 })
  const marksWidth = Math.min(marks.width / 2, marks.height * 3.6)

  const housing = frameAt(0, 0, width, top - gap)

  return {
    housing,
    middle: clockRows(times),
    ...lampsIn(housing, gap, hasWhiteLamps),
    score: frameAt(cardWidth, top, scoreWidth, bodyHeight),
    ...rows(frameAt(0, top, cardWidth, bodyHeight), CARDS),
    ...columns(frameAt(width / 2 - marksWidth, marks.top, marksWidth, marks.height), {
      short: 1,
      fault: 1,
      triangle: 1,
    }),
  }
}

/** One low band, to lie over a picture. */
function band({ width, height }, gap, hasWhiteLamps) {
  const { lamps, cards, score, marks, halfMiddle } = columns(frameAt(0, 0, width / 2, height), {
    lamps: 1.25,
    cards: 0.42,
    score: 1.25,
    marks: 0.42,
    halfMiddle: 0.92,
  })
  return {
    middle: rows({ ...halfMiddle, width: 2 * halfMiddle.width }, { clock: 0.66, caption: 0.34 }),
    ...lampRows(lamps, gap, hasWhiteLamps),
    score,
    ...rows(cards, CARDS),
    ...rows(marks, { short: 1, triangle: 1.2, fault: 1 }),
  }
}

function mirror(frames, width) {
  const mirrored = ([name, frame]) => [name, { ...frame, left: width - frame.left - frame.width }]
  return Object.fromEntries(Object.entries(frames).map(mirrored))
}

function arrange(arrangement, size, hasWhiteLamps) {
  const gap = Math.min(Math.min(size.width, size.height) * 0.022, 12)
  const { housing, middle, ...left } = arrangement(size, gap, hasWhiteLamps)
  const scoreSize = fontSizeIn(left.score, TWO_DIGITS)
  return { housing, middle, left, right: mirror(left, size.width), scoreSize }
}

/** The arrangement that makes the scores largest in this much room. */
export function boardLayout(size, hasWhiteLamps = true) {
  const [tall, low] = [stacked, wide].map((arrangement) =>
    arrange(arrangement, size, hasWhiteLamps),
  )
  return tall.scoreSize >= low.scoreSize ? tall : low
}

export function bandLayout(size, hasWhiteLamps = true) {
  return arrange(band, size, hasWhiteLamps)
}
