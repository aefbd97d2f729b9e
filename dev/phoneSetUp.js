import { camera, files, screen, sharing, storageAdapters, videos } from '../src/device'
import { createAppCore } from '../src/redux'
import { createHall } from './hall/hall'
import { TOURNAMENT } from './hall/tournament'
import { underHallControl } from './hall/underHallControl'

/** On a phone only the radio is simulated. The camera and the files are the real ones. */
export function setUp() {
  const hall = createHall()
  TOURNAMENT.forEach(hall.addBox)
  const device = { ...storageAdapters, camera, files, videos, sharing, screen }
  return { hall, core: createAppCore(underHallControl(hall, device)), panel: 'folded' }
}
