/** @typedef {{ left: number, top: number, width: number, height: number }} Frame */

/** @returns {Frame} */
export function createFrame(left, top, width, height) {
  return { left, top, width, height }
}

function splitFrame(frame, [start, length], weights) {
  const unit = frame[length] / Object.values(weights).reduce((sum, weight) => sum + weight)
  let offset = frame[start]
  const frames = {}
  for (const [name, weight] of Object.entries(weights)) {
    if (weight > 0) frames[name] = { ...frame, [start]: offset, [length]: weight * unit }
    offset += weight * unit
  }
  return frames
}

/** Returns a frame for each key of `weights` that is above zero, with a proportional height. */
export function splitIntoRows(frame, weights) {
  return splitFrame(frame, ['top', 'height'], weights)
}

export function splitIntoColumns(frame, weights) {
  return splitFrame(frame, ['left', 'width'], weights)
}

export function splitIntoLamps(frame, gap, hasWhiteLamps) {
  if (!hasWhiteLamps) return { lamp: frame }
  const height = frame.height - gap
  const { lamp, whiteLamp } = splitIntoRows(frame, {
    lamp: height * 0.68,
    gap,
    whiteLamp: height * 0.32,
  })
  return { lamp, whiteLamp }
}

/** Returns the right fencer's frames, given the left fencer's. */
export function mirrorFrames(frames, boardWidth) {
  return Object.fromEntries(
    Object.entries(frames).map(([name, frame]) => [
      name,
      { ...frame, left: boardWidth - frame.left - frame.width },
    ]),
  )
}

/** Returns the largest font size at which a text of `textEms` fits `frame`. */
export function fitFontSize(frame, textEms) {
  return Math.min(frame.width / textEms.width, frame.height / textEms.height)
}
