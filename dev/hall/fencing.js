// Scripts for a simulated box. Each works the box and yields the milliseconds to wait.
import { FIELDS, getOtherSide, SIDES, getTopScore } from '../../src/boxes/bout'

const LIGHTS_ON_MS = 2200
const PHRASE_MS = { foil: [3000, 14_000], epee: [6000, 26_000], sabre: [1200, 4000] }

/** Lights the lamps of one action, and returns who gets the point, if anyone. */
const ACTIONS = {
  *epee(box, random, attacker) {
    box.hit(attacker)
    if (random.chance(0.6)) return attacker
    const delayMs = random.between(2, 80)
    yield delayMs
    const isDouble = delayMs <= 45
    if (isDouble) box.hit(getOtherSide(attacker))
    else box.hit(getOtherSide(attacker), 'late', delayMs)
    return isDouble ? 'both' : attacker
  },

  *foil(box, random, attacker) {
    const landing = () => (random.chance(0.68) ? 'onTarget' : 'offTarget')
    const attack = landing()
    box.hit(attacker, attack)
    if (random.chance(0.4)) {
      yield random.between(20, 280)
      box.hit(getOtherSide(attacker), landing())
    }
    return attack === 'onTarget' ? attacker : null
  },

  *sabre(box, random, attacker) {
    box.hit(attacker)
    if (random.chance(0.4)) {
      if (random.chance(0.3)) box.hit(getOtherSide(attacker), 'whipover', random.between(4, 15))
      return attacker
    }
    yield random.between(5, 160)
    box.hit(getOtherSide(attacker))
    return random.chance(0.8) ? attacker : null
  },
}

function* misconduct(box, side) {
  box.set({ clockRunning: false })
  yield 2000
  const isSecondOffence = box.state[FIELDS[side].cards].yellow
  box.showCard(side, { yellow: !isSecondOffence, red: isSecondOffence })
  if (isSecondOffence) box.award(getOtherSide(side))
}

function* phrase(box, random, target) {
  const { state } = box
  // Sabre phrases are too short for referees to bother with the clock.
  box.set({ clockRunning: state.weapon !== 'sabre' })
  yield Math.min(random.between(...PHRASE_MS[state.weapon]), Math.ceil(state.clockMs))
  if (state.clockMs === 0) return
  if (random.chance(0.06)) return yield* misconduct(box, random.pick(SIDES))

  const scorer = yield* ACTIONS[state.weapon](box, random, random.pick(SIDES))
  yield LIGHTS_ON_MS
  box.lightsOut()
  yield random.between(0, 1200)
  const isLevel = state.leftScore === state.rightScore
  const wouldDecideNothing = isLevel && (state.priority || getTopScore(state) === target - 1)
  if (scorer && !(scorer === 'both' && wouldDecideNothing)) box.award(scorer)
}

export function* fenceBout(box, random, target) {
  const { state } = box
  const periods = target / 5
  for (;;) {
    yield* phrase(box, random, target)
    const hasLeader = state.leftScore !== state.rightScore
    if (hasLeader && (state.priority || getTopScore(state) >= target)) return
    yield random.between(2500, 4500)
    if (state.clockMs > 0) continue

    if (state.period < periods) {
      box.set({ onBreak: true, clockMs: 60_000, clockRunning: true, passivityMs: 0 })
      yield 60_000
      box.set({ onBreak: false, clockMs: 180_000, clockRunning: false, period: state.period + 1 })
    } else if (hasLeader || state.priority) {
      return
    } else {
      box.set({ priority: random.pick(SIDES), clockMs: 60_000, passivityMs: 0 })
    }
    yield 3000
  }
}

function* changeFencers(box, random) {
  // An unplugged épée looks the same to the box as one at rest.
  const unplugged = box.state.weapon !== 'epee'
  const steps = [
    () => box.set({ faultLeft: unplugged }),
    () => box.set({ faultRight: unplugged }),
    () => box.clear(),
    () => box.set({ faultLeft: false }),
    () => box.set({ faultRight: false }),
  ]
  for (const step of steps) {
    yield random.between(3000, 7000)
    step()
  }
  yield 4000
}

/** Bout after bout to `target` touches, starting from whatever the box shows. */
export function* fenceAllDay(box, random, target) {
  if (box.state.onBreak) {
    yield box.state.clockMs
    box.set({ onBreak: false, clockMs: 180_000, period: Math.min(box.state.period + 1, 3) })
  }
  for (;;) {
    yield* fenceBout(box, random, target)
    yield* changeFencers(box, random)
  }
}

/** Puts the lamps out after a while, as a box does by itself. */
export function* lightsOutSoon(box) {
  yield LIGHTS_ON_MS
  box.lightsOut()
}
