const LAMP_COLOURS = { left: '#ff3b3f', right: '#19d66b' }
const RECOVERY_MS = 900

// Joints of a fencer who faces right, in metres from the middle of the strip and above the floor.
const ON_GUARD = {
  head: [-1.5, 1.52],
  shoulder: [-1.52, 1.3],
  hip: [-1.58, 0.8],
  frontKnee: [-1.24, 0.48],
  frontFoot: [-1.24, 0.05],
  backKnee: [-1.8, 0.45],
  backFoot: [-1.9, 0.05],
  elbow: [-1.3, 1.05],
  hand: [-1.04, 1.1],
  backHand: [-1.86, 1.02],
  tip: [-0.2, 1.34],
}
const LUNGE = {
  head: [-0.28, 1.3],
  shoulder: [-0.34, 1.08],
  hip: [-0.56, 0.58],
  frontKnee: [-0.1, 0.5],
  frontFoot: [-0.08, 0.05],
  backKnee: [-0.98, 0.32],
  backFoot: [-1.42, 0.05],
  elbow: [0.02, 1.12],
  hand: [0.38, 1.15],
  backHand: [-0.88, 0.88],
  tip: [1.38, 1.15],
}

function drawFencer(pen, side, hit, at) {
  // The lunge is at full stretch at the instant of the hit, so that the sync can be seen.
  const reach = hit ? Math.max(1 - ((at - hit.at) / RECOVERY_MS) ** 3, 0) : 0
  const footwork = Math.sin(at / 420) * 0.2 * (side === 'left' ? 1 : -1) + Math.sin(at / 950) * 0.1
  const joint = (name) => {
    const [x, y] = ON_GUARD[name].map((from, axis) => from + (LUNGE[name][axis] - from) * reach)
    return [(x + footwork) * (side === 'left' ? 1 : -1), -y]
  }
  const limb = (strokeStyle, lineWidth, ...joints) => {
    Object.assign(pen, { strokeStyle, lineWidth, lineCap: 'round', lineJoin: 'round' })
    pen.beginPath()
    joints.forEach((name) => pen.lineTo(...joint(name)))
    pen.stroke()
  }
  const disc = (fillStyle, radius, name) => {
    pen.fillStyle = fillStyle
    pen.beginPath()
    pen.arc(...joint(name), radius, 0, 2 * Math.PI)
    pen.fill()
  }

  limb('#c9cfdb', 0.1, 'shoulder', 'backHand')
  limb('#eef1f6', 0.15, 'backFoot', 'backKnee', 'hip', 'frontKnee', 'frontFoot')
  limb('#dde2ea', 0.28, 'hip', 'shoulder')
  limb('#ffffff', 0.1, 'shoulder', 'elbow', 'hand')
  limb('#c9cfdb', 0.018, 'hand', 'tip')
  disc(LAMP_COLOURS[side], 0.06, 'hand')
  disc('#1c2029', 0.14, 'head')
}

/** Two fencers on a strip, under the box's own lamps. `hits` has a `{ kind, at }` for a lit side. */
export function drawScene(canvas, { hits, zoom, at }) {
  const pen = canvas.getContext('2d')
  const metre = (canvas.width / (canvas.width > canvas.height ? 7 : 4.8)) * (1 + zoom)
  const block = (fillStyle, ...rectangle) => {
    pen.fillStyle = fillStyle
    pen.fillRect(...rectangle)
  }

  pen.setTransform(metre, 0, 0, metre, canvas.width / 2, canvas.height / 2 + metre * 0.85)
  block('#465064', -10, -10, 20, 20)
  block('#262a33', -10, -0.4, 20, 20)
  block('#7b8494', -10, -0.22, 20, 0.36)
  for (const x of [-2, 0, 2]) block('#aab2c0', x - 0.02, -0.22, 0.04, 0.36)
  block('#14171e', -0.62, -2.12, 1.24, 0.34)

  for (const [side, x] of Object.entries({ left: -0.56, right: 0.04 })) {
    const colours = { onTarget: LAMP_COLOURS[side], offTarget: '#ffffff' }
    block(colours[hits[side]?.kind] ?? '#262a33', x, -2.07, 0.52, 0.24)
    drawFencer(pen, side, hits[side], at)
  }
}
