import { amber, createStatusColors, green, indigo, neutral, periwinkle, red } from './palette'

const roles = {
  primary: indigo(40),
  onPrimary: neutral(100),
  primaryContainer: periwinkle(93),
  onPrimaryContainer: indigo(20),
  background: neutral(96),
  surface: neutral(100),
  onSurface: neutral(9),
  surfaceVariant: neutral(91),
  onSurfaceVariant: neutral(37),
  outline: neutral(50),
  outlineVariant: neutral(87),
  error: red(36),
  onError: neutral(100),
}

export default {
  ...roles,
  raised: roles.surface,
  appBar: roles.primary,
  onAppBar: roles.onPrimary,
  onAppBarMuted: periwinkle(90),
  warning: amber(26),
  breakClock: roles.primary,
  priorityClock: roles.onSurface,
  status: createStatusColors({
    finished: { background: neutral(9), foreground: neutral(100) },
    muted: { background: neutral(87), foreground: roles.onSurface },
  }),
  fencer: { left: red(45), right: green(30) },
  iconEdge: neutral(25),
  toast: indigo(24),
  onToast: neutral(100),
}
