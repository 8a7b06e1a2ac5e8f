import { newEmail } from './support/site';
import {
  bringToFront,
  expect,
  expectAccessible,
  storedText,
  test,
  untilReadyForOffline,
} from './support/test';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const userOf = (site, { id }) => site.context.db.user.findUnique({ where: { id } });

test('preferences are saved on the server, and offline they say that they need a connection', async ({
  site,
  device,
}) => {
  const member = await (await site.church()).addMember();
  const page = await device(member, { path: '/settings' });
  const byMail = page.getByRole('switch', { name: 'Announcements by e-mail' });
  await byMail.press('Space');
  await expect(byMail).not.toBeChecked();
  await expect
    .poll(() => userOf(site, member))
    .toMatchObject({ announcementEmails: false, birthdayAlerts: true });
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(page.getByText('Changing these needs a connection.')).toBeVisible();
  await expect(byMail).toBeDisabled();
});

test('a language chosen offline reaches the server later, and another device does not undo it', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const member = await church.addMember();
  const other = await device(member, { path: '/notices' });
  const page = await device(member, { path: '/settings' });
  await untilReadyForOffline(page);
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => userOf(site, member)).toMatchObject({ language: 'es' });

  for (const title of ['Lunch', 'Supper']) {
    await site.call(church.admin, 'POST', '/admin/announcements', { title, body: 'At noon' });
    await bringToFront(other);
    await expect(other.getByRole('heading', { name: title })).toBeVisible();
  }
  expect(await userOf(site, member)).toMatchObject({ language: 'es' });
});

test('signing out offline warns of unsent changes, holds after a reload, and ends the session later', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const member = await church.addMember();
  const ana = await church.addPerson({ lastName: 'Quillfeather', birthday: '--04-23' });
  const page = await device(member, { path: `/people/${ana.id}` });
  await untilReadyForOffline(page);
  await site.stop();
  await page.getByRole('switch', { name: 'Notify me on birthday' }).click();
  await expect(page.getByRole('switch', { name: 'Notify me on birthday' })).toBeChecked();

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change has not been sent yet');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL(/sign-in/);
  await expect
    .poll(() => storedText(page))
    .not.toMatch(new RegExp(`Quillfeather|${ana.id}|${member.id}`));
  await page.reload();
  await expect(
    page.getByRole('heading', { name: /Sign in|Church Directory/ }).first(),
  ).toBeVisible();

  await site.start();
  await page.goto('/settings');
  await expect(page).toHaveURL(/sign-in/);
  const left = { where: { userId: member.id } };
  await expect.poll(() => site.context.db.session.count(left)).toBe(0);
  expect(await site.context.db.birthdayFollow.count(left)).toBe(0);
});

test('a member’s deletion request is asked about first, then shown as open', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const page = await device(await church.addMember(), { path: '/settings' });
  const requests = async () =>
    (await site.call(church.admin, 'GET', '/admin/inbox')).deletionRequests;
  await button(page, 'Request my data deletion').click();
  await button(page, 'Cancel').click();
  expect(await requests()).toEqual([]);

  await button(page, 'Request my data deletion').click();
  await button(page, 'Send request').click();
  await expect(page.getByText('An admin will complete it.')).toBeVisible();
  expect(await requests()).toHaveLength(1);
});

test('an applicant is erased at once and signed out', async ({ site, device }) => {
  const applicant = await site.context.db.user.create({ data: { email: newEmail() } });
  const page = await device(applicant, { path: '/settings' });
  await button(page, 'Request my data deletion').click();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await button(page, 'Erase now').click();
  await expect(page.getByText('Your data was erased.')).toBeVisible();
  await expect(page).toHaveURL(/sign-in/);
  expect(await userOf(site, applicant)).toBeNull();
});
