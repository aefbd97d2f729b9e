// Phones run Yoga with its legacy errata, which a browser cannot show.
import { Dimensions, Platform } from 'react-native'
import { act, screen } from '@testing-library/react-native'
import { watchBox } from '../../src/redux'
import { layOut, pressControl, renderApp, waitMs } from '../support/renderApp'
import { storeRecordings } from '../support/storedRecordings'
import { findLayoutDifferences, loadLayoutEngine } from '../support/yogaLayout'

// Each path is the controls to press. Together they open every screen, menu and dialog.
// prettier-ignore
const PATHS = {
  repeater: [/^Strip 4/, 'Full screen', 'Exit full screen', 'Edit box', /^Target score/, 'Cancel', 'Forget this box', 'Cancel', 'Pink', 'Back', 'Discard'],
  twins: ['Choose'],
  grid: ['Watch (2)', 'More options', /^Target score/, 'Cancel', 'More options', 'Arrange boxes', 'Remove Strip 4', 'Done', 'More options', 'Remove all', 'Remove all'],
  settings: ['Settings', /^Theme/, 'Cancel', /^Language/],
  recorder: [/^Strip 4/, 'Record', /^Box to record/, 'Cancel', 'Start recording', 'Back', 'Keep recording', 'Stop recording', 'Edit details'],
  player: ['Library', /^Final/, 'Next touch', 'More options', 'Adjust sync', 'Done', 'More options', 'Delete'],
  sharing: ['Library', /^Final/, 'Share', /^Whole bout/, 'Cancel', 'Original video'],
  library: ['Library', /^Broken/, 'Back', 'More options', 'Manage tags', 'Delete tag open', 'Cancel', 'Done', 'More options', 'Select recordings', 'Select all', 'Add tag'],
}
// prettier-ignore
const RECORDINGS = [
  { title: 'Final', leftName: 'Maya', tags: ['open'], script: [[0, {}], [5000, { leftScore: 1 }]] },
  { title: 'Broken', durationMs: 0 },
]

beforeAll(loadLayoutEngine)

describe.each([
  ['ios', { width: 390, height: 760 }],
  ['android', { width: 760, height: 390 }],
])('on %s at %j', (os, windowSize) => {
  test.each(Object.keys(PATHS))('the %s screens lay out as they do in CSS', async (pathName) => {
    Platform.OS = os
    await storeRecordings(...RECORDINGS)
    Dimensions.set({ window: { ...windowSize, scale: 3, fontScale: 1 } })
    const app = await renderApp({ strip: 4, leftScore: 3 }, { strip: 5 }, { strip: 5 })
    await waitMs(1000)
    act(() => ['SkF:4', 'SkF:5'].forEach((boxId) => app.store.dispatch(watchBox(boxId))))
    act(() => app.hall.lockPhone(60_000))
    await waitMs(2000)

    const differences = findLayoutDifferences(screen.toJSON(), windowSize)
    for (const name of PATHS[pathName]) {
      pressControl(name)
      await waitMs(100)
      await layOut(windowSize)
      const [difference] = findLayoutDifferences(screen.toJSON(), windowSize)
      if (difference) differences.push(`After ${name}: ${difference}`)
    }
    expect(differences).toEqual([])
  })
})
