// A box ID is the advertised name (SkF:4) or the end of a nameless box's address (A41C).
// Further boxes with that name get a twin number: SkF:4 #2.
const ADVERTISED_NAME_PATTERN = /^SkF:(\d+)/
const TWIN_SEPARATOR = ' #'

/** Returns the box name that an ID or a Bluetooth local name starts with, or null. */
export function getAdvertisedName(text) {
  return text?.match(ADVERTISED_NAME_PATTERN)?.[0] ?? null
}

export function getStripNumber(boxId) {
  const match = boxId.match(ADVERTISED_NAME_PATTERN)
  return match && Number(match[1])
}

export function getAddressSuffix(address) {
  return address.replace(/\W/g, '').slice(-4).toUpperCase()
}

/** Returns the ID without its twin number. */
export function getGroupName(boxId) {
  return boxId.split(TWIN_SEPARATOR)[0]
}

export function getTwinNumber(boxId) {
  return Number(boxId.split(TWIN_SEPARATOR)[1] ?? 1)
}

export function createBoxId(groupName, isTaken) {
  let boxId = groupName
  for (let twinNumber = 2; isTaken(boxId); twinNumber++)
    boxId = groupName + TWIN_SEPARATOR + twinNumber
  return boxId
}

/** Orders by strip number, 2 before 10, with nameless boxes last. */
export function compareBoxIds(a, b) {
  const getRank = (boxId) => getStripNumber(boxId) ?? Number.MAX_SAFE_INTEGER
  return getRank(a) - getRank(b) || a.length - b.length || Number(a > b) - Number(a < b)
}

/** Returns `{ stripNumber, boxCount }` for each strip number that several of `boxIds` have. */
export function findSharedStripNumbers(boxIds) {
  const stripNumbers = boxIds.map(getStripNumber).filter((stripNumber) => stripNumber !== null)
  return [...new Set(stripNumbers)]
    .map((stripNumber) => ({
      stripNumber,
      boxCount: stripNumbers.filter((other) => other === stripNumber).length,
    }))
    .filter(({ boxCount }) => boxCount > 1)
}
