import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { selectBoxColour } from '../../redux'
import { circle } from '../../theme'

const ColourDot = ({ boxId, size = 14 }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const colour = useSelector((state) => selectBoxColour(state, boxId))
  return (
    <View
      role="img"
      aria-label={t(`box.colour.${colour}`)}
      style={[circle(size), { backgroundColor: colors.box[colour] }]}
    />
  )
}

export default ColourDot
