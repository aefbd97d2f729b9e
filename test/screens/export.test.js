import { act, screen } from '@testing-library/react-native'
import { HOUR } from '../../src/time'
import { File } from '../fakes/fileSystem'
import { phone } from '../fakes/phone'
import { launchApp } from '../support/launchApp'
import { getButton, pressButtons, pressControl, renderApp, waitMs } from '../support/renderApp'
import { storeRecordings } from '../support/storedRecordings'
import { createScore, DARK, ON } from '../support/timelines'

const ORIGINAL_PATH = 'documents/recordings/r0.mov'
// prettier-ignore
const SCRIPT = [[0, {}], [10_000, { hitLeft: ON }], [12_000, DARK], [14_000, createScore(1, 0)], [30_000, { hitLeft: ON }], [34_000, createScore(2, 0)]]

const encodeText = (text) => Buffer.from(text).toString('base64')

async function openRecording(fields) {
  await storeRecordings({
    script: SCRIPT,
    leftName: 'Maya',
    rightName: 'Chen',
    content: { bytes: Buffer.from('original') },
    ...fields,
  })
  await renderApp()
  await pressButtons('Library', /^Maya v Chen/)
}

async function startExport() {
  await openRecording()
  await pressButtons('Share', /^Highlights/)
  const job = await phone.exportPage.loadJob()
  await phone.exportPage.writeOutput(0, encodeText('output'))
  return job
}

test('Share lists each export with its length and size', async () => {
  await openRecording()
  await pressButtons('Share')
  for (const text of [
    '1–0 · 00:06 · about 3.1 MB',
    '2 points · 00:12 · about 6.2 MB',
    '01:00 · about 31 MB',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test('a recording with no box shares its original directly, and shows that it is busy', async () => {
  await openRecording({ boxId: null })
  await pressButtons('Share')
  expect(screen.getByText('Preparing the video…')).toBeOnTheScreen()
  expect(phone.shared[0].bytes.toString()).toBe('original')
})

test('the page gets its job and can read the original', async () => {
  const job = await startExport()
  expect(job).toMatchObject({
    sourceSize: 8,
    language: 'en',
    recording: { leftName: 'Maya' },
    plan: { clips: [{ startMs: 6000 }, { startMs: 26_000 }] },
  })
  expect(await phone.exportPage.readSource(0, 4)).toBe(encodeText('orig'))
})

test('progress shows, and the display stays on meanwhile', async () => {
  await startExport()
  await act(() => phone.exportPage.reportProgress(0.4))
  expect(screen.getByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen()
  expect(phone.awakeTags.size).toBe(1)
})

test('a finished export is shared, and leaves only the shared file', async () => {
  await startExport()
  await act(() => phone.exportPage.reportSuccess())
  act(() => phone.sleep(1000))
  await waitMs(3000)
  expect(phone.shared).toMatchObject([
    {
      name: 'Maya v Chen 2027-03-06 Highlights.mp4',
      mimeType: 'video/mp4',
      bytes: Buffer.from('output'),
    },
  ])
  expect(phone.listPaths()).toEqual([expect.stringMatching(/^cache\/outbox/), ORIGINAL_PATH])
  expect(phone.awakeTags.size).toBe(0)
})

test('too little space is refused before the page starts', async () => {
  await openRecording()
  phone.freeBytes = 70e6
  await pressButtons('Share', /^Whole bout/)
  expect(screen.getByText(/not enough free storage/)).toBeOnTheScreen()
  expect(phone.exportPage).toBeNull()
})

async function writeToFullDisk() {
  phone.failing.write = true
  await expect(phone.exportPage.writeOutput(6, encodeText('more'))).rejects.toThrow('ENOSPC')
}

test.each([
  ['Cancel', () => pressControl('Cancel'), /You cancelled/],
  ['the background', () => phone.setAppState('background'), /left the screen/],
  ['a killed web view', () => phone.exportPage.killProcess(), /The system stopped/],
  ['a reloaded page', () => phone.exportPage.loadJob(), /The system stopped/],
  ['a stall', () => jest.advanceTimersByTime(21_000), /stopped making progress/],
  [
    'a missing encoder',
    () => phone.exportPage.reportFailure('unsupported', 'No H.264'),
    /cannot convert/,
  ],
  ['a full disk', writeToFullDisk, /not enough free storage/],
])(
  '%s ends in a message, with no partial file, and offers the original',
  async (name, interruptExport, message) => {
    await startExport()
    await act(async () => interruptExport())
    await expect(phone.exportPage.writeOutput(0, encodeText('late'))).rejects.toThrow('ended')
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(getButton('Original video')).toBeOnTheScreen()
    expect(phone.listPaths()).toEqual([ORIGINAL_PATH])
  },
)

test('the partial file of a killed app is removed at the next launch', async () => {
  await startExport()
  await launchApp()
  expect(phone.listPaths()).toEqual([ORIGINAL_PATH])
})

test('with no space for a copy, the original itself is shared', async () => {
  await openRecording({ content: { size: 780e6 } })
  phone.freeBytes = 70e6
  await pressButtons('Share', /^Original video/)
  expect(phone.shared).toMatchObject([{ name: 'r0.mov' }])
  expect(phone.listPaths()).toEqual([ORIGINAL_PATH])
})

test('cancelling a slow copy opens no share sheet, and removes the copy', async () => {
  await openRecording()
  const { copy } = File.prototype
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async function (destination) {
    await new Promise((resolve) => setTimeout(resolve, 5000))
    return copy.call(this, destination)
  })
  await pressButtons('Share', /^Original video/, 'Cancel')
  await waitMs(5000)
  expect(phone.shared).toEqual([])
  expect(phone.listPaths()).toEqual([ORIGINAL_PATH])
})

test('a shared copy is removed on a later return to the app', async () => {
  await openRecording()
  await pressButtons('Share', /^Original video/)
  await waitMs(3000)
  await act(async () => phone.sleep(2 * HOUR))
  expect(phone.listPaths()).toEqual([ORIGINAL_PATH])
})
