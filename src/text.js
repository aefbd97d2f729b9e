import { countGraphemes } from 'unicode-segmenter/grapheme'

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' }
// U+2800 is the blank braille pattern.
const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\p{Control}\u2800]/gu

/** Returns `text` in NFC, trimmed, and with single spaces. */
export function normalizeText(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim()
}

/** Returns the comparison key of `text`: no case, accents, curly quotes or invisible characters. */
export function foldText(text) {
  return normalizeText(normalizeText(text).replace(INVISIBLE_CHARACTERS, ''))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæßøłđıς]/g, (letter) => BASE_LETTERS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
}

/** Counts the characters that the user sees. A flag is one, and an invisible text has none. */
export function countCharacters(text) {
  return foldText(text) === '' ? 0 : countGraphemes(normalizeText(text))
}

/** Returns the error code 'empty' or 'tooLong', or null for a valid name. */
export function validateName(text, maxLength) {
  const length = countCharacters(text)
  if (length === 0) return 'empty'
  return length > maxLength ? 'tooLong' : null
}
