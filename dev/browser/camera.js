import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { FIELDS, getLight, SIDES } from '../../src/boxes/bout'
import { decodePayload } from '../../src/boxes/payload'
import { CAMERA_CACHE } from './files'
import { drawScene } from './scene'

const FRAMES_PER_SECOND = 30
const BUZZER_SECONDS = 0.3
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }

export function getPictureSize(isLandscape) {
  return isLandscape ? { width: 960, height: 540 } : { width: 540, height: 960 }
}

/** Records a canvas. `onData` gets the whole file so far, as a phone's camera leaves it on disk. */
function recordCanvas(canvas, audioTracks, onData) {
  const chunks = []
  const stream = new MediaStream([...canvas.captureStream().getTracks(), ...audioTracks])
  // A WebM from MediaRecorder has no duration, and so cannot be sought.
  const recorder = new MediaRecorder(stream, {
    mimeType: 'video/mp4',
    videoKeyFrameIntervalDuration: 500,
  })
  let pendingWrite
  recorder.ondataavailable = ({ data }) => {
    chunks.push(data)
    pendingWrite = onData(new Blob(chunks, { type: 'video/mp4' }))
  }
  recorder.start(1000)

  const result = new Promise((resolve) => (recorder.onstop = () => resolve(pendingWrite)))
  return { result, stop: () => recorder.stop() }
}

/** Returns the audio `tracks` of a quiet hall, and `playBuzzer` for a hit. */
function createMicrophone() {
  const context = new AudioContext()
  const destination = context.createMediaStreamDestination()
  const oscillator = new OscillatorNode(context, { frequency: 880 })
  const volume = new GainNode(context, { gain: 0 })
  oscillator.connect(volume).connect(destination)
  oscillator.start()

  return {
    tracks: destination.stream.getTracks(),
    close: () => context.close(),
    playBuzzer() {
      volume.gain.setValueAtTime(0.2, context.currentTime)
      volume.gain.setValueAtTime(0, context.currentTime + BUZZER_SECONDS)
    },
  }
}

/** Stands in for src/device/camera.js. It records fencers who act out the chosen box's hits. */
export function createCamera({ hall, disk, getRecordedAddress }) {
  function trackHits(hits, onHit) {
    return hall.onAdvert(({ address, data }) => {
      const reading = address === getRecordedAddress() && data && decodePayload(data)
      if (!reading) return
      for (const side of SIDES) {
        const kind = getLight(reading, side)
        if (kind && !hits[side]) onHit()
        hits[side] =
          kind && (hits[side] ?? { kind, at: performance.now() - reading[FIELDS[side].hit].ms })
      }
    })
  }

  const Viewfinder = ({ ref, zoom, onReady }) => {
    const canvas = useRef(null)
    const microphone = useRef(null)
    const capture = useRef(null)
    const drawFrame = useEffectEvent((hits) =>
      drawScene(canvas.current, { hits, zoom, at: performance.now() }),
    )
    const reportReady = useEffectEvent(onReady)

    useEffect(() => {
      const hits = {}
      const { clientWidth, clientHeight } = canvas.current
      Object.assign(canvas.current, getPictureSize(clientWidth > clientHeight))
      microphone.current = createMicrophone()
      const unsubscribe = trackHits(hits, microphone.current.playBuzzer)
      const frameTimer = setInterval(
        () => canvas.current && drawFrame(hits),
        1000 / FRAMES_PER_SECOND,
      )
      reportReady()
      return () => {
        unsubscribe()
        clearInterval(frameTimer)
        capture.current?.stop()
        microphone.current.close()
      }
    }, [])

    useImperativeHandle(ref, () => ({
      async record() {
        const uri = `${CAMERA_CACHE}${crypto.randomUUID()}.mp4`
        capture.current = recordCanvas(canvas.current, microphone.current.tracks, (blob) =>
          disk.write(uri, blob),
        )
        await capture.current.result
        return { uri }
      },
      stop: () => capture.current?.stop(),
    }))

    return <canvas ref={canvas} style={CANVAS_STYLE} />
  }

  return {
    Viewfinder,
    hasAccess: async () => true,
    requestAccess: async () => true,
    mustStopInBackground: () => true,
    openSettings: () => hall.systemRequests.push('App settings'),
  }
}
