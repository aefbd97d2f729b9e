import { useMemo } from 'react'
import { getClockPhase, getDisplaySide, SIDES } from '../../boxes'
import Clock from './Clock'
import FencerSide, { fencerOf } from './FencerSide'
import { Housing } from './Lamp'
import { boardLayout } from './layout'
import ScoreDivider from './ScoreDivider'

/** Draws a bout into a parent of the given size: for the full view, a tile or an overlay. */
const Scoreboard = ({ bout, width, height, layOut = boardLayout, swapped = false }) => {
  // Épée has no white lamps. Should a box send white all the same, the main lamp shows it.
  const hasWhiteLamps = bout.weapon !== 'epee'
  const layout = useMemo(
    () => layOut({ width, height }, hasWhiteLamps),
    [layOut, width, height, hasWhiteLamps],
  )

  return (
    <>
      {layout.housing && <Housing frame={layout.housing} />}
      {layout.middle.divider && <ScoreDivider frame={layout.middle.divider} />}
      {SIDES.map((side) => {
        const standsOn = getDisplaySide(side, swapped)
        const fencer = fencerOf(bout, side)
        return <FencerSide key={side} frames={layout[standsOn]} standsOn={standsOn} {...fencer} />
      })}
      <Clock
        frames={layout.middle}
        phase={getClockPhase(bout)}
        period={bout.period}
        clockMs={bout.clockMs}
        passivityMs={bout.passivityMs}
      />
    </>
  )
}

export default Scoreboard
