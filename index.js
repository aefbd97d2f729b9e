import { registerRootComponent } from 'expo'
import App from './App'
import { createDevice } from './src/device'
import { createAppCore } from './src/redux'

// Created once per process. Android remounts the root component when it recreates the Activity.
const core = createAppCore(createDevice())

const Pistelight = () => <App core={core} />

registerRootComponent(Pistelight)
