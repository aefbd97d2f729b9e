import { foldText } from '../text'

/** Folds every searchable text once, so that a keystroke only compares. */
export function indexRecordings(recordings, tagsById) {
  return recordings.map((recording) => ({
    recording,
    text: [
      foldText(recording.title),
      foldText(recording.stripLabel ?? ''),
      ...recording.tagIds.map((tagId) => tagsById[tagId].foldedName),
    ].join('\n'),
  }))
}

// A strip's name is one term, so that "strip 1" matches neither strip 12 nor strip 3 in pool 1.
const STRIP_NAME_PATTERN = /\b(?:strip|piste) \d+/g

/** Returns a predicate that is true for a folded text that contains every term of `query`. */
function createTextMatcher(query) {
  const foldedQuery = foldText(query)
  const stripNames = foldedQuery.match(STRIP_NAME_PATTERN) ?? []
  const stripPatterns = stripNames.map((name) => new RegExp(`${name}(?!\\d)`))
  const words = foldedQuery.replace(STRIP_NAME_PATTERN, '').split(' ')
  return (text) =>
    words.every((word) => text.includes(word)) &&
    stripPatterns.every((pattern) => pattern.test(text))
}

/** The recordings that have every chosen tag and every word of the query. */
export function searchRecordings(index, { query, tagIds }) {
  const matchesQuery = createTextMatcher(query)
  return index
    .filter(
      ({ recording, text }) =>
        tagIds.every((tagId) => recording.tagIds.includes(tagId)) && matchesQuery(text),
    )
    .map(({ recording }) => recording)
}
