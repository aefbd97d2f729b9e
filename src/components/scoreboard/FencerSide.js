import { memo } from 'react'
import { FIELDS, includesSide, getLight } from '../../boxes'
import { themedStyles, typefaces } from '../../theme'
import FittedText from './FittedText'
import HitTime from './HitTime'
import Lamp from './Lamp'
import { TWO_DIGITS } from './layout'
import { Card, Triangle, WiringIcon } from './marks'
import ScoreOutline from './ScoreOutline'

/** One fencer's share of a bout as plain values, so that a tick of the clock redraws none of it. */
export function fencerOf(bout, side) {
  const fields = FIELDS[side]
  const { yellow, red, pCard } = bout[fields.cards]
  const triangle = bout.priority ? 'priority' : 'scoredLast'
  return {
    side,
    light: getLight(bout, side),
    hitKind: bout[fields.hit]?.kind,
    hitMs: bout[fields.hit]?.ms,
    score: bout[fields.score],
    isOutlined: includesSide(bout.highlight, side),
    triangle: includesSide(bout.triangle, side) ? triangle : null,
    hasYellow: yellow,
    hasRed: red > 0,
    pCard,
    hasShort: bout[fields.short],
    hasFault: bout[fields.fault],
  }
}

/** `side` says whose colour it is, and `standsOn` where it is drawn. */
const FencerSide = ({ frames, standsOn, side, light, ...fencer }) => {
  const styles = useStyles()
  const whiteLight = frames.whiteLamp && light === 'offTarget' ? light : null

  return (
    <>
      <Lamp frame={frames.lamp} side={side} light={whiteLight ? null : light} />
      {frames.whiteLamp && <Lamp frame={frames.whiteLamp} side={side} light={whiteLight} isWhite />}
      {fencer.hitKind && <HitTime frame={frames.lamp} kind={fencer.hitKind} ms={fencer.hitMs} />}
      <ScoreOutline frame={frames.score} side={side} isShown={fencer.isOutlined} />
      <FittedText frame={frames.score} room={TWO_DIGITS} style={styles.score}>
        {fencer.score}
      </FittedText>
      <Triangle frame={frames.triangle} side={side} pointsTo={standsOn} meaning={fencer.triangle} />
      {fencer.hasYellow && <Card frame={frames.yellow} side={side} colour="yellow" />}
      {fencer.hasRed && <Card frame={frames.red} side={side} colour="red" />}
      {fencer.pCard && <Card frame={frames.pCard} side={side} colour={fencer.pCard} isPCard />}
      {fencer.hasShort && <WiringIcon frame={frames.short} side={side} kind="short" />}
      {fencer.hasFault && <WiringIcon frame={frames.fault} side={side} kind="fault" />}
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  score: { ...typefaces.digits, color: colors.onSurface },
}))

export default memo(FencerSide)
