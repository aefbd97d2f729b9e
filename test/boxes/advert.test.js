import * as fc from 'fast-check'
import { decodeAdvert } from '../../src/boxes/advert'
import { createReading } from '../support/timelines'

const EXAMPLE = Uint8Array.from(Buffer.from('880E0212005F0C0008050000870510', 'hex'))

function withByte(index, value) {
  return Uint8Array.from(EXAMPLE, (byte, at) => (at === index + 2 ? value : byte))
}

test('reads a whole advert', () => {
  expect(decodeAdvert(EXAMPLE)).toEqual({
    weapon: 'epee',
    period: 2,
    isPool: false,
    leftScore: 7,
    rightScore: 5,
    lights: { leftOn: true, leftOff: false, rightOn: false, rightOff: false },
    hitLeft: { kind: 'onTarget', ms: 40 },
    hitRight: null,
    hideExtraHits: false,
    clockMs: 95_000,
    clockRunning: false,
    clockExpired: false,
    breakMs: null,
    priority: null,
    priorityMs: null,
    passivityMs: 12_000,
    cardsLeft: { yellow: false, red: 0, black: false, pCard: null },
    cardsRight: { yellow: true, red: 0, black: false, pCard: null },
    shortLeft: false,
    shortRight: false,
    faultLeft: false,
    faultRight: false,
    triangle: 'left',
    sleeping: false,
  })
})

test.each([
  ['sleep', 0, 0b1, { sleeping: true }],
  [
    'priority',
    1,
    0b1010_0001,
    { priority: 'right', priorityMs: 95_000, triangle: 'right', weapon: 'foil' },
  ],
  ['centiseconds', 2, 0b00_1111, { clockMs: 8630, clockRunning: true }],
  ['a break', 2, 0b01_0000, { breakMs: 95_000 }],
  ['no passivity', 4, 0, { passivityMs: null }],
  ['a short and a fault', 5, 0b10_0100, { shortLeft: true, shortRight: false, faultRight: true }],
  [
    'a late hit, which lights no lamp',
    6,
    0b100_000,
    { hitLeft: { kind: 'late' }, lights: { leftOn: false } },
  ],
  ['a hit time over the cap', 7, 0x7f, { hitLeft: { ms: 999 } }],
  ['a pool bout as period 1', 1, 0b0001_1111, { period: 1, isPool: true, weapon: 'epee' }],
  ['a double', 11, 0x85, { triangle: 'both', rightScore: 5 }],
  ['every card at once', 12, 0x0f, { cardsLeft: { yellow: true, red: 1, pCard: 'red' } }],
])('reads %s', (name, index, value, fields) => {
  expect(decodeAdvert(withByte(index, value))).toMatchObject(fields)
})

test.each([
  ['a short packet', EXAMPLE.slice(0, 14)],
  ['another company', withByte(-1, 0x0f)],
  ['priority 3', withByte(1, 0b1101_0010)],
  ['weapon 3', withByte(1, 0b0011_0010)],
  ['period 0', withByte(1, 0b0001_0000)],
  ['period 10', withByte(1, 0b0001_1010)],
  ['period 14', withByte(1, 0b0001_1110)],
  ['left light 5', withByte(6, 0b101_000)],
  ['right light 7', withByte(6, 0b000_111)],
  ['a score of 100', withByte(11, 100)],
])('refuses %s', (name, bytes) => {
  expect(decodeAdvert(bytes)).toBeNull()
})

test('ignores trailing bytes and unused bits', () => {
  for (const bytes of [Uint8Array.of(...EXAMPLE, 1, 2), withByte(0, 0xfe), withByte(5, 0xc3)]) {
    expect(decodeAdvert(bytes)).toEqual(decodeAdvert(EXAMPLE))
  }
})

test('no byte string makes it throw, or gives an impossible score', () => {
  const tails = fc.uint8Array({ maxLength: 31, size: 'max' })
  const anyBytes = fc.oneof(
    tails,
    tails.map((tail) => Uint8Array.of(0x88, 0x0e, ...tail)),
  )
  fc.assert(
    fc.property(anyBytes, (bytes) => (decodeAdvert(bytes)?.leftScore ?? 0) <= 99),
    { numRuns: 5000 },
  )
})

test('reads back whatever the simulated boxes send', () => {
  const hit = fc.record({
    kind: fc.constantFrom('onTarget', 'offTarget', 'whipover', 'late'),
    ms: fc.nat(999),
  })
  const state = fc.record({
    weapon: fc.constantFrom('foil', 'epee', 'sabre'),
    leftScore: fc.nat(99),
    rightScore: fc.nat(99),
    clockMs: fc.oneof(
      fc.nat(999).map((n) => n * 10),
      fc.nat(1023).map((n) => n * 1000),
    ),
    hitLeft: fc.option(hit),
    hitRight: fc.option(hit),
  })
  fc.assert(fc.property(state, (sent) => void expect(createReading(sent)).toMatchObject(sent)))
})
