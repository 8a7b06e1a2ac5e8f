import { box, button, churchWithAna } from './support/requests';
import {
  bringToFront,
  expect,
  expectAccessible,
  signIn,
  storedText,
  test,
  untilReadyForOffline,
} from './support/test';

/** What Safari does after seven days without a visit: only the server's cookies stay. */
async function evictStorage(page, site) {
  await page.goto('about:blank');
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', {
    origin: site.url,
    storageTypes: 'indexeddb,local_storage,cache_storage,service_workers',
  });
}

test('a member whose storage was evicted needs no new code', async ({ site, device }) => {
  const { ana } = await churchWithAna(site);
  const page = await device(ana);
  await untilReadyForOffline(page);
  await evictStorage(page, site);
  await page.goto(`/people/${ana.personId}`);
  await expect(page.getByText('5550100')).toBeVisible();
});

test('a sign-out made offline outlasts an eviction', async ({ site, device }) => {
  const { ana } = await churchWithAna(site);
  const page = await device(ana, { path: '/settings' });
  await untilReadyForOffline(page);
  await site.stop();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(box(page, 'E-mail')).toBeVisible();
  await evictStorage(page, site);
  await site.start();
  await page.goto('/');
  await expect(box(page, 'E-mail')).toBeVisible();
  expect(await site.context.db.session.count({ where: { userId: ana.id } })).toBe(1);
});

test('the browser is asked once to keep the storage', async ({ site, device }) => {
  const { ana } = await churchWithAna(site);
  const page = await device(null, { path: '/health' });
  await page.addInitScript(() => {
    navigator.storage.persist = async () => void (sessionStorage.asked += 'once');
    sessionStorage.asked ??= '';
  });
  await page.goto('/');
  await signIn(page, site, ana.email);
  await untilReadyForOffline(page);
  await Promise.all([page.waitForResponse('**/sync*'), page.reload()]);
  expect(await page.evaluate(() => sessionStorage.asked)).toBe('once');
});

test('a suspended member is told why, and that their queued request is lost, until they are back', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const setStatus = (status) =>
    site.call(church.admin, 'PATCH', `/admin/users/${ana.id}`, { status });
  const page = await device(ana, { path: '/profile/change' });
  await untilReadyForOffline(page);
  await box(page, 'Phone').fill('5550188');
  await page.context().setOffline(true);
  await button(page, 'Send request').click();
  await expect(page.getByText('Waiting to be sent').first()).toBeVisible();
  await setStatus('suspended');
  await page.context().setOffline(false);

  const note = page.getByText(/suspended.*A request .* is lost/);
  await expect(note).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(note).toBeVisible();
  expect(await storedText(page)).not.toContain('5550188');

  await setStatus('active');
  await signIn(page, site, ana.email);
  await expect.poll(() => storedText(page)).not.toContain('suspended');
});

test('a member whose session expired is told so, and of no loss', async ({ site, device }) => {
  const { ana } = await churchWithAna(site);
  const page = await device(ana);
  await untilReadyForOffline(page);
  await site.context.db.session.updateMany({
    where: { userId: ana.id },
    data: { lastUsedAt: new Date(0) },
  });
  await page.reload();
  await expect(page.getByText(/signed out/)).toBeVisible();
  await expect(page.getByText('is lost')).toBeHidden();
});

test('signing in on an English browser leaves a Spanish member’s alerts Spanish', async ({
  site,
  device,
}) => {
  const { ana } = await churchWithAna(site);
  const own = await device(ana, { locale: 'es-MX' });
  await untilReadyForOffline(own);
  await site.call(ana, 'PATCH', '/me', { language: 'es' });
  const borrowed = await device(ana);
  await expect.poll(() => storedText(borrowed)).toContain('reported language');
  await Promise.all([borrowed.waitForResponse('**/sync*'), bringToFront(borrowed)]);
  expect(await site.context.db.user.findUnique({ where: { id: ana.id } })).toMatchObject({
    language: 'es',
  });
});
