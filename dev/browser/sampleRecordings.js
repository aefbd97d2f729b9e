import {
  ensureDraft,
  readRecordings,
  updateRecording,
} from '../../src/recordings/storage/recordingRows'
import { linkTag, readTags } from '../../src/recordings/storage/tagRows'
import { appendRows } from '../../src/recordings/storage/timelineRows'
import { openTimeline } from '../../src/recordings/timeline/timeline'
import { libraryOpened } from '../../src/redux'
import { sampleTimeline } from '../hall/sampleTimeline'
import { filmCanvas, pictureSize } from './camera'
import { RECORDINGS } from './files'
import { drawScene } from './scene'
import { encodeJpeg } from './videos'

const HOUR = 3_600_000

async function filmClip(isLandscape) {
  const canvas = Object.assign(document.createElement('canvas'), pictureSize(isLandscape))
  const draw = (at) => drawScene(canvas, { hits: {}, zoom: 0, at })
  draw(0)
  const film = filmCanvas(canvas, (blob) => blob)
  for (let at = 0; at < 1000; at += 33) {
    draw(at)
    await new Promise((resolve) => setTimeout(resolve, 33))
  }
  film.stop()
  return {
    mp4: await film.ended,
    jpg: await encodeJpeg(canvas),
    aspectRatio: canvas.width / canvas.height,
  }
}

function playBout(bout) {
  const { rows, durationMs } = sampleTimeline(bout)
  const { leftScore, rightScore, weapon } = openTimeline(rows).result
  return { rows, durationMs, finalLeft: leftScore, finalRight: rightScore, weapon }
}

/**
 * Fills the library at once, for benchmarks and layout checks. A sample is `{ title, strip, tags,
 * isPortrait, bout }`, where `bout` asks for a simulated timeline. The video is a one-second clip.
 */
export async function addSampleRecordings({ store, services }, disk, samples) {
  const [upright, wide] = await Promise.all([false, true].map(filmClip))

  await services.database.transact(async (db) => {
    for (const [index, { strip = 1, title, tags = [], isPortrait, bout }] of samples.entries()) {
      const id = services.createId()
      const stripLabel = `Strip ${strip}`
      const { aspectRatio, mp4, jpg } = isPortrait ? upright : wide
      const { rows = [], ...result } = bout
        ? playBout(bout)
        : { durationMs: 180_000, finalLeft: 5, finalRight: index % 5, weapon: 'epee' }
      const startedAt = new Date(Date.now() - index * 1.3 * HOUR).toISOString()
      const names = { videoUri: `${id}.mp4`, thumbUri: `${id}.jpg` }

      await ensureDraft(db, {
        id,
        boxId: `SkF:${strip}`,
        stripLabel,
        title: title ?? stripLabel,
        startedAt,
        aspectRatio,
        swapped: false,
      })
      await updateRecording(db, id, { status: 'ready', ...names, ...result })
      await appendRows(db, id, rows)
      for (const tag of tags) await linkTag(db, id, tag)
      await Promise.all([
        disk.write(RECORDINGS + names.videoUri, mp4),
        disk.write(RECORDINGS + names.thumbUri, jpg),
      ])
    }
    store.dispatch(
      libraryOpened({ recordings: await readRecordings(db), tags: await readTags(db) }),
    )
  })
}
