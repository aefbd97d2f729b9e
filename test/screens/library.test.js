import { act, fireEvent, screen } from '@testing-library/react-native'
import { selectRecordings, selectTags, settingsChanged } from '../../src/redux'
import { phone } from '../fakes/phone'
import { getButton, pressButtons, pressControl, renderApp, waitMs } from '../support/renderApp'
import { storeRecordings } from '../support/storedRecordings'

let app

const getRecordings = () => selectRecordings(app.store.getState())
const getChipNames = () =>
  screen.getAllByRole('checkbox').map((chip) => chip.props.accessibilityLabel)

async function searchFor(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text)
  await waitMs(100)
}

beforeEach(async () => {
  await storeRecordings(
    { boxId: 'SkF:1', leftName: 'Maya', rightName: 'Chen', tags: ['final', 'open'] },
    { boxId: 'SkF:12', tags: ['pool 1', 'open'] },
    { boxId: 'SkF:1', tags: ['pool 2'] },
  )
  app = await renderApp()
  await pressButtons('Library')
})

test('each day has a heading with its count', () => {
  expect(screen.getByText('Today').parent.parent).toHaveTextContent('Today2 recordings')
  expect(screen.getByText('Friday 5 March').parent.parent).toHaveTextContent(/1 recording$/)
})

test('chips offer only the tags that still match', async () => {
  await searchFor('CHEN')
  expect(getChipNames()).toEqual(['final', 'open'])
})

test('default titles and their search follow the language', async () => {
  act(() => app.store.dispatch(settingsChanged({ language: 'fr' })))
  await searchFor('piste 12')
  expect(screen.getByTestId('recording-row')).toHaveTextContent(/Piste 12/)
})

test('a long-press starts a selection, which can be tagged', async () => {
  fireEvent(getButton(/^Strip 12/), 'longPress')
  await pressButtons(/^Strip 1,/, 'Add tag')
  fireEvent.changeText(screen.getByLabelText('Tag name'), 'keep')
  await pressButtons('Add')
  expect(getRecordings().map(({ tagIds }) => tagIds.length)).toEqual([2, 3, 2])
})

describe('with all that are shown selected', () => {
  beforeEach(async () => {
    await searchFor('open')
    await pressButtons('More options', 'Select recordings', 'Select all')
  })

  test('the confirmation gives the count and the space', async () => {
    await pressButtons('Delete selected')
    expect(screen.getByText('Delete 2 recordings?')).toBeOnTheScreen()
    expect(screen.getByText(/^This frees 120 MB/)).toBeOnTheScreen()
  })

  test('only those are deleted', async () => {
    await pressButtons('Delete selected', 'Delete')
    expect(phone.listPaths()).toEqual(['documents/recordings/r2.mov'])
  })

  test('one that a new search hides is not deleted', async () => {
    await searchFor('maya')
    await pressButtons('Delete selected', 'Delete')
    expect(getRecordings().map(({ id }) => id)).toEqual(['r1', 'r2'])
  })
})

test("a double tap on a recording's chip removes one tag", async () => {
  await pressButtons(/^Maya v Chen/)
  for (const name of ['Remove tag final', 'Remove tag open']) {
    pressControl(name)
    await waitMs(200)
  }
  expect(getRecordings()[0].tagIds).toHaveLength(1)
})

test('a double tap on a bin in Manage tags deletes one tag', async () => {
  await pressButtons(
    'More options',
    'Select recordings',
    'Select all',
    'Delete selected',
    'Delete',
    'More options',
    'Manage tags',
  )
  for (const name of ['Delete tag final', 'Delete tag open']) {
    pressControl(name)
    await waitMs(200)
  }
  expect(selectTags(app.store.getState())).toHaveLength(3)
})
