import { MAX_FENCER_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../../recordings'
import { countCharacters, normalizeText } from '../../../text'

export const FIELDS_BY_SIDE = {
  left: { name: 'leftName', score: 'finalLeft' },
  right: { name: 'rightName', score: 'finalRight' },
}
export const MAX_LENGTHS = {
  title: MAX_TITLE_LENGTH,
  leftName: MAX_FENCER_NAME_LENGTH,
  rightName: MAX_FENCER_NAME_LENGTH,
}

const SCORE_PATTERN = /^\d{1,2}$/

/** Returns the text of each field. */
export function getFormValues({ title, leftName, rightName, finalLeft, finalRight }) {
  return {
    title,
    leftName: leftName ?? '',
    rightName: rightName ?? '',
    finalLeft: String(finalLeft ?? ''),
    finalRight: String(finalRight ?? ''),
  }
}

/** Returns an error code by text field, and for `score`. Every field is optional. */
export function findFormErrors(values) {
  const errors = {}
  for (const [field, maxLength] of Object.entries(MAX_LENGTHS)) {
    if (countCharacters(values[field]) > maxLength) errors[field] = 'tooLong'
  }
  const scores = [values.finalLeft.trim(), values.finalRight.trim()]
  if (scores.some(Boolean) && !scores.every((score) => SCORE_PATTERN.test(score)))
    errors.score = 'invalid'
  return errors
}

function parseText(text) {
  return countCharacters(text) > 0 ? normalizeText(text) : null
}

function parseScore(text) {
  return text.trim() === '' ? null : Number(text)
}

/** Returns the changes to a Recording for valid `values`. `edits` holds the fields that were typed in. */
export function getRecordingChanges(values, edits) {
  const isScoreEdited = 'finalLeft' in edits || 'finalRight' in edits
  return {
    title: parseText(values.title) ?? '',
    leftName: parseText(values.leftName),
    rightName: parseText(values.rightName),
    ...(isScoreEdited && {
      finalLeft: parseScore(values.finalLeft),
      finalRight: parseScore(values.finalRight),
      isScorePartial: false,
    }),
  }
}
