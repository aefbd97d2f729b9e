import { getResultFields } from '../../src/recordings/saving'
import {
  createDraft,
  readRecordings,
  updateRecording,
  upsertDraft,
} from '../../src/recordings/storage/recordingRows'
import { linkTag, readTags } from '../../src/recordings/storage/tagRows'
import { replaceKeyRows, replaceRows } from '../../src/recordings/storage/timelineRows'
import { selectKeyRows } from '../../src/recordings/timeline/rows'
import { libraryOpened } from '../../src/redux'
import { HOUR } from '../../src/time'
import { createScriptedRows, createSimulatedTimeline } from '../hall/sampleTimeline'
import { getPictureSize } from './camera'
import { RECORDINGS } from './files'
import { drawScene } from './scene'
import { createStillVideo, encodeStillFrame } from './stillVideo'
import { encodeJpeg } from './videos'

async function createClip(isLandscape) {
  const canvas = Object.assign(document.createElement('canvas'), getPictureSize(isLandscape))
  drawScene(canvas, { hits: {}, zoom: 0, at: 0 })
  const frame = await encodeStillFrame(canvas)
  return {
    frame,
    video: await createStillVideo(frame, 1000),
    thumbnail: await encodeJpeg(canvas),
    aspectRatio: canvas.width / canvas.height,
  }
}

function createTimeline({ bout, script }) {
  if (bout) return createSimulatedTimeline(bout)
  return { rows: script ? createScriptedRows(script) : [], durationMs: 180_000 }
}

async function addSample(db, disk, sample, index, clip) {
  const { strip = 1, tags = [], isPortrait, bout, script, video, ...fields } = sample
  const id = crypto.randomUUID()
  const { rows, durationMs } = createTimeline(sample)
  const videoBlob =
    video ?? (rows.length > 0 ? await createStillVideo(clip.frame, durationMs) : clip.video)
  const startedAt = new Date(Date.now() - index * 1.3 * HOUR).toISOString()
  const defaults = {
    status: 'ready',
    videoUri: `${id}.mp4`,
    thumbUri: `${id}.jpg`,
    durationMs,
    finalLeft: 5,
    finalRight: index % 5,
    weapon: 'epee',
  }

  await upsertDraft(
    db,
    createDraft({ id, boxId: `SkF:${strip}`, startedAt, aspectRatio: clip.aspectRatio }),
  )
  await updateRecording(db, id, { ...defaults, ...getResultFields(rows), ...fields })
  await replaceRows(db, id, 0, rows)
  await replaceKeyRows(db, id, selectKeyRows(rows))
  for (const tag of tags) await linkTag(db, [id], tag)
  await Promise.all([
    disk.write(RECORDINGS + defaults.videoUri, videoBlob),
    disk.write(RECORDINGS + defaults.thumbUri, clip.thumbnail),
  ])
}

/** Fills the library at once, for benchmarks and tests. docs/development.md lists a sample's fields. */
export async function addSampleRecordings({ store, services }, disk, samples) {
  const [portraitClip, landscapeClip] = await Promise.all([false, true].map(createClip))
  await services.database.transact(async (db) => {
    for (const [index, sample] of samples.entries()) {
      await addSample(db, disk, sample, index, sample.isPortrait ? portraitClip : landscapeClip)
    }
    store.dispatch(
      libraryOpened({ recordings: await readRecordings(db), tags: await readTags(db) }),
    )
  })
}
