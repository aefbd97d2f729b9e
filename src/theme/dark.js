import { amber, createStatusColors, green, indigo, neutral, periwinkle, red } from './palette'

const roles = {
  primary: periwinkle(83),
  onPrimary: indigo(18),
  primaryContainer: '#272f5e',
  onPrimaryContainer: periwinkle(94),
  background: neutral(6),
  surface: neutral(11),
  onSurface: neutral(96),
  surfaceVariant: neutral(18),
  onSurfaceVariant: neutral(70),
  outline: neutral(52),
  outlineVariant: neutral(22),
  error: red(76),
  onError: red(12),
}

export default {
  ...roles,
  raised: neutral(16),
  appBar: neutral(14),
  onAppBar: roles.onSurface,
  onAppBarMuted: roles.onSurfaceVariant,
  warning: amber(60),
  breakClock: roles.primary,
  priorityClock: amber(60),
  status: createStatusColors({
    finished: { background: neutral(96), foreground: neutral(5) },
    muted: { background: neutral(22), foreground: roles.onSurface },
  }),
  fencer: { left: red(61), right: green(47) },
  iconEdge: 'transparent',
  toast: indigo(34),
  onToast: neutral(100),
}
