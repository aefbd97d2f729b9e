import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import {
  ActionButton,
  AppBar,
  ColourDot,
  IdentityNotice,
  Measured,
  PresenceFade,
  RepeaterScreen,
  Scoreboard,
  SignalBars,
  StatusBand,
} from '../components'
import { useBoxSummary, useRouteBoxId } from '../hooks'
import { checkIdentity, selectIsSwapped, toggleBoxSides } from '../redux'
import { LOST_BOARD_OPACITY } from '../theme'

const BOARD_MARGIN = 12
const MIN_WIDTH_FOR_RECORD_IN_BAR = 560

const Repeater = ({ boxId, status, swapped, size: { width, height } }) => {
  const bandHeight = Math.round(Math.min(Math.max(height * 0.09, 36), 80))
  const boardSize = { width: width - 2 * BOARD_MARGIN, height: height - bandHeight }

  return (
    <>
      <PresenceFade testID="scoreboard" boxId={boxId}>
        <View style={[styles.board, boardSize, status?.kind === 'lost' && styles.lostBoard]}>
          <Scoreboard boxId={boxId} swapped={swapped} {...boardSize} footerHeight={bandHeight} />
        </View>
      </PresenceFade>
      <View style={styles.band}>
        {status && (
          <StatusBand
            isVerbose
            boxId={boxId}
            status={status}
            width={width}
            height={bandHeight}
            maxFontSize={bandHeight * 0.62}
          />
        )}
      </View>
    </>
  )
}

const SingleBoxScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const boxId = useRouteBoxId()
  const swapped = useSelector((state) => selectIsSwapped(state, boxId))
  const { name, stripName, weapon, status } = useBoxSummary(boxId, swapped)
  const isRecordInBar = useWindowDimensions().width >= MIN_WIDTH_FOR_RECORD_IN_BAR

  const recordButton = (
    <ActionButton
      mode={isRecordInBar ? 'tonal' : 'contained'}
      icon="video"
      label={t('singleBox.record')}
      onPress={() => navigation.navigate('Recorder', { boxId })}
    />
  )
  const swapAction = {
    icon: swapped ? 'swap-horizontal-circle' : 'swap-horizontal',
    label: t('common.swapSides'),
    onPress: () => dispatch(toggleBoxSides(boxId)),
  }
  const editAction = {
    icon: 'pencil',
    label: t('singleBox.edit'),
    onPress: () => dispatch(checkIdentity(boxId)) && navigation.navigate('BoxSettings', { boxId }),
  }

  const renderAppBar = (fullScreenAction) => (
    <AppBar
      title={name}
      subtitle={[stripName, weapon].filter(Boolean).join(' · ') || null}
      subtitleStart={<ColourDot boxId={boxId} size={11} />}
      subtitleEnd={<SignalBars boxId={boxId} color={colors.onAppBar} size={12} />}
      onBack={navigation.goBack}
      actions={[swapAction, fullScreenAction, editAction]}
    >
      {isRecordInBar && <View style={styles.recordInBar}>{recordButton}</View>}
    </AppBar>
  )

  return (
    <RepeaterScreen
      renderAppBar={renderAppBar}
      footer={!isRecordInBar && <View style={styles.footer}>{recordButton}</View>}
    >
      <IdentityNotice boxId={boxId} />
      <Measured style={styles.repeater}>
        {(size) => <Repeater boxId={boxId} status={status} swapped={swapped} size={size} />}
      </Measured>
    </RepeaterScreen>
  )
}

const styles = StyleSheet.create({
  repeater: { marginTop: BOARD_MARGIN },
  board: { marginHorizontal: BOARD_MARGIN },
  lostBoard: { opacity: LOST_BOARD_OPACITY },
  band: { position: 'absolute', bottom: 0 },
  recordInBar: { marginHorizontal: 8 },
  footer: { margin: BOARD_MARGIN },
})

export default SingleBoxScreen
