import AsyncStorage from '@react-native-async-storage/async-storage'
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'
import { lifeCycle } from '../../src/device/lifeCycle'
import { PlayerView } from '../../src/device/player'
import { createAppCore } from '../../src/redux'
import { createHall } from '../hall/hall'
import { TOURNAMENT } from '../hall/tournament'
import { attachHall } from '../hall/attachHall'
import { createCamera } from './camera'
import { createExporter } from './exporter'
import { createDisk, createFiles } from './files'
import { addSampleRecordings } from './sampleRecordings'
import { createScreen } from './screen'
import { sharing } from './sharing'
import { createVideos } from './videos'

const DATABASE_NAME = 'library.db'
const BROWSER_NAVIGATION = {
  containerProps: { documentTitle: { enabled: false } },
  // Otherwise a screen grows with its content, and the page scrolls instead of the list.
  screenOptions: { cardStyle: { flex: 1 } },
}

/** Hands the app a stand-in for all that a browser lacks. docs/development.md lists the options. */
export function setUpApp() {
  const options = new URLSearchParams(window.location.search)
  const isEmpty = options.get('hall') === 'empty'
  const hall = createHall(Number(options.get('seed')) || 1)
  if (!isEmpty) TOURNAMENT.forEach(hall.addBox)

  const disk = createDisk()
  const screen = createScreen()
  function getRecordedAddress() {
    const { feed, recorder } = core.services
    const { boxId } = recorder.getState()
    return boxId && feed.getLastConfirmedAdvert(boxId)?.address
  }

  const core = createAppCore(
    attachHall(hall, {
      lifeCycle,
      keyValueStorage: AsyncStorage,
      createId: () => crypto.randomUUID(),
      sqlite: {
        open: () => disk.mounted.then(() => openDatabaseAsync(DATABASE_NAME)),
        quarantine: () => deleteDatabaseAsync(DATABASE_NAME),
      },
      camera: createCamera({ hall, disk, getRecordedAddress }),
      files: createFiles(disk),
      videos: createVideos(disk),
      exporter: createExporter(disk),
      PlayerView,
      sharing,
      screen,
    }),
  )

  window.hall = Object.assign(hall, {
    core,
    screen,
    addSampleRecordings: (samples) => addSampleRecordings(core, disk, samples),
  })
  const panel = options.get('panel') ?? (isEmpty ? 'folded' : 'auto')
  return { core, hall, panel, navigation: BROWSER_NAVIGATION }
}
