import { selectIsSwapped } from './ProfilesSlice'

/** With `isNextBout`, the box, zoom and sides stay as they were. Returns the close function. */
export function openRecorder({ boxId, isNextBout }) {
  return (dispatch, getState, { recorder }) =>
    recorder.openScreen(
      isNextBout ? null : { boxId, swapped: selectIsSwapped(getState(), boxId), zoom: 0 },
    )
}

export function chooseRecorderBox(boxId) {
  return (dispatch, getState, { recorder }) => {
    recorder.sendEvent('boxChosen', { boxId, swapped: selectIsSwapped(getState(), boxId) })
  }
}
