import { circle, themedStyles } from '../../theme'

/** Returns a touch's mark: a bar for on target, a white disc for off target, a diamond for a score. */
export function getMarkStyle(styles, { side, kind }) {
  return [styles[side], styles[kind] ?? styles.scoreChange]
}

export default themedStyles((colors) => ({
  left: { borderColor: colors.fencer.left, backgroundColor: colors.fencer.left },
  right: { borderColor: colors.fencer.right, backgroundColor: colors.fencer.right },
  onTarget: { width: 3, height: 12, borderRadius: 1.5 },
  offTarget: { ...circle(6), borderWidth: 1, backgroundColor: colors.whiteLamp },
  scoreChange: { width: 4, height: 4, transform: [{ rotate: '45deg' }] },
}))
