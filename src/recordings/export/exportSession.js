import { isStorageFullError, StorageFullError } from '../../errors'
import { createErrorLogger, logError } from '../../logger'
import { createStateMachine } from '../../stateMachine'
import { SECOND } from '../../time'
import { getUsableBytes } from '../freeSpace'
import { estimateExportBytes, selectPlanRows } from './exportPlan'

/**
 *   preparing → rendering → sharing → finished, or from any of the first three → failed
 *
 * @typedef {object} ExportState
 * @property {string} status
 * @property {number} progress From 0 to 1.
 * @property {?('storageFull' | 'cancelled' | 'background' | 'pageKilled' | 'stalled' |
 *   'unsupported' | 'unknown')} errorCode
 */

const STALL_TIMEOUT_MS = 20 * SECOND
// An encoder can exceed its target bitrate.
const SIZE_SAFETY_FACTOR = 1.3

const failExport = (state, errorCode) => ({ status: 'failed', errorCode })

const TRANSITIONS = {
  preparing: { prepared: () => ({ status: 'rendering' }), aborted: failExport },
  rendering: {
    progressed: (state, progress) => ({ progress }),
    rendered: () => ({ status: 'sharing', progress: 1 }),
    aborted: failExport,
  },
  // The share sheet sends an Android app to the background, which must not abort it.
  sharing: { shared: () => ({ status: 'finished' }), shareFailed: failExport },
  finished: {},
  failed: {},
}

/** Runs one export. `pageProps` are the functions that the export page calls across the bridge. */
export function createExportSession(
  { exporter, files, library, lifeCycle, sharing },
  { recording, plan, fileName, language },
) {
  const machine = createStateMachine(
    { status: 'preparing', progress: 0, errorCode: null },
    TRANSITIONS,
  )
  const sourceUri = files.getUri(recording.videoUri)
  let job = null
  let hasPageLoaded = false
  let stallTimer = null

  function removeOutput() {
    return exporter.removeOutput().catch(createErrorLogger('Removing a partial export'))
  }

  function abortExport(errorCode, error) {
    if (!machine.sendEvent('aborted', errorCode)) return
    if (error) logError('Exporting a video', error)
    clearTimeout(stallTimer)
    removeOutput()
  }

  function abortWithError(error) {
    abortExport(isStorageFullError(error) ? 'storageFull' : 'unknown', error)
  }

  function restartStallTimer() {
    clearTimeout(stallTimer)
    stallTimer = setTimeout(
      () => abortExport('stalled', new Error(`No call from the page for ${STALL_TIMEOUT_MS} ms`)),
      STALL_TIMEOUT_MS,
    )
  }

  /** Once the export has ended, every call rejects, which stops the page. */
  function exposeToPage(handler) {
    return async (...args) => {
      if (machine.getState().status !== 'rendering') throw new Error('The export has ended')
      restartStallTimer()
      try {
        return await handler(...args)
      } catch (error) {
        abortWithError(error)
        throw error
      }
    }
  }

  async function assertFreeSpace(requiredBytes) {
    if (requiredBytes > getUsableBytes(await files.getFreeBytes()))
      throw new StorageFullError(`The export needs ${requiredBytes} bytes`)
  }

  // On iOS, appending to a file on a full disk raises a native exception.
  async function writeOutput(position, base64) {
    await assertFreeSpace(base64.length)
    if (machine.getState().status === 'rendering') await exporter.writeBase64(position, base64)
  }

  async function prepareJob() {
    await exporter.removeOutput()
    await assertFreeSpace(estimateExportBytes(plan) * SIZE_SAFETY_FACTOR)

    const { id, videoUri, nudgeMs, swapped, leftName, rightName } = recording
    const rows = selectPlanRows(await library.readRows(id), plan, nudgeMs)
    job = {
      plan,
      rows,
      language,
      sourceSize: files.getSize(videoUri),
      recording: { nudgeMs, swapped, leftName, rightName },
    }
    if (machine.sendEvent('prepared')) restartStallTimer()
  }

  async function shareOutput() {
    clearTimeout(stallTimer)
    machine.sendEvent('rendered')
    try {
      await sharing.shareFile(exporter.getOutputUri(), fileName, { shouldMove: true })
      machine.sendEvent('shared')
    } catch (error) {
      logError('Sharing an export', error)
      machine.sendEvent('shareFailed', 'unknown')
    }
    await removeOutput()
  }

  const handlePageKilled = () => abortExport('pageKilled', new Error('The web view process ended'))

  return {
    getState: machine.getState,
    subscribe: machine.subscribe,
    cancelExport: () => abortExport('cancelled'),

    /** Returns the function that ends the session, and cancels it if it is still running. */
    startExport() {
      prepareJob().catch(abortWithError)
      const unsubscribe = lifeCycle.onForegroundChange(() => abortExport('background'))
      return () => {
        unsubscribe()
        abortExport('cancelled')
      }
    },

    pageProps: {
      // The web view reloads the page when its process dies, so a second load is a failure.
      loadJob: exposeToPage(() => {
        if (hasPageLoaded) handlePageKilled()
        hasPageLoaded = true
        return job
      }),
      readSource: exposeToPage((position, length) =>
        exporter.readBase64(sourceUri, position, length),
      ),
      writeOutput: exposeToPage(writeOutput),
      reportProgress: exposeToPage((progress) => machine.sendEvent('progressed', progress)),
      reportSuccess: exposeToPage(() => void shareOutput()),
      reportFailure: async (errorCode, message) => abortExport(errorCode, new Error(message)),
      dom: {
        onContentProcessDidTerminate: handlePageKilled,
        onRenderProcessGone: handlePageKilled,
      },
    },
  }
}
