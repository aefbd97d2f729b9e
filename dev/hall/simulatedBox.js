import { FIELDS, SIDES } from '../../src/boxes/bout'
import { encodeAdvert, FRESH_BOUT } from './encodeAdvert'

/**
 * A scoring box: its state, its clock and the referee's buttons. Time moves only by `advanceTo`.
 * `script` is a generator that works the box and yields how long to wait before its next step.
 */
export function createSimulatedBox({ strip, address, rssi = -60, at = 0, ...fields }) {
  const state = { weapon: 'foil', ...FRESH_BOUT, ...fields }
  let time = at
  let script = null
  let nextStepAt = at

  function runClockTo(until) {
    if (state.clockRunning) {
      const ranMs = Math.min(until - time, state.clockMs)
      state.clockMs -= ranMs
      state.clockRunning = state.clockMs > 0
      if (!state.onBreak) state.passivityMs += ranMs
    }
    time = until
  }

  // A lamp's time is its age. A late or whipover hit's time is frozen.
  const aged = (hit) => hit && { kind: hit.kind, ms: hit.ms ?? time - hit.at }

  const box = {
    strip,
    address,
    rssi,
    state,
    isSilent: false,
    /** What the scripts know and adverts do not say. Simulations check the app against it. */
    truth: { result: null, isBoutOver: false, isChangingFencers: false },

    set: (changes) => void Object.assign(state, changes),
    clear() {
      box.set(FRESH_BOUT)
      box.truth.isBoutOver = false
    },
    lightsOut: () => box.set({ hitLeft: null, hitRight: null }),

    hit(side, kind = 'onTarget', frozenMs = null) {
      box.set({ [FIELDS[side].hit]: { kind, at: time, ms: frozenMs } })
      if (kind !== 'whipover') box.set({ clockRunning: false, passivityMs: 0 })
    },

    /** `sides` is 'left', 'right' or 'both'. */
    award(sides, points = 1) {
      for (const side of sides === 'both' ? SIDES : [sides]) {
        const field = FIELDS[side].score
        state[field] = Math.min(Math.max(state[field] + points, 0), 99)
      }
      if (points > 0) state.scoredLast = sides
    },

    showCard(side, card) {
      const field = FIELDS[side].cards
      state[field] = { ...state[field], ...card }
    },

    play(newScript) {
      script = newScript
      nextStepAt = time
    },

    advanceTo(until) {
      while (script && nextStepAt <= until) {
        runClockTo(nextStepAt)
        const { done, value: waitMs } = script.next()
        if (done) script = null
        else nextStepAt += waitMs
      }
      runClockTo(until)
    },

    packet: () => ({
      address: box.address,
      name: box.strip === null ? null : `SkF:${box.strip}`,
      rssi: box.rssi,
      data: encodeAdvert({
        ...state,
        hitLeft: aged(state.hitLeft),
        hitRight: aged(state.hitRight),
      }),
    }),
  }
  return box
}
