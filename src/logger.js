/** Writes `error` to the device's own log (logcat or Console). `context` names what failed. */
export function logError(context, error) {
  console.error(`[Pistelight] ${context}:`, error)
}

/** Returns a `catch` callback that logs its error and resolves to `fallbackValue`. */
export function createErrorLogger(context, fallbackValue) {
  return (error) => {
    logError(context, error)
    return fallbackValue
  }
}
