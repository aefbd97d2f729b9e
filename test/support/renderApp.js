import { act, fireEvent, render, screen } from '@testing-library/react-native'
import App from '../../App'
import { Measured } from '../../src/components'
import { createProcess, advanceTime } from './launchApp'

export const PORTRAIT = { width: 390, height: 760 }
export const LANDSCAPE = { width: 760, height: 390 }

const TIMER_STEP_MS = 100

/** Advances fake timers in steps, so that timers set by one render fire in a later step. */
export async function waitMs(ms) {
  for (let remainingMs = ms; remainingMs > 0; remainingMs -= TIMER_STEP_MS) {
    await act(() => advanceTime(Math.min(remainingMs, TIMER_STEP_MS)))
  }
}

/** There is no layout engine here, so every measured view is told its size. */
export async function layOut(layout = PORTRAIT) {
  for (let depth = 0; depth < 2; depth++) {
    for (const view of screen.UNSAFE_queryAllByType(Measured)) {
      fireEvent(view.children[0], 'layout', { nativeEvent: { layout } })
    }
    await waitMs(500)
  }
}

export function getButton(name) {
  return screen.getByRole('button', { name })
}

export function pressControl(name) {
  fireEvent.press(screen.getByRole(/button|menuitem|radio$|checkbox/, { name }))
}

/** Presses each control in turn, and waits for what it opens to be laid out. */
export async function pressButtons(...names) {
  for (const name of names) {
    pressControl(name)
    await waitMs(100)
    await layOut()
  }
}

/** A tile's buttons are gesture handlers, so they are activated as a screen reader does. */
export function activateTileButton(name, actionName = 'activate') {
  fireEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName } })
}

/** The whole app on native components, with these simulated boxes in range. */
export async function renderApp(...boxes) {
  const { hall, core } = createProcess()
  boxes.forEach(hall.addBox)
  render(<App core={core} />)
  await waitMs(100)
  await waitMs(500)
  return { hall, ...core }
}

/** Remounts the root component in the same process, as Android does when the text size changes. */
export async function recreateActivity(core) {
  screen.unmount()
  render(<App core={core} />)
  await waitMs(2000)
}
