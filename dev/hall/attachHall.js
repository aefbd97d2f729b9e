/** A device that hears the hall, and whose storage and camera permission the hall can take away. */
export function attachHall(hall, device) {
  const { camera, files } = device
  const unlessRefused = (ask) => async () => hall.isCameraAllowed && ask()

  return {
    ...device,
    scanner: hall.scanner,
    files: { ...files, getFreeBytes: async () => hall.freeBytes ?? files.getFreeBytes() },
    camera: {
      ...camera,
      hasAccess: unlessRefused(camera.hasAccess),
      requestAccess: unlessRefused(camera.requestAccess),
    },
  }
}
