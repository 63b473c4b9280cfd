/** A Wednesday at noon. */
export const DEFAULT_NOW = '2027-01-06T12:00:00Z';

export const DAY_MS = 86_400_000;
const LAUNCH_TIMEOUT_MS = 90_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
// An unselected tab is stacked behind the selected one, where Playwright counts it as visible.
const OUTSIDE_HIDDEN_TABS = ':not([style*="z-index: -1"] *)';

/** Returns the operations that journeys, benchmarks and screenshots perform on the app in `page`. */
export function createAppDriver(page) {
  function getControl(name, role = 'button') {
    return page.getByRole(role, { name, exact: true });
  }

  function getText(text) {
    return page
      .getByText(text, { exact: true })
      .and(page.locator(OUTSIDE_HIDDEN_TABS))
      .filter({ visible: true });
  }

  function waitUntilLaunched() {
    return page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /**
   * Opens the app for the first time. `sample` holds the options of `createSampleRecords`, and is
   * omitted for a fresh install. `devValues` set the initial state of the stand-ins.
   */
  async function launch({ now = DEFAULT_NOW, sample, devValues } = {}) {
    const devState = {
      isPanelHidden: true,
      clockOffsetMs: Date.parse(now) - Date.now(),
      initialSample: sample,
      ...devValues,
    };
    await page.addInitScript(json => {
      if (!localStorage.getItem('dev:state')) localStorage.setItem('dev:state', json);
    }, JSON.stringify(devState));

    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await page.goto(process.env.APP_URL, { timeout: LAUNCH_TIMEOUT_MS });
    await waitUntilLaunched();
  }

  async function relaunch() {
    await page.reload();
    await waitUntilLaunched();
  }

  function getDevValue(name) {
    return page.evaluate(key => globalThis.dwindleDev.devState.getValue(key), name);
  }

  function setDevValue(name, value) {
    return page.evaluate(entry => globalThis.dwindleDev.devState.setValue(...entry), [name, value]);
  }

  async function advanceClock(durationMs) {
    await setDevValue('clockOffsetMs', (await getDevValue('clockOffsetMs')) + durationMs);
  }

  /** Advances one day at a time with the app open, so that the days are no absence. */
  async function advanceDays(dayCount) {
    for (let index = 0; index < dayCount; index++) await advanceClock(DAY_MS);
  }

  /** react-native-web derives AppState from `visibilityState`: 'hidden' or 'visible'. */
  function setVisibilityState(visibilityState) {
    return page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  return {
    launch,
    relaunch,
    getControl,
    getDevValue,
    setDevValue,
    advanceClock,
    advanceDays,
    setVisibilityState,
    setClock: now => setDevValue('clockOffsetMs', Date.parse(now) - Date.now()),
    getText,
    tapButton: name => getControl(name).click(),
    selectOption: name => getControl(name, 'radio').click(),
    openTab: name => getControl(name, 'tab').click(),
    fillField: (name, text) => getControl(name, 'textbox').fill(text),
    listOpenedUrls: () =>
      page.evaluate(() => globalThis.dwindleDev.services.systemSettings.openedUrls),
    listPhotoUris: () => page.evaluate(() => globalThis.dwindleDev.services.photos.listPhotoUris()),
    openLink: url => page.evaluate(link => globalThis.dwindleDev.services.links.openUrl(link), url),
  };
}
