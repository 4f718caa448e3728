import { test as base, expect } from '@playwright/test';
import { cpSync } from 'node:fs';
import { removeFolder, startBackend, tempFolder, type Backend } from './backend';
import { Phone } from './phone';

export { expect };

interface Fixtures {
  /** The app at its sign-in screen. */
  freshPhone: Phone;
  /** The app on the Map tab, signed in, with no records. */
  phone: Phone;
  /** The e-mail that `phone` is signed in with. */
  email: string;
}

/** A browser profile that has just signed up. Tests start from copies of it, which is quicker than signing up each. */
class SignedUp {
  email: string;
  profile?: string;
  private token = '';

  constructor(private readonly url: string) {}

  /** Signs up at first, and again after a test has ended the sign-in. */
  async renew() {
    const headers = { authorization: `Bearer ${this.token}` };
    if ((await fetch(`${this.url}/auth/session`, { headers })).ok) return;
    this.remove();
    const phone = await new Phone(this.url).launch();
    const reply = phone.page.waitForResponse('**/auth/signup').then((response) => response.json());
    this.email = await phone.signUp();
    this.token = (await reply).token;
    // Chromium keeps a script's compiled code from its second run on, and the copies then start with it.
    await phone.page.reload();
    await expect(phone.button('Measure manual')).toBeVisible();
    this.profile = phone.profile;
    await phone.context.close();
  }

  remove() {
    if (this.profile) removeFolder(this.profile);
  }
}

/** Launches `phone` for one test, which fails if the app left an error uncaught. */
export async function lend(phone: Phone, use: (phone: Phone) => Promise<unknown>) {
  await use(await phone.launch());
  await phone.close();
  expect(phone.errors).toEqual([]);
}

type Settings = Record<string, string>;

/** One backend for all of a worker's tests. `settingsFor` may make the files that its settings name in `folder`. */
const backendWith = (settingsFor: (folder: string) => Settings | Promise<Settings>) => [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async ({}, use) => {
    const folder = tempFolder();
    const backend = await startBackend(await settingsFor(folder));
    await use(backend);
    await backend.stop();
    removeFolder(folder);
  },
  { scope: 'worker' },
];

export const test = base.extend<Fixtures, { backend: Backend; signedUp: SignedUp }>({
  backend: backendWith(() => ({})),
  signedUp: [
    async ({ backend }, use) => {
      const signedUp = new SignedUp(backend.url);
      await use(signedUp);
      signedUp.remove();
    },
    { scope: 'worker' },
  ],
  freshPhone: ({ backend, viewport, locale }, use) => lend(new Phone(backend.url, viewport, locale), use),
  email: async ({ signedUp }, use) => {
    await signedUp.renew();
    await use(signedUp.email);
  },
  phone: async ({ backend, signedUp, viewport, locale, email: _ }, use) => {
    const phone = new Phone(backend.url, viewport, locale);
    cpSync(signedUp.profile, phone.profile, { recursive: true });
    await lend(phone, async () => {
      await expect(phone.button('Measure manual')).toBeVisible({ timeout: 30_000 });
      await use(phone);
    });
  },
});

/** Tests against a backend with other settings. Each call starts workers of its own, so specs share one where they can. */
export const withBackend = (settingsFor: Parameters<typeof backendWith>[0]) =>
  test.extend({ backend: backendWith(settingsFor) });
