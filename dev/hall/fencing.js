// Scripts for a simulated box. Each works the box and yields the milliseconds to wait.
import { FIELDS, getOtherSide, getScore, SIDES, getTopScore } from '../../src/boxes/bout'

const LIGHTS_ON_MS = 2200
const POINTS_PER_PERIOD = 5
const TEAM_TARGET = 45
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
    const pickHitKind = () => (random.chance(0.68) ? 'onTarget' : 'offTarget')
    const attack = pickHitKind()
    box.hit(attacker, attack)
    if (random.chance(0.4)) {
      yield random.between(20, 280)
      box.hit(getOtherSide(attacker), pickHitKind())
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

function* showPenaltyCard(box, side) {
  box.set({ clockRunning: false })
  yield 2000
  const isSecondOffence = box.state[FIELDS[side].cards].yellow
  box.showCard(side, { yellow: !isSecondOffence, red: isSecondOffence })
  if (isSecondOffence) box.award(getOtherSide(side))
}

function* fencePhrase(box, random, target) {
  const { state } = box
  // Sabre phrases are too short for referees to bother with the clock.
  box.set({ clockRunning: state.weapon !== 'sabre' })
  yield Math.min(random.between(...PHRASE_MS[state.weapon]), Math.ceil(state.clockMs))
  if (state.clockMs === 0) return
  if (random.chance(0.06)) return yield* showPenaltyCard(box, random.pick(SIDES))

  const scorer = yield* ACTIONS[state.weapon](box, random, random.pick(SIDES))
  yield LIGHTS_ON_MS
  box.lightsOut()
  yield random.between(0, 1200)
  const isLevel = state.leftScore === state.rightScore
  const wouldDecideNothing = isLevel && (state.priority || getTopScore(state) === target - 1)
  if (scorer && !(scorer === 'both' && wouldDecideNothing)) box.award(scorer)
}

/** Each fencer unplugs and is replaced in their own time. `resetBox` runs at some point meanwhile. */
function* changeFencers(box, random, resetBox) {
  // An unplugged épée looks the same to the box as one at rest.
  const readsAsFault = box.state.weapon !== 'epee'
  const steps = [{ timeMs: random.between(3000, 25_000), run: resetBox }]
  for (const { fault } of Object.values(FIELDS)) {
    const unplugMs = random.between(3000, 15_000)
    steps.push(
      { timeMs: unplugMs, run: () => box.set({ [fault]: readsAsFault }) },
      { timeMs: unplugMs + random.between(7000, 45_000), run: () => box.set({ [fault]: false }) },
    )
  }
  box.truth.isChangingFencers = true
  let elapsedMs = 0
  for (const { timeMs, run } of steps.sort((a, b) => a.timeMs - b.timeMs)) {
    yield timeMs - elapsedMs
    elapsedMs = timeMs
    run()
  }
  yield 4000
  box.truth.isChangingFencers = false
}

export function* fenceBout(box, random, target) {
  const { state } = box
  const periodCount = target / POINTS_PER_PERIOD
  const isTeamMatch = target === TEAM_TARGET
  const startNextPeriod = () =>
    box.set({ onBreak: false, clockMs: 180_000, clockRunning: false, period: state.period + 1 })

  for (;;) {
    yield* fencePhrase(box, random, target)
    const hasLeader = state.leftScore !== state.rightScore
    const hasTimeRunOut = state.clockMs === 0 && state.period >= periodCount
    const isWon = hasLeader && (state.priority || getTopScore(state) >= target || hasTimeRunOut)
    if (isWon || (state.priority && state.clockMs === 0)) break
    yield random.between(2500, 4500)

    const isRelayWon = isTeamMatch && getTopScore(state) >= state.period * POINTS_PER_PERIOD
    if (hasTimeRunOut) {
      box.set({ priority: random.pick(SIDES) })
      yield 2000
      box.set({ clockMs: 60_000, passivityMs: 0 })
    } else if (isRelayWon || (isTeamMatch && state.clockMs === 0)) {
      yield* changeFencers(box, random, startNextPeriod)
    } else if (state.clockMs === 0) {
      box.set({ onBreak: true, clockMs: 60_000, clockRunning: true, passivityMs: 0 })
      yield 62_000
      startNextPeriod()
    }
  }
  box.truth.result = getScore(state)
  box.truth.isBoutOver = true
}

/** Bout after bout to `target` touches, starting from whatever the box shows. */
export function* fenceAllDay(box, random, target) {
  if (box.state.onBreak) {
    yield box.state.clockMs
    box.set({ onBreak: false, clockMs: 180_000, period: Math.min(box.state.period + 1, 3) })
  }
  for (;;) {
    yield* fenceBout(box, random, target)
    yield* changeFencers(box, random, box.clear)
  }
}

/** Puts the lamps out after a while, as a box does by itself. */
export function* clearLightsAfterDelay(box) {
  yield LIGHTS_ON_MS
  box.lightsOut()
}
