import { View } from 'react-native'
import { NavigationBar } from 'expo-navigation-bar'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { themedStyles } from '../../theme'

/** A screen's ground, with its body clear of the notch and the home bar. */
const Screen = ({ appBar, children }) => {
  const styles = useStyles()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const insets = {
    marginTop: appBar ? 0 : top,
    marginBottom: bottom,
    marginLeft: left,
    marginRight: right,
  }

  return (
    <View style={[styles.screen, !appBar && styles.stage]}>
      {appBar || <NavigationBar style="light" />}
      <View role="main" style={[styles.body, insets]}>
        {children}
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // A screen without `appBar` shows full-screen video, so its background is dark in both themes.
  stage: { backgroundColor: colors.stage },
  body: { flex: 1 },
}))

export default Screen
