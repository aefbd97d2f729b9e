async function downloadFile(href, name) {
  Object.assign(document.createElement('a'), { href, download: name }).click()
}

/** Stands in for src/device/sharing.js: what a phone would share, the browser downloads. */
export const sharing = {
  shareFile: downloadFile,
  shareWithoutCopy: (uri) => downloadFile(uri, 'video.mp4'),
  shareText: (text, name) => downloadFile(URL.createObjectURL(new Blob([text])), name),
  removeOldCopies: async () => {},
}
