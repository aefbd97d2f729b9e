import { StyleSheet, View } from 'react-native'
import { BoxTile, Measured, PresenceFade } from '../../components'
import { useBoxSummary } from '../../hooks'
import { normalizeText } from '../../text'

/** The box's live tile, with the label and colour that are being tried. */
const Preview = ({ boxId, label, colour }) => {
  const { name, weapon, presence, status, sentence } = useBoxSummary(boxId)
  const looks = { name: normalizeText(label) || name, colour, weapon, tag: status }

  return (
    <View accessible role="img" aria-label={sentence} style={styles.preview}>
      <Measured>
        {(size) => (
          <PresenceFade boxId={boxId} lostOpacity={1}>
            <BoxTile boxId={boxId} isLost={presence === 'lost'} {...looks} {...size} />
          </PresenceFade>
        )}
      </Measured>
    </View>
  )
}

const styles = StyleSheet.create({
  preview: { width: '100%', maxWidth: 420, aspectRatio: 2.15, alignSelf: 'center' },
})

export default Preview
