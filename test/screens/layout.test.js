import * as fc from 'fast-check'
import { bandLayout, boardLayout } from '../../src/components/scoreboard/layout'
import chooseGrid, { TILE_GAP } from '../../src/screens/WatchScreen/chooseGrid'

const SLACK = 0.01

function sizes(least) {
  const length = fc.integer({ min: least, max: 1400 })
  return fc.record({ width: length, height: length })
}

function overlap(a, b) {
  const along = (start, length) =>
    Math.min(a[start] + a[length], b[start] + b[length]) - Math.max(a[start], b[start])
  return Math.max(along('left', 'width'), 0) * Math.max(along('top', 'height'), 0)
}

test.each([boardLayout, bandLayout])(
  '%p keeps every part inside and clear of the others',
  (layOut) => {
    fc.assert(
      fc.property(sizes(36), fc.boolean(), (size, hasWhiteLamps) => {
        const { left, middle, right } = layOut(size, hasWhiteLamps)
        const frames = [left, middle, right].flatMap(Object.values)
        const board = { left: 0, top: 0, ...size }
        return frames.every(
          (frame, index) =>
            frame.width > 0 &&
            frame.height > 0 &&
            overlap(frame, board) > frame.width * frame.height - SLACK &&
            frames.slice(0, index).every((other) => overlap(frame, other) < SLACK),
        )
      }),
      { numRuns: 500 },
    )
  },
)

test('a grid of any count fits its screen', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 8 }), sizes(60), (count, room) => {
      const { columns, width, height } = chooseGrid(count, room)
      expect(columns * (width + TILE_GAP) - TILE_GAP).toBeLessThanOrEqual(room.width)
      expect(Math.ceil(count / columns) * (height + TILE_GAP) - TILE_GAP).toBeLessThanOrEqual(
        room.height,
      )
    }),
  )
})

test.each([
  [2, 378, 776, 1],
  [4, 378, 776, 1],
  [8, 378, 776, 2],
  [2, 832, 322, 2],
  [4, 1168, 752, 2],
  [8, 1168, 752, 4],
])('%i tiles in %i × %i stand in %i columns', (count, width, height, columns) => {
  expect(chooseGrid(count, { width, height }).columns).toBe(columns)
})
