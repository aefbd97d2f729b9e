import { createEmitter } from './emitter'

/**
 * Holds a state whose `status` names it. `transitions[status][eventName](state, payload)` returns
 * the fields that change. An event that the current status does not list is ignored.
 */
export function createStateMachine(initialState, transitions) {
  const changes = createEmitter()
  let state = initialState

  /** The one transition function. Returns whether the event was accepted. */
  function sendEvent(eventName, payload) {
    const changedFields = transitions[state.status][eventName]?.(state, payload)
    if (!changedFields) return false
    state = { ...state, ...changedFields }
    changes.emit()
    return true
  }

  return { sendEvent, getState: () => state, subscribe: changes.subscribe }
}
