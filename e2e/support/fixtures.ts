import { test as base, expect } from '@playwright/test';
import { startBackend, type Backend } from './backend';
import { Phone } from './phone';

export { expect };

interface Fixtures {
  /** The app at its sign-in screen. */
  freshPhone: Phone;
  /** The app on the Map tab, signed in with a new account. */
  phone: Phone;
  /** The e-mail that `phone` signed up with. */
  email: string;
}

/** A spec that needs other backend settings overrides `backend` with `test.extend`. */
export const test = base.extend<Fixtures, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  freshPhone: async ({ backend, viewport, locale }, use) => {
    const phone = await new Phone(backend.url, viewport, locale).launch();
    await use(phone);
    await phone.close();
    expect(phone.errors).toEqual([]);
  },
  email: async ({ freshPhone }, use) => use(await freshPhone.signUp()),
  phone: async ({ freshPhone, email: _ }, use) => use(freshPhone),
});
