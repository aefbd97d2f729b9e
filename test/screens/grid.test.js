import { act, fireEvent, screen } from '@testing-library/react-native'
import { selectWatchedIds, watchBox } from '../../src/redux'
import {
  activateTileButton,
  getButton,
  pressButtons,
  renderApp,
  waitMs,
} from '../support/renderApp'

let app

const getWatchedIds = () => selectWatchedIds(app.store.getState())

beforeEach(async () => {
  app = await renderApp({ strip: 1, leftScore: 5, rightScore: 3 }, { strip: 2 }, { strip: 3 })
  act(() => [1, 2, 3].forEach((strip) => app.store.dispatch(watchBox(`SkF:${strip}`))))
})

async function loseAllBoxes() {
  for (const box of app.hall.boxes) box.isSilent = true
  act(() => app.hall.lockPhone(14_000))
  await waitMs(100)
}

test('a double tap on Remove removes one lost tile', async () => {
  await pressButtons('Watch (3)')
  await loseAllBoxes()
  activateTileButton('Remove Strip 1')
  await waitMs(200)
  activateTileButton('Remove Strip 2')
  expect(getWatchedIds()).toEqual(['SkF:2', 'SkF:3'])
})

test('a double tap in Arrange removes one box', async () => {
  await pressButtons('Watch (3)', 'More options', 'Arrange boxes')
  fireEvent.press(getButton('Remove Strip 1'))
  await waitMs(200)
  fireEvent.press(getButton('Remove Strip 2'))
  expect(getWatchedIds()).toEqual(['SkF:2', 'SkF:3'])
})

test('the toast undoes a removal', async () => {
  await pressButtons('Watch (3)', 'More options', 'Arrange boxes', 'Remove Strip 2', 'Undo')
  expect(getWatchedIds()).toEqual(['SkF:1', 'SkF:2', 'SkF:3'])
})

test('a target chosen in Box Settings applies to that box', async () => {
  await pressButtons(/^Strip 1/, 'Edit box', /^Target score/, '5 touches', 'Save', 'Back')
  expect(getButton('Strip 1, Foil, 5 to 3, Finished')).toBeOnTheScreen()
})

test.each(['Watch (3)', /^Strip 1/])(
  'after %s, full screen hides the app bar until it is exited',
  async (name) => {
    await pressButtons(name, 'Full screen')
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull()
    await pressButtons('Exit full screen')
    expect(getButton('Back')).toBeOnTheScreen()
  },
)

test('Single Box shows the last result from the swapped side', async () => {
  await pressButtons(/^Strip 1/, 'Swap sides')
  app.hall.boxes[0].clear()
  await waitMs(500)
  expect(screen.getByText('Last 3–5')).toBeOnTheScreen()
})

test('the Scanner says that no box is nearby while silent boxes are still listed', async () => {
  await loseAllBoxes()
  await waitMs(10_000)
  expect(screen.getAllByTestId('box-row')).toHaveLength(3)
  expect(screen.getByText(/^No scoring boxes nearby/)).toBeOnTheScreen()
})
