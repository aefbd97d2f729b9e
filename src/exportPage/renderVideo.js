// Times with no unit in their name are in seconds, as in mediabunny.
import {
  canEncodeVideo,
  CanvasSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  Quality,
  VideoSampleSink,
} from 'mediabunny'
import { createErrorLogger } from '../logger'
import { EXPORT_BITS_PER_SECOND, EXPORT_SHORT_SIDE, getPlanDurationMs } from '../recordings'
import { SECOND } from '../time'
import { createAudioCopier } from './audioCopier'
import { createBridgeSource, createBridgeTarget } from './bridgeStreams'
import { createOverlayPainter } from './overlayPainter'

const PROGRESS_INTERVAL_MS = 250
const ENCODING = { codec: 'avc', quality: new Quality({ bitrate: EXPORT_BITS_PER_SECOND }) }

export class UnsupportedCodecError extends Error {}

/** The display size includes the file's rotation. H.264 needs even dimensions. */
async function getOutputSize(track) {
  const [width, height] = await Promise.all([track.getDisplayWidth(), track.getDisplayHeight()])
  const scaleLength = (length) =>
    2 * Math.round((length * EXPORT_SHORT_SIDE) / Math.min(width, height) / 2)
  return { width: scaleLength(width), height: scaleLength(height) }
}

async function checkCodecs(track, size) {
  // On iOS, the support check can throw instead of answering.
  const canEncode = await canEncodeVideo(ENCODING.codec, {
    ...size,
    quality: ENCODING.quality,
  }).catch(createErrorLogger('Checking the H.264 encoder', false))
  if (!canEncode)
    throw new UnsupportedCodecError(`No H.264 encoder for ${size.width} × ${size.height}`)
  if (!(await track.canDecode()))
    throw new UnsupportedCodecError(`No decoder for ${await track.getCodec()}`)
}

function createProgressReporter(plan, reportProgress) {
  let lastReportMs = -Infinity
  return async (outputTime) => {
    if (performance.now() - lastReportMs < PROGRESS_INTERVAL_MS) return
    lastReportMs = performance.now()
    await reportProgress((outputTime * SECOND) / getPlanDurationMs(plan))
  }
}

async function writeClips(input, output, job, reportProgress) {
  const videoTrack = await input.getPrimaryVideoTrack()
  const audioTrack = await input.getPrimaryAudioTrack()
  const size = await getOutputSize(videoTrack)
  await checkCodecs(videoTrack, size)

  const canvas = new OffscreenCanvas(size.width, size.height)
  const context = canvas.getContext('2d', { alpha: false })
  const paintOverlay = await createOverlayPainter(context, job)
  const frames = new VideoSampleSink(videoTrack)
  const canvasSource = new CanvasSource(canvas, ENCODING)
  output.addVideoTrack(canvasSource)
  const audio = audioTrack && (await createAudioCopier(audioTrack, output))
  const updateProgress = createProgressReporter(job.plan, reportProgress)
  await output.start()

  let outputStart = 0
  for (const { startMs, endMs } of job.plan.clips) {
    const [clipStart, clipEnd] = [startMs / SECOND, endMs / SECOND]
    await audio?.startClip(clipStart, outputStart)
    for await (const frame of frames.samples(clipStart, clipEnd)) {
      const frameStart = Math.max(frame.timestamp, clipStart)
      const duration = Math.max(Math.min(frame.timestamp + frame.duration, clipEnd) - frameStart, 0)
      const outputTime = outputStart + frameStart - clipStart
      frame.draw(context, 0, 0, size.width, size.height)
      frame.close()
      paintOverlay((frameStart + duration / 2) * SECOND)
      await canvasSource.add(outputTime, duration)
      await audio?.copyUntil(outputTime + duration)
      await updateProgress(outputTime)
    }
    outputStart += clipEnd - clipStart
  }
  await output.finalize()
}

/** Writes the clips of `job.plan` as one H.264 MP4, with the overlay and the original sound. */
export async function renderVideo(job, { readSource, writeOutput, reportProgress }) {
  const input = new Input({
    formats: [MP4, QTFF],
    source: createBridgeSource(job.sourceSize, readSource),
  })
  // A fast-start file would have to be held in memory until the end.
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: createBridgeTarget(writeOutput),
  })
  try {
    await writeClips(input, output, job, reportProgress)
  } finally {
    // Cancelling flushes to the bridge, which rejects once the export has been aborted.
    if (output.state === 'started') await Promise.allSettled([output.cancel()])
    input.dispose()
  }
}
