import { weakMapMemoize } from '@reduxjs/toolkit'
import { describeFencers, getRecordingStripName, getRecordingTitle } from '../../i18n'
import { createQueryMatcher, createSearchDocument, tokenizeText } from '../../recordings'

/** Returns `{ recording, searchDocument, day }` entries. Each text is tokenized once, so a keystroke only compares. */
export function buildSearchIndex(recordings, tagsById, t) {
  // A season repeats a few strips, names and tags many times.
  const tokenize = weakMapMemoize(tokenizeText)
  const translateKey = weakMapMemoize((key) => t(key))
  const getStripName = weakMapMemoize((boxId) => getRecordingStripName(t, { boxId }))

  return recordings.map((recording) => {
    const { title, boxId, stripLabel, weapon, tagIds, startedAt } = recording
    const defaultName = boxId ? getStripName(boxId) : getRecordingTitle(translateKey, recording)
    // A box that is labelled "Strip 4" is not strip 1, whatever it advertises.
    const isRenumbered = stripLabel && tokenize(stripLabel)[0] === tokenize(defaultName)[0]
    const texts = [
      title,
      describeFencers(translateKey, recording),
      stripLabel,
      !isRenumbered && defaultName,
      weapon && translateKey(`box.weapon.${weapon}`),
      ...tagIds.map((tagId) => tagsById[tagId].name),
    ]
    const fields = texts.filter(Boolean).map((text) => tokenize(text))
    return {
      recording,
      searchDocument: createSearchDocument(fields),
      day: new Date(startedAt).setHours(0, 0, 0, 0),
    }
  })
}

/** Returns the entries that have every one of `tagIds` and every term of `query`. */
export function searchEntries(entries, query, tagIds) {
  const matchesQuery = createQueryMatcher(query)
  return entries.filter(
    ({ recording, searchDocument }) =>
      tagIds.every((tagId) => recording.tagIds.includes(tagId)) && matchesQuery(searchDocument),
  )
}

export function countRecordingsByTag(recordings) {
  const counts = {}
  for (const { tagIds } of recordings)
    for (const tagId of tagIds) counts[tagId] = (counts[tagId] ?? 0) + 1
  return counts
}

/** Returns `entries`, with a `{ day, recordingCount }` heading before each day. */
export function insertDayHeadings(entries) {
  const items = []
  let heading = null
  for (const entry of entries) {
    if (entry.day !== heading?.day) {
      heading = { day: entry.day, recordingCount: 0 }
      items.push(heading)
    }
    heading.recordingCount++
    items.push(entry)
  }
  return items
}
