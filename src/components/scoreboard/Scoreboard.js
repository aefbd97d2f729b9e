import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { shallowEqual } from 'react-redux'
import { getClockPhase, SIDES } from '../../boxes'
import { useBox } from '../../hooks'
import {
  buildBackgroundShapes,
  buildCaptionShapes,
  buildClockShape,
  buildFencerShapes,
  buildPassivityShape,
  getBoardLayout,
  getFencerState,
} from '../../scoreboard'
import renderShape from './Shape'

const selectBout = ({ bout }) => bout
const selectHasWhiteLamps = ({ bout }) => bout?.weapon !== 'epee'

const Fencer = memo(
  function Fencer({ fencer, layout, context }) {
    return buildFencerShapes(fencer, layout[fencer.displaySide], context).map(renderShape)
  },
  ({ fencer: previousFencer, ...previousProps }, { fencer, ...props }) =>
    shallowEqual(previousFencer, fencer) && shallowEqual(previousProps, props),
)

const Caption = memo(function Caption({ phase, period, isPool, frame, context }) {
  return buildCaptionShapes({ phase, period, isPool }, frame, context).map(renderShape)
})

// This is all that renders when a clock ticks, so it has no other hook.
const LiveParts = ({ boxId, swapped, layout, context, passivityCaption }) => {
  const bout = useBox(boxId, selectBout)
  if (!bout) return null
  const phase = getClockPhase(bout)
  const { caption, clock, passivity } = layout.middle

  return (
    <>
      {SIDES.map((side) => (
        <Fencer
          key={side}
          fencer={getFencerState(bout, side, swapped)}
          layout={layout}
          context={context}
        />
      ))}
      <Caption
        phase={phase}
        period={bout.period}
        isPool={bout.isPool}
        frame={caption}
        context={context}
      />
      {renderShape(buildClockShape(bout.clockMs, phase, clock, context))}
      {bout.passivityMs !== null &&
        renderShape(buildPassivityShape(passivityCaption, bout.passivityMs, passivity, context))}
    </>
  )
}

/** Draws a box's live bout into a parent of the given size, for the full view or a tile. */
const Scoreboard = ({ boxId, width, height, footerHeight, swapped = false }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const hasWhiteLamps = useBox(boxId, selectHasWhiteLamps)
  const context = useMemo(() => ({ colors, t }), [colors, t])
  const layout = useMemo(
    () => getBoardLayout({ width, height }, { hasWhiteLamps, footerHeight }),
    [width, height, hasWhiteLamps, footerHeight],
  )

  return (
    <>
      {buildBackgroundShapes(layout, colors).map(renderShape)}
      <LiveParts {...{ boxId, swapped, layout, context }} passivityCaption={t('board.passivity')} />
    </>
  )
}

export default memo(Scoreboard)
