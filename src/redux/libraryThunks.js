import i18n, { describeStop } from '../i18n'
import { getExportFileName, getExtension, NewerDatabaseError, writeSubtitles } from '../recordings'
import {
  libraryOpened,
  libraryRefused,
  recordingChanged,
  recordingRemoved,
  recordingRetagged,
  tagRemoved,
} from './LibrarySlice'
import { toastRaised } from './ToastSlice'

const RECOVERY_NEWS_BY_WEIGHT = ['unrecoverable', 'deferred', 'recovered']

/** Makes a thunk show a toast if it fails, and resolve to whether it worked. */
function toastingFailure(message, thunk) {
  return async (dispatch, getState, services) => {
    try {
      await thunk(dispatch, services)
      return true
    } catch {
      dispatch(toastRaised(message))
      return false
    }
  }
}

export function openLibrary() {
  return async (dispatch, getState, { library, sharing }) => {
    // Copies live in the cache, so the system clears whatever this cannot.
    sharing.removeOldCopies().catch(() => {})
    try {
      const { recoveries, ...contents } = await library.open({
        strayTitle: i18n.t('library.recoveredTitle'),
      })
      dispatch(libraryOpened(contents))
      const news = RECOVERY_NEWS_BY_WEIGHT.find((outcome) => recoveries.includes(outcome))
      if (news) dispatch(toastRaised(news))
    } catch (error) {
      dispatch(libraryRefused(error instanceof NewerDatabaseError ? 'tooNew' : 'unreadable'))
    }
  }
}

export function editRecording(id, changes) {
  return toastingFailure('writeFailed', (dispatch, { library }) => {
    dispatch(recordingChanged({ id, changes }))
    return library.update(id, changes)
  })
}

export function deleteRecording(id) {
  return toastingFailure('writeFailed', async (dispatch, { library }) => {
    await library.remove(id)
    dispatch(recordingRemoved(id))
  })
}

export function tagRecording(id, name) {
  return toastingFailure('writeFailed', async (dispatch, { library }) => {
    dispatch(recordingRetagged(await library.tag(id, name)))
  })
}

export function untagRecording(id, tagId) {
  return toastingFailure('writeFailed', async (dispatch, { library }) => {
    dispatch(recordingRetagged(await library.untag(id, tagId)))
  })
}

export function deleteTag(tagId) {
  return toastingFailure('writeFailed', async (dispatch, { library }) => {
    await library.removeTag(tagId)
    dispatch(tagRemoved(tagId))
  })
}

export function shareVideo(recording) {
  return toastingFailure('shareFailed', (dispatch, { files, sharing }) => {
    const name = getExportFileName(recording, getExtension(recording.videoUri))
    return sharing.shareFile(files.getUri(recording.videoUri), name)
  })
}

export function shareSubtitles(recording) {
  return toastingFailure('shareFailed', async (dispatch, { library, sharing }) => {
    const describe = (stop) => describeStop(i18n.t, stop, recording.swapped)
    const text = writeSubtitles(recording, await library.readTimeline(recording.id), describe)
    await sharing.shareText(text, getExportFileName(recording, 'srt'))
  })
}
