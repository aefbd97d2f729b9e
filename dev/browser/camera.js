import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { toByteArray } from 'base64-js'
import { decodeAdvert } from '../../src/boxes/advert'
import { FIELDS, getLight, SIDES } from '../../src/boxes/bout'
import { CAMERA_CACHE } from './files'
import { drawScene } from './scene'

const FRAMES_PER_SECOND = 30
const FILLING = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }

export function pictureSize(isLandscape) {
  return isLandscape ? { width: 960, height: 540 } : { width: 540, height: 960 }
}

/** Films a canvas. `onGrowth` gets the whole file so far, as a phone's camera leaves it on disk. */
export function filmCanvas(canvas, onGrowth) {
  const chunks = []
  const recorder = new MediaRecorder(canvas.captureStream(), {
    // A WebM from MediaRecorder has no duration, and so cannot be sought.
    mimeType: 'video/mp4',
    videoKeyFrameIntervalDuration: 500,
  })
  let writing
  recorder.ondataavailable = ({ data }) => {
    chunks.push(data)
    writing = onGrowth(new Blob(chunks, { type: 'video/mp4' }))
  }
  recorder.start(1000)

  const ended = new Promise((resolve) => (recorder.onstop = () => resolve(writing)))
  return { ended, stop: () => recorder.stop() }
}

/** Stands in for src/device/camera.js. It films fencers who act out the chosen box's hits. */
export function createCamera({ hall, disk, filmedAddress }) {
  function watchStrip(hits) {
    return hall.onAdvert(({ address, data }) => {
      const reading = address === filmedAddress() && data && decodeAdvert(toByteArray(data))
      if (!reading) return
      for (const side of SIDES) {
        const kind = getLight(reading, side)
        if (!kind) hits[side] = null
        else hits[side] ??= { kind, at: performance.now() - reading[FIELDS[side].hit].ms }
      }
    })
  }

  const Viewfinder = ({ ref, zoom, onReady }) => {
    const canvas = useRef(null)
    const film = useRef(null)
    const draw = useEffectEvent((hits) =>
      drawScene(canvas.current, { hits, zoom, at: performance.now() }),
    )
    const announce = useEffectEvent(onReady)

    useEffect(() => {
      const hits = {}
      const { clientWidth, clientHeight } = canvas.current
      Object.assign(canvas.current, pictureSize(clientWidth > clientHeight))
      const stopWatching = watchStrip(hits)
      const painter = setInterval(() => canvas.current && draw(hits), 1000 / FRAMES_PER_SECOND)
      announce()
      return () => {
        stopWatching()
        clearInterval(painter)
        film.current?.stop()
      }
    }, [])

    useImperativeHandle(ref, () => ({
      async record() {
        const uri = `${CAMERA_CACHE}${crypto.randomUUID()}.mp4`
        film.current = filmCanvas(canvas.current, (blob) => disk.write(uri, blob))
        await film.current.ended
        return { uri }
      },
      stop: () => film.current?.stop(),
    }))

    return <canvas ref={canvas} style={FILLING} />
  }

  return {
    Viewfinder,
    hasAccess: async () => true,
    requestAccess: async () => true,
    openSettings: () => hall.systemRequests.push('App settings'),
  }
}
