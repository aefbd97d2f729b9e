import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import ListRow from '../controls/ListRow'
import AppDialog from './AppDialog'

/** Picks one of `choices`, each `{ value, title, description }`, and closes. */
const ChoiceDialog = ({ title, help, choices, chosen, onChoose, onClose }) => {
  const { colors } = useTheme()

  function handleChoice(value) {
    onClose()
    onChoose(value)
  }

  return (
    <AppDialog title={title} help={help} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ value, ...texts }) => (
          <ListRow
            key={String(value)}
            {...texts}
            role="radio"
            aria-checked={value === chosen}
            icon={value === chosen ? 'radiobox-marked' : 'radiobox-blank'}
            iconColor={value === chosen ? colors.primary : undefined}
            onPress={() => handleChoice(value)}
          />
        ))}
      </View>
    </AppDialog>
  )
}

export default ChoiceDialog
