import { createDevice } from '../src/device'
import { createAppCore } from '../src/redux'
import { createHall } from './hall/hall'
import { TOURNAMENT } from './hall/tournament'
import { attachHall } from './hall/attachHall'

/** On a phone only the radio is simulated. The camera and the files are the real ones. */
export function setUpApp() {
  const hall = createHall()
  TOURNAMENT.forEach(hall.addBox)
  return { hall, core: createAppCore(attachHall(hall, createDevice())), panel: 'folded' }
}
