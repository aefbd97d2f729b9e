import { Platform } from 'react-native'
import { registerRootComponent } from 'expo'
import App from '../App'
import Workbench from './panel/Workbench'

// Required only when chosen, because each side's libraries fail to load on the other.
const { setUp } = Platform.OS === 'web' ? require('./browser/setUp') : require('./phoneSetUp')
const { core, hall, panel } = setUp()

const PistelightInSimulatedHall = () => (
  <Workbench hall={hall} panel={panel}>
    <App core={core} />
  </Workbench>
)

registerRootComponent(PistelightInSimulatedHall)
