import { NewerFormatError } from '../errors'
import { createErrorLogger, logError } from '../logger'
import i18n, { describeStop } from '../i18n'
import { getExportFileName, getExtension, writeSubtitles } from '../recordings'
import {
  libraryOpened,
  libraryRefused,
  recordingChanged,
  recordingRemoved,
  recordingRetagged,
  tagRemoved,
} from './LibrarySlice'
import { reportError, toastRaised } from './ToastSlice'

const RECOVERY_NEWS_BY_WEIGHT = ['unrecoverable', 'deferred', 'recovered']

/** Makes a thunk show a toast if it fails, and resolve to whether it worked. */
function toastingFailure(context, message, thunk) {
  return async (dispatch, getState, services) => {
    try {
      await thunk(dispatch, services)
      return true
    } catch (error) {
      dispatch(reportError(context, error, message))
      return false
    }
  }
}

export function openLibrary() {
  return async (dispatch, getState, { library, sharing }) => {
    // Copies live in the cache, so the system clears whatever this cannot.
    sharing.removeOldCopies().catch(createErrorLogger('Removing old shared copies'))
    try {
      const { recoveries, wasQuarantined, ...contents } = await library.open({
        orphanTitle: i18n.t('library.recoveredTitle'),
      })
      dispatch(libraryOpened(contents))
      const news = RECOVERY_NEWS_BY_WEIGHT.find((outcome) => recoveries.includes(outcome))
      if (wasQuarantined) dispatch(toastRaised('libraryDamaged'))
      else if (news) dispatch(toastRaised(news))
    } catch (error) {
      logError('Opening the library', error)
      dispatch(libraryRefused(error instanceof NewerFormatError ? 'tooNew' : 'unreadable'))
    }
  }
}

export function editRecording(id, changes) {
  return toastingFailure(`Updating recording ${id}`, 'writeFailed', (dispatch, { library }) => {
    dispatch(recordingChanged({ id, changes }))
    return library.update(id, changes)
  })
}

export function deleteRecording(id) {
  return toastingFailure(
    `Deleting recording ${id}`,
    'writeFailed',
    async (dispatch, { library }) => {
      await library.remove(id)
      dispatch(recordingRemoved(id))
    },
  )
}

export function tagRecording(id, name) {
  return toastingFailure('Adding a tag', 'writeFailed', async (dispatch, { library }) => {
    dispatch(recordingRetagged(await library.tag(id, name)))
  })
}

export function untagRecording(id, tagId) {
  return toastingFailure('Removing a tag', 'writeFailed', async (dispatch, { library }) => {
    dispatch(recordingRetagged(await library.untag(id, tagId)))
  })
}

export function deleteTag(tagId) {
  return toastingFailure('Deleting a tag', 'writeFailed', async (dispatch, { library }) => {
    await library.removeTag(tagId)
    dispatch(tagRemoved(tagId))
  })
}

export function shareVideo(recording) {
  return toastingFailure('Sharing a video', 'shareFailed', (dispatch, { files, sharing }) => {
    const name = getExportFileName(recording, getExtension(recording.videoUri))
    return sharing.shareFile(files.getUri(recording.videoUri), name)
  })
}

export function shareSubtitles(recording) {
  return toastingFailure(
    'Sharing subtitles',
    'shareFailed',
    async (dispatch, { library, sharing }) => {
      const describe = (stop) => describeStop(i18n.t, stop, recording.swapped)
      const text = writeSubtitles(recording, await library.readTimeline(recording.id), describe)
      await sharing.shareText(text, getExportFileName(recording, 'srt'))
    },
  )
}
