const MIN_TABLET_HEIGHT = 600
const MIN_HEIGHT_FOR_FIXED_TAGS = 700
const MIN_LIST_WIDTH = 340
const MIN_CONTROLS_WIDTH = 400
// The app bar and the controls under the video.
const TABLET_CHROME_HEIGHT = 320

/**
 * Returns the player's `mode`: 'stacked' in portrait, 'split' on a tablet in landscape, or
 * 'sideways' on a phone in landscape. The first two come with the size of the video's stage.
 */
export default function getReviewLayout({ width, height }, aspectRatio) {
  if (width <= height) {
    const maxHeightShare = width >= MIN_TABLET_HEIGHT ? 0.45 : 0.29
    const stageSize = { height: Math.min(width / aspectRatio, height * maxHeightShare) }
    return { mode: 'stacked', stageSize, hasFixedTags: height >= MIN_HEIGHT_FOR_FIXED_TAGS }
  }
  if (height < MIN_TABLET_HEIGHT) return { mode: 'sideways', hasFixedTags: false }

  const videoWidth = Math.min((height - TABLET_CHROME_HEIGHT) * aspectRatio, width - MIN_LIST_WIDTH)
  const stageSize = {
    width: Math.max(videoWidth, MIN_CONTROLS_WIDTH),
    height: videoWidth / aspectRatio,
  }
  return { mode: 'split', stageSize, hasFixedTags: true }
}
