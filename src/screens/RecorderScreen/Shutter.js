import { useEffect, useState } from 'react'
import { Pressable, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { selectRecorder } from '../../redux'
import { centred, circle, themedStyles } from '../../theme'
import { SECOND } from '../../time'

const Shutter = ({ isCameraReady, onStart, onStop }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { phase, canStart, startedAt } = useSelector(selectRecorder)
  const [stoppableTake, setStoppableTake] = useState(null)

  // Stop waits a second, so that a double tap on Start does not end the take that it began.
  useEffect(() => {
    const timer = setTimeout(() => setStoppableTake(startedAt), SECOND)
    return () => clearTimeout(timer)
  }, [startedAt])

  const isIdle = phase === 'idle'
  const canStop = phase === 'filming' && stoppableTake === startedAt
  const isEnabled = isIdle ? canStart && isCameraReady : canStop

  return (
    <Pressable
      role="button"
      aria-label={t(isIdle ? 'recorder.start' : 'recorder.stop')}
      disabled={!isEnabled}
      onPress={isIdle ? onStart : onStop}
      style={({ pressed }) => [styles.ring, (pressed || !isEnabled) && styles.dimmed]}
    >
      <View style={isIdle ? styles.start : styles.stop} />
    </Pressable>
  )
}

const useStyles = themedStyles((colors) => ({
  ring: {
    ...circle(76),
    ...centred,
    borderWidth: 4,
    borderColor: colors.onRecording,
    backgroundColor: colors.stageScrim,
  },
  dimmed: { opacity: 0.5 },
  start: { ...circle(58), backgroundColor: colors.shutter },
  stop: { width: 30, height: 30, borderRadius: 7, backgroundColor: colors.shutter },
}))

export default Shutter
