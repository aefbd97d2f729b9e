/** Returns `device` with the hall's radio. The hall can also lock it, fill it or deny its camera. */
export function attachHall(hall, device) {
  const { camera, files, lifeCycle } = device
  const unlessRefused = (ask) => async () => hall.isCameraAllowed && ask()

  return {
    ...device,
    scanner: hall.scanner,
    lifeCycle: {
      onForegroundChange(listener) {
        const cleanups = [lifeCycle, hall].map((source) => source.onForegroundChange(listener))
        return () => cleanups.forEach((cleanup) => cleanup())
      },
    },
    files: { ...files, getFreeBytes: async () => hall.freeBytes ?? files.getFreeBytes() },
    camera: {
      ...camera,
      hasAccess: unlessRefused(camera.hasAccess),
      requestAccess: unlessRefused(camera.requestAccess),
    },
  }
}
