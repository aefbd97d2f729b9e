import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit'
import { indexRecordings } from '../recordings'

const newestFirst = (a, b) => Number(a.startedAt < b.startedAt) - Number(a.startedAt > b.startedAt)

const recordings = createEntityAdapter({ sortComparer: newestFirst })
const tags = createEntityAdapter()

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
    libraryRefused(state, { payload: status }) {
      state.status = status
    },
    recordingAdded(state, { payload: recording }) {
      recordings.addOne(state.recordings, recording)
    },
    recordingChanged(state, { payload: { id, changes } }) {
      Object.assign(state.recordings.entities[id], changes)
    },
    recordingRemoved(state, { payload: id }) {
      recordings.removeOne(state.recordings, id)
    },
    recordingRetagged(state, { payload }) {
      tags.setAll(state.tags, payload.tags)
      state.recordings.entities[payload.id].tagIds = payload.tagIds
    },
    tagRemoved(state, { payload: tagId }) {
      tags.removeOne(state.tags, tagId)
      for (const { tagIds } of Object.values(state.recordings.entities)) {
        if (tagIds.includes(tagId)) tagIds.splice(tagIds.indexOf(tagId), 1)
      }
    },
  },
})

export const {
  libraryOpened,
  libraryRefused,
  recordingAdded,
  recordingChanged,
  recordingRemoved,
  recordingRetagged,
  tagRemoved,
} = librarySlice.actions

/** 'opening', 'ready', 'tooNew' or 'unreadable'. */
export function selectLibraryStatus(state) {
  return state.library.status
}

export const { selectAll: selectRecordings, selectById: selectRecording } = recordings.getSelectors(
  (state) => state.library.recordings,
)

export const { selectAll: selectTags, selectEntities: selectTagsById } = tags.getSelectors(
  (state) => state.library.tags,
)

export const selectSearchIndex = createSelector(selectRecordings, selectTagsById, indexRecordings)

export const selectTagCounts = createSelector(selectRecordings, (all) => {
  const counts = {}
  for (const tagId of all.flatMap(({ tagIds }) => tagIds)) counts[tagId] = (counts[tagId] ?? 0) + 1
  return counts
})

export default librarySlice.reducer
