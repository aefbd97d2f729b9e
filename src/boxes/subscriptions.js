/**
 * A screen's or a recording's interest in one box. Every callback is optional.
 *
 * @typedef {object} BoxSubscriber
 * @property {(boxId: string) => void} [onIdChange] The subscription has moved to `boxId`.
 * @property {(update: { timestampMs: number, bout: ?object, reading: ?object }) => void} [onReading]
 *   Called synchronously for every change, with a null `bout` for no signal. Marks a recording.
 * @property {(sinceMs: number) => void} [onRetraction] The readings after `sinceMs` were another box's.
 */

const NO_SUBSCRIPTIONS = []

/** Holds the subscribers by box ID, and is the one place where they follow an ID change. */
export function createSubscriptions() {
  const subscriptionsByBoxId = new Map()

  function listSubscribers(boxId) {
    return subscriptionsByBoxId.get(boxId) ?? NO_SUBSCRIPTIONS
  }

  function addSubscription(subscription) {
    subscriptionsByBoxId.set(subscription.boxId, [
      ...listSubscribers(subscription.boxId),
      subscription,
    ])
  }

  function removeSubscription(subscription) {
    const others = listSubscribers(subscription.boxId).filter((other) => other !== subscription)
    if (others.length > 0) subscriptionsByBoxId.set(subscription.boxId, others)
    else subscriptionsByBoxId.delete(subscription.boxId)
  }

  return {
    listSubscribers,
    listBoxIds: () => subscriptionsByBoxId.keys(),
    isSubscribed: (boxId) => subscriptionsByBoxId.has(boxId),
    isRecorded: (boxId) => listSubscribers(boxId).some(({ onReading }) => onReading),

    /** Returns the unsubscribe function. */
    subscribe(boxId, subscriber) {
      const subscription = { ...subscriber, boxId }
      addSubscription(subscription)
      return () => removeSubscription(subscription)
    },

    changeBoxId(previousId, nextId) {
      for (const subscription of listSubscribers(previousId)) {
        removeSubscription(subscription)
        subscription.boxId = nextId
        addSubscription(subscription)
        subscription.onIdChange?.(nextId)
      }
    },
  }
}
