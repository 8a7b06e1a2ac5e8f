import { readdirSync, readFileSync } from 'node:fs';
import { transformSync } from 'esbuild';
import { WEB_APP_FOLDER } from '../backend/src/paths';
import { startMiddleman } from './support/middleman';
import { button, churchWithAna } from './support/requests';
import {
  expect,
  expectAccessible,
  signIn,
  storedText,
  test,
  untilReadyForOffline,
} from './support/test';

const SCRIPTS = `${WEB_APP_FOLDER}/_expo/static/js/web`;
const ana = (page) => page.getByText('Ana Ruiz', { exact: true }).first();

/** A browser that has not been to the site yet, in which `prepare` runs before each page. */
async function newBrowser(device, prepare, options = {}) {
  const page = await device(null, { path: '/health', ...options });
  await page.addInitScript(prepare);
  await page.goto('/');
  return page;
}

test('a first visit fetches under 350 KB of page and script for the sign-in form', async ({
  device,
}) => {
  const page = await device(null, { serviceWorkers: 'block' });
  await page.getByRole('textbox').waitFor();
  const sizes = await page.evaluate(() =>
    performance
      .getEntries()
      .filter(({ entryType, name }) => entryType === 'navigation' || name.endsWith('.js'))
      .map(({ transferSize }) => transferSize),
  );
  expect(Math.min(...sizes)).toBeGreaterThan(0);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(350_000);
});

test('storage that never answers leaves a way on', async ({ device }) => {
  const page = await newBrowser(device, () => {
    if (!sessionStorage.hasHung) indexedDB.open = () => ({});
    sessionStorage.hasHung = true;
  });
  await expect(page.getByRole('alert')).toContainText('slow to open');
  await expectAccessible(page);
  await button(page, 'Retry').click();
  await expect(page.getByRole('textbox')).toBeVisible();
});

test('a tab that holds the storage does not keep another from starting', async ({
  site,
  device,
}) => {
  const page = await device((await churchWithAna(site)).ana);
  await untilReadyForOffline(page);
  await page.evaluate(
    () =>
      new Promise((held) =>
        navigator.locks.request('user storage', () => new Promise(() => held())),
      ),
  );
  const other = await page.context().newPage();
  await other.goto('/');
  await expect(ana(other)).toBeVisible();
});

test('a script that does not arrive leaves a way on', async ({ device }) => {
  const page = await device(null, { path: '/health' });
  await page.route('**/_expo/**', (route) => route.abort());
  await page.goto('/');
  await page.unrouteAll();
  await page.evaluate(() => document.getAnimations().forEach((wait) => wait.finish()));
  await page.getByRole('link', { name: 'Retry' }).click();
  await expect(page.getByRole('textbox')).toBeVisible();
});

test('a member signs in and starts offline without what Safari 15 and Chrome 88 lack', async ({
  site,
  device,
}) => {
  const church = await churchWithAna(site);
  const page = await newBrowser(device, () => {
    const lacking = [
      [Array.prototype, 'at findLast findLastIndex toSorted toReversed toSpliced with'],
      [String.prototype, 'at isWellFormed toWellFormed'],
      [Object, 'hasOwn groupBy'],
      [Map, 'groupBy'],
      [Promise, 'withResolvers try'],
      [URL, 'canParse parse'],
      [AbortSignal, 'timeout any abort'],
      [AbortSignal.prototype, 'throwIfAborted reason'],
      [Crypto.prototype, 'randomUUID'],
      [Navigator.prototype, 'locks storage'],
      [Intl, 'Segmenter supportedValuesOf'],
      [window, 'structuredClone BroadcastChannel requestIdleCallback reportError'],
    ];
    for (const [owner, names] of lacking) for (const name of names.split(' ')) delete owner[name];
  });
  await signIn(page, site, church.ana.email);
  await untilReadyForOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('searchbox').fill('ruis');
  await ana(page).click();
  await expect(page.getByText('5550100')).toBeVisible();
  for (const name of ['Celebrations', 'Groups', 'Profile']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
  }
});

test('no script has syntax that the oldest browsers cannot read', () => {
  // They read these. esbuild rewrites them all the same, to avoid rare bugs.
  const supported = {
    'optional-chain': true,
    'regexp-unicode-property-escapes': true,
    'function-or-class-property-access': true,
  };
  for (const name of readdirSync(SCRIPTS).filter((file) => file.endsWith('.js'))) {
    const source = readFileSync(`${SCRIPTS}/${name}`, 'utf8');
    const [asBuilt, forOldest] = ['esnext', ['safari15', 'chrome88', 'firefox90']].map((target) =>
      transformSync(source, { target, supported }).code.split('\n'),
    );
    expect(
      asBuilt.find((line, at) => line !== forOldest[at]),
      name,
    ).toBeUndefined();
  }
});

test('an older browser gets a sentence, and no other does', async ({ site, device }) => {
  const network = await startMiddleman(site);
  const page = await device(null, { server: network, serviceWorkers: 'block' });
  await expect(page.getByRole('textbox')).toBeVisible();
  await expect(page.getByText('This browser is too old')).toBeHidden();
  network.rewrite = (path, text) =>
    path === '/' ? text.replace('@supports (aspect-ratio', '@supports (unknown') : undefined;
  await page.goto('/');
  await expect(page.getByText('This browser is too old')).toBeVisible();
  network.stop();
});

test('only an iPhone’s browser is told how to add the app to the home screen, once', async ({
  site,
  device,
}) => {
  const church = await churchWithAna(site);
  const tip = (page) => page.getByText('Add to Home Screen');
  const page = await newBrowser(device, () => (navigator.standalone = false), { hasTouch: true });
  await signIn(page, site, church.ana.email);
  await expect(tip(page)).toBeVisible();
  await button(page, 'Got it').click();
  await expect.poll(() => storedText(page)).toContain('"hasSeenHomeScreenTip":true');
  await page.reload();
  for (const other of [page, await device(church.ana, { hasTouch: true })]) {
    await expect(ana(other)).toBeVisible();
    await expect(tip(other)).toBeHidden();
  }
});

test('a page that is open during an upgrade can still load its other scripts, offline too', async ({
  site,
  device,
}) => {
  const network = await startMiddleman(site);
  const page = await device((await site.church()).admin, { server: network });
  await untilReadyForOffline(page);
  const renamed = (text) => text.replace(/(index-\w{32})\.js/g, '$1.js?next');
  network.rewrite = (path, text) => (path === '/service-worker.js' ? renamed(text) : undefined);
  await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const before = registration.active;
    while (registration.active === before || registration.active.state !== 'activated') {
      if (!registration.installing) await registration.update();
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  });
  network.stop();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.getByRole('tab', { name: 'Admin' }).click();
  await expect(page.getByText('Action log')).toBeVisible();
});
