import { useSyncExternalStore } from 'react'
import { useServices } from '../../hooks'

/** Returns the recorder and its current RecorderState. */
export default function useRecorder() {
  const { recorder } = useServices()
  return [recorder, useSyncExternalStore(recorder.subscribe, recorder.getState)]
}
