import { NewerFormatError } from '../errors'
import { createErrorLogger, logError } from '../logger'
import { isPlayable, recoverDraft, retryUnplayable } from '../recordings'
import {
  libraryOpened,
  libraryOpenFailed,
  recordingChanged,
  recordingSaved,
  recordingsRemoved,
  selectRecordings,
  selectTagsById,
  tagLinked,
  tagRemoved,
  tagUnlinked,
} from './LibrarySlice'
import { reportError, toastRaised } from './ToastSlice'

/** Wraps a thunk so that it reports its failure, and resolves to whether it succeeded. */
function reportWriteErrors(context, thunk) {
  return async (dispatch) => {
    try {
      await dispatch(thunk)
      return true
    } catch (error) {
      dispatch(reportError(context, error, 'writeFailed'))
      return false
    }
  }
}

/** Resolves to the message that describes the outcome. */
function recoverRecording(draft) {
  return async (dispatch, getState, { database, files, videos }) => {
    const recording = await recoverDraft({ database, files, videos }, draft)
    if (!recording) return 'unrecoverable'
    dispatch(recordingSaved(recording))
    return isPlayable(recording) ? 'recovered' : 'unplayable'
  }
}

/** Loading a damaged video can take 20 s, so this runs after the Library is open. */
function runRecovery({ recordings, drafts, wasQuarantined }) {
  return async (dispatch, getState, { database, files, videos }) => {
    if (wasQuarantined) dispatch(toastRaised('libraryDamaged'))
    for (const draft of drafts) {
      const message = await dispatch(recoverRecording(draft)).catch(
        createErrorLogger(`Recovering ${draft.id}`, 'saveDeferred'),
      )
      if (!wasQuarantined) dispatch(toastRaised(message))
    }
    for (const recording of recordings.filter((candidate) => !isPlayable(candidate))) {
      const updatedRecording = await retryUnplayable({ database, files, videos }, recording).catch(
        createErrorLogger(`Retrying ${recording.id}`),
      )
      if (updatedRecording) dispatch(recordingSaved(updatedRecording))
    }
  }
}

export function openLibrary() {
  return async (dispatch, getState, { library }) => {
    try {
      const contents = await library.open()
      dispatch(libraryOpened(contents))
      dispatch(runRecovery(contents))
    } catch (error) {
      logError('Opening the library', error)
      dispatch(libraryOpenFailed(error instanceof NewerFormatError ? 'tooNew' : 'unreadable'))
    }
  }
}

export function editRecording(id, changes) {
  return reportWriteErrors(`Updating recording ${id}`, (dispatch, getState, { library }) => {
    dispatch(recordingChanged({ id, changes }))
    return library.updateRecording(id, changes)
  })
}

export function deleteRecordings(ids) {
  return reportWriteErrors('Deleting recordings', async (dispatch, getState, { library }) => {
    await library.deleteRecordings(ids)
    dispatch(recordingsRemoved(ids))
  })
}

export function tagRecordings(ids, name) {
  return reportWriteErrors('Adding a tag', async (dispatch, getState, { library }) => {
    dispatch(tagLinked({ ids, tag: await library.linkTag(ids, name) }))
  })
}

function offerTagUndo(ids, { name }) {
  return toastRaised('removed', { values: { name }, undoAction: tagRecordings(ids, name) })
}

export function untagRecording(id, tagId) {
  return reportWriteErrors('Removing a tag', async (dispatch, getState, { library }) => {
    await library.unlinkTag(id, tagId)
    dispatch(tagUnlinked({ ids: [id], tagId }))
    dispatch(offerTagUndo([id], selectTagsById(getState())[tagId]))
  })
}

export function deleteTag(tagId) {
  return reportWriteErrors('Deleting a tag', async (dispatch, getState, { library }) => {
    const tag = selectTagsById(getState())[tagId]
    const ids = selectRecordings(getState())
      .filter(({ tagIds }) => tagIds.includes(tagId))
      .map(({ id }) => id)
    await library.deleteTag(tagId)
    dispatch(tagUnlinked({ ids, tagId }))
    dispatch(tagRemoved(tagId))
    dispatch(offerTagUndo(ids, tag))
  })
}
