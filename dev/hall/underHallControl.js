/** A device that hears the hall, and whose storage and camera permission the hall can take away. */
export function underHallControl(hall, device) {
  const { camera, files } = device
  const unlessRefused = (ask) => async () => hall.isCameraAllowed && ask()

  return {
    ...device,
    scanner: hall.scanner,
    files: { ...files, freeBytes: () => hall.freeBytes ?? files.freeBytes() },
    camera: {
      ...camera,
      hasAccess: unlessRefused(camera.hasAccess),
      requestAccess: unlessRefused(camera.requestAccess),
    },
  }
}
