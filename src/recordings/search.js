import { foldText } from '../text'

// Splits "u17 pool" into "u", "17" and "pool".
const TOKEN_PATTERN = /\d+|[^\d\s]+/g

export function tokenizeText(text) {
  return foldText(text).match(TOKEN_PATTERN) ?? []
}

function isNumber(token) {
  return token !== undefined && token[0] >= '0' && token[0] <= '9'
}

/**
 * "pool 1" matches "Pool 1", but not "Pool 12" or pool 2 on strip 1. If the recording never numbers
 * that word, the number can be later in the same text, or begin another: "Nationals final 2027".
 */
function hasNumberedWord(fields, word, number) {
  const isWord = (token) => token.includes(word)
  const followingNumbers = fields.flatMap((tokens) =>
    tokens.filter((token, index) => index > 0 && isNumber(token) && isWord(tokens[index - 1])),
  )
  if (followingNumbers.length > 0) return followingNumbers.includes(number)
  return fields.some(
    (tokens) => tokens[0] === number || (tokens.includes(number) && tokens.some(isWord)),
  )
}

/** Returns a predicate for a recording's texts, each tokenized. It needs every term of `query`. */
export function createQueryMatcher(query) {
  const terms = tokenizeText(query)
  return (fields) =>
    terms.every((term, index) => {
      if (!isNumber(term))
        return fields.some((tokens) => tokens.some((token) => token.includes(term)))
      const followsWord = index > 0 && !isNumber(terms[index - 1])
      return followsWord
        ? hasNumberedWord(fields, terms[index - 1], term)
        : fields.some((tokens) => tokens.includes(term))
    })
}
