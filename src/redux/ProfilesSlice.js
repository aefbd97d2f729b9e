import { createSelector, createSlice } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { BOX_COLOURS, findUnusedColour, getDefaultColour, NEUTRAL_COLOUR } from '../boxes'
import { selectIsUnconfirmed } from './LiveSlice'
import { parseEntities } from './persistence'
import { selectSettings } from './SettingsSlice'

/**
 * @typedef {object} BoxProfile
 * @property {string} id
 * @property {?string} stripLabel
 * @property {string} colour
 * @property {boolean} isColourChosen If false, watching the box may change its colour.
 * @property {boolean} watched
 * @property {number} order
 * @property {string} createdAt
 * @property {?number} targetScore Overrides the setting of the same name.
 * @property {?number} swappedUntil When Swap sides ends, in ms since the Unix epoch.
 */

const VERSION_2_DEFAULTS = { isColourChosen: true, targetScore: null, swappedUntil: null }

function createProfile(id, createdAt) {
  return {
    ...VERSION_2_DEFAULTS,
    id,
    stripLabel: null,
    colour: getDefaultColour(id),
    isColourChosen: false,
    watched: false,
    order: 0,
    createdAt,
  }
}

/** The choices in `movedProfile` are the newer ones, and `existingProfile` supplies the rest. */
function mergeProfiles(movedProfile, existingProfile = movedProfile) {
  const { colour, isColourChosen, watched, order } = movedProfile
  return {
    ...existingProfile,
    ...(isColourChosen && { colour, isColourChosen }),
    ...(watched && !existingProfile.watched && { watched, order }),
    stripLabel: movedProfile.stripLabel ?? existingProfile.stripLabel,
    targetScore: movedProfile.targetScore ?? existingProfile.targetScore,
    swappedUntil: movedProfile.swappedUntil ?? existingProfile.swappedUntil,
  }
}

const profilesSlice = createSlice({
  name: 'profiles',
  initialState: { byId: {} },
  reducers: {
    profileChanged: {
      prepare: (id, changes) => ({ payload: { id, changes, createdAt: new Date().toISOString() } }),
      reducer({ byId }, { payload: { id, changes, createdAt } }) {
        byId[id] ??= createProfile(id, createdAt)
        if (changes.watched && !byId[id].watched) {
          byId[id].order = Math.max(...Object.values(byId).map(({ order }) => order)) + 1
        }
        Object.assign(byId[id], changes)
      },
    },
    profileForgotten({ byId }, { payload: id }) {
      delete byId[id]
    },
    profileMoved({ byId }, { payload: { previousId, nextId } }) {
      if (!byId[previousId]) return
      byId[nextId] = { ...mergeProfiles(byId[previousId], byId[nextId]), id: nextId }
      delete byId[previousId]
    },
    watchReordered({ byId }, { payload: ids }) {
      ids.filter((id) => id in byId).forEach((id, order) => (byId[id].order = order))
    },
    watchCleared({ byId }) {
      for (const profile of Object.values(byId)) profile.watched = false
    },
  },
})

export const { profileChanged, profileForgotten, profileMoved, watchReordered, watchCleared } =
  profilesSlice.actions

function isValidProfile(profile, id) {
  return (
    profile?.id === id &&
    BOX_COLOURS.includes(profile.colour) &&
    typeof (profile.stripLabel ?? '') === 'string'
  )
}

/** @type {import('./persistence').StoredFormat} */
export const PROFILES_FORMAT = {
  key: 'profiles',
  version: 2,
  parse: ({ byId }) => parseEntities(byId, isValidProfile, VERSION_2_DEFAULTS),
}

export function selectProfiles(state) {
  return state.profiles.byId
}

export function selectProfile(state, boxId) {
  return selectProfiles(state)[boxId]
}

/** Returns the profile to show with the box's live bout: none while that bout is a guess. */
export function selectConfirmedProfile(state, boxId) {
  return selectIsUnconfirmed(state, boxId) ? undefined : selectProfile(state, boxId)
}

export function selectProfileColour(state, boxId) {
  return selectProfile(state, boxId)?.colour ?? getDefaultColour(boxId)
}

export function selectBoxColour(state, boxId) {
  return selectIsUnconfirmed(state, boxId) ? NEUTRAL_COLOUR : selectProfileColour(state, boxId)
}

export function selectIsWatched(state, boxId) {
  return selectProfile(state, boxId)?.watched ?? false
}

export function selectIsSwapped(state, boxId) {
  return Date.now() < (selectConfirmedProfile(state, boxId)?.swappedUntil ?? 0)
}

export function selectTargetScore(state, boxId) {
  return selectConfirmedProfile(state, boxId)?.targetScore ?? selectSettings(state).targetScore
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

/** Returns the colour that the user chose, or else one that no other watched box has. */
export function selectColourOnWatch(state, boxId) {
  const colour = selectProfileColour(state, boxId)
  if (selectProfile(state, boxId)?.isColourChosen) return colour
  const otherIds = selectWatchedIds(state).filter((id) => id !== boxId)
  return findUnusedColour(
    colour,
    otherIds.map((id) => selectProfileColour(state, id)),
  )
}

export default profilesSlice.reducer
