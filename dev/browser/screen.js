const SYSTEM_TIMEOUT_MS = 30_000

/** Stands in for src/device/screen.js, as a phone whose display sleeps 30 s after the last touch. */
export function createScreen() {
  const tags = new Set()
  let busyAt = performance.now()
  window.addEventListener('pointerdown', () => (busyAt = performance.now()), true)

  const screen = {
    orientationMode: 'system',
    isOn: () => tags.size > 0 || performance.now() - busyAt < SYSTEM_TIMEOUT_MS,

    keepAwake(tag) {
      tags.add(tag)
      return () => void tags.delete(tag)
    },

    setOrientationMode(mode) {
      screen.orientationMode = mode
    },
  }
  return screen
}
