/** Counts references per key. A key is present while its count is above zero. */
export function createReferenceCounter() {
  const counts = new Map()

  return {
    has: (key) => counts.has(key),

    increment(key) {
      counts.set(key, (counts.get(key) ?? 0) + 1)
    },

    decrement(key) {
      const count = counts.get(key) - 1
      if (count > 0) counts.set(key, count)
      else counts.delete(key)
    },
  }
}
