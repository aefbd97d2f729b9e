import { pressButtons, renderApp, waitMs } from './renderApp'

export async function openRecorder() {
  const app = await renderApp({ strip: 4, leftScore: 3 })
  await pressButtons(/^Strip 4/, 'Record')
  return app
}

export async function startRecording() {
  const app = await openRecorder()
  await pressButtons('Start recording')
  await waitMs(2000)
  return app
}
