import { memo, useMemo } from 'react'
import { StyleSheet, Text } from 'react-native'
import { fontSizeIn } from './layout'

// Barlow's line is 1.2 ems high, and its capitals and digits are centred 0.65 ems below the top.
const LINE_HEIGHT = 1.2
const CENTRE_OF_CAPITALS = 0.65

/** One line, as large as its frame allows. `room` is what the text needs, in ems. */
const FittedText = ({ frame, room, style, children }) => {
  const fitted = useMemo(() => {
    const fontSize = fontSizeIn(frame, room)
    const top = frame.top + frame.height / 2 - fontSize * CENTRE_OF_CAPITALS
    const lineHeight = fontSize * LINE_HEIGHT
    return [styles.text, style, { ...frame, top, height: lineHeight, fontSize, lineHeight }]
  }, [frame, room, style])

  return (
    <Text allowFontScaling={false} numberOfLines={1} style={fitted}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({
  text: { position: 'absolute', textAlign: 'center', includeFontPadding: false },
})

export default memo(FittedText)
