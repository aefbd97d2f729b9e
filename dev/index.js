import { Platform } from 'react-native'
import { registerRootComponent } from 'expo'
import App from '../App'
import Workbench from './panel/Workbench'

// Required only when chosen, because each side's libraries fail to load on the other.
const { setUpApp } = Platform.OS === 'web' ? require('./browser/setUp') : require('./phoneSetUp')
const { core, hall, panel, navigation } = setUpApp()

const PistelightInSimulatedHall = () => (
  <Workbench hall={hall} panel={panel}>
    <App core={core} navigation={navigation} />
  </Workbench>
)

registerRootComponent(PistelightInSimulatedHall)
