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
    },

    /** Lets pending writes land, as they would long before a person could restart an app. */
    async restart() {
      await page.evaluate(() => window.hall.core.persistor.flush())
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

    async openRecorder(name) {
      await app.openBox(name)
      await app.button('Record').click()
    },

    /** Films from the Recorder while `during` runs, and ends on the Recording Detail. */
    async film(during) {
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

    video: () =>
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
