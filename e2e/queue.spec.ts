import { picture } from '../backend/tests/requests/support';
import { box, button, card, choosePhoto, churchWithAna, requestsOf } from './support/requests';
import {
  bringToFront,
  expect,
  expectAccessible,
  signIn,
  storedText,
  test,
  untilReadyForOffline,
} from './support/test';

const unsent = (page) => card(page, 'Your new request');
const pending = (page) => card(page, 'Your request');

async function offlineDevice(device, user) {
  const page = await device(user, { path: '/profile' });
  await untilReadyForOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  return page;
}

async function requestPhone(page, phone) {
  await button(page, 'Request change').click();
  await box(page, 'Phone').fill(phone);
  await button(page, 'Send request').click();
  await expect(unsent(page)).toContainText('Waiting to be sent');
}

test('a request with a photo, made offline, survives a restart and is sent once by two tabs', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const page = await offlineDevice(device, ana);
  await button(page, 'Request change').click();
  await expect(page.getByText('Hidden details can be changed only')).toBeVisible();
  await box(page, 'Phone').fill('5550199');
  await choosePhoto(page, 'Choose profile photo', await picture().jpeg().toBuffer());
  await button(page, 'Send request').click();
  await expect(unsent(page)).toContainText('Waiting to be sent');
  await expectAccessible(page);
  await button(page, 'Request change').click();
  await expect(page.getByText('You already have a request waiting')).toBeVisible();

  const context = page.context();
  await page.close();
  const tabs = [await context.newPage(), await context.newPage()];
  for (const tab of tabs) {
    await tab.goto('/profile');
    await expect(unsent(tab)).toContainText('5550199');
  }
  const uploads = [];
  for (const tab of tabs) tab.on('response', (reply) => uploads.push(reply.url()));
  await context.setOffline(false);
  for (const tab of tabs) await expect(pending(tab)).toContainText('5550199');
  expect(uploads.filter((url) => url.endsWith('/photos'))).toHaveLength(1);
  expect((await requestsOf(site, church)).map(({ changes }) => changes)).toEqual([
    { phone: '5550199', photoUrl: expect.any(String) },
  ]);
  await expect.poll(() => storedText(tabs[0])).not.toContain('5550199');
});

test('a request whose reply is lost is not made twice, even if it is decided meanwhile', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const page = await device(ana, { path: '/profile', serviceWorkers: 'block' });
  await page.route('**/change-requests', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await requestPhone(page, '5550199');
  const [{ id }] = await requestsOf(site, church);
  await site.call(church.admin, 'POST', `/admin/requests/${id}/reject`, { reason: 'Typo?' });

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expect(card(page, 'Your last request')).toContainText('Typo?');
  await expect.poll(() => storedText(page)).not.toContain('queue/');
  expect(await requestsOf(site, church)).toHaveLength(1);
});

test('a queued request is never sent as the next user', async ({ site, device }) => {
  const { church, ana } = await churchWithAna(site);
  const next = await church.addMember();
  const page = await offlineDevice(device, ana);
  await requestPhone(page, '5550199');
  await site.context.db.session.deleteMany({ where: { userId: ana.id } });
  await page.context().setOffline(false);
  await expect(button(page, 'Send code')).toBeVisible();

  await signIn(page, site, next.email);
  await page.goto('/profile');
  await expect(page.getByText('only you and admins')).toBeVisible();
  expect(await storedText(page)).not.toContain('5550199');
  expect(await requestsOf(site, church)).toEqual([]);
});

test('a queued request that is refused shows why, and can be sent again', async ({
  site,
  device,
}) => {
  const { church, ana, requestPhone: requestElsewhere } = await churchWithAna(site);
  const page = await offlineDevice(device, ana);
  await requestPhone(page, '5550199');
  const { id } = await requestElsewhere('5550111');
  await page.context().setOffline(false);
  await expect(unsent(page)).toContainText(/Not sent.*You already have a request waiting/);

  await site.call(church.admin, 'POST', `/admin/requests/${id}/approve`, {});
  await bringToFront(page);
  await expect(card(page, 'Your last request')).toContainText('Approved');
  await button(page, 'Edit and send again').click();
  await expect(box(page, 'Phone')).toHaveValue('5550199');
  await button(page, 'Send request').click();
  await expect(pending(page)).toContainText('5550199');
  await expect(unsent(page)).toBeHidden();
});

test('a hidden field or a birth year needs a connection, and is never stored', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const page = await device(ana, { path: '/profile/change' });
  await box(page, 'Address').fill('7 Medlar Road');
  await box(page, 'Birthday: Year').fill('1951');
  await page.context().setOffline(true);
  await button(page, 'Send request').click();
  await expect(page.getByRole('alert')).toContainText('This change needs a connection');
  expect(await storedText(page)).not.toMatch(/Medlar|Quince|195[01]-/);

  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(pending(page)).toBeVisible();
  expect((await requestsOf(site, church))[0].changes).toEqual({
    address: '7 Medlar Road',
    birthday: '1951-04-23',
  });
});

test('a request that arrived without its reply is withdrawn by Discard', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const page = await device(ana, { path: '/profile', serviceWorkers: 'block' });
  await expect(page.getByText('12 Quince Lane')).toBeVisible();
  await page.route('**/change-requests', async (route) => {
    await route.fetch();
    await page.context().setOffline(true);
    await route.abort();
  });
  await requestPhone(page, '5550199');
  expect(await requestsOf(site, church)).toHaveLength(1);
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(unsent(page)).toBeHidden();

  await page.context().setOffline(false);
  await expect.poll(() => requestsOf(site, church)).toEqual([]);
  await expect(pending(page)).toBeHidden();
});

test('with a request waiting, another is blocked offline too', async ({ site, device }) => {
  const { ana, requestPhone: requestElsewhere } = await churchWithAna(site);
  await requestElsewhere('5550111');
  const page = await offlineDevice(device, ana);
  await button(page, 'Request change').click();
  await expect(page.getByText('You already have a request waiting')).toBeVisible();
  expect(await storedText(page)).not.toContain('5550111');
});
