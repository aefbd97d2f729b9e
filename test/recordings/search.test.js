import i18n from '../../src/i18n'
import { createQueryMatcher, createSearchDocument, tokenizeText } from '../../src/recordings'
import { buildSearchIndex, searchEntries } from '../../src/screens/LibraryScreen/searchIndex'

test.each([
  ['', ['Anything'], true],
  ["  ZOE's   Final ", ['Zoé’s final'], true],
  ['epee zoe', ['Zoé', 'Épée'], true],
  ['epee sabre', ['Zoé', 'Épée'], false],
  ['%', ['100% "attack"'], true],
  ['_', ['warm up'], false],
  ["' OR 1=1 --", ['Strip 1'], false],
  ['pool 1', ['Pool 1', 'Strip 3'], true],
  ['pool 1', ['Pool1'], true],
  ['poo 1', ['Pool 1'], true],
  ['pool 1', ['Pool 12'], false],
  ['pool 1', ['Pool 2', 'Strip 1'], false],
  ['pool 1', ['Pool', 'Strip 1'], false],
  ['runde 1', ['Runde 2', 'Bahn 1'], false],
  ['pool 1 strip 3', ['Pool 3', 'Strip 1'], false],
  ['strip 3 pool 1', ['Pool 1', 'Strip 3'], true],
  ['nationals 2027', ['Nationals final 2027'], true],
  ['maya 2027', ['Maya v Chen', '2027'], true],
  ['1', ['Strip 12'], false],
  ['u17', ['U17'], true],
])('a search for %j in %j is %s', (query, texts, expected) => {
  expect(createQueryMatcher(query)(createSearchDocument(texts.map(tokenizeText)))).toBe(expected)
})

test.each([
  ['Final', 1],
  ['Strip 4', 0],
])('box 1 labelled %j has %i matches for "strip 1"', (stripLabel, expected) => {
  const entries = buildSearchIndex([{ boxId: 'SkF:1', stripLabel, tagIds: [] }], {}, i18n.t)
  expect(searchEntries(entries, 'strip 1', [])).toHaveLength(expected)
})
