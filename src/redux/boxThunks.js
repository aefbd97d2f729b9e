import { MAX_WATCHED } from '../boxes'
import { radioChanged } from './LiveSlice'
import {
  boxMoved,
  profileChanged,
  selectColourOnWatch,
  selectIsWatched,
  selectProfiles,
  selectWatchedIds,
  watchReordered,
} from './ProfilesSlice'
import { toastRaised } from './ToastSlice'

/** Starts the radio, and returns the function that stops it. */
export function startListening() {
  return (dispatch, getState, { scanner, feed }) => {
    function reportRadio() {
      dispatch(
        radioChanged({
          bluetoothState: scanner.bluetoothState,
          unavailableReason: scanner.unavailableReason,
        }),
      )
      feed.restartQuietWait()
    }

    for (const { id, lastAddress } of Object.values(selectProfiles(getState()))) {
      feed.remember(id, lastAddress)
    }
    const cleanUps = [
      scanner.stop,
      scanner.onStateChange(reportRadio),
      feed.onMove((move) => dispatch(boxMoved(move))),
      feed.listenTo(scanner),
    ]
    reportRadio()
    scanner.start()
    return () => cleanUps.forEach((cleanUp) => cleanUp())
  }
}

/** Whether the Watch set has a place for this box. If not, says so. */
export function checkRoomToWatch(boxId) {
  return (dispatch, getState) => {
    const watchedIds = selectWatchedIds(getState())
    const hasRoom = watchedIds.length < MAX_WATCHED || watchedIds.includes(boxId)
    if (!hasRoom) dispatch(toastRaised('watchFull'))
    return hasRoom
  }
}

export function saveProfile(boxId, changes) {
  return (dispatch, getState, { feed }) => {
    dispatch(profileChanged(boxId, { ...changes, lastAddress: feed.addressOf(boxId) }))
  }
}

export function watchBox(boxId) {
  return (dispatch, getState) => {
    if (selectIsWatched(getState(), boxId) || !dispatch(checkRoomToWatch(boxId))) return
    dispatch(saveProfile(boxId, { watched: true, colour: selectColourOnWatch(getState(), boxId) }))
  }
}

export function unwatchBox(boxId) {
  return saveProfile(boxId, { watched: false })
}

/** Moves a tile by `places`: -1 is one earlier. */
export function moveWatchedBox(boxId, places) {
  return (dispatch, getState) => {
    const watchedIds = selectWatchedIds(getState())
    const reordered = watchedIds.filter((id) => id !== boxId)
    reordered.splice(Math.max(watchedIds.indexOf(boxId) + places, 0), 0, boxId)
    dispatch(watchReordered(reordered))
  }
}
