import { fold } from '../text'

/** Folds every searchable text once, so that a keystroke only compares. */
export function indexRecordings(recordings, tagsById) {
  return recordings.map((recording) => ({
    recording,
    text: [
      fold(recording.title),
      fold(recording.stripLabel ?? ''),
      ...recording.tagIds.map((tagId) => tagsById[tagId].foldedName),
    ].join('\n'),
  }))
}

/** The recordings that have every chosen tag and every word of the query. */
export function searchRecordings(index, { query, tagIds }) {
  // A number stays with the word before it, so that "strip 1" does not find strip 3 in pool 1.
  const terms = fold(query).split(/ (?!\d)/)
  return index
    .filter(
      ({ recording, text }) =>
        tagIds.every((tagId) => recording.tagIds.includes(tagId)) &&
        terms.every((term) => text.includes(term)),
    )
    .map(({ recording }) => recording)
}
