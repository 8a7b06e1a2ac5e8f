import { newEmail } from './support/site';
import { expect, expectAccessible, test } from './support/test';

const button = (scope, name) => scope.getByRole('button', { name });
const directory = (page) => page.getByRole('heading', { name: 'Directory', exact: true });

test('the office invites everyone in a few presses, and an invited member goes straight in', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const ana = await church.addPerson({ email: newEmail() });
  await church.addPerson({ firstName: 'Bea', email: newEmail() });
  await church.addPerson({ firstName: 'Teo', email: newEmail(), birthday: '2024-01-01' });
  await church.addPerson({ firstName: 'Old' });
  const page = await device(church.admin, { path: '/manage' });
  await button(page, /^Invitations/).click();
  await button(page, 'Invite 2 people').click();
  await button(page.getByRole('dialog'), /^Invite$/).click();
  for (const list of ['Invited · 2', 'No e-mail · 1', 'Children · 1'])
    await expect(button(page, list)).toBeVisible();
  await expectAccessible(page);

  await expect(directory(await device(ana))).toBeVisible();
  await page.reload();
  await expect(button(page, 'Joined · 1')).toBeVisible();
  await button(page, 'Invited · 1').click();
  await button(page, 'Withdraw: Bea Ruiz').click();
  await expect(page.getByText('No one is on this list')).toBeVisible();
  await page.goBack();
  await button(page, 'Choose one person').click();
  await button(page, 'Invite: Bea Ruiz').click();
  await button(page.getByRole('dialog', { name: 'Invite Bea Ruiz?' }), /^Invite$/).click();
  await expect(page.getByText('1 person was invited')).toBeVisible();
});

test('a group is invited alone, and adults who share an address say who they are', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const email = newEmail();
  const couple = [
    await church.addPerson({ email }),
    await church.addPerson({ firstName: 'Luis', email }),
  ];
  await church.addPerson({ firstName: 'Bea', email: newEmail() });
  const choir = await site.call(church.admin, 'POST', '/admin/groups', {
    name: 'Choir',
    type: 'ministry',
  });
  for (const { id } of couple)
    await site.call(church.admin, 'PUT', `/admin/groups/${choir.id}/members/${id}`, {});
  const office = await device(church.admin, { size: 'desktop', path: '/manage/invitations' });
  await office.getByRole('radio', { name: 'One group' }).click();
  await button(office.getByRole('dialog'), 'Choir').click();
  await button(office, 'Invite 2 people').click();
  await button(office.getByRole('dialog'), /^Invite$/).click();
  await expect(button(office, 'Not invited · 1')).toBeVisible();

  const page = await device({ email });
  await expect(page.getByText('Grace Church has invited you')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Luis Ruiz').click();
  await button(page, 'Yes, that is me').click();
  await expect(directory(page)).toBeVisible();
  expect(await site.context.db.user.findUnique({ where: { email } })).toMatchObject({
    personId: couple[1].id,
  });
});
