import { phone } from './phone'

export default {
  async getItem(key) {
    if (phone.failing.keyValueRead) throw new Error('The read failed')
    return phone.keyValues.get(key) ?? null
  },
  async setItem(key, value) {
    if (phone.failing.keyValueWrite)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)')
    phone.keyValues.set(key, value)
  },
}
