// Lays out a rendered native tree in Yoga, the layout engine of React Native.
import { StyleSheet } from 'react-native'
import { loadYoga } from 'yoga-layout/load'

const DEFAULT_FONT_SIZE = 14
const CHARACTER_WIDTH_EMS = 0.5
// Jest's ScrollView mock omits the real component's base style.
const SCROLL_VIEW_STYLE = { flexGrow: 1, flexShrink: 1, overflow: 'scroll' }

// prettier-ignore
const VALUE_PROPERTIES = ['width', 'height', 'minWidth', 'minHeight', 'maxWidth', 'maxHeight', 'flex', 'flexGrow', 'flexShrink', 'flexBasis', 'aspectRatio']
const ENUM_PROPERTIES = {
  alignContent: ['setAlignContent', 'ALIGN'],
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  display: ['setDisplay', 'DISPLAY'],
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  overflow: ['setOverflow', 'OVERFLOW'],
  position: ['setPositionType', 'POSITION_TYPE'],
}
const EDGES = ['', 'Top', 'Right', 'Bottom', 'Left', 'Start', 'End', 'Horizontal', 'Vertical']
const GUTTERS = { gap: 'ALL', rowGap: 'ROW', columnGap: 'COLUMN' }

let Yoga

export async function loadLayoutEngine() {
  Yoga = await loadYoga()
}

function getConstant(prefix, name) {
  return Yoga[`${prefix}_${name.replace('nowrap', 'no-wrap').replace('-', '_').toUpperCase()}`]
}

function applyStyle(node, style) {
  const hasValue = (property) => style[property] !== undefined && style[property] !== null

  for (const property of VALUE_PROPERTIES.filter(hasValue)) {
    node[`set${property[0].toUpperCase()}${property.slice(1)}`](style[property])
  }
  for (const [property, [setter, prefix]] of Object.entries(ENUM_PROPERTIES)) {
    if (hasValue(property)) node[setter](getConstant(prefix, style[property]))
  }
  for (const [property, gutter] of Object.entries(GUTTERS)) {
    if (hasValue(property)) node.setGap(getConstant('GUTTER', gutter), style[property])
  }
  for (const edge of EDGES) {
    const propertyBySetter = {
      setMargin: `margin${edge}`,
      setPadding: `padding${edge}`,
      setBorder: `border${edge}Width`,
      setPosition: edge.toLowerCase(),
    }
    for (const [setter, property] of Object.entries(propertyBySetter)) {
      if (hasValue(property)) node[setter](getConstant('EDGE', edge || 'all'), style[property])
    }
  }
}

function getText(element) {
  return typeof element === 'string' ? element : (element.children ?? []).map(getText).join('')
}

function measureText(text, { fontSize = DEFAULT_FONT_SIZE, lineHeight }, maxWidth) {
  const width = [...text].length * fontSize * CHARACTER_WIDTH_EMS
  const lineCount = maxWidth > 0 && width > maxWidth ? Math.ceil(width / maxWidth) : 1
  return {
    width: lineCount > 1 ? maxWidth : width,
    height: lineCount * (lineHeight ?? fontSize * 1.2),
  }
}

function getChildElements({ type, props, children }) {
  if (type !== 'RCTScrollView') return children ?? []
  const style = [props.horizontal && { flexDirection: 'row' }, props.contentContainerStyle]
  return [{ ...children.at(-1), props: { style } }]
}

function getStyle({ type, props }) {
  const flexDirection = props.horizontal ? 'row' : 'column'
  const baseStyle = type === 'RCTScrollView' ? { ...SCROLL_VIEW_STYLE, flexDirection } : {}
  return StyleSheet.flatten([baseStyle, props.style])
}

/**
 * Returns `{ element, width, height }` for every element of `tree`, in document order.
 * `errata` is 'all' for the layout of a phone, or 'none' for that of CSS.
 */
export function computeLayout(tree, windowSize, errata) {
  const config = Yoga.Config.create()
  config.setErrata(getConstant('ERRATA', errata))
  const entries = []

  function createNode(element) {
    const node = Yoga.Node.create(config)
    const style = getStyle(element)
    entries.push({ element, node })
    applyStyle(node, style)
    if (element.type === 'Text' || element.type === 'TextInput') {
      node.setMeasureFunc((maxWidth) => measureText(getText(element), style, maxWidth))
    } else {
      getChildElements(element).forEach((child, index) =>
        node.insertChild(createNode(child), index),
      )
    }
    return node
  }

  const root = createNode(tree)
  root.calculateLayout(windowSize.width, windowSize.height)
  const frames = entries.map(({ element, node }) => ({
    element,
    width: node.getComputedWidth(),
    height: node.getComputedHeight(),
  }))
  root.freeRecursive()
  config.free()
  return frames
}

/** Describes each element whose size on a phone differs from its size under CSS rules. */
export function findLayoutDifferences(tree, windowSize) {
  const cssFrames = computeLayout(tree, windowSize, 'none')
  return computeLayout(tree, windowSize, 'all').flatMap(({ element, width, height }, index) => {
    const css = cssFrames[index]
    const isDifferent = Math.abs(width - css.width) > 1 || Math.abs(height - css.height) > 1
    const name = `${element.type} "${getText(element).slice(0, 40)}"`
    return isDifferent ? [`${name} is ${width} × ${height}, not ${css.width} × ${css.height}`] : []
  })
}
