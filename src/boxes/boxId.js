// An ID is the advertised name (SkF:4) or the end of a nameless box's address (A41C).
// A second box that would have the same ID gets a number: SkF:4 #2.
const BOX_NAME = /^SkF:(\d+)/

/** The box name that an ID or an advertised name starts with, or null. */
export function getAdvertisedName(text) {
  return text?.match(BOX_NAME)?.[0] ?? null
}

export function getStripNumber(boxId) {
  const match = boxId.match(BOX_NAME)
  return match && Number(match[1])
}

export function newBoxId({ name, address }, isTaken) {
  const stem = name ?? address.replace(/\W/g, '').slice(-4).toUpperCase()
  let boxId = stem
  for (let count = 2; isTaken(boxId); count++) boxId = `${stem} #${count}`
  return boxId
}

/** Orders by strip number, 2 before 10, with nameless boxes last. */
export function compareBoxIds(a, b) {
  const rank = (boxId) => getStripNumber(boxId) ?? Number.MAX_SAFE_INTEGER
  return rank(a) - rank(b) || a.length - b.length || Number(a > b) - Number(a < b)
}

/** The first strip number that two of these boxes share, or null. */
export function sharedStripNumber(boxIds) {
  const strips = boxIds.map(getStripNumber).filter((strip) => strip !== null)
  return strips.find((strip, index) => strips.indexOf(strip) < index) ?? null
}
