import Color from 'color'

/** A tonal palette: the key colour's hue and saturation at any lightness from 0 to 100. */
function tonesOf(key) {
  return (lightness) => Color(key).lightness(lightness).hex()
}

export const indigo = tonesOf('#303f9f')
export const periwinkle = tonesOf('#a9b6ff')
export const neutral = tonesOf('#5f7099')
export const red = tonesOf('#ff3b3f')
export const green = tonesOf('#19d66b')
export const amber = tonesOf('#ffc233')

export function translucent(colour, opacity) {
  return Color(colour).alpha(opacity).string()
}

/** Returns each status band's colours. `finished` and `muted` depend on the theme. */
export function createStatusColors({ finished, muted }) {
  const createLightBand = (background) => ({ background, foreground: neutral(5) })
  const createDarkBand = (background) => ({ background, foreground: neutral(100) })
  return {
    check: createLightBand(amber(60)),
    finished,
    break: createLightBand(periwinkle(83)),
    time: createLightBand('#8be0f0'),
    unconfirmed: createLightBand('#f7a8d8'),
    last: createDarkBand(indigo(42)),
    lost: createDarkBand(neutral(38)),
    fading: createDarkBand(neutral(38)),
    idle: muted,
    sleeping: muted,
  }
}

/** Uses that are the same in both themes: lamps always sit in dark wells. */
export const constantUses = {
  housing: neutral(6),
  well: neutral(14),
  wellEdge: neutral(30),
  unlitSmallLamp: neutral(22),
  onWell: neutral(96),
  lamp: { left: red(61), right: green(47) },
  lampEdge: { left: '#7a2a32', right: '#17623d' },
  whiteLamp: neutral(100),
  card: { yellow: '#ffd60a', red: red(63) },
  amber: amber(60),
  onAmber: neutral(5),
  onCard: neutral(5),
  box: {
    blue: '#4c8dff',
    cyan: '#2cc7e8',
    teal: '#2bb5a5',
    violet: '#a07bff',
    pink: '#f472c0',
    orange: '#ff9142',
    sand: '#d2b48c',
    slate: '#94a3b8',
  },
  lostBox: neutral(62),
  onBox: neutral(5),
  stage: neutral(0),
  stageScrim: translucent(neutral(6), 0.82),
  recordButton: red(61),
  recording: red(42),
  toastAction: amber(70),
  onRecording: neutral(100),
}
