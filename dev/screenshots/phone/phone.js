import path from 'node:path';
import { SEED_PASSWORD, SEED_USERS } from '../../seed/accounts.js';
import { signIn } from '../../testing/server-process.js';

export const SMALL_VIEWPORT = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };
export const LARGE_VIEWPORT = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };

const DEFAULT_VIEWPORT = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const FIRST_BUNDLE_TIMEOUT_MS = 300_000;
const STEP_TIMEOUT_MS = 60_000;
const REPAINT_DELAY_MS = 250;

/**
 * Opens the preview and returns its driver. `login` is a key of SEED_USERS, a function that
 * returns an API client for `server`, or null to start signed out.
 */
export async function openPhone({
  browser,
  server,
  previewUrl,
  outputDirectory,
  scale,
  login = 'admin',
  viewport = DEFAULT_VIEWPORT,
}) {
  const { insets, ...size } = viewport;
  const account = await resolveAccount(server, login);
  const browserContext = await browser.newContext({
    viewport: size,
    deviceScaleFactor: scale,
    locale: 'es-MX',
    reducedMotion: 'reduce',
  });
  const page = await browserContext.newPage();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`Page error: ${error.message}`));
  const devToolsSession = await browserContext.newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // Metro would reload the page whenever a source file changes.
  await page.routeWebSocket(/./, () => {});
  if (account)
    await page.addInitScript(storeCredentials, { token: account.token, user: account.user });
  await page.goto(`${previewUrl}/?apiUrl=${server.baseUrl}`, { timeout: FIRST_BUNDLE_TIMEOUT_MS });

  const interceptRequests = (pathPattern, handleRoute) =>
    page.route(
      (url) => url.origin === server.baseUrl && pathPattern.test(url.pathname),
      handleRoute,
    );

  return {
    page,
    server,
    account,
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).first().click(),
    type: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    scrollToText: (text) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'center' })),
    setOffline: (isOffline) => browserContext.setOffline(isOffline),
    failRequests: (pathPattern) => interceptRequests(pathPattern, (route) => route.abort()),
    stallRequests: (pathPattern) => interceptRequests(pathPattern, () => {}),
    restoreRequests: () => page.unrouteAll({ behavior: 'ignoreErrors' }),

    /** Writes `<name>-dark.png` and `<name>-light.png`. */
    async capture(name) {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(REPAINT_DELAY_MS);
        await page.screenshot({
          path: path.join(outputDirectory, `${name}-${colorScheme}.png`),
          animations: 'disabled',
        });
      }
    },
    close: () => browserContext.close(),
  };
}

function resolveAccount(server, login) {
  if (typeof login === 'string')
    return signIn(server.baseUrl, SEED_USERS[login].email, SEED_PASSWORD);
  return login?.(server);
}

/** Runs in the page. */
function storeCredentials(credentials) {
  localStorage.setItem('installed', 'true');
  localStorage.setItem('credentials', JSON.stringify(credentials));
}
