import { useEffect, useLayoutEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { useVideoPlayer } from 'expo-video'
import { useDispatch, useSelector } from 'react-redux'
import { useServices } from '../../hooks'
import { createPlayback, nudgeStops } from '../../recordings'
import { selectSettings, toastRaised } from '../../redux'

function useTimeline({ id, boxId }) {
  const dispatch = useDispatch()
  const { library } = useServices()
  const [timeline, setTimeline] = useState(null)

  useEffect(() => {
    if (!boxId) return
    library.readTimeline(id).then(setTimeline, () => dispatch(toastRaised('timelineFailed')))
  }, [dispatch, library, id, boxId])
  return timeline
}

/** One value of the playback state. Its component renders only when that value changes. */
export function usePlayback({ playback }, select) {
  return useSyncExternalStore(playback.subscribe, () => select(playback.getState()))
}

/** All that the player's parts share. `timeline` is null while it loads, and with no box. */
export default function useReview(recording) {
  const { files } = useServices()
  const { videoUri, durationMs, nudgeMs } = recording
  const pointsOnly = useSelector((state) => selectSettings(state).pointsOnly)
  const timeline = useTimeline(recording)
  const player = useVideoPlayer(files.getUri(videoUri))
  const playback = useMemo(() => createPlayback(player, durationMs), [player, durationMs])

  // A layout effect is cleaned up before the player is released, after which any call crashes.
  useLayoutEffect(() => playback.connect(), [playback])

  const stops = useMemo(() => {
    const chosen = pointsOnly ? timeline?.pointStops : timeline?.touchStops
    return nudgeStops(chosen ?? [], { nudgeMs, durationMs })
  }, [timeline, pointsOnly, nudgeMs, durationMs])

  return useMemo(
    () => ({ recording, timeline, player, playback, stops }),
    [recording, timeline, player, playback, stops],
  )
}
