import i18n, { describeTouches, getRecordingTitle } from '../i18n'
import { createErrorLogger } from '../logger'
import {
  formatSubtitles,
  getExportFileName,
  getExtension,
  getUsableBytes,
  selectKeyRows,
} from '../recordings'
import { reportError } from './ToastSlice'

function getFileName(recording, extension) {
  return getExportFileName(recording, { title: getRecordingTitle(i18n.t, recording), extension })
}

/** A readable file name takes a copy. Where that does not fit, the video keeps its stored name. */
export function shareOriginalVideo(recording, signal) {
  return async (dispatch, getState, { files, sharing }) => {
    const { videoUri } = recording
    try {
      const uri = files.getUri(videoUri)
      const canCopy = files.getSize(videoUri) <= getUsableBytes(await files.getFreeBytes())
      if (canCopy)
        await sharing.shareFile(uri, getFileName(recording, getExtension(videoUri)), { signal })
      else await sharing.shareWithoutCopy(uri)
    } catch (error) {
      dispatch(reportError('Sharing a video', error, 'shareFailed'))
    }
  }
}

export function shareSubtitles(recording) {
  return async (dispatch, getState, { library, sharing }) => {
    try {
      const text = formatSubtitles(recording, selectKeyRows(await library.readRows(recording.id)), {
        noSignalText: i18n.t('board.noSignal'),
        describeCue: (cue) => describeTouches(i18n.t, cue, recording.swapped),
      })
      await sharing.shareText(text, getFileName(recording, 'srt'))
    } catch (error) {
      dispatch(reportError('Sharing subtitles', error, 'shareFailed'))
    }
  }
}

/** Removes the partial file of a killed export now, and old shared copies at each foreground change. */
export function startTemporaryFileCleanup() {
  return (dispatch, getState, { exporter, lifeCycle, sharing }) => {
    const logCleanupError = createErrorLogger('Removing temporary files')
    const removeOldCopies = () => sharing.removeOldCopies().catch(logCleanupError)
    exporter.removeOutput().catch(logCleanupError)
    removeOldCopies()
    lifeCycle.onForegroundChange(removeOldCopies)
  }
}
