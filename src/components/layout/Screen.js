import { View } from 'react-native'
import { NavigationBar } from 'expo-navigation-bar'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { themedStyles } from '../../theme'

/** Keeps a screen's body clear of the notch and the home bar. `isDark` is for full-screen video. */
const Screen = ({ appBar, isDark, children }) => {
  const styles = useStyles()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const insets = {
    marginTop: appBar ? 0 : top,
    marginBottom: bottom,
    marginLeft: left,
    marginRight: right,
  }

  return (
    <View style={[styles.screen, isDark && styles.dark]}>
      {appBar}
      {isDark && <NavigationBar style="light" />}
      <View role="main" style={[styles.body, insets]}>
        {children}
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  dark: { backgroundColor: colors.stage },
  body: { flex: 1 },
}))

export default Screen
