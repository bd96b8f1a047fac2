import { randomUUID } from 'node:crypto';
import path from 'node:path';

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', reducedMotion: 'reduce' };
const PATIENCE_MS = Number(process.env.PATIENCE_MS ?? 45_000);
const FIX_EVERY_MS = 1000;

/** One driver's phone: a browser context of its own, with a GPS that reports every second. */
export async function openPhone(browser, { permissions = ['geolocation'], ...options } = {}) {
  const context = await browser.newContext({ ...PHONE, permissions, ...options });
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);

  const hosts = new Set();
  const sockets = [];
  const errors = [];
  context.on('request', (request) => hosts.add(new URL(request.url()).host));
  page.on('websocket', (socket) => sockets.push(socket) && hosts.add(new URL(socket.url()).host));
  page.on('pageerror', (error) => errors.push(error));

  let browserSession;
  let gps = null;
  // Playwright's own call carries neither speed nor heading.
  const report = () => devtools.send('Emulation.setGeolocationOverride', gps ?? {});
  const ticker = setInterval(() => gps && report().catch(() => {}), FIX_EVERY_MS);

  const visible = (locator) => locator.filter({ visible: true });
  const control = (role) => (name) =>
    visible(page.getByRole(role, { name, exact: typeof name === 'string' }));
  const button = control('button');

  return {
    context,
    page,
    sockets,
    errors,
    /** The hosts that the page has contacted. */
    hosts: () => [...hosts].filter(Boolean),
    button,
    tab: control('tab'),
    tap: (name) => button(name).last().click(),
    fill: (label, text) => visible(page.getByLabel(label, { exact: true })).fill(text),
    text: (text) => visible(page.getByText(text)),
    testId: (id) => visible(page.getByTestId(id)),
    sees: (text) => visible(page.getByText(text)).first().waitFor(),
    /** Puts the car at `fix` until told otherwise; null loses the GPS signal. */
    moveTo(fix) {
      const { lat, lon, speedKmh = 0, headingDeg = 0, accuracyM = 5 } = fix ?? {};
      gps = fix && {
        latitude: lat,
        longitude: lon,
        speed: speedKmh / 3.6,
        heading: headingDeg,
        accuracy: accuracyM,
      };
      return report();
    },
    /** `setting` is granted, denied or prompt, as in the browser's site settings. */
    async setLocationPermission(setting) {
      const { targetInfo } = await devtools.send('Target.getTargetInfo');
      const { browserContextId } = targetInfo;
      // An override lasts as long as the session that made it.
      browserSession ??= await browser.newBrowserCDPSession();
      await browserSession.send('Browser.setPermission', {
        browserContextId,
        permission: { name: 'geolocation' },
        setting,
      });
    },
    screenshot: (dir, name) =>
      page.screenshot({
        path: path.join(dir, `${name.replace(/\W+/g, '-')}-${randomUUID().slice(0, 4)}.png`),
      }),
    close() {
      clearInterval(ticker);
      return context.close();
    },
  };
}
