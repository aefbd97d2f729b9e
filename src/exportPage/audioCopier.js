// The sound is copied packet by packet, because older iOS versions have no audio encoder.
// Times here are in seconds, as in mediabunny.
import { EncodedAudioPacketSource, EncodedPacketSink } from 'mediabunny'

/**
 * Adds a copy of `track` to `output`. Players decode packets back to back, so each clip starts at
 * the packet that cancels the error of the clips before it. The error stays under half a packet.
 */
export async function createAudioCopier(track, output) {
  const sink = new EncodedPacketSink(track)
  const source = new EncodedAudioPacketSource(await track.getCodec())
  const decoderConfig = await track.getDecoderConfig()
  output.addAudioTrack(source)
  let nextPacket = null
  let sourceOffset = 0
  let writtenUntil = 0

  return {
    /** `clipStart` in the source is `outputStart` in the output. */
    async startClip(clipStart, outputStart) {
      sourceOffset = clipStart - outputStart
      nextPacket =
        (await sink.getPacket(writtenUntil + sourceOffset)) ?? (await sink.getFirstPacket())
    },

    async copyUntil(outputTime) {
      while (nextPacket) {
        const { timestamp, duration } = nextPacket
        const midpoint = timestamp + duration / 2 - sourceOffset
        if (midpoint >= outputTime) return
        if (midpoint >= writtenUntil) {
          const hasSourceGap = midpoint - writtenUntil > 1.5 * duration
          const outputTimestamp = hasSourceGap ? timestamp - sourceOffset : writtenUntil
          await source.add(nextPacket.clone({ timestamp: outputTimestamp }), { decoderConfig })
          writtenUntil = outputTimestamp + duration
        }
        nextPacket = await sink.getNextPacket(nextPacket)
      }
    },
  }
}
