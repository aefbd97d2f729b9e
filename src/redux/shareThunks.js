import i18n, { describeTouches, getRecordingTitle } from '../i18n'
import { createErrorLogger } from '../logger'
import { formatSubtitles, getExportFileName, getExtension, selectKeyRows } from '../recordings'
import { reportError } from './ToastSlice'

function getFileName(recording, extension) {
  return getExportFileName(recording, { title: getRecordingTitle(i18n.t, recording), extension })
}

export function shareOriginalVideo(recording) {
  return (dispatch, getState, { files, sharing }) =>
    sharing
      .shareFile(
        files.getUri(recording.videoUri),
        getFileName(recording, getExtension(recording.videoUri)),
      )
      .catch((error) => dispatch(reportError('Sharing a video', error, 'shareFailed')))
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

/** Removes old shared copies, and the partial file of an export that a kill interrupted. */
export function removeTemporaryFiles() {
  return (dispatch, getState, { exporter, sharing }) =>
    Promise.all([sharing.removeOldCopies(), exporter.removeOutput()]).catch(
      createErrorLogger('Removing temporary files'),
    )
}
