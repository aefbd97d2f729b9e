import { exporter } from '../../src/device/exporter'
import { phone } from '../fakes/phone'

const encodeText = (text) => Buffer.from(text).toString('base64')

test('reads a range of a file', async () => {
  phone.files.set('video', { bytes: Buffer.from('0123456789') })
  expect(await exporter.readBase64('video', 3, 4)).toBe(encodeText('3456'))
})

test('reads past 2 GiB, where the legacy API fails on Android', async () => {
  phone.files.set('video', {
    bytes: { subarray: (start, end) => Buffer.from(`${start} to ${end}`) },
  })
  expect(await exporter.readBase64('video', 3e9, 4)).toBe(encodeText('3000000000 to 3000000004'))
})

test('appends, and also writes at earlier positions', async () => {
  await exporter.writeBase64(0, encodeText('head????'))
  await exporter.writeBase64(8, encodeText('tail'))
  await exporter.writeBase64(4, encodeText('size'))
  expect(phone.files.get(exporter.getOutputUri()).bytes.toString()).toBe('headsizetail')
  expect(phone.openHandleCount).toBe(0)
})
