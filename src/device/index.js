import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import { createBleScanner } from './bluetooth/bleScanner'
import { camera } from './camera'
import { exporter } from './exporter'
import { files } from './files'
import { lifeCycle } from './lifeCycle'
import { PlayerView } from './player'
import { createScreen } from './screen'
import { createSharing } from './sharing'
import { sqlite } from './sqlite'
import { createVideos } from './videos'

/**
 * Everything that the app needs from a device. An entry passes one to `createAppCore`.
 *
 * @typedef {object} Device
 * @property {import('../boxes/BoxScanner').BoxScanner} scanner
 * @property {import('./camera').Camera} camera
 * @property {import('./exporter').Exporter} exporter
 * @property {import('./files').Files} files
 * @property {import('./lifeCycle').LifeCycle} lifeCycle
 * @property {typeof PlayerView} PlayerView
 * @property {import('./screen').Screen} screen
 * @property {import('./sharing').Sharing} sharing
 * @property {import('./sqlite').Sqlite} sqlite
 * @property {import('./videos').Videos} videos
 * @property {{ getItem: Function, setItem: Function }} keyValueStorage As in AsyncStorage.
 * @property {() => string} createId Returns a UUID.
 */

/** @returns {Device} */
export function createDevice() {
  return {
    scanner: createBleScanner(),
    camera,
    exporter,
    files,
    lifeCycle,
    PlayerView,
    screen: createScreen(),
    sharing: createSharing(),
    sqlite,
    videos: createVideos(),
    keyValueStorage: AsyncStorage,
    createId: randomUUID,
  }
}
