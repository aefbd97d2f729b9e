// Every part of a scoreboard has a fixed frame, so nothing moves when a digit or a card changes.
// An arrangement returns the middle's and the left fencer's frames. The right is their mirror image.
import { SCORE_EMS } from './fencerShapes'
import {
  createFrame,
  fitFontSize,
  mirrorFrames,
  splitIntoColumns,
  splitIntoLamps,
  splitIntoRows,
} from './frames'

const CARD_WEIGHTS = { yellow: 1, red: 1, pCard: 1 }
const CLOCK_WEIGHTS = { caption: 0.36, clock: 0.64 }

function getLampFrames(housing, { gap, hasWhiteLamps }) {
  const frame = createFrame(gap, gap, housing.width / 2 - 1.5 * gap, housing.height - 2 * gap)
  return splitIntoLamps(frame, gap, hasWhiteLamps)
}

/** Lamps, scores and clock, one under the other. The cards and icons flank the clock. */
function arrangeStacked({ width, height }, options) {
  const { gap } = options
  const scoreWidth = width * 0.43
  const scoreHeight = Math.min(scoreWidth * 0.9, height * 0.38)
  const clockHeight = Math.min(width * 0.36, height * 0.28)
  const clockTop = height - clockHeight
  const scoreTop = clockTop - gap - scoreHeight
  const dashWidth = Math.min(width * 0.07, scoreHeight * 0.22)
  const dashHeight = dashWidth / 3
  const housing = createFrame(0, 0, width, scoreTop - gap)
  const { cards, icons, timers } = splitIntoColumns(createFrame(0, clockTop, width, clockHeight), {
    cards: 1,
    icons: 1,
    timers: 5,
    mirrored: 2,
  })

  return {
    housing,
    middle: {
      divider: createFrame(
        (width - dashWidth) / 2,
        scoreTop + (scoreHeight - dashHeight) / 2,
        dashWidth,
        dashHeight,
      ),
      ...splitIntoRows(timers, CLOCK_WEIGHTS),
    },
    ...getLampFrames(housing, options),
    score: createFrame(0, scoreTop, scoreWidth, scoreHeight),
    ...splitIntoRows(cards, CARD_WEIGHTS),
    ...splitIntoRows(icons, { triangle: 1, short: 1, fault: 1 }),
  }
}

/** Lamps on top, and under them the clock between the scores. */
function arrangeWide({ width, height }, options) {
  const { gap } = options
  const bodyHeight = Math.min(height * 0.68 - gap, width * 0.36)
  const top = height - bodyHeight
  const cardWidth = Math.min(width * 0.055, bodyHeight * 0.3)
  const scoreLeft = cardWidth + gap / 2
  const scoreWidth = Math.min(width * 0.265, bodyHeight * 1.4)
  const middleLeft = scoreLeft + scoreWidth + gap
  const middle = createFrame(middleLeft, top, width - 2 * middleLeft, bodyHeight)
  const { timers, marks } = splitIntoRows(middle, { timers: 0.77, marks: 0.23 })
  const marksWidth = Math.min(marks.width / 2, marks.height * 3.6)
  const housing = createFrame(0, 0, width, top - gap)

  return {
    housing,
    middle: splitIntoRows(timers, CLOCK_WEIGHTS),
    ...getLampFrames(housing, options),
    score: createFrame(scoreLeft, top, scoreWidth, bodyHeight),
    ...splitIntoRows(createFrame(0, top, cardWidth, bodyHeight), CARD_WEIGHTS),
    ...splitIntoColumns(createFrame(width / 2 - marksWidth, marks.top, marksWidth, marks.height), {
      short: 1,
      fault: 1,
      triangle: 1,
    }),
  }
}

/**
 * Returns the frames that make the scores largest in `size`. The passivity clock is in a footer
 * below `size`, which the status band covers.
 */
export function getBoardLayout(size, { hasWhiteLamps = true, footerHeight }) {
  const gap = Math.min(Math.min(size.width, size.height) * 0.024, 12)
  const options = { gap, hasWhiteLamps }
  const [stacked, wide] = [arrangeStacked(size, options), arrangeWide(size, options)]
  const isStackedLarger =
    fitFontSize(stacked.score, SCORE_EMS) >= fitFontSize(wide.score, SCORE_EMS)
  const { housing, middle, ...left } = isStackedLarger ? stacked : wide

  middle.passivity = createFrame(
    0,
    size.height + footerHeight * 0.15,
    size.width,
    footerHeight * 0.7,
  )
  return {
    housing,
    middle,
    left,
    right: mirrorFrames(left, size.width),
    scoreFontSize: fitFontSize(left.score, SCORE_EMS),
  }
}
