import i18n, { resolveLanguage } from '../src/i18n'
import english from '../src/i18n/english'
import french from '../src/i18n/french'
import { validateName } from '../src/text'
import { formatMoment, formatTimer } from '../src/time'

/** Every key with the placeholders of its text. */
function outline(node, path = '') {
  if (typeof node === 'string') return [`${path} ${(node.match(/{{.*?}}/g) ?? []).sort()}`]
  return Object.entries(node).flatMap(([key, child]) => outline(child, `${path}.${key}`))
}

test('French has the keys and placeholders of English', () => {
  expect(outline(french)).toEqual(outline(english))
})

test.each([
  ['fr', 0, 'singular'],
  ['fr', 2, 'plural'],
  ['en', 0, 'plural'],
])('in %s, a count of %i is %s', (lng, count, expected) => {
  i18n.addResources(lng, 'test', { form_one: 'singular', form_other: 'plural' })
  expect(i18n.t('test:form', { lng, count })).toBe(expected)
})

test.each([
  ['system', ['de', 'fr', 'en'], 'fr'],
  ['system', ['ja'], 'en'],
  ['en', ['fr'], 'en'],
])('the setting %s on a device in %j gives %s', (setting, codes, expected) => {
  expect(
    resolveLanguage(
      setting,
      codes.map((languageCode) => ({ languageCode })),
    ),
  ).toBe(expected)
})

test.each([
  [180_000, '03:00'],
  [95_300, '01:35'],
  [10_000, '00:10'],
  [9990, '09.9'],
  [8400, '08.4'],
  [0, '00.0'],
])('a timer at %i ms reads %s', (ms, text) => {
  expect(formatTimer(ms)).toBe(text)
})

test.each([
  ['2027-03-06T09:05', 'en', 'Today 09:05'],
  ['2027-01-03T18:30', 'en', '3 Jan 18:30'],
  ['2026-03-06T18:30', 'fr', '6 mars 2026 18:30'],
])('%s in %s reads %s', (iso, locale, text) => {
  expect(formatMoment(iso, { locale, today: 'Today' })).toBe(text)
})

test.each([
  ['   ', 'empty'],
  ['  a   b ', null],
  ['e\u0301e\u0301🤺', null],
  ['abcd', 'tooLong'],
  ['🇫🇷🇬🇧👨‍👩‍👧', null],
  ['\u200b \u3164\u00ad', 'empty'],
])('the name %j, where three characters fit, has the error code %s', (text, expected) => {
  expect(validateName(text, 3)).toBe(expected)
})
