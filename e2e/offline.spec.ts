import { startMiddleman } from './support/middleman';
import { bringToFront, expect, storedText, test, untilReadyForOffline } from './support/test';

const MINUTE = 60_000;

/** A member's device that has synced a church with Ana Ruiz in it. */
async function readyDevice(site, device, options = {}) {
  const church = await site.church();
  await church.addPerson({ phone: '5550100' });
  const page = await device(await church.addMember(), options);
  await untilReadyForOffline(page);
  return { church, page };
}

async function expectToFind(page, name = 'Ana Ruiz') {
  await page.getByRole('searchbox').fill(name.split(' ')[1].slice(0, 2));
  await expect(page.getByText(name, { exact: true }).first()).toBeVisible();
}

const offlineBadge = (page) => page.getByText('Offline', { exact: true });

/** Makes IndexedDB's writes whose key matches fail as on a full disk, or never finish. */
function breakWrites(page, pattern, how) {
  return page.evaluate(
    ([pattern, how]) => {
      const put = IDBObjectStore.prototype.put;
      IDBObjectStore.prototype.put = function (value, key) {
        if (!new RegExp(pattern).test(key)) return put.call(this, value, key);
        if (how === 'full')
          throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
        const stall = () => (this.get(key).onsuccess = stall);
        stall();
        window.isSaveStalled = true;
      };
    },
    [pattern, how],
  );
}

test('in airplane mode the app starts and searches, and it syncs when the network is back', async ({
  site,
  device,
}) => {
  const { church, page } = await readyDevice(site, device);
  await page.context().setOffline(true);
  await page.reload();
  await expectToFind(page);
  await expect(offlineBadge(page)).toBeVisible();

  await church.addPerson({ firstName: 'Bea', lastName: 'Soto' });
  await page.context().setOffline(false);
  await expectToFind(page, 'Bea Soto');
  await expect(offlineBadge(page)).toBeHidden();
});

test('a network that is announced before it works is tried again within seconds', async ({
  site,
  device,
}) => {
  const { page } = await readyDevice(site, device);
  await page.context().setOffline(true);
  await expect(offlineBadge(page)).toBeVisible();

  await page.route(/\/sync/, (route) => route.abort(), { times: 1 });
  await page.context().setOffline(false);
  await expect(offlineBadge(page)).toBeHidden();
});

test('on a network that never answers the copy shows at once, and the badge after 15 seconds', async ({
  site,
  device,
}) => {
  const network = await startMiddleman(site);
  const { page } = await readyDevice(site, device, { server: network });
  await page.clock.install();
  network.isSilent = true;
  await Promise.all([page.waitForRequest('**/auth/refresh'), page.reload()]);
  await expectToFind(page);
  await page.clock.fastForward(15_000);
  await expect(offlineBadge(page)).toBeVisible();
  await expectToFind(page);
  network.stop();
});

test('an expired access token is renewed unseen', async ({ site, device }) => {
  const { church, page } = await readyDevice(site, device);
  const { clock } = site.context;
  site.context.clock = () => new Date(Date.now() + 20 * MINUTE);
  try {
    await church.addPerson({ firstName: 'Bea', lastName: 'Soto' });
    await Promise.all([
      page.waitForResponse((reply) => reply.status() === 401),
      bringToFront(page),
    ]);
    await expectToFind(page, 'Bea Soto');
  } finally {
    site.context.clock = clock;
  }
});

test('a save that is cut off half-way leaves the old copy whole', async ({ site, device }) => {
  const { church, page } = await readyDevice(site, device);
  await breakWrites(page, '/copy$', 'stall');
  await church.addPerson({ firstName: 'Bea', lastName: 'Soto' });
  await bringToFront(page);
  await page.waitForFunction(() => window.isSaveStalled);
  await page.context().setOffline(true);
  await page.reload();
  await expectToFind(page);
  await page.getByRole('searchbox').fill('soto');
  await expect(page.getByText('Bea Soto')).toBeHidden();
});

test('with storage full the app shows what is new, says that it is not saved, and keeps the old copy', async ({
  site,
  device,
}) => {
  const { church, page } = await readyDevice(site, device);
  await breakWrites(page, '.', 'full');
  await church.addPerson({ firstName: 'Bea', lastName: 'Soto' });
  await bringToFront(page);
  await expect(page.getByText(/could not be saved/)).toBeVisible();
  await expectToFind(page, 'Bea Soto');
  expect(await storedText(page)).not.toContain('Soto');
  await page.context().setOffline(true);
  await page.reload();
  await expectToFind(page);
});

test('a copy that is 8 days old still works, under a warning that one of 6 days lacks', async ({
  site,
  device,
}) => {
  const { page } = await readyDevice(site, device);
  await page.context().setOffline(true);
  const warning = page.getByText(/more than (7 days|a week)/);
  for (const days of [6, 8]) {
    await page.clock.setFixedTime(Date.now() + days * 24 * 60 * MINUTE);
    await page.reload();
    await expect(page.getByRole('searchbox')).toBeVisible();
    await expect(warning).toHaveCount(days > 7 ? 1 : 0);
    await expectToFind(page);
  }
});

test('the copy refreshes every 60 seconds', async ({ site, device }) => {
  const { church, page } = await readyDevice(site, device);
  await page.clock.install();
  await Promise.all([page.waitForResponse('**/sync*'), page.reload()]);
  await church.addPerson({ firstName: 'Bea', lastName: 'Soto' });
  await page.clock.fastForward(MINUTE);
  await expectToFind(page, 'Bea Soto');
});

test('a new web build leaves the open page alone, and is there at the next start, offline too', async ({
  site,
  device,
}) => {
  const network = await startMiddleman(site);
  const { page } = await readyDevice(site, device, { server: network });
  await page.getByRole('searchbox').fill('ana');
  network.rewrite = (path, text) => {
    if (path === '/service-worker.js')
      return text.replace(/(index\.html",revision:")\w+/, '$1next');
    if (path.startsWith('/index.html')) return text.replace('<body>', '<body data-build="next">');
  };
  const arrived = page.evaluate(async () => {
    await new Promise((resolve) =>
      navigator.serviceWorker.addEventListener('controllerchange', resolve),
    );
  });
  await expect(async () => {
    await bringToFront(page);
    expect(await Promise.race([arrived.then(() => true), page.waitForTimeout(1000)])).toBe(true);
  }).toPass();
  await expect(page.getByRole('searchbox')).toHaveValue('ana');

  network.stop();
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-build', 'next');
  await expectToFind(page);
});

test('the web app can be added to a home screen, and its worker keeps no API reply', async ({
  site,
  device,
}) => {
  const { page } = await readyDevice(site, device);
  const browser = await page.context().newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(
    installabilityErrors.map(({ errorId }) => errorId).filter((id) => id !== 'in-incognito'),
  ).toEqual([]);
  expect(await storedText(page)).not.toMatch(new RegExp(`${site.url}/(sync|me|auth)\\b`));
});
