import { storageAdapters } from '../../src/device/storage'
import { createAppCore, selectRecorder } from '../../src/redux'
import { createHall } from '../hall/hall'
import { TOURNAMENT } from '../hall/tournament'
import { underHallControl } from '../hall/underHallControl'
import { createCamera } from './camera'
import { createDisk, createFiles } from './files'
import { addSampleRecordings } from './sampleRecordings'
import { createScreen } from './screen'
import { sharing } from './sharing'
import { createVideos } from './videos'

/** Hands the app a stand-in for all that a browser lacks. docs/development.md lists the options. */
export function setUp() {
  const options = new URLSearchParams(window.location.search)
  const isEmpty = options.get('hall') === 'empty'
  const hall = createHall(Number(options.get('seed')) || 1)
  if (!isEmpty) TOURNAMENT.forEach(hall.addBox)

  const disk = createDisk()
  const screen = createScreen()
  const filmedAddress = () =>
    core.services.feed.addressOf(selectRecorder(core.store.getState()).boxId)

  const core = createAppCore(
    underHallControl(hall, {
      ...storageAdapters,
      openDatabase: () => disk.mounted.then(storageAdapters.openDatabase),
      camera: createCamera({ hall, disk, filmedAddress }),
      files: createFiles(disk),
      videos: createVideos(disk),
      sharing,
      screen,
    }),
  )

  window.hall = Object.assign(hall, {
    core,
    screen,
    addSampleRecordings: (samples) => addSampleRecordings(core, disk, samples),
  })
  return { core, hall, panel: options.get('panel') ?? (isEmpty ? 'folded' : 'auto') }
}
