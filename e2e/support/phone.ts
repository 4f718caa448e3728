import { chromium, expect, type BrowserContext, type CDPSession, type Page } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { removeFolder, tempFolder } from './backend';
import { noteTouches, tapOn } from './tap';

export const PASSWORD = 'correct horse battery';

const API_ROUTES = /^https?:\/\/[^/]+\/(auth|account|tiles|conditions|weather|health)\b/;

/** The headless shell is Chromium without its windows and menus, which cost a quarter of a test's processor time. */
const executablePath =
  process.env.CHROMIUM ?? `${spawnSync('which', ['chromium-headless-shell', 'chromium']).stdout}`.split('\n')[0];

const ARGUMENTS = [
  '--disable-quic',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  // A test ends before optimising SQLite's WebAssembly would pay. A bench runs the browser as users have it.
  ...(process.env.TEST_WORKER_INDEX ? ['--js-flags=--no-wasm-tier-up --no-wasm-dynamic-tiering'] : []),
];

export interface Place {
  lat: number;
  lon: number;
  accuracyM?: number | null;
  elevM?: number | null;
}

/** A Chromium at phone size with a profile of its own, so that it can be killed and started again. */
export class Phone {
  context: BrowserContext;
  /** Replaced by `restart()`. */
  page: Page;
  /** Errors that the app did not catch. */
  readonly errors: string[] = [];
  /** Blocked unless a test is about them, since each new profile would download the whole release. */
  serviceWorkers: 'allow' | 'block' = 'block';
  readonly profile = tempFolder();
  private cdp: CDPSession;
  private offline = false;
  private locationAllowed = true;

  constructor(
    readonly url: string,
    private readonly viewport = { width: 390, height: 844 },
    private readonly locale = 'en-US',
  ) {}

  async launch() {
    this.context = await chromium.launchPersistentContext(this.profile, {
      executablePath,
      viewport: this.viewport,
      locale: this.locale,
      hasTouch: true,
      serviceWorkers: this.serviceWorkers,
      baseURL: this.url,
      args: ARGUMENTS,
    });
    this.page = this.context.pages()[0];
    this.page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    this.cdp = await this.context.newCDPSession(this.page);
    await noteTouches(this.page);
    await this.allowLocation(this.locationAllowed);
    await this.setOffline(this.offline);
    await this.page.goto('/');
    return this;
  }

  /** Kills the browser as a dead battery would, and opens the app again. */
  async restart() {
    const browser = await this.context.browser().newBrowserCDPSession();
    const { processInfo } = await browser.send('SystemInfo.getProcessInfo');
    const closed = once(this.context as never, 'close');
    spawnSync(`kill -9 ${processInfo.map(({ id }) => id).join(' ')}`, { shell: true });
    await closed;
    await this.launch();
  }

  async close() {
    await this.context.close();
    removeFolder(this.profile);
  }

  /** Blocks the API and the tiles, while the app's own files still load. */
  async setOffline(offline: boolean) {
    this.offline = offline;
    await this.context.unroute(API_ROUTES);
    if (offline) await this.context.route(API_ROUTES, (route) => route.abort('internetdisconnected'));
  }

  async allowLocation(allowed: boolean) {
    this.locationAllowed = allowed;
    await this.context.clearPermissions();
    await this.context.grantPermissions(allowed ? ['geolocation'] : []);
  }

  /** Delivers one fix. */
  async standAt({ lat, lon, accuracyM = 3, elevM }: Place) {
    await this.cdp.send('Emulation.setGeolocationOverride', {
      latitude: lat,
      longitude: lon,
      accuracy: accuracyM,
      ...(elevM == null ? {} : { altitude: elevM, altitudeAccuracy: 5 }),
    });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  press(name: string | RegExp) {
    return tapOn(this.button(name));
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  openTab(name: 'Map' | 'Library' | 'Conditions' | 'Settings') {
    return tapOn(this.page.getByRole('tab', { name, exact: true }));
  }

  /** Creates an account and returns its e-mail. */
  async signUp(email = `${randomUUID()}@farm.test`) {
    await tapOn(this.page.getByRole('link', { name: 'Create account' }));
    await this.enter(email, 'Create account');
    return email;
  }

  signIn(email: string) {
    return this.enter(email, 'Sign in');
  }

  async signOut() {
    await this.openTab('Settings');
    await this.press('Sign out');
    await expect(this.button('Sign in')).toBeVisible();
  }

  private async enter(email: string, button: string) {
    await this.page.getByLabel('E-mail', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await this.press(button);
    await expect(this.button('Measure manual')).toBeVisible({ timeout: 30_000 });
  }
}
