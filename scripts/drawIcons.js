// Draws the app icons: a scoring box's two lamps, over a strip that runs away from the viewer.
const path = require('node:path')
const { android } = require('../app.config')
const { withBrowser } = require('./browser')

const SIZE = 1024

function mark({ left = '#FF3B3F', right = '#19D66B', scale }) {
  return `<svg width="${SIZE}" height="${SIZE}" viewBox="-50 -50 100 100" style="display: block">
    <g transform="scale(${scale})" stroke-linejoin="round">
      <rect x="-33" y="-31" width="31" height="21" rx="6" fill="${left}" />
      <rect x="2" y="-31" width="31" height="21" rx="6" fill="${right}" />
      <path d="M-9 -1.5h18l2.6 4h-23.2zM-15.4 8.5h30.8l4.2 6.5h-39.2zM-23.7 21.5h47.4l6.3 9.5h-60z"
        fill="#fff" stroke="#fff" stroke-width="3" />
    </g>
  </svg>`
}

// Android crops an adaptive icon to its middle two thirds.
const ICONS = {
  'icon.png': { scale: 1, ground: android.adaptiveIcon.backgroundColor },
  'adaptive-icon.png': { scale: 0.62 },
  'monochrome-icon.png': { scale: 0.62, left: '#fff', right: '#fff' },
}

withBrowser(async (newPage) => {
  const page = await newPage({ viewport: { width: SIZE, height: SIZE } })
  for (const [name, { ground, ...looks }] of Object.entries(ICONS)) {
    await page.setContent(`<body style="margin: 0; background: ${ground ?? 'none'}">${mark(looks)}`)
    await page.screenshot({
      path: path.join(__dirname, '../assets', name),
      omitBackground: !ground,
    })
  }
})
