import { useEffect, useRef, useState } from 'react'
import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useDispatch, useSelector } from 'react-redux'
import { useForegroundChange, useServices } from '../../hooks'
import { recordBout, selectRecorder, stopRecording } from '../../redux'

/** A take from Start to the screen that follows it, and everything that must end one safely. */
export default function useFilming(isLandscape) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { screen } = useServices()
  const isBusy = useSelector((state) => selectRecorder(state).phase !== 'idle')
  const [take, setTake] = useState({ number: 0, isLandscape: null })
  const [exitInQuestion, setExitInQuestion] = useState(null)
  const [exit, setExit] = useState(null)
  const confirmedExit = useRef(null)

  usePreventRemove(isBusy, ({ data }) => setExitInQuestion(data.action))
  useForegroundChange(() => dispatch(stopRecording('interrupted')))
  useEffect(() => (isBusy ? screen.lockOrientation() : undefined), [screen, isBusy])
  useEffect(() => void (exit && navigation.dispatch(exit)), [navigation, exit])
  useEffect(() => () => dispatch(stopRecording('interrupted')), [dispatch])

  function remountCamera() {
    setTake({ number: take.number + 1, isLandscape: null })
  }

  async function start(camera) {
    const filming = dispatch(recordBout(camera, isLandscape ? 16 / 9 : 9 / 16))
    if (!filming) return
    setExitInQuestion(null)
    setTake({ ...take, isLandscape })
    const id = await filming
    const next = confirmedExit.current ?? (id && StackActions.replace('Recording', { id }))
    if (next) setExit(next)
    else remountCamera()
  }

  const stop = () => dispatch(stopRecording())

  return {
    start,
    stop,
    // Android fixes a video's rotation when the camera mounts, so an idle one is replaced after a
    // turn. So is one whose take came to nothing.
    cameraKey: `${take.number} ${take.isLandscape ?? isLandscape}`,
    remountIdleCamera() {
      if (!isBusy) remountCamera()
    },
    isAskingToLeave: isBusy && exitInQuestion !== null,
    stay: () => setExitInQuestion(null),
    stopAndLeave() {
      confirmedExit.current = exitInQuestion
      stop()
    },
  }
}
