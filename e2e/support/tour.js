const EVERY_CARD = { yellow: true, red: true, pCard: 'red' }

/** Eight strips that between them show everything a box can, the first all at once. */
const CROWDED_STRIPS = [
  {
    leftScore: 45,
    rightScore: 44,
    period: 9,
    clockMs: 8400,
    passivityMs: 59_000,
    scoredLast: 'both',
    hitLeft: { kind: 'onTarget', ms: 999 },
    hitRight: { kind: 'offTarget', ms: 999 },
    cardsLeft: EVERY_CARD,
    cardsRight: { ...EVERY_CARD, pCard: 'yellow' },
    ...{ shortLeft: true, shortRight: true, faultLeft: true, faultRight: true },
  },
  { weapon: 'epee', leftScore: 4, rightScore: 4, priority: 'right', clockMs: 41_000 },
  {
    weapon: 'sabre',
    leftScore: 8,
    rightScore: 6,
    onBreak: true,
    clockMs: 52_000,
    scoredLast: 'left',
  },
  {
    weapon: 'epee',
    leftScore: 13,
    rightScore: 14,
    period: 3,
    hitRight: { kind: 'onTarget', ms: 999 },
  },
  {
    weapon: 'sabre',
    leftScore: 3,
    hitLeft: { kind: 'late', ms: 183 },
    hitRight: { kind: 'whipover', ms: 999 },
  },
  { leftScore: 2, rightScore: 1, clockMs: 0 },
  { sleeping: true },
  { weapon: 'epee', leftScore: 7, rightScore: 5, passivityMs: 12_000 },
].map((fields, index) => ({ strip: index + 1, rssi: -52 - 6 * index, ...fields }))

const LONG_LABEL = 'Women Epee 8'

const CROWDED_LIBRARY = [
  {
    title: 'National team championship final against the defending champions, last relay',
    tags: ['final', 'team', 'national championships', 'parry-riposte', 'to show the coach', 'U17'],
    bout: { weapon: 'foil', target: 45 },
  },
  { strip: 3, isPortrait: true, tags: ['pools'], bout: { weapon: 'epee', target: 5 } },
  ...[4, 5, 6, 7, 8].map((strip) => ({ strip, tags: ['table of 16'] })),
]

/** Visits every screen and dialog with the hardest content, and calls `visit(name)` at each. */
async function visitEveryScreen(app, visit) {
  await app.open()
  await app.button('Library').click()
  await app.text(/^No recordings yet/).waitFor()
  await visit('library-empty')
  await app.back()
  await app.setBluetooth('denied')
  await visit('permission')
  await app.setBluetooth('on')
  await app.addBoxes(...CROWDED_STRIPS)
  await app.addSamples(CROWDED_LIBRARY)

  await app.openBox('Strip 1')
  await app.button('Edit box').click()
  await app.field('Strip label').fill(LONG_LABEL)
  await visit('box-settings')
  await app.button('Save').click()
  await visit('single-box')
  await app.button('Record').click()
  await visit('recorder')
  await app.back()
  await app.back()
  await visit('scanner')

  await app.button(`Watch ${LONG_LABEL}`).click()
  for (const strips of [[], [2], [3], [4, 5], [6, 7, 8]]) {
    await app.watch(...strips)
    await app.openGrid()
    if (strips[0] === 3) await app.button('Got it').click()
    await visit(`grid-${strips.at(-1) ?? 1}`)
    await app.back()
  }
  await app.openGrid()
  await app.choose('Arrange boxes')
  await visit('arrange')
  await app.button('Done').click()
  await app.back()

  await app.button('Settings').click()
  await visit('settings')
  await app.back()

  await app.button('Library').click()
  await visit('library')
  await app.choose('Select recordings')
  await visit('library-selection')
  await app.back()
  await app.testId('recording-row').nth(1).click()
  await visit('player-portrait-video')
  await app.button('Share').click()
  await visit('share-menu')
  await app.button('Close').click({ position: { x: 2, y: 2 } })
  await app.back()
  await app.testId('recording-row').first().click()
  await app.button('Next touch').click()
  await visit('player')
  await app.choose('Adjust sync')
  await visit('sync')
  await app.choose('Edit details')
  await visit('edit-details')

  await app.restart()
  await app.openGrid()
  await visit('grid-lost')
}

module.exports = { visitEveryScreen }
