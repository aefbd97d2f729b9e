import { createSlice } from '@reduxjs/toolkit'
import { parseEntities } from './persistence'

/** The state is `{ byId }`, with a BoxSnapshot for each box that is recognized after a restart. */
const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState: { byId: {} },
  reducers: {
    snapshotsReplaced(state, { payload: snapshotsById }) {
      state.byId = snapshotsById
    },
  },
})

export const { snapshotsReplaced } = snapshotsSlice.actions

/** @type {import('./persistence').StoredFormat} */
export const SNAPSHOTS_FORMAT = {
  key: 'snapshots',
  version: 1,
  parentKey: 'profiles',
  isSilent: true,
  parse: ({ byId }) => parseEntities(byId, isValidSnapshot),
}

function isValidSnapshot(snapshot) {
  return Boolean(snapshot) && (!snapshot.data || Number.isFinite(snapshot.receivedAt))
}

export function selectSnapshots(state) {
  return state.snapshots.byId
}

export default snapshotsSlice.reducer
