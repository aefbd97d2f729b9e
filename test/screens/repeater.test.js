import { act, screen } from '@testing-library/react-native'
import { hallChanged, selectWatchedIds, watchBox } from '../../src/redux'
import storage from '../fakes/asyncStorage'
import {
  activateTileButton,
  getButton,
  pressButtons,
  renderApp,
  waitMs,
} from '../support/renderApp'

// Every row, tile and full board sits in one PresenceFade, so a profiler there sees its renders.
const mockRenders = []
jest.mock('../../src/components/box/PresenceFade', () => {
  const { Profiler } = require('react')
  const PresenceFade = jest.requireActual('../../src/components/box/PresenceFade').default
  return function ProfiledFade(props) {
    return (
      <Profiler id={`${props.testID} ${props.boxId}`} onRender={(id) => mockRenders.push(id)}>
        <PresenceFade {...props} />
      </Profiler>
    )
  }
})

let app

/** What a change to a strip costs over the next second. */
async function measureCost(strip, change) {
  const box = app.hall.boxes[strip - 1]
  const onDispatch = jest.fn()
  const write = jest.spyOn(storage, 'setItem').mockClear()
  const unsubscribe = app.store.subscribe(onDispatch)
  mockRenders.length = 0
  act(() => app.hall.work(box, change))
  await waitMs(400)
  unsubscribe()
  return {
    dispatches: onDispatch.mock.calls.length,
    writes: write.mock.calls.length,
    renders: [...mockRenders],
  }
}

const NO_COST = { dispatches: 0, writes: 0, renders: [] }
const hitLeft = (box) => box.hit('left')

beforeEach(async () => {
  app = await renderApp(...[1, 2, 3, 4].map((strip) => ({ strip, rssi: -50 })))
  act(() => [1, 2, 3].forEach((strip) => app.store.dispatch(watchBox(`SkF:${strip}`))))
  await waitMs(100)
})

test.each([
  ['row', null, 'box-row SkF:2'],
  ['tile', 'Watch (3)', 'box-tile SkF:2'],
  ['board', /^Strip 2/, 'scoreboard SkF:2'],
])('a light renders its own %s once, and its ticking age nothing', async (name, buttonName, id) => {
  if (buttonName) await pressButtons(buttonName)
  expect(await measureCost(2, hitLeft)).toEqual({ dispatches: 1, writes: 0, renders: [id] })
  expect(await measureCost(2, () => {})).toEqual(NO_COST)
})

test('a box that is not in the grid costs nothing there, and is current on return', async () => {
  await pressButtons('Watch (3)')
  expect(await measureCost(4, (box) => box.award('right'))).toEqual(NO_COST)
  await pressButtons('Back')
  expect(getButton('Strip 4, Foil, 0 to 1')).toBeOnTheScreen()
})

test('a screen reader can move a tile', async () => {
  await pressButtons('Watch (3)')
  activateTileButton(/^Strip 1/, 'moveLater')
  expect(selectWatchedIds(app.store.getState())).toEqual(['SkF:2', 'SkF:1', 'SkF:3'])
})

test('a screen reader can open a tile', async () => {
  await pressButtons('Watch (3)')
  activateTileButton(/^Strip 1/)
  await waitMs(1000)
  expect(getButton('Edit box')).toBeOnTheScreen()
})

test('a screen that crashes offers a way back', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {})
  await pressButtons('Watch (3)')
  const { boxes } = app.store.getState().live
  const publishView = (view) =>
    act(() => app.store.dispatch(hallChanged({ views: [{ boxId: 'SkF:1', view }] })))
  publishView({ presence: 'active', bout: {} })
  log.mockRestore()
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen()

  publishView(boxes['SkF:1'])
  await pressButtons('Back to the boxes')
  expect(screen.getAllByTestId('box-row')).toHaveLength(4)
})
