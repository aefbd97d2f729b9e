import { createScriptedRows } from '../../dev/hall/sampleTimeline'
import { completeDraft, getResultFields } from '../../src/recordings/saving'
import { createDraft } from '../../src/recordings/storage/recordingRows'
import { HOUR } from '../../src/time'
import { writeToCache } from '../fakes/fileSystem'
import { launchApp } from './launchApp'

/**
 * Stores recordings for the next launch, the newest first and six hours apart. A sample is
 * Recording fields, with `tags`, a timeline `script` and the video's `content`.
 */
export async function storeRecordings(...samples) {
  const { database, files, library } = (await launchApp()).services
  for (const [
    index,
    { tags = [], script = [[0, {}]], content = { size: 60e6 }, ...fields },
  ] of samples.entries()) {
    const id = `r${index}`
    const durationMs = 60_000
    const videoUri = `${id}.mov`
    const rows = createScriptedRows(script)
    const startedAt = new Date(Date.now() - index * 6 * HOUR).toISOString()
    const draft = createDraft({ id, startedAt, boxId: 'SkF:4', stoppedMs: durationMs })
    await files.moveFromCache(
      writeToCache('Camera', videoUri, { durationMs, ...content }),
      videoUri,
    )
    await completeDraft(
      database,
      draft,
      { videoUri, durationMs, ...getResultFields(rows), ...fields },
      rows,
    )
    for (const tag of tags) await library.linkTag([id], tag)
  }
}
