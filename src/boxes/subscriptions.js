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

/** Returns the key under which subscriptions wait until `address` has a box again. */
function getAddressKey(address) {
  return `address ${address}`
}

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

  function moveSubscription(subscription, boxId) {
    removeSubscription(subscription)
    subscription.boxId = boxId
    addSubscription(subscription)
  }

  function changeBoxId(previousId, nextId) {
    for (const subscription of listSubscribers(previousId)) {
      moveSubscription(subscription, nextId)
      subscription.onIdChange?.(nextId)
    }
  }

  return {
    listSubscribers,
    listBoxIds: () => subscriptionsByBoxId.keys(),
    isSubscribed: (boxId) => subscriptionsByBoxId.has(boxId),
    isRecorded: (boxId) => listSubscribers(boxId).some(({ onReading }) => onReading),

    /** `lastAdvertMs` is the time of the advert that the subscriber starts from. */
    subscribe(boxId, subscriber, lastAdvertMs) {
      const subscription = { ...subscriber, boxId, firstAdvertMs: lastAdvertMs }
      addSubscription(subscription)
      return () => removeSubscription(subscription)
    },

    changeBoxId,

    /** A recording that started on the wrong address is of that bout, so it stays with the address. */
    retractAdverts(boxId, sinceMs, wrongAddress) {
      for (const subscription of listSubscribers(boxId).filter(({ onReading }) => onReading)) {
        if (subscription.firstAdvertMs > sinceMs)
          moveSubscription(subscription, getAddressKey(wrongAddress))
        else subscription.onRetraction(sinceMs)
      }
    },

    assignAddress: (address, boxId) => changeBoxId(getAddressKey(address), boxId),
  }
}
