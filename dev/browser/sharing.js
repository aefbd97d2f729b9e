async function download(href, name) {
  Object.assign(document.createElement('a'), { href, download: name }).click()
}

/** Stands in for src/device/sharing.js: what a phone would share, the browser downloads. */
export const sharing = {
  shareFile: download,
  shareWithoutCopy: (uri) => download(uri, 'video.mp4'),
  shareText: (text, name) => download(URL.createObjectURL(new Blob([text])), name),
  removeOldCopies: async () => {},
}
