import { DateTime } from 'luxon'
import { MAX_WATCHED } from '../boxes'
import i18n, { getBoxName } from '../i18n'
import { SECOND } from '../time'
import { askWhichIsWhich } from './feedThunks'
import { selectIsUnconfirmed } from './LiveSlice'
import {
  profileChanged,
  selectColourOnWatch,
  selectIsSwapped,
  selectIsWatched,
  selectProfile,
  selectWatchedIds,
  watchReordered,
} from './ProfilesSlice'
import { toastRaised } from './ToastSlice'

const MAX_UNDO_DELAY_MS = 30 * SECOND

/** Returns whether the Watch set can hold `boxId`, and shows a toast if it cannot. */
export function checkWatchCapacity(boxId) {
  return (dispatch, getState) => {
    const watchedIds = selectWatchedIds(getState())
    const hasCapacity = watchedIds.length < MAX_WATCHED || watchedIds.includes(boxId)
    if (!hasCapacity) dispatch(toastRaised('watchFull'))
    return hasCapacity
  }
}

/** Returns whether the bout of `boxId` is known to be its own, and asks the user if it is not. */
export function checkIdentity(boxId) {
  return (dispatch, getState) => {
    const isUnconfirmed = selectIsUnconfirmed(getState(), boxId)
    if (isUnconfirmed) dispatch(askWhichIsWhich(boxId))
    return !isUnconfirmed
  }
}

export function saveProfile(boxId, changes) {
  return (dispatch, getState, { feed }) => {
    dispatch(profileChanged(boxId, changes))
    feed.establishBox(boxId)
  }
}

export function watchBox(boxId) {
  return (dispatch, getState) => {
    if (!dispatch(checkIdentity(boxId))) return
    if (selectIsWatched(getState(), boxId) || !dispatch(checkWatchCapacity(boxId))) return
    dispatch(saveProfile(boxId, { watched: true, colour: selectColourOnWatch(getState(), boxId) }))
  }
}

function moveWatchedBoxToIndex(boxId, index) {
  return (dispatch, getState) => {
    const watchedIds = selectWatchedIds(getState()).filter((id) => id !== boxId)
    watchedIds.splice(Math.max(index, 0), 0, boxId)
    dispatch(watchReordered(watchedIds))
  }
}

/** An `offset` of -1 moves the tile one position earlier. */
export function moveWatchedBox(boxId, offset) {
  return (dispatch, getState) =>
    dispatch(moveWatchedBoxToIndex(boxId, selectWatchedIds(getState()).indexOf(boxId) + offset))
}

function restoreTile(boxId, index) {
  return (dispatch) => {
    if (!dispatch(checkWatchCapacity(boxId))) return
    dispatch(profileChanged(boxId, { watched: true }))
    dispatch(moveWatchedBoxToIndex(boxId, index))
  }
}

export function unwatchBox(boxId) {
  return (dispatch, getState, { feed }) => {
    let currentId = boxId
    const unsubscribe = feed.subscribe(boxId, { onIdChange: (nextId) => (currentId = nextId) })
    setTimeout(unsubscribe, MAX_UNDO_DELAY_MS)

    const index = selectWatchedIds(getState()).indexOf(boxId)
    const name = getBoxName(i18n.t, boxId, selectProfile(getState(), boxId).stripLabel)
    const undoAction = () => dispatch(restoreTile(currentId, index))
    dispatch(profileChanged(boxId, { watched: false }))
    dispatch(toastRaised('removed', { values: { name }, undoAction }))
  }
}

/** Swapped sides last until the end of the day. */
export function toggleBoxSides(boxId) {
  return (dispatch, getState) => {
    if (!dispatch(checkIdentity(boxId))) return
    const swappedUntil = selectIsSwapped(getState(), boxId)
      ? null
      : DateTime.now().endOf('day').toMillis()
    dispatch(saveProfile(boxId, { swappedUntil }))
  }
}
