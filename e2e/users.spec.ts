import { bringToFront, expect, expectAccessible, storedText, test } from './support/test';

const button = (within, name) => within.getByRole('button', { name, exact: true });
const card = (page, text) => page.getByRole('button', { name: text });

/** Presses a button of the open user, and agrees to its question. */
async function agreeTo(page, action) {
  await button(page, action).click();
  await button(page.getByRole('dialog'), action).click();
}

const stored = (site, { id }) => site.context.db.user.findUnique({ where: { id } });

test('acceptance check 10: the only admin is blocked from demoting themselves', async ({
  site,
  device,
}) => {
  const { admin } = await site.church();
  const page = await device(admin);
  await page.getByRole('tab', { name: 'Admin' }).click();
  await card(page, 'Users and roles').click();
  await card(page, admin.email).click();
  await expectAccessible(page);
  await agreeTo(page, 'Remove admin role');

  await expect(page.getByRole('alert')).toContainText('The church needs at least one admin');
  await expect(card(page, admin.email)).toContainText('Admin');
  expect((await stored(site, admin)).role).toBe('admin');
});

test('an admin finds a user without accents, promotes, suspends and reactivates them', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const jose = await church.addMember({ firstName: 'José', lastName: 'Núñez' });
  const mel = await church.addMember();
  const page = await device(church.admin, { size: 'desktop', path: '/manage/users' });

  await page.getByRole('searchbox').fill(mel.email.slice(2).toUpperCase());
  await expect(card(page, '@example.org')).toHaveText([/Mel Member/]);
  await page.getByRole('searchbox').fill('nunez jo');
  await expect(card(page, '@example.org')).toHaveText([/José Núñez/]);
  await card(page, 'José Núñez').click();

  await button(page, 'Suspend').click();
  await button(page, 'Cancel').click();
  expect((await stored(site, jose)).status).toBe('active');

  await agreeTo(page, 'Make admin');
  await expect(card(page, 'José Núñez')).toContainText('Admin');
  await agreeTo(page, 'Suspend');
  await page.getByRole('searchbox').clear();
  await page.getByRole('radio', { name: 'Suspended' }).click();
  await expect(card(page, '@example.org')).toHaveText([/José Núñez.*Suspended/]);
  await agreeTo(page, 'Reactivate');
  await expect(page.getByText('No users found')).toBeVisible();
  expect(await stored(site, jose)).toMatchObject({ role: 'admin', status: 'active' });
});

test('an admin links a user to another person, but not to one who is taken', async ({
  site,
  device,
}) => {
  const church = await site.church();
  await church.addMember();
  await church.addPerson();
  const page = await device(church.admin, { path: '/manage/users' });
  const dialog = page.getByRole('dialog');

  await card(page, church.admin.email).click();
  await button(page, 'Link to person').click();
  await expect(card(dialog, 'Ana Ruiz')).toBeVisible();
  await expect(card(dialog, 'Mel Member')).toHaveCount(0);
  await card(dialog, 'Ana Ruiz').click();
  await button(dialog, 'Link to person').click();
  await expect(card(page, church.admin.email)).toContainText('Ana Ruiz');
  await agreeTo(page, 'Unlink person');
  await expect(card(page, church.admin.email)).toContainText('Not linked to a person');
});

test('signing out all devices wipes the member’s copy at its next contact', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const phone = await device(await church.addMember());
  await expect.poll(() => storedText(phone)).toContain('"Mel"');

  const page = await device(church.admin, { path: '/manage/users' });
  await card(page, 'Mel Member').click();
  await agreeTo(page, 'Sign out all devices');
  await expect(page.getByText('Mel Member is signed out everywhere')).toBeVisible();

  await bringToFront(phone);
  await expect(phone).toHaveURL(/sign-in/);
  await expect.poll(() => storedText(phone)).not.toContain('"Mel"');
});

test('a demoted admin leaves the admin views on 403, and hidden fields leave their device', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const eva = await church.addMember({ role: 'admin', firstName: 'Eva' });
  await church.addPerson({ address: '12 Quince Lane', birthday: '1950-04-23' });
  const page = await device(eva, { path: '/manage/users' });
  await card(page, church.admin.email).click();
  await button(page, 'Remove admin role').click();
  await expect.poll(() => storedText(page)).toContain('Quince');

  // Held back, so that only the refusal can be what takes her out.
  await page.context().route('**/sync*', (route) => route.abort());
  await site.call(church.admin, 'PATCH', `/admin/users/${eva.id}`, { role: 'member' });
  await button(page.getByRole('dialog'), 'Remove admin role').click();

  await expect(page.getByText('This is for admins only.')).toBeVisible();
  await expect(page).not.toHaveURL(/manage/);
  await expect(page.getByRole('tab', { name: 'Admin' })).toHaveCount(0);

  await page.context().unroute('**/sync*');
  await bringToFront(page);
  await expect.poll(() => storedText(page)).toMatch(/--04-23/);
  await expect.poll(() => storedText(page)).not.toMatch(/Quince|1950-04/);
  expect((await stored(site, church.admin)).role).toBe('admin');
});
