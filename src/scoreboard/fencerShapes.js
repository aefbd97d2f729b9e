import { FIELDS, getDisplaySide, getLight, includesSide } from '../boxes'
import { buildTextShape } from './shapes'
import { estimateTextEms } from './textWidth'

export const SCORE_EMS = { width: 1.28, height: 0.94 }

// A red card has a clipped corner and priority has a bar, so that colour is not their only sign.
const CARD_PATHS = {
  yellow: 'M6 2h12a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2z',
  red: 'M6 2h9l5 5v13a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2z',
}
const LETTER_P_PATH = 'M9.5 18V7.5h3a3 3 0 0 1 0 6h-3'
const WIRING_PATHS = {
  short: 'M14.5 1.5 4.5 14h6l-1 8.5 10-12.5h-6z',
  fault: 'M12 2l11 19H1zm-1.2 7v6.5h2.4V9zm0 8v2.2h2.4V17z',
}
const TRIANGLE_PATHS = { left: 'M21 3v18L4 12z', right: 'M3 3v18l17-9z' }
const PRIORITY_BAR_PATHS = { left: 'M1 3h3v18H1z', right: 'M20 3h3v18h-3z' }

/** Returns one fencer's part of `bout` as primitives, so that a clock tick changes none of it. */
export function getFencerState(bout, side, swapped) {
  const fields = FIELDS[side]
  const { yellow, red, pCard } = bout[fields.cards]
  const hit = bout[fields.hit]
  const triangleMeaning = bout.priority ? 'priority' : 'scoredLast'
  return {
    side,
    displaySide: getDisplaySide(side, swapped),
    light: getLight(bout, side),
    // The box has one code for any contact that is too brief. Only sabre calls it a whipover.
    hitKind: hit?.kind === 'whipover' && bout.weapon !== 'sabre' ? 'shortHit' : hit?.kind,
    hitMs: hit?.ms,
    score: bout[fields.score],
    isOutlined: includesSide(bout.highlight, side),
    triangle: includesSide(bout.triangle, side) ? triangleMeaning : null,
    hasYellow: yellow,
    hasRed: red > 0,
    pCard,
    hasShort: bout[fields.short],
    hasFault: bout[fields.fault],
  }
}

function buildHitTimeShape({ side, hitKind, hitMs }, frame, { colors, t, isCompact }) {
  const text = t(`board.${isCompact ? 'compactHit' : 'hit'}.${hitKind}`, { ms: hitMs })
  const textEms = { width: estimateTextEms(text) + (isCompact ? 0 : 1), height: 1.5 }
  return buildTextShape(`hit-${side}`, text, frame, textEms, { color: colors.onWell })
}

function buildOutlineShape({ side, isOutlined }, frame, colors) {
  const size = Math.min(frame.width, frame.height)
  return {
    type: 'outline',
    key: `outline-${side}`,
    frame,
    radius: size * 0.11,
    stroke: colors.fencer[side],
    strokeWidth: Math.max(size * 0.028, 1.5),
    isShown: isOutlined,
  }
}

/** Returns the lamps, score, triangle, cards and wiring icons of one fencer. */
export function buildFencerShapes(fencer, frames, context) {
  const { colors, t } = context
  const { side, displaySide, light, triangle } = fencer
  const getLabel = (meaning) =>
    meaning ? t(`board.part.${meaning}`, { side: t(`board.side.${side}`) }) : undefined

  function buildLamp(name, lampLight, unlitEdgeColor) {
    const frame = frames[name]
    const litColor = { onTarget: colors.lamp[side], offTarget: colors.whiteLamp }[lampLight]
    return {
      type: 'rect',
      key: `${name}-${side}`,
      frame,
      radius: Math.min(frame.height * 0.28, frame.width * 0.12, 15),
      strokeWidth: Math.min(frame.height / 10, 2),
      label: getLabel(lampLight),
      stroke: litColor ?? unlitEdgeColor,
      fill: litColor ?? colors.well,
    }
  }

  function buildIcon(name, meaning, paths) {
    return {
      type: 'icon',
      key: `${name}-${side}`,
      frame: frames[name],
      paths,
      label: getLabel(meaning),
    }
  }

  const createEdgedPath = (d, fill) => ({ d, fill, stroke: colors.iconEdge, strokeWidth: 0.7 })

  function buildCard(name, colour) {
    const card = createEdgedPath(CARD_PATHS[colour], colors.card[colour])
    if (name !== 'pCard') return buildIcon(name, colour, [card])
    return buildIcon(name, `${colour}P`, [
      card,
      { d: LETTER_P_PATH, fill: 'none', stroke: colors.onCard, strokeWidth: 2.2 },
    ])
  }

  const buildWiringIcon = (name) =>
    buildIcon(name, name, [createEdgedPath(WIRING_PATHS[name], colors.amber)])

  const trianglePath =
    triangle === 'priority'
      ? createEdgedPath(TRIANGLE_PATHS[displaySide] + PRIORITY_BAR_PATHS[displaySide], colors.amber)
      : {
          d: TRIANGLE_PATHS[displaySide],
          fill: triangle ? colors.onSurface : colors.surfaceVariant,
        }
  // Épée has no white lamp. If its box sends white all the same, the main lamp shows it.
  const whiteLight = frames.whiteLamp && light === 'offTarget' ? light : null

  return [
    buildLamp('lamp', whiteLight ? null : light, colors.lampEdge[side]),
    frames.whiteLamp && buildLamp('whiteLamp', whiteLight, colors.wellEdge),
    fencer.hitKind && buildHitTimeShape(fencer, frames.lamp, context),
    buildOutlineShape(fencer, frames.score, colors),
    buildTextShape(`score-${side}`, String(fencer.score), frames.score, SCORE_EMS, {
      color: colors.onSurface,
    }),
    buildIcon('triangle', triangle, [trianglePath]),
    fencer.hasYellow && buildCard('yellow', 'yellow'),
    fencer.hasRed && buildCard('red', 'red'),
    fencer.pCard && buildCard('pCard', fencer.pCard),
    fencer.hasShort && buildWiringIcon('short'),
    fencer.hasFault && buildWiringIcon('fault'),
  ].filter(Boolean)
}
