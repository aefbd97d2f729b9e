import { createSelector, createSlice } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { BOX_COLOURS, getDefaultColour, findUnusedColour } from '../boxes'

const profilesSlice = createSlice({
  name: 'profiles',
  initialState: { byId: {} },
  reducers: {
    profileChanged: {
      prepare: (id, changes) => ({ payload: { id, changes, createdAt: new Date().toISOString() } }),
      reducer({ byId }, { payload: { id, changes, createdAt } }) {
        byId[id] ??= {
          id,
          stripLabel: null,
          colour: getDefaultColour(id),
          watched: false,
          order: 0,
          createdAt,
          lastAddress: null,
        }
        if (changes.watched && !byId[id].watched) {
          byId[id].order = Math.max(...Object.values(byId).map(({ order }) => order)) + 1
        }
        Object.assign(byId[id], changes)
      },
    },
    profileForgotten({ byId }, { payload: id }) {
      delete byId[id]
    },
    boxMoved({ byId }, { payload: { from, to } }) {
      const [moved, settled] = [byId[from], byId[to]]
      if (!moved) return
      const stripLabel = settled?.stripLabel ?? moved.stripLabel
      const keepsItsPlace = settled && (settled.watched || !moved.watched)
      byId[to] = { ...(keepsItsPlace ? settled : moved), id: to, stripLabel }
      delete byId[from]
    },
    watchReordered({ byId }, { payload: ids }) {
      ids.forEach((id, order) => byId[id] && (byId[id].order = order))
    },
    watchCleared({ byId }) {
      for (const profile of Object.values(byId)) profile.watched = false
    },
  },
})

export const { profileChanged, profileForgotten, boxMoved, watchReordered, watchCleared } =
  profilesSlice.actions

function isValidProfile(profile) {
  return BOX_COLOURS.includes(profile?.colour) && typeof (profile.stripLabel ?? '') === 'string'
}

/** @type {import('./persistence').StoredFormat} */
export const PROFILES_FORMAT = {
  key: 'profiles',
  version: 1,
  parse({ byId }) {
    const entries = Object.entries(byId)
    const validEntries = entries.filter(([, profile]) => isValidProfile(profile))
    return {
      state: { byId: Object.fromEntries(validEntries) },
      isDamaged: validEntries.length < entries.length,
    }
  },
}

export function selectProfiles(state) {
  return state.profiles.byId
}

export function selectProfile(state, boxId) {
  return selectProfiles(state)[boxId]
}

export function selectBoxColour(state, boxId) {
  return selectProfile(state, boxId)?.colour ?? getDefaultColour(boxId)
}

export function selectIsWatched(state, boxId) {
  return selectProfile(state, boxId)?.watched ?? false
}

export const selectWatchedIds = createSelector(
  selectProfiles,
  (profiles) =>
    Object.values(profiles)
      .filter(({ watched }) => watched)
      .sort((a, b) => a.order - b.order)
      .map(({ id }) => id),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
)

/** The colour that a box takes on being watched: one that no other watched box has. */
export function selectColourOnWatch(state, boxId) {
  const others = selectWatchedIds(state).filter((id) => id !== boxId)
  const takenColours = others.map((id) => selectBoxColour(state, id))
  return findUnusedColour(selectBoxColour(state, boxId), takenColours)
}

export default profilesSlice.reducer
