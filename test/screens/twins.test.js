import { act, screen } from '@testing-library/react-native'
import { saveProfile } from '../../src/redux'
import { MINUTE } from '../../src/time'
import {
  activateTileButton,
  getButton,
  pressButtons,
  renderApp,
  waitMs,
} from '../support/renderApp'

let app

beforeEach(async () => {
  app = await renderApp({ strip: 1, leftScore: 4, rightScore: 3 }, { strip: 1 })
  await waitMs(1000)
  act(() => app.store.dispatch(saveProfile('SkF:1', { stripLabel: 'Maya', watched: true })))
})

test('twins have distinct names', () => {
  expect(getButton('Maya, Strip 1, Foil, 4 to 3')).toBeOnTheScreen()
  expect(getButton('Strip 1 #2, Foil, 0 to 0')).toBeOnTheScreen()
})

test('the hint counts twins, and returns for another strip number', async () => {
  expect(screen.getByText(/^2 boxes share strip number 1/)).toBeOnTheScreen()
  await pressButtons('Got it')
  for (let count = 0; count < 3; count++) app.hall.addBox({ strip: 6 })
  await waitMs(1500)
  expect(screen.getByText(/^3 boxes share strip number 6/)).toBeOnTheScreen()
})

test('a lost tile offers the live box with its number', async () => {
  await pressButtons('Watch (1)')
  app.hall.boxes[0].isSilent = true
  await waitMs(14_000)
  activateTileButton(/^Switch Maya/)
  await waitMs(500)
  await pressButtons(/^0–0 · Foil/)
  expect(getButton('Maya, Strip 1, Foil, 0 to 0')).toBeOnTheScreen()
})

describe('after a gap that leaves them ambiguous', () => {
  beforeEach(async () => {
    app.hall.boxes[0].clear()
    app.hall.boxes[1].set({ leftScore: 4, rightScore: 2 })
    act(() => app.hall.lockPhone(20 * MINUTE))
    await waitMs(2000)
  })

  test('both bouts are listed, with no label', () => {
    expect(screen.getAllByTestId('box-row')).toHaveLength(2)
    expect(screen.queryByText('Maya')).toBeNull()
  })

  test('two taps in the Scanner restore the label', async () => {
    await pressButtons('Choose', /^0–0 · Foil/)
    expect(getButton('Maya, Strip 1, Foil, 0 to 0')).toBeOnTheScreen()
    expect(screen.queryByText(/Which/)).toBeNull()
  })

  test('a tap on the tile asks, with what the box last showed', async () => {
    await pressButtons('Watch (1)')
    activateTileButton(/^Strip 1, .*Which box\?$/)
    await waitMs(500)
    expect(screen.getByText('It showed 4–3 · Foil · 03:00, 20 min ago.')).toBeOnTheScreen()
  })
})
