/** Repeatable chance from a seed, by the Park–Miller generator. */
export function createRandom(seed) {
  const MODULUS = 2 ** 31 - 1
  let state = ((Math.abs(seed) * 7919 + 104729) % (MODULUS - 1)) + 1

  function next() {
    state = (state * 48271) % MODULUS
    return state / MODULUS
  }

  const between = (low, high) => low + Math.floor(next() * (high - low + 1))
  const hexByte = () => between(0, 255).toString(16).padStart(2, '0').toUpperCase()

  return {
    between,
    chance: (probability) => next() < probability,
    pick: (choices) => choices[between(0, choices.length - 1)],
    address: () => Array.from({ length: 6 }, hexByte).join(':'),
  }
}
