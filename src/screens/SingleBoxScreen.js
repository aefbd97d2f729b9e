import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import {
  AppBar,
  ColourDot,
  LiveScoreboard,
  Measured,
  PresenceFade,
  PresenceNotice,
  RadioBanner,
  Screen,
  SignalBars,
} from '../components'
import { useBoxName, useKeepAwake, useRouteBox } from '../hooks'
import { selectBox } from '../redux'

const SingleBoxScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const boxId = useRouteBox()
  const name = useBoxName(boxId)
  const weapon = useSelector((state) => selectBox(state, boxId).bout?.weapon)
  useKeepAwake()

  const appBar = (
    <AppBar
      title={name}
      subtitle={weapon && t(`box.weapon.${weapon}`)}
      before={<ColourDot boxId={boxId} size={11} />}
      after={<SignalBars boxId={boxId} color={colors.onAppBar} size={12} />}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'pencil',
          label: t('singleBox.edit'),
          onPress: () => navigation.navigate('BoxSettings', { boxId }),
        },
        {
          icon: 'record-circle',
          label: t('singleBox.record'),
          color: colors.recordAction,
          onPress: () => navigation.navigate('Recorder', { boxId }),
        },
      ]}
    />
  )

  return (
    <Screen appBar={appBar}>
      <RadioBanner />
      <Measured style={styles.board}>
        {(size) => (
          <>
            <PresenceFade testID="scoreboard" boxId={boxId} style={size}>
              <LiveScoreboard boxId={boxId} {...size} />
            </PresenceFade>
            <View style={styles.overLamps}>
              <PresenceNotice boxId={boxId} />
            </View>
          </>
        )}
      </Measured>
    </Screen>
  )
}

const styles = StyleSheet.create({
  board: { margin: 12 },
  overLamps: { position: 'absolute', top: '4%', alignSelf: 'center' },
})

export default SingleBoxScreen
