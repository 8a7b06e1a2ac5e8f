import { expect, test as base } from '@playwright/test';
import { By, Key, until } from 'selenium-webdriver';
import { startSite } from '../support/site';
import { withBrowser } from './browsers';

/** Runs in the page. `innerText` leaves out the screens that are covered. */
const shownText = () => document.body?.innerText ?? '';

async function signedInTab(driver, site) {
  const find = (locator) => driver.wait(until.elementLocated(locator), 20_000);
  const tab = {
    driver,
    find,
    open: (path) => driver.get(site.url + path),
    // A page that is being replaced answers with an error.
    see: (text) => expect.poll(() => driver.executeScript(shownText).catch(String)).toContain(text),
    type: async (selector, ...keys) => (await find(By.css(selector))).sendKeys(...keys),
  };

  const church = await site.church();
  await church.addPerson({ firstName: 'José', lastName: 'Muñoz', phone: '5550100' });
  await church.write(({ tx, churchId }) =>
    tx.group.create({ data: { churchId, name: 'Choir', type: 'ministry' } }),
  );
  const { email } = await church.addMember();
  await tab.open('/');
  await tab.type('input', email, Key.ENTER);
  await tab.see('We sent');
  await tab.type('[autocomplete=one-time-code]', await site.codeFor(email), Key.ENTER);
  await tab.see('José Muñoz');
  await driver.executeScript(async () => {
    await navigator.serviceWorker.ready;
    await navigator.locks.request('user storage', () => {});
  });
  return tab;
}

const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const site = await startSite();
      await use(site);
      await site.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  tab: async ({ site }, use, { project }) => {
    await site.start();
    await withBrowser(project.name, async (driver) => use(await signedInTab(driver, site)));
  },
});

test('a member searches, goes Back and Forward, and starts offline', async ({ tab, site }) => {
  const { driver } = tab;
  await tab.type('[role=searchbox]', 'munoz');
  await expect.poll(() => driver.executeScript(shownText)).not.toContain('Mel Member');
  await tab.type('[role=searchbox]', Key.ENTER);
  await tab.see('5550100');
  await driver.navigate().back();
  await tab.see('1 person');
  expect(await driver.findElement(By.css('[role=searchbox]')).getAttribute('value')).toBe('munoz');
  await driver.navigate().forward();
  await tab.see('5550100');

  await site.stop();
  await tab.open('/groups');
  await tab.see('Choir');
  await tab.open('/');
  await tab.see('Offline');
  // Only close matches find this, and their script is loaded apart.
  await tab.type('[role=searchbox]', Key.ESCAPE, 'munyos');
  await expect.poll(() => driver.executeScript(shownText)).not.toContain('Mel Member');
  await tab.see('José Muñoz');
});

test('a page that is left blocks no other, and works again on Back', async ({ tab }) => {
  const { driver } = tab;
  const untilStorageIsFree = () =>
    driver.executeScript(() => navigator.locks.request('user storage', () => {}));

  for (let round = 0; round < 4; round++) {
    await tab.open('/groups');
    await tab.see('Choir');
    await untilStorageIsFree();
    await tab.open('/');
  }
  await tab.see('José Muñoz');

  // The page is left in the middle of a save, holding both the lock and a transaction.
  await driver.executeScript(
    () =>
      new Promise((resolve) => {
        IDBObjectStore.prototype.put = function (_value, key) {
          const stall = () => (this.get(key).onsuccess = stall);
          stall();
          resolve();
        };
        const syncing = setInterval(
          () => document.dispatchEvent(new Event('visibilitychange')),
          200,
        );
        addEventListener('pagehide', () => clearInterval(syncing));
      }),
  );
  await tab.open('/groups');
  await tab.see('Choir');
  await untilStorageIsFree();
  await driver.navigate().back();
  await tab.see('José Muñoz');
  await untilStorageIsFree();
});

test('Back after signing out offline does not bring the directory back', async ({ tab, site }) => {
  const { driver } = tab;
  await site.stop();
  await tab.open('/settings');
  for (const within of ['main', 'dialog']) {
    const button = By.xpath(`//*[@role="${within}"]//button[contains(., "Sign out")]`);
    await driver.executeScript((found) => found.click(), await tab.find(button));
  }
  await tab.see('Send code');
  await driver.executeScript(() => (window.isLaterPage = true));
  await expect(async () => {
    if (await driver.executeScript(() => window.isLaterPage)) await driver.navigate().back();
    expect(await driver.executeScript(() => window.isLaterPage)).toBeNull();
  }).toPass({ timeout: 20_000, intervals: [500] });
  await tab.see('Send code');
});
