/** One kind of event. `subscribe` returns the function that unsubscribes. */
export function createEmitter() {
  const listeners = new Set()
  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emit(event) {
      for (const listener of listeners) listener(event)
    },
  }
}
