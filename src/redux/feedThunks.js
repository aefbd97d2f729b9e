import isEqual from 'fast-deep-equal'
import { getGroupName } from '../boxes'
import { questionBoxChanged, radioChanged, selectUnconfirmedIds } from './LiveSlice'
import { selectProfile, selectProfiles } from './ProfilesSlice'
import { selectSnapshots, snapshotsReplaced } from './SnapshotsSlice'

/** Starts the radio, and returns the function that stops it. */
export function startListening() {
  return (dispatch, getState, { scanner, feed, lifeCycle }) => {
    let isInForeground = true

    function updateListening() {
      const { bluetoothState, unavailableReason } = scanner
      dispatch(radioChanged({ bluetoothState, unavailableReason }))
      feed.setListening(isInForeground && bluetoothState === 'on')
    }

    const cleanups = [
      scanner.onStateChange(updateListening),
      lifeCycle.onForegroundChange((isNowInForeground) => {
        isInForeground = isNowInForeground
        updateListening()
      }),
      feed.connectScanner(scanner),
      scanner.stop,
      () => feed.setListening(false),
    ]
    updateListening()
    scanner.start()
    return () => cleanups.forEach((cleanup) => cleanup())
  }
}

/** Restores the boxes of earlier launches into the feed. Dispatch it once per process. */
export function restoreKnownBoxes() {
  return (dispatch, getState, { feed }) => {
    // Version 1 profiles hold their address themselves.
    const profileEntries = Object.values(selectProfiles(getState())).map(({ id, lastAddress }) => [
      id,
      { address: lastAddress },
    ])
    feed.restoreSnapshots({ ...Object.fromEntries(profileEntries), ...selectSnapshots(getState()) })
  }
}

export function saveSnapshots(snapshotsById) {
  return (dispatch, getState) => {
    if (!isEqual(snapshotsById, selectSnapshots(getState())))
      dispatch(snapshotsReplaced(snapshotsById))
  }
}

/** Asks about the first profile in doubt among the twins of `boxId`, or closes the dialog. */
export function askWhichIsWhich(boxId) {
  return (dispatch, getState) => {
    const questionBoxId = selectUnconfirmedIds(getState()).find(
      (id) => getGroupName(id) === getGroupName(boxId) && selectProfile(getState(), id),
    )
    dispatch(questionBoxChanged(questionBoxId ?? null))
  }
}

/** `shownAsId` is the box that shows the bout of `boxId` now, or null if none does. */
export function confirmBox(boxId, shownAsId) {
  return (dispatch, getState, { feed }) => {
    feed.confirmBox(boxId, shownAsId)
    dispatch(askWhichIsWhich(boxId))
  }
}
