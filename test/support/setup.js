import * as fc from 'fast-check'
import i18n from '../../src/i18n'
import { phone } from '../fakes/phone'
import { loadSqlite } from '../fakes/sqlite'

fc.configureGlobal({ seed: 414 })

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@react-native-async-storage/async-storage', () => require('../fakes/asyncStorage'))
jest.mock('../../src/exportPage/ExportPage', () => require('../fakes/exportPage'))
jest.mock('expo-camera', () => require('../fakes/camera'))
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config') }))
jest.mock('expo-crypto', () => require('node:crypto'))
jest.mock('expo-file-system', () => require('../fakes/fileSystem'))
jest.mock('expo-file-system/legacy', () => require('../fakes/fileSystem'))
jest.mock('expo-keep-awake', () => require('../fakes/display'))
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  ...require('../fakes/display'),
}))
jest.mock('expo-sharing', () => require('../fakes/sharing'))
jest.mock('expo-sqlite', () => require('../fakes/sqlite'))
jest.mock('expo-video', () => require('../fakes/video'))
jest.mock('expo-video-thumbnails', () => require('../fakes/video'))

const printError = console.error
console.error = (...args) =>
  String(args[0]).startsWith('[Pistelight]') ? phone.log.push(args) : printError(...args)

i18n.options.saveMissing = true
i18n.options.missingKeyHandler = (languages, namespace, key) => {
  throw new Error(`Missing translation key ${key}`)
}

beforeAll(loadSqlite)

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-06T10:00:00') })
  phone.reset()
  i18n.changeLanguage('en')
})

afterEach(() => jest.clearAllTimers())
