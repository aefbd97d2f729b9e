import { splitGraphemes } from 'unicode-segmenter/grapheme'

// Upper bounds for Barlow Semi Condensed Bold. Other scripts and emoji use a wider fallback font.
const EMS_BY_PATTERN = [
  [/[ .,:;'’·!|iIjl]/, 0.26],
  [/[frt()-]/, 0.38],
  [/[mwMW…]/, 0.82],
  [/[a-zà-ÿ]/, 0.52],
  [/[\u0020-\u024f–]/, 0.58],
]
const FALLBACK_EMS = 1.25

function getGraphemeEms(grapheme) {
  return EMS_BY_PATTERN.find(([pattern]) => pattern.test(grapheme))?.[1] ?? FALLBACK_EMS
}

/** Estimates the width of `text` in ems. Measuring it on a phone would take an extra frame. */
export function estimateTextEms(text) {
  return [...splitGraphemes(text)].reduce((sum, grapheme) => sum + getGraphemeEms(grapheme), 0)
}

/** Shortens `text`, with an ellipsis, until it is at most `maxEms` wide. */
export function truncateText(text, maxEms) {
  const graphemes = [...splitGraphemes(text)]
  let shortenedText = text
  while (estimateTextEms(shortenedText) > maxEms && graphemes.pop()) {
    shortenedText = `${graphemes.join('').trimEnd()}…`
  }
  return shortenedText
}
