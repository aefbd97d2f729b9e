export const EVERY_BOX = 'every box'

/**
 * Passes changes on in batches, at most one a frame. The first change of a frame goes at once, so
 * a light never waits for nothing. Changes to boxes that no screen shows wait until one does.
 */
export function createPublisher(publish) {
  const unsentViews = new Map()
  const audiences = new Set()
  let unsentFacts = null
  let isResting = false
  let isOwed = false

  function isShown(boxId) {
    for (const { boxIds } of audiences) {
      if (boxIds.includes(EVERY_BOX) || boxIds.includes(boxId)) return true
    }
    return false
  }

  function flush() {
    const views = []
    unsentViews.forEach((view, boxId) => {
      if (view && !isShown(boxId)) return
      views.push({ boxId, view })
      unsentViews.delete(boxId)
    })
    const facts = unsentFacts
    unsentFacts = null
    isOwed = false
    if (facts || views.length > 0) publish({ views, facts })
  }

  function wake() {
    isResting = false
    if (isOwed) send()
  }

  function send() {
    isOwed = true
    if (isResting) return
    isResting = true
    requestAnimationFrame(wake)
    flush()
  }

  return {
    /** A null view removes the box. */
    setView(boxId, view) {
      unsentViews.set(boxId, view)
      if (!view || isShown(boxId)) send()
    },

    /** Facts are about the hall as a whole. */
    setFacts(facts) {
      unsentFacts = { ...unsentFacts, ...facts }
      send()
    },

    /** Keeps these boxes, or EVERY_BOX, up to date until the returned function is called. */
    show(boxIds) {
      const audience = { boxIds }
      audiences.add(audience)
      flush()
      return () => void audiences.delete(audience)
    },
  }
}
