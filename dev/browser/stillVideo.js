import {
  BufferTarget,
  CanvasSource,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  NullTarget,
  Output,
  Quality,
} from 'mediabunny'

/** Encodes `canvas` as one key frame. Resolves to `{ packet, metadata }`. */
export async function encodeStillFrame(canvas) {
  let frame
  const onEncodedPacket = (packet, metadata) => (frame = { packet, metadata })
  const source = new CanvasSource(canvas, {
    codec: 'avc',
    quality: new Quality('high'),
    onEncodedPacket,
  })
  const output = new Output({ format: new Mp4OutputFormat(), target: new NullTarget() })
  output.addVideoTrack(source)
  await output.start()
  await source.add(0, 1)
  await output.finalize()
  return frame
}

/** Resolves to an MP4 that repeats one frame every second, so a long one takes no time to make. */
export async function createStillVideo({ packet, metadata }, durationMs) {
  const source = new EncodedVideoPacketSource('avc')
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() })
  output.addVideoTrack(source)
  await output.start()
  for (let timestamp = 0; timestamp * 1000 < durationMs; timestamp++) {
    await source.add(packet.clone({ timestamp, duration: 1 }), metadata)
  }
  await output.finalize()
  return new Blob([output.target.buffer], { type: 'video/mp4' })
}
