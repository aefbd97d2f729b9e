import { useEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useServices } from '../../hooks'
import {
  createBoutLookup,
  createPlayback,
  findCurrentCueIndex,
  openTimeline,
  selectKeyRows,
} from '../../recordings'
import { reportError, selectSettings } from '../../redux'

const NO_CUES = []

/** Loads the key rows, which are enough to show everything, and then the clock ticks between them. */
function useTimelineRows({ id, boxId }) {
  const dispatch = useDispatch()
  const { library } = useServices()
  const [keyRows, setKeyRows] = useState(null)
  const [allRows, setAllRows] = useState(null)

  useEffect(() => {
    async function loadRows() {
      const storedKeyRows = await library.readKeyRows(id)
      setKeyRows(storedKeyRows)
      const rows = await library.readRows(id)
      setKeyRows(storedKeyRows ?? selectKeyRows(rows))
      setAllRows(rows)
    }
    if (boxId)
      loadRows().catch((error) =>
        dispatch(reportError(`Reading timeline ${id}`, error, 'timelineFailed')),
      )
  }, [dispatch, library, id, boxId])

  return { keyRows, overlayRows: allRows ?? keyRows }
}

/** Returns one value of the playback state. Its component renders only when that value changes. */
export function usePlayback({ playback }, select) {
  return useSyncExternalStore(playback.subscribe, () => select(playback.getState()))
}

/** Returns what the player's parts share. `timeline` is null while it loads, and with no box. */
export default function useReview(recording, openDialog) {
  const { durationMs, nudgeMs } = recording
  const pointsOnly = useSelector((state) => selectSettings(state).pointsOnly)
  const { keyRows, overlayRows } = useTimelineRows(recording)
  const playback = useMemo(() => createPlayback(durationMs), [durationMs])
  const timeline = useMemo(
    () => keyRows && openTimeline(keyRows, { nudgeMs, durationMs }),
    [keyRows, nudgeMs, durationMs],
  )
  const getBoutAt = useMemo(
    () => overlayRows && createBoutLookup(overlayRows, nudgeMs),
    [overlayRows, nudgeMs],
  )
  const cues = (pointsOnly ? timeline?.pointCues : timeline?.touchCues) ?? NO_CUES

  useEffect(() => playback.clearSelection, [playback, cues])

  const review = useMemo(() => {
    function openShareSheet() {
      playback.pauseVideo()
      const cue = cues[Math.max(findCurrentCueIndex(cues, playback.getState()), 0)]
      openDialog(timeline ? { name: 'share', timeline, cue } : { name: 'shareOriginal' })
    }
    return { recording, timeline, playback, cues, pointsOnly, openDialog, openShareSheet }
  }, [recording, timeline, playback, cues, pointsOnly, openDialog])

  return { review, getBoutAt }
}
