const fs = require('node:fs')
const path = require('node:path')

const MEDIABUNNY_BUNDLE = path.join(
  __dirname,
  '../../node_modules/mediabunny/dist/bundles/mediabunny.min.cjs',
)

/** Runs in the page. `points` are `[x, y]` as shares of the picture, by name. */
async function decodeVideo({ base64, points }) {
  const { ALL_FORMATS, BufferSource, CanvasSink, Input } = window.Mediabunny
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
  const input = new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) })
  const [video, audio] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()]

  function nameColour([red, green, blue]) {
    if (Math.min(red, green, blue) > 200) return 'white'
    if (red > 200 && green < 120) return 'red'
    return blue > 200 && green < 120 ? 'blue' : 'other'
  }

  const frames = []
  const sink = new CanvasSink(video, { width: 320, poolSize: 1 })
  const probe = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })
  for await (const { canvas, timestamp } of sink.canvases()) {
    const colours = Object.entries(points).map(([name, [x, y]]) => {
      probe.drawImage(canvas, -Math.round(x * canvas.width), -Math.round(y * canvas.height))
      return [name, nameColour(probe.getImageData(0, 0, 1, 1).data)]
    })
    frames.push({ timeMs: timestamp * 1000, ...Object.fromEntries(colours) })
  }

  // This decodes the packets back to back, as a player does, so any drift accumulates.
  const beepTimes = []
  if (audio) {
    const buffer = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes.slice().buffer)
    buffer.getChannelData(0).forEach((level, index) => {
      if (Math.abs(level) > 0.1 && !(index / 8 - beepTimes.at(-1) < 500)) beepTimes.push(index / 8)
    })
  }

  return {
    format: (await input.getFormat()).name,
    videoCodec: await video.getCodec(),
    audioCodec: (await audio?.getCodec()) ?? null,
    size: [await video.getCodedWidth(), await video.getCodedHeight()],
    rotation: await video.getRotation(),
    durationMs: (await input.computeDuration()) * 1000,
    frames,
    beepTimes,
  }
}

/** Opens a page with `window.Mediabunny` and without the app. WebCodecs needs its secure origin. */
async function openMediaPage(appPage) {
  const page = await appPage.context().newPage()
  await page.goto('/metadata.json')
  await page.addScriptTag({ content: fs.readFileSync(MEDIABUNNY_BUNDLE, 'utf8') })
  return page
}

/** Decodes a downloaded video. Each frame has its `timeMs`, and a colour name for each of `points`. */
async function readVideo(download, points = {}) {
  const page = await openMediaPage(download.page())
  return page.evaluate(decodeVideo, {
    base64: fs.readFileSync(await download.path(), 'base64'),
    points,
  })
}

/** Returns the times at which `pointName` turns to `colour`. */
function findOnsets({ frames }, pointName, colour) {
  return frames
    .filter(
      (frame, index) => frame[pointName] === colour && frames[index - 1]?.[pointName] !== colour,
    )
    .map(({ timeMs }) => timeMs)
}

module.exports = { findOnsets, openMediaPage, readVideo }
