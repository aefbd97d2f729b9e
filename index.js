import { registerRootComponent } from 'expo'
import App from './App'
import {
  camera,
  createBleScanner,
  files,
  screen,
  sharing,
  storageAdapters,
  videos,
} from './src/device'
import { createAppCore } from './src/redux'

const core = createAppCore({
  ...storageAdapters,
  scanner: createBleScanner(),
  camera,
  files,
  videos,
  sharing,
  screen,
})

const Pistelight = () => <App core={core} />

registerRootComponent(Pistelight)
