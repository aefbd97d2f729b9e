import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import { openDatabaseAsync } from 'expo-sqlite'

export const storageAdapters = {
  keyValueStorage: AsyncStorage,
  openDatabase: () => openDatabaseAsync('library.db'),
  createId: randomUUID,
}
