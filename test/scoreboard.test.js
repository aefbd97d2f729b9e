import * as fc from 'fast-check'
import { getTileMetrics } from '../src/components/box/tileMetrics'
import i18n from '../src/i18n'
import {
  buildFencerShapes,
  buildOverlayShapes,
  getBoardLayout,
  getFencerState,
  getOverlaySize,
} from '../src/scoreboard'
import { chooseColumnCount, getTileSize, TILE_GAP } from '../src/screens/WatchScreen/chooseGrid'
import { themes } from '../src/theme'
import { createReading } from './support/timelines'

const TOLERANCE = 0.01

const createContext = (language = 'en') => ({
  colors: themes.dark.colors,
  t: i18n.getFixedT(language),
})

function generateSizes(minLength) {
  const length = fc.integer({ min: minLength, max: 1400 })
  return fc.record({ width: length, height: length })
}

function getOverlapArea(a, b) {
  const getOverlap = (start, length) =>
    Math.min(a[start] + a[length], b[start] + b[length]) - Math.max(a[start], b[start])
  return Math.max(getOverlap('left', 'width'), 0) * Math.max(getOverlap('top', 'height'), 0)
}

test('every part of a board is inside it and clear of the others', () => {
  fc.assert(
    fc.property(generateSizes(36), fc.boolean(), (size, hasWhiteLamps) => {
      const { left, middle, right } = getBoardLayout(size, { hasWhiteLamps, footerHeight: 20 })
      const frames = [left, middle, right].flatMap(Object.values)
      const board = { left: 0, top: 0, width: size.width, height: size.height + 20 }
      return frames.every(
        (frame, index) =>
          frame.width > 0 &&
          frame.height > 0 &&
          getOverlapArea(frame, board) > frame.width * frame.height - TOLERANCE &&
          frames.slice(0, index).every((other) => getOverlapArea(frame, other) < TOLERANCE),
      )
    }),
    { numRuns: 500 },
  )
})

test.each([
  ['sabre', 'Whipover 9 ms'],
  ['foil', 'Short hit 9 ms'],
  ['epee', 'Short hit 9 ms'],
])('a too-brief contact in %s reads "%s"', (weapon, expected) => {
  const fencer = getFencerState(
    createReading({ weapon, hitLeft: { kind: 'whipover', ms: 9 } }),
    'left',
  )
  const shapes = buildFencerShapes(
    fencer,
    getBoardLayout({ width: 300, height: 400 }, { footerHeight: 20 }).left,
    createContext(),
  )
  expect(shapes.map(({ text }) => text)).toContain(expected)
})

describe('the grid', () => {
  test('fits its area with any tile count', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 8 }), generateSizes(60), (tileCount, gridSize) => {
        const columnCount = chooseColumnCount(tileCount, gridSize)
        const rowCount = Math.ceil(tileCount / columnCount)
        const { width, height } = getTileSize(tileCount, columnCount, gridSize)
        expect(columnCount * (width + TILE_GAP) - TILE_GAP).toBeLessThanOrEqual(gridSize.width)
        expect(rowCount * (height + TILE_GAP) - TILE_GAP).toBeLessThanOrEqual(gridSize.height)
      }),
    )
  })

  test.each([
    [2, 378, 776, 1],
    [4, 378, 776, 1],
    [8, 378, 776, 2],
    [2, 832, 322, 2],
    [8, 320, 512, 2],
    [8, 844, 334, 4],
    [4, 1168, 752, 2],
    [8, 1168, 752, 4],
  ])('of %i tiles in %i × %i has %i columns', (tileCount, width, height, expected) => {
    expect(chooseColumnCount(tileCount, { width, height })).toBe(expected)
  })

  test.each([
    [1168, 660],
    [808, 1020],
    [1012, 640],
    [756, 900],
    [1268, 640],
  ])('of eight tiles in %i × %i has names and statuses of at least 28 points', (width, height) => {
    const tileSize = getTileSize(8, chooseColumnCount(8, { width, height }), { width, height })
    expect(getTileMetrics(tileSize).barFontSize).toBeGreaterThanOrEqual(28)
  })
})

describe('the overlay', () => {
  const SMALLEST_SIZE = getOverlaySize({ width: 100, height: 178 })
  const NAMES = { leftName: 'Maya', rightName: 'Chen' }

  test.each(['en', 'fr'])('has no text under 9 points in %s', (language) => {
    const bout = createReading({
      hitLeft: { kind: 'late', ms: 999 },
      hitRight: { kind: 'whipover', ms: 15 },
    })
    const shapes = [bout, null].flatMap((state) =>
      buildOverlayShapes(state, NAMES, SMALLEST_SIZE, createContext(language)),
    )
    expect(shapes.filter(({ fontSize }) => fontSize < 9)).toEqual([])
  })

  test.each([
    [false, 'Maya 3 5 Chen'],
    [true, 'Chen 5 3 Maya'],
  ])('with swapped %s reads "%s"', (swapped, expected) => {
    const bout = createReading({ leftScore: 3, rightScore: 5 })
    const texts = buildOverlayShapes(bout, { ...NAMES, swapped }, SMALLEST_SIZE, createContext())
      .filter(({ key }) => /^(name|score)/.test(key))
      .sort((a, b) => a.frame.left - b.frame.left)
      .map(({ text }) => text)
    expect(texts.join(' ')).toBe(expected)
  })
})
