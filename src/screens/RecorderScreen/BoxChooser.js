import { useState } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Portal, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { getLiveBout } from '../../boxes'
import { ChoiceDialog, ColourDot, Icon, SignalBars } from '../../components'
import { useBox, useBoxName } from '../../hooks'
import { describeBout } from '../../i18n'
import { isRecorderBusy } from '../../recordings'
import { chooseRecorderBox, selectListedIds } from '../../redux'
import { row, themedStyles, TOUCH_TARGET } from '../../theme'
import useRecorder from './useRecorder'

const BoxName = ({ boxId }) => useBoxName(boxId)

const BoutDescription = ({ boxId }) => {
  const { t } = useTranslation()
  const bout = useBox(boxId, getLiveBout)
  return `${boxId} · ${bout ? describeBout(t, bout) : t('board.noSignal')}`
}

/** Names the box that is being recorded, and until Start lets the user pick another or none. */
const BoxChooser = () => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const dispatch = useDispatch()
  const [, state] = useRecorder()
  const { boxId } = state
  const isBusy = isRecorderBusy(state)
  const listedIds = useSelector(selectListedIds)
  const name = useBoxName(boxId)
  const [isChoosing, setIsChoosing] = useState(false)
  const choices = [...new Set([null, ...listedIds, boxId])].map((id) => ({
    value: id,
    title: <BoxName boxId={id} />,
    description: id && <BoutDescription boxId={id} />,
  }))

  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={t('recorder.chosenBox', { name })}
        borderless
        disabled={isBusy}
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
            {name}
          </Text>
          {boxId && <SignalBars boxId={boxId} color={colors.onSurface} />}
          {!isBusy && <Icon name="menu-down" color={colors.onSurface} />}
        </View>
      </TouchableRipple>
      <Portal>
        {isChoosing && (
          <ChoiceDialog
            title={t('recorder.chooseBox')}
            choices={choices}
            chosen={boxId}
            onChoose={(id) => dispatch(chooseRecorderBox(id))}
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
