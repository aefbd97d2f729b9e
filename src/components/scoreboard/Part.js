import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { centred } from '../../theme'

/** A drawn part in its frame. `meaning` names it for a screen reader, while it has one. */
const Part = ({ frame, side, meaning, children }) => {
  const { t } = useTranslation()
  const spoken = meaning && {
    accessible: true,
    role: 'img',
    'aria-label': t(`board.part.${meaning}`, { side: t(`board.side.${side}`) }),
  }
  return (
    <View style={[styles.part, frame]} {...spoken}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ part: { ...centred, position: 'absolute' } })

export default Part
