/** The app in a page, as a person uses it, and the hall around it. Boxes go by strip number. */
function driveApp(page) {
  const shown = (locator) => locator.filter({ visible: true })
  const byRole = (role) => (name) => shown(page.getByRole(role, { name, exact: true }))

  const app = {
    page,
    button: byRole('button'),
    picture: byRole('img'),
    radio: byRole('radio'),
    chip: byRole('checkbox'),
    field: byRole('textbox'),
    text: (text) => shown(page.getByText(text, { exact: true })),
    testId: (id) => shown(page.getByTestId(id)),
    row: (name) => app.testId('box-row').filter({ has: page.getByText(name, { exact: true }) }),
    tile: (name) => app.testId('box-tile').filter({ has: page.getByText(name, { exact: true }) }),

    async open(query = 'hall=empty&panel=off') {
      await page.goto(`/?${query}`)
      await page.getByRole('heading', { name: 'Pistelight' }).waitFor()
      // A reload while expo-sqlite creates its browser file pool corrupts that pool.
      await page.waitForFunction(() => window.hall.core.store.getState().library.status === 'ready')
    },

    /** Lets pending writes land, as they would long before a person could restart an app. */
    async restart() {
      await page.evaluate(() => {
        const { persistor, services } = window.hall.core
        return Promise.all([persistor.flush(), services.database.transact(() => {})])
      })
      await app.open()
    },

    addBoxes: (...boxes) => page.evaluate((all) => all.forEach(window.hall.addBox), boxes),

    /** Calls a method of a simulated box: `referee(4, 'hit', 'left')`. */
    referee: (strip, method, ...args) =>
      page.evaluate(
        ([strip, method, args]) => {
          const box = window.hall.boxes.find((candidate) => candidate.strip === strip)
          window.hall.work(box, () => box[method](...args))
        },
        [strip, method, args],
      ),

    /** Sets what is not part of the bout: `isSilent`, `address` or `strip`. */
    alterBox: (strip, changes) =>
      page.evaluate(
        ([strip, changes]) =>
          void Object.assign(
            window.hall.boxes.find((box) => box.strip === strip),
            changes,
          ),
        [strip, changes],
      ),

    alterHall: (changes) =>
      page.evaluate((changes) => void Object.assign(window.hall, changes), changes),
    setBluetooth: (setting) => page.evaluate((value) => window.hall.setBluetooth(value), setting),

    /** Changes the language without leaving the current screen. */
    setLanguage: (language) =>
      page.evaluate(
        (payload) => {
          window.hall.core.store.dispatch({ type: 'settings/settingsChanged', payload })
        },
        { language },
      ),

    async watch(...strips) {
      for (const strip of strips) await app.button(`Watch Strip ${strip}`).click()
    },

    openBox: (name) => app.row(name).getByText(name, { exact: true }).click(),
    openGrid: () => app.button(/^Watch \(\d\)$/).click(),
    back: () => app.button('Back').click(),

    async choose(item, menu = 'More options') {
      await app.button(menu).click()
      await page.getByRole('menuitem', { name: item }).click()
      await page.getByRole('menu').waitFor({ state: 'detached' })
    },

    addSamples: (samples) => page.evaluate((all) => window.hall.addSampleRecordings(all), samples),

    /** Adds one sample and opens it. With `videoPath`, that file is its video. */
    async openSample({ videoPath, ...sample }) {
      const input = await page.evaluateHandle(() =>
        document.body.appendChild(Object.assign(document.createElement('input'), { type: 'file' })),
      )
      await input.setInputFiles(videoPath ?? [])
      await input.evaluate((element, fields) => {
        element.remove()
        return window.hall.addSampleRecordings([{ ...fields, video: element.files[0] }])
      }, sample)
      await app.button('Library').click()
      await app.testId('recording-row').click()
      await app.testId('overlay').waitFor()
    },

    /** Resolves to the download that a share choice ends in. */
    async shareFile(choice) {
      const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: 0 }),
        app.choose(choice, 'Share'),
      ])
      return download
    },

    async openRecorder(name) {
      await app.openBox(name)
      await app.button('Record').click()
    },

    /** Records from the Recorder while `during` runs, and ends on the Recording Detail. */
    async recordBout(during) {
      await app.button('Start recording').click()
      await during?.()
      await app.button('Stop recording').click()
      await app.button('Play').waitFor()
    },

    async addTag(name) {
      await app.button('Add tag').click()
      await app.field('Tag name').fill(name)
      await app.button('Add').click()
    },

    /** The tiles' names in reading order, by where they are on the screen. */
    getTileOrder: () =>
      app.testId('box-tile').evaluateAll((tiles) =>
        tiles
          .map((tile) => ({
            name: tile.innerText.split('\n')[0],
            ...tile.getBoundingClientRect().toJSON(),
          }))
          .sort((a, b) => Math.round(a.y - b.y) || a.x - b.x)
          .map(({ name }) => name),
      ),

    /** Resolves to the stored time of every light and score change in the newest recording. */
    readTouchTimes: () =>
      page.evaluate(async () => {
        const { store, services } = window.hall.core
        const rows = await services.library.readRows(store.getState().library.recordings.ids[0])
        return rows.filter(([, isTouch]) => isTouch).map(([tMs]) => tMs)
      }),

    /** Plays, and returns the video's time in ms as each left light comes on in the overlay. */
    async playAndTimeLights(count) {
      await app.testId('overlay').evaluate((overlay) => {
        const lamp = overlay.querySelector('svg').parentElement
        const note = () =>
          window.lightTimes.push(document.querySelector('video').currentTime * 1000)
        window.lightTimes = []
        new MutationObserver(() => lamp.ariaLabel && note()).observe(lamp, {
          attributeFilter: ['aria-label'],
        })
      })
      await app.button('Play').click()
      await page.waitForFunction((expected) => window.lightTimes.length >= expected, count, {
        timeout: 60_000,
      })
      return page.evaluate(() => window.lightTimes)
    },

    isLeftLampLitInPicture: (atMs) =>
      page.locator('video').evaluate(async (video, ms) => {
        video.currentTime = ms / 1000
        await new Promise((resolve) => video.addEventListener('seeked', resolve, { once: true }))
        const pen = new OffscreenCanvas(video.videoWidth, video.videoHeight).getContext('2d')
        pen.drawImage(video, 0, 0)
        // Where dev/browser/scene.js puts that lamp in an upright picture.
        const [red, green] = pen.getImageData(236, 356, 1, 1).data
        return red > 200 && green < 120
      }, atMs),

    getVideoState: () =>
      page.locator('video').evaluate(({ currentTime, paused, playbackRate, duration }) => ({
        currentTime,
        paused,
        playbackRate,
        duration,
      })),
  }
  return app
}

module.exports = { driveApp }
