function waitForEvent(video, name) {
  return new Promise((resolve, reject) => {
    video.addEventListener(name, () => resolve(video), { once: true })
    video.addEventListener('error', () => reject(video.error), { once: true })
  })
}

function loadVideo(uri) {
  const video = Object.assign(document.createElement('video'), { src: uri, muted: true })
  return waitForEvent(video, 'loadeddata')
}

export function encodeJpeg(canvas) {
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.7))
}

/** Stands in for src/device/videos.js. */
export function createVideos(disk) {
  return {
    readDuration: (uri) =>
      loadVideo(uri).then(
        ({ duration }) => Math.round(duration * 1000),
        () => 0,
      ),

    setCameraInUse() {},

    async createThumbnail(videoUri, atMs) {
      const video = await loadVideo(videoUri)
      video.currentTime = atMs / 1000
      await waitForEvent(video, 'seeked')

      const size = { width: video.videoWidth, height: video.videoHeight }
      const canvas = Object.assign(document.createElement('canvas'), size)
      canvas.getContext('2d').drawImage(video, 0, 0)
      const uri = 'cache/thumbnail.jpg'
      await disk.write(uri, await encodeJpeg(canvas))
      return { uri, ...size }
    },
  }
}
