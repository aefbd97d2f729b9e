import { useState } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Portal, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { ChoiceDialog, ColourDot, Icon, SignalBars } from '../../components'
import { getBoxName } from '../../i18n'
import { recorderBoxChosen, selectListedIds, selectProfiles, selectRecorder } from '../../redux'
import { row, themedStyles, TOUCH_TARGET } from '../../theme'

/** Names the box that is being filmed, and until Start lets the user pick another or none. */
const BoxChooser = () => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const dispatch = useDispatch()
  const { boxId, phase } = useSelector(selectRecorder)
  const listedIds = useSelector(selectListedIds)
  const profiles = useSelector(selectProfiles)
  const [isChoosing, setIsChoosing] = useState(false)

  const nameOf = (id) => (id ? getBoxName(t, id, profiles[id]?.stripLabel) : t('recorder.noBox'))
  const choices = [...new Set([null, ...listedIds, boxId])]

  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={t('recorder.chosenBox', { name: nameOf(boxId) })}
        borderless
        disabled={phase !== 'idle'}
        style={styles.pill}
        onPress={() => setIsChoosing(true)}
      >
        <View style={styles.content}>
          {boxId && <ColourDot boxId={boxId} />}
          <Text
            variant="titleMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {nameOf(boxId)}
          </Text>
          {boxId && <SignalBars boxId={boxId} color={colors.onSurface} />}
          {phase === 'idle' && <Icon name="menu-down" color={colors.onSurface} />}
        </View>
      </TouchableRipple>
      <Portal>
        {isChoosing && (
          <ChoiceDialog
            title={t('recorder.chooseBox')}
            choices={choices.map((id) => ({ value: id, title: nameOf(id), description: id }))}
            chosen={boxId}
            onChoose={(id) => dispatch(recorderBoxChosen(id))}
            onClose={() => setIsChoosing(false)}
          />
        )}
      </Portal>
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  pill: { flexShrink: 1, borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.stageScrim },
  content: { ...row, gap: 6, minHeight: TOUCH_TARGET, paddingHorizontal: 14 },
  name: { flexShrink: 1 },
}))

export default BoxChooser
