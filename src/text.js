// Letters and marks that Unicode does not split into a plain letter and an accent.
const PLAIN = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' }

/** Typed text without stray spaces. */
export function normalizeText(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim()
}

/** The form in which texts are compared: no case, accents, curly quotes or stray spaces. */
export function foldText(text) {
  return normalizeText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæßøłđıς]/g, (letter) => PLAIN[letter])
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
}

export function countCharacters(text) {
  return [...normalizeText(text)].length
}

/** Why a name cannot be used: 'empty', 'tooLong' or null. */
export function validateName(text, maxLength) {
  const length = countCharacters(text)
  if (length === 0) return 'empty'
  return length > maxLength ? 'tooLong' : null
}
