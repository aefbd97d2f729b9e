import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Portal } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { ChoiceDialog, ListRow } from '../../components'
import { selectSettings, settingsChanged } from '../../redux'

/** Shows a setting's value, and opens a dialog to change it. */
const ChoiceRow = ({ setting, icon, choices }) => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const chosen = useSelector((state) => selectSettings(state)[setting])
  const [isChoosing, setIsChoosing] = useState(false)
  const title = t(`settings.${setting}`)

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={choices.find(({ value }) => value === chosen)?.title}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Portal>
          <ChoiceDialog
            title={title}
            choices={choices}
            chosen={chosen}
            onChoose={(value) => dispatch(settingsChanged({ [setting]: value }))}
            onClose={() => setIsChoosing(false)}
          />
        </Portal>
      )}
    </>
  )
}

export default ChoiceRow
