/** The boxes of a regional tournament in mid-morning: pools to 5 and a table to 15. */
export const TOURNAMENT = [
  { weapon: 'foil', target: 15, leftScore: 12, rightScore: 9, period: 2, clockMs: 95_000 },
  { weapon: 'epee', target: 5, leftScore: 3, rightScore: 3, priority: 'right', clockMs: 52_000 },
  { weapon: 'sabre', target: 15, leftScore: 8, rightScore: 6, period: 2 },
  { weapon: 'epee', target: 15, leftScore: 10, rightScore: 11, period: 3, clockMs: 48_000 },
  { weapon: 'sabre', target: 5, leftScore: 1, rightScore: 2 },
  { weapon: 'foil', target: 5, leftScore: 2, clockMs: 130_000, cardsRight: { yellow: true } },
  { weapon: 'foil', sleeping: true },
  {
    weapon: 'epee',
    target: 15,
    leftScore: 4,
    rightScore: 6,
    onBreak: true,
    clockMs: 40_000,
    clockRunning: true,
    cardsLeft: { pCard: 'yellow' },
    cardsRight: { pCard: 'yellow' },
  },
  { weapon: 'foil', target: 15, leftScore: 3, rightScore: 7, clockMs: 41_000 },
  { weapon: 'epee', target: 5 },
].map((fields, index) => ({
  strip: index + 1,
  rssi: -54 - index * 4,
  isPool: fields.target === 5,
  ...fields,
}))
