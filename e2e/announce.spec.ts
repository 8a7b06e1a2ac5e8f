import { startSmtp } from '../backend/tests/support/smtp';
import { alertsOnShow, watchAlerts, withAlerts } from './support/alerts';
import { startSite } from './support/site';
import { bringToFront, expect, expectAccessible, test } from './support/test';

const send = (scope) => scope.getByRole('button', { name: 'Send', exact: true });
const announce = (site, church, title) =>
  site.call(church.admin, 'POST', '/admin/announcements', { title, body: 'At noon' });

async function write(page) {
  await page.getByRole('textbox', { name: 'Title' }).fill('Rehearsal');
  await page.getByRole('textbox', { name: 'Message' }).fill('<b>Thursday</b> at 7');
}

test('acceptance check 11: an announcement to a group reaches only its members, and shows sent', async ({
  device,
}) => {
  const smtp = await startSmtp();
  const server = await startSite(smtp.settings);
  server.codeFor = smtp.codeFor;
  try {
    const church = await server.church();
    const [singer, other] = [await church.addMember(), await church.addMember()];
    const choir = await server.call(church.admin, 'POST', '/admin/groups', {
      name: 'Choir',
      type: 'ministry',
    });
    for (const { id } of [singer.person, await church.addPerson()])
      await server.call(church.admin, 'PUT', `/admin/groups/${choir.id}/members/${id}`, {
        isLeader: false,
      });
    const singersPage = await device(singer, { ...withAlerts, server, path: '/notices' });
    const alerted = await watchAlerts(singersPage);

    const page = await device(church.admin, { server, permissions: [], path: '/manage/announce' });
    await expect(
      page.getByText(/A closed app is not woken at once.*also get an e-mail/),
    ).toBeVisible();
    await expect(page.getByText('Alerts are off on this device.')).toBeVisible();
    await page.getByRole('radio', { name: 'One group' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Choir' }).click();
    await write(page);
    await send(page).click();
    const question = page.getByRole('dialog', { name: 'Send to Choir?' });
    await expect(question).toContainText('1 person will get it. 1 person has no account');
    await send(question).click();
    await expect(page.getByRole('article', { name: 'Rehearsal' })).toContainText(
      /Choir.*Sent.*Sent to 1 person/,
    );
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('');
    await expectAccessible(page);

    await bringToFront(singersPage);
    await expect(singersPage.getByText('<b>Thursday</b> at 7')).toBeVisible();
    await expect.poll(alerted).toEqual(['Rehearsal / <b>Thursday</b> at 7']);
    const mailed = () =>
      smtp.mails.filter(({ raw }) => raw.includes('Rehearsal')).map(({ to }) => to);
    await expect.poll(mailed, { timeout: 60_000 }).toEqual([[singer.email]]);
    const othersPage = await device(other, { server, path: '/notices' });
    await expect(othersPage.getByText('No notices yet')).toBeVisible();
  } finally {
    await server.remove();
    await smtp.stop();
  }
});

test('nothing goes out until the admin agrees, and Retry after a lost reply announces once', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const page = await device(church.admin, {
    size: 'desktop',
    serviceWorkers: 'block',
    path: '/manage/announce',
  });
  await expect(page.getByText('no e-mail goes out')).toBeVisible();
  await send(page).click();
  await expect(page.getByText('Please fill this in.')).toHaveCount(2);
  await write(page);
  await send(page).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  expect((await site.call(church.admin, 'GET', '/admin/announcements')).announcements).toEqual([]);

  await page.route('**/admin/announcements', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await send(page).click();
  await send(page.getByRole('dialog')).click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Rehearsal');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).last().click();
  await send(page.getByRole('dialog')).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('');
  await expect(page.getByRole('article')).toHaveCount(1);
});

test('Send is not offered for a group with no one to reach, and refused mail shows as waiting', async ({
  device,
}) => {
  const smtp = await startSmtp();
  const server = await startSite(smtp.settings);
  server.codeFor = smtp.codeFor;
  try {
    const church = await server.church();
    await server.call(church.admin, 'POST', '/admin/groups', { name: 'Choir', type: 'ministry' });
    const page = await device(church.admin, { server, path: '/manage/announce' });
    await page.getByRole('radio', { name: 'One group' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Choir' }).click();
    await expect(page.getByText('no one to send to')).toBeVisible();
    await expect(send(page)).toBeHidden();

    smtp.refusing = true;
    await page.getByRole('radio', { name: 'Everyone' }).click();
    await write(page);
    await send(page).click();
    await send(page.getByRole('dialog')).click();
    await expect(page.getByRole('article')).toContainText('1 e-mail waiting');
    await expect(page.getByText('the mail server is not taking any')).toBeVisible({
      timeout: 60_000,
    });
  } finally {
    await server.remove();
    await smtp.stop();
  }
});

test('a newly signed-in device lists old notices without sounding them', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const member = await church.addMember();
  await announce(site, church, 'Old');
  const page = await device(member, { ...withAlerts, path: '/notices' });
  const alerted = await watchAlerts(page);
  await announce(site, church, 'New');
  await bringToFront(page);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['New', 'Old']);
  await expect.poll(alerted).toEqual(['New / At noon']);
  await expect.poll(() => alertsOnShow(page)).toEqual(['New']);
  await expect
    .poll(() => site.context.db.deviceToken.findMany({ where: { userId: member.id } }))
    .toMatchObject([{ platform: 'web' }]);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => alertsOnShow(page)).toEqual([]);
});
