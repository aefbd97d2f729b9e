import { StyleSheet, View } from 'react-native'
import { BoxTile, Measured, PresenceFade } from '../../components'
import { useBoxSummary } from '../../hooks'
import { normalizeText } from '../../text'

/** The box's live tile, with the label and colour that are being edited. */
const Preview = ({ boxId, label, colour }) => {
  const summary = useBoxSummary(boxId)
  const name = normalizeText(label) || summary.name

  return (
    <View accessible role="img" aria-label={summary.sentence} style={styles.preview}>
      <Measured>
        {(size) => (
          <PresenceFade boxId={boxId}>
            <BoxTile boxId={boxId} summary={{ ...summary, name }} colour={colour} {...size} />
          </PresenceFade>
        )}
      </Measured>
    </View>
  )
}

const styles = StyleSheet.create({
  preview: { width: '100%', maxWidth: 360, height: 170, alignSelf: 'center' },
})

export default Preview
