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

/** Returns the searchable form of a recording's texts, given each as tokens. */
export function createSearchDocument(fields) {
  return { fields, text: fields.flat().join(' ') }
}

/** Returns a predicate that is true for a search document with every term of `query`. */
export function createQueryMatcher(query) {
  const termMatchers = tokenizeText(query).map((term, index, terms) => {
    if (!isNumber(term)) return ({ text }) => text.includes(term)
    if (index > 0 && !isNumber(terms[index - 1]))
      return ({ fields }) => hasNumberedWord(fields, terms[index - 1], term)
    return ({ fields }) => fields.some((tokens) => tokens.includes(term))
  })
  return (searchDocument) => termMatchers.every((matchesTerm) => matchesTerm(searchDocument))
}
