import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit'
import { foldText } from '../text'

function compareTexts(a, b) {
  return Number(a > b) - Number(a < b)
}

const recordings = createEntityAdapter({
  sortComparer: (a, b) => compareTexts(b.startedAt, a.startedAt),
})
const tags = createEntityAdapter({
  sortComparer: (a, b) => compareTexts(a.foldedName, b.foldedName),
})

/**
 * @typedef {object} LibraryState
 * @property {'opening' | 'ready' | 'tooNew' | 'unreadable'} status
 * @property {object} recordings Recording entities, the newest first.
 * @property {object} tags `{ id, name, foldedName }` entities, by name.
 */
const librarySlice = createSlice({
  name: 'library',
  initialState: {
    status: 'opening',
    recordings: recordings.getInitialState(),
    tags: tags.getInitialState(),
  },
  reducers: {
    libraryOpened(state, { payload }) {
      state.status = 'ready'
      recordings.setAll(state.recordings, payload.recordings)
      tags.setAll(state.tags, payload.tags)
    },
    libraryOpenFailed(state, { payload: status }) {
      state.status = status
    },
    recordingSaved(state, { payload: recording }) {
      recordings.setOne(state.recordings, recording)
    },
    recordingChanged(state, { payload: { id, changes } }) {
      Object.assign(state.recordings.entities[id], changes)
    },
    recordingsRemoved(state, { payload: ids }) {
      recordings.removeMany(state.recordings, ids)
    },
    tagLinked(state, { payload: { ids, tag } }) {
      tags.addOne(state.tags, tag)
      for (const id of ids) {
        const tagIds = state.recordings.entities[id]?.tagIds
        if (tagIds && !tagIds.includes(tag.id)) tagIds.push(tag.id)
      }
    },
    tagUnlinked(state, { payload: { ids, tagId } }) {
      for (const recording of ids.map((id) => state.recordings.entities[id])) {
        recording.tagIds = recording.tagIds.filter((otherId) => otherId !== tagId)
      }
    },
    tagRemoved(state, { payload: tagId }) {
      tags.removeOne(state.tags, tagId)
    },
  },
})

export const {
  libraryOpened,
  libraryOpenFailed,
  recordingSaved,
  recordingChanged,
  recordingsRemoved,
  tagLinked,
  tagUnlinked,
  tagRemoved,
} = librarySlice.actions

export function selectLibraryStatus(state) {
  return state.library.status
}

export const { selectAll: selectRecordings, selectById: selectRecording } = recordings.getSelectors(
  (state) => state.library.recordings,
)

export const { selectAll: selectTags, selectEntities: selectTagsById } = tags.getSelectors(
  (state) => state.library.tags,
)

/** Returns the fencers' names, each once, the most recently used first. */
export const selectFencerNames = createSelector(selectRecordings, (allRecordings) => {
  const names = new Set(
    allRecordings.flatMap(({ leftName, rightName }) => [leftName, rightName]).filter(Boolean),
  )
  const namesByKey = new Map()
  for (const name of names)
    if (!namesByKey.has(foldText(name))) namesByKey.set(foldText(name), name)
  return [...namesByKey.values()]
})

export function selectPreviousRecording(state, id) {
  const { ids, entities } = state.library.recordings
  return entities[ids[ids.indexOf(id) + 1]]
}

export default librarySlice.reducer
