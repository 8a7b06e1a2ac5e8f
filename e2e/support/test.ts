import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { moveAfterHistorySteps } from './historySteps';
import { startSite } from './site';

export { expect };

export const sizes = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 800 },
};

export const test = base.extend({
  sharedSite: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const site = await startSite();
      await use(site);
      await site.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** The server, shared by a worker's tests. Each makes its own church, and may stop the server. */
  site: async ({ sharedSite }, use) => {
    await sharedSite.start();
    await use(sharedSite);
  },

  /**
   * Opens a browser of its own, signed in if given a user: `device(user, { size, path, locale })`.
   * The test fails if its page throws, or asks any host but the server.
   */
  device: async ({ browser, site }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (user, { size = 'phone', path = '/', server = site, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: sizes[size],
        ...options,
      });
      contexts.push(context);
      await moveAfterHistorySteps(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on('request', (request) => {
        const isOwn =
          new URL(request.url()).origin === server.url || request.url().startsWith('data:');
        if (!isOwn && !request.isNavigationRequest()) faults.push(`Asked ${request.url()}`);
      });
      await page.goto(user ? '/' : path);
      if (user) await signIn(page, server, user.email);
      if (user && path !== '/') await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

/** Signs in through the screens, in either language. An address gets five codes an hour. */
export async function signIn(page, site, email) {
  await page.getByRole('textbox').fill(email);
  await page.keyboard.press('Enter');
  const codeBox = page.getByRole('textbox', { name: /^(Code|Código)$/ });
  await codeBox.waitFor();
  await codeBox.fill(await site.codeFor(email));
  await page.keyboard.press('Enter');
  await expect(codeBox).toBeHidden();
  await expect(page).not.toHaveURL(/sign-in/);
}

/** Waits until a reload would work with no server. */
export async function untilReadyForOffline(page) {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await expect.poll(() => storedText(page)).toContain('"syncedAt"');
}

/** Makes the app sync now, as a return to the foreground does. */
export async function bringToFront(page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Everything that the browser keeps for the site, as text. Cached files appear by address. */
export function storedText(page) {
  return page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve, reject) =>
        Object.assign(request, {
          onsuccess: () => resolve(request.result),
          onerror: () => reject(request.error),
        }),
      );
    const found = [
      JSON.stringify({ ...localStorage }),
      JSON.stringify({ ...sessionStorage }),
      document.cookie,
    ];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
        found.push(
          ...keys,
          ...values.map((value) => (typeof value === 'string' ? value : JSON.stringify(value))),
        );
      }
      database.close();
    }
    for (const name of await caches.keys())
      found.push(...(await (await caches.open(name)).keys()).map(({ url }) => url));
    return found.join('\n');
  });
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(
      ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`,
    ),
  ).toEqual([]);
}
