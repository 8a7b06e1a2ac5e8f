import { formOf, picture } from '../backend/tests/requests/support';
import { box, button, card, churchWithAna, newApplicant } from './support/requests';
import { bringToFront, expect, expectAccessible, test } from './support/test';

const path = '/manage/inbox';
const personOf = async (site, user) => (await site.call(user, 'GET', '/me')).person;

async function apply(site, { joinCode }, name) {
  const user = await newApplicant(site);
  await site.call(user, 'POST', '/applications', { joinCode, name, phone: '5550123' });
  return user;
}

for (const size of ['phone', 'desktop']) {
  test(`acceptance check 6: a request approved after an edit goes stale, until it is checked again (${size})`, async ({
    site,
    device,
  }) => {
    const { church, ana, requestPhone } = await churchWithAna(site);
    await requestPhone('5550199');
    const page = await device(church.admin, { size, path });
    const request = card(page, 'Ana Ruiz');
    await expect(card(request, 'Phone')).toContainText(/Now5550100Requested5550199/);
    const edit = { phone: '5550155', version: 1 };
    await site.call(church.admin, 'PATCH', `/admin/people/${ana.person.id}`, edit);

    await button(request, 'Approve').click();
    await expect(request.getByText('Stale', { exact: true })).toBeVisible();
    await expect(card(request, 'Phone')).toContainText(/Now5550155Requested5550199/);
    expect(await personOf(site, ana)).toMatchObject({ phone: '5550155', version: 2 });
    await expectAccessible(page);

    await button(request, 'Approve anyway').click();
    await expect(page.getByText('Nothing is waiting')).toBeVisible();
    expect(await personOf(site, ana)).toMatchObject({ phone: '5550199', version: 3 });
  });
}

test('the old and the new photo stand side by side on a phone', async ({ site, device }) => {
  const { church, ana } = await churchWithAna(site);
  const upload = async () =>
    site.call(ana, 'POST', '/photos', formOf({ photo: await picture().jpeg().toBuffer() }));
  await site.call(church.admin, 'POST', `/admin/requests/${(await upload()).id}/approve`, {});
  await upload();
  const page = await device(church.admin, { path });
  const place = (side) => page.getByRole('img', { name: `Profile photo: ${side}` }).boundingBox();
  const [now, requested] = [await place('Now'), await place('Requested')];
  expect(requested.y).toBe(now.y);
  expect(requested.x).toBeGreaterThan(now.x + now.width);
});

test('an applicant is linked to a suggested person, or to any other', async ({ site, device }) => {
  const { church } = await churchWithAna(site);
  const jose = await church.addPerson({ firstName: 'José', lastName: 'Núñez' });
  const beth = await church.addPerson({ firstName: 'Elizabeth', lastName: 'Stone' });
  const users = [await apply(site, church, 'jose luis nunez'), await apply(site, church, 'Beth')];
  const page = await device(church.admin, { path });
  const dialog = page.getByRole('dialog');

  await button(card(page, 'jose luis nunez'), 'Approve').click();
  await button(card(dialog, 'José Núñez'), 'Link and approve').click();
  await button(card(page, 'Beth'), 'Approve').click();
  await button(dialog, 'Find a person').click();
  await dialog.getByRole('button', { name: 'Elizabeth Stone' }).click();
  await button(card(dialog, 'Elizabeth Stone'), 'Link and approve').click();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect((await personOf(site, users[0])).id).toBe(jose.id);
  expect((await personOf(site, users[1])).id).toBe(beth.id);
});

test('someone who has an account is never offered for linking, but a namesake is pointed out', async ({
  site,
  device,
}) => {
  const { church } = await churchWithAna(site);
  await church.addPerson({ firstName: 'Tom', lastName: 'Baker' });
  await apply(site, church, 'Ana Ruiz');
  const page = await device(church.admin, { path });
  const dialog = page.getByRole('dialog');
  await button(page, 'Approve').click();
  await expect(dialog).toContainText('Ana Ruiz already has an account');
  await expect(button(dialog, 'Link and approve')).toHaveCount(0);
  await button(dialog, 'Find a person').click();
  await expect(dialog.getByRole('button', { name: 'Tom Baker' })).toBeVisible();
  await expect(dialog.getByRole('button', { name: 'Ana Ruiz' })).toHaveCount(0);
});

test('an admin who is second to decide is told, and keeps what they typed', async ({
  site,
  device,
}) => {
  const { church, requestPhone } = await churchWithAna(site);
  const { id } = await requestPhone('5550199');
  const page = await device(await church.addMember({ role: 'admin' }), { path });
  await button(page, 'Reject').click();
  const dialog = page.getByRole('dialog');
  await box(dialog, 'Reason').fill('Is that right?');
  await site.call(church.admin, 'POST', `/admin/requests/${id}/approve`, {});
  await button(dialog, 'Reject').click();
  await expect(dialog).toContainText('already been decided');
  await expect(box(dialog, 'Reason')).toHaveValue('Is that right?');
  await page.keyboard.press('Escape');
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});

test('erasing asks first', async ({ site, device }) => {
  const { church, ana } = await churchWithAna(site);
  await site.call(ana, 'POST', '/deletion-requests', {});
  const exists = () => site.context.db.user.count({ where: { id: ana.id } });
  const page = await device(church.admin, { path });
  await button(page, 'Erase').click();
  await button(page, 'Cancel').click();
  await button(page, 'Erase').click();
  expect(await exists()).toBe(1);
  await button(page, 'Erase for good').click();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await exists()).toBe(0);
});

test('the Admin tab counts what waits, and a member never asks for the Inbox', async ({
  site,
  device,
}) => {
  const { church, ana, requestPhone } = await churchWithAna(site);
  await requestPhone('5550199');
  const page = await device(church.admin);
  await expect(page.getByRole('tab', { name: 'Admin, 1 waiting' })).toBeVisible();
  await apply(site, church, 'Beth Stone');
  await bringToFront(page);
  await expect(page.getByRole('tab', { name: 'Admin, 2 waiting' })).toBeVisible();

  const member = await device(ana, { path: '/profile' });
  await expect(member.getByText('Waiting for approval')).toBeVisible();
  const asked = await member.evaluate(() => performance.getEntries().map(({ name }) => name));
  expect(asked.filter((url) => url.includes('/admin/'))).toEqual([]);
});
