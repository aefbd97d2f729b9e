import { FIELDS, SIDES } from '../../src/boxes/bout'
import { MINUTE } from '../../src/time'
import { fenceAllDay, clearLightsAfterDelay } from '../hall/fencing'

const NEXT_P_CARD = { none: 'yellow', yellow: 'red', red: null }
const NEXT_WEAPON = { foil: 'epee', epee: 'sabre', sabre: 'foil' }

function lightLamp(box, side, kind, frozenMs) {
  box.hit(side, kind, frozenMs)
  box.play(clearLightsAfterDelay(box))
}

function createToggle(box, label, field) {
  return { label, isOn: box.state[field], run: () => box.set({ [field]: !box.state[field] }) }
}

function sideControls(box, side) {
  const { cards: cardsField, short, fault } = FIELDS[side]
  const cards = box.state[cardsField]
  const hasPriority = box.state.priority === side
  const card = (label, name, next) => ({
    label,
    isOn: cards[name],
    run: () => box.showCard(side, { [name]: next }),
  })

  return [
    { label: 'On target', run: () => lightLamp(box, side, 'onTarget') },
    { label: 'Off target', run: () => lightLamp(box, side, 'offTarget') },
    { label: 'Late', run: () => lightLamp(box, side, 'late', 183) },
    { label: 'Whipover', run: () => lightLamp(box, side, 'whipover', 9) },
    { label: '+1', run: () => box.award(side) },
    { label: '−1', run: () => box.award(side, -1) },
    card('Yellow', 'yellow', !cards.yellow),
    card('Red', 'red', !cards.red),
    card('P-card', 'pCard', NEXT_P_CARD[cards.pCard ?? 'none']),
    {
      label: 'Priority',
      isOn: hasPriority,
      run: () => box.set({ priority: hasPriority ? null : side, clockMs: 60_000 }),
    },
    createToggle(box, 'Short', short),
    createToggle(box, 'Fault', fault),
  ]
}

function boutControls(box) {
  const { onBreak, weapon, period } = box.state
  const clockAfterBreakButton = { clockMs: onBreak ? 180_000 : 60_000, clockRunning: !onBreak }
  return [
    createToggle(box, 'Clock', 'clockRunning'),
    { label: 'Last 12 s', run: () => box.set({ clockMs: 12_000, clockRunning: true }) },
    {
      label: 'Break',
      isOn: onBreak,
      run: () => box.set({ onBreak: !onBreak, ...clockAfterBreakButton }),
    },
    { label: 'Next period', run: () => box.set({ period: (period % 9) + 1 }) },
    { label: 'Next weapon', run: () => box.set({ weapon: NEXT_WEAPON[weapon] }) },
    { label: 'Clear', run: box.clear },
    createToggle(box, 'Sleep', 'sleeping'),
  ]
}

function radioControls(hall, box) {
  function fenceOn() {
    box.set({ sleeping: false })
    box.play(fenceAllDay(box, hall.random, 15))
  }

  return [
    { label: 'Fence by itself', run: fenceOn },
    { label: 'Silence', isOn: box.isSilent, run: () => (box.isSilent = !box.isSilent) },
    { label: 'New address', run: () => (box.address = hall.random.address()) },
    {
      label: 'Add a twin',
      run: () =>
        hall.addBox({ strip: box.strip, rssi: box.rssi, weapon: box.state.weapon, target: 5 }),
    },
  ]
}

function phoneControls(hall) {
  const bluetooth = (label, setting) => ({
    label,
    isOn: hall.bluetooth === setting,
    run: () => hall.setBluetooth(hall.bluetooth === setting ? 'on' : setting),
  })
  const storage = (label, bytes) => ({
    label,
    isOn: hall.freeBytes === bytes,
    run: () => (hall.freeBytes = hall.freeBytes === bytes ? null : bytes),
  })

  return [
    ...[2, 20].map((minutes) => ({
      label: `Lock the phone ${minutes} min`,
      run: () => hall.lockPhone(minutes * MINUTE),
    })),
    bluetooth('Bluetooth off', 'off'),
    bluetooth('Bluetooth refused', 'denied'),
    bluetooth('Location off', 'locationOff'),
    bluetooth('No BLE', 'unsupported'),
    {
      label: 'Camera refused',
      isOn: !hall.isCameraAllowed,
      run: () => (hall.isCameraAllowed = !hall.isCameraAllowed),
    },
    storage('Storage low', 500e6),
    storage('Storage full', 20e6),
  ]
}

/** A person who referees a box takes it over from its script. */
function asReferee(hall, box, controls) {
  return controls.map((control) => ({
    ...control,
    run: () =>
      hall.work(box, () => {
        box.play(clearLightsAfterDelay(box))
        control.run()
      }),
  }))
}

/** The panel's buttons, in titled groups of `{ label, isOn, run }`. */
export function controlGroups(hall, box) {
  const phone = { title: 'Phone', controls: phoneControls(hall) }
  if (!box) return [phone]
  return [
    ...SIDES.map((side) => ({
      title: `${side} fencer`,
      controls: asReferee(hall, box, sideControls(box, side)),
    })),
    { title: 'Bout', controls: asReferee(hall, box, boutControls(box)) },
    { title: 'Box', controls: radioControls(hall, box) },
    phone,
  ]
}
