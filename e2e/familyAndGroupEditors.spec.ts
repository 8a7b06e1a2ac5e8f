import { card, confirm, dialog, field, pick, press, title } from './support/editors';
import { expect, expectAccessible, test } from './support/test';

test('a family is added, filled, renamed and removed, and moving someone into it asks first', async ({
  site,
  device,
}) => {
  const church = await site.church();
  await church.addPerson();
  const luis = await church.addPerson({ firstName: 'Luis' });
  await site.call(church.admin, 'POST', '/admin/families', { name: 'Paz', personId: luis.id });
  const page = await device(church.admin, { size: 'desktop', path: '/manage/families' });
  await press(page, 'Add family');
  await field(page, 'Family name').fill('Ruiz');
  await page.keyboard.press('Enter');

  await pick(page, 'Add a member', 'ana');
  await expect(card(page, 'Members')).toContainText('Ana Ruiz');
  await pick(page, 'Add a member', 'luis');
  await expect(dialog(page)).toContainText('Luis Ruiz will leave “Paz”');
  await press(dialog(page), 'Move');
  await expect(card(page, 'Members')).toContainText('Luis Ruiz');
  await field(page, 'Family name').fill('Ruiz Núñez');
  await press(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Back');
  await page.getByRole('searchbox').fill('nunez');
  await expect(page.getByRole('button', { name: /Paz/ })).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('button', { name: /Ruiz Núñez.*Ana/ }).click();
  await confirm(page, 'Remove family');
  await expect(page.getByText('Nothing found.')).toBeVisible();
  expect((await site.call(church.admin, 'GET', '/sync')).people).toMatchObject([
    { familyId: null },
    { familyId: null },
  ]);
});

test('from a phone, a group is added, given a leader and removed', async ({ site, device }) => {
  const church = await site.church();
  const ana = await church.addPerson();
  const page = await device(church.admin, { path: '/manage/groups' });
  await expect(page.getByText('No groups yet')).toBeVisible();
  await press(page, 'Add group');
  await field(page, 'Group name').fill('Choir');
  await page.getByRole('radio', { name: 'Ministry' }).click();
  await field(page, 'Description').fill('Thursdays at seven');
  await press(page, 'Add group');

  await pick(page, 'Add a member', 'ana');
  await press(dialog(page), 'Done');
  const leader = page.getByRole('checkbox', { name: 'Leader: Ana Ruiz' });
  await leader.press('Space');
  await expect(leader).toBeChecked();
  await expectAccessible(page);
  expect(await site.call(church.admin, 'GET', '/sync')).toMatchObject({
    groups: [{ name: 'Choir', type: 'ministry', description: 'Thursdays at seven' }],
    groupMembers: [{ personId: ana.id, isLeader: true }],
  });

  await press(page, 'Back');
  await page.getByRole('button', { name: /Choir.*Ministry · 1 person/ }).click();
  await confirm(page, 'Remove group');
  await expect(page.getByText('No groups yet')).toBeVisible();
});

test('the second of two admins editing a group is told in their language, and loses nothing', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const { id } = await site.call(church.admin, 'POST', '/admin/groups', {
    name: 'Coro',
    type: 'team',
  });
  const page = await device(church.admin, { path: `/manage/groups/${id}`, locale: 'es-MX' });
  await field(page, 'Descripción').fill('Los jueves');
  await site.call(church.admin, 'PATCH', `/admin/groups/${id}`, {
    type: 'ministry',
    description: 'Los viernes',
  });

  await press(page, 'Guardar');
  await expect(page.getByRole('alert')).toContainText(
    /Tipo: Ministerio.*Descripción: Los viernes/s,
  );
  await expect(field(page, 'Descripción')).toHaveValue('Los jueves');
  await expect(page.getByRole('radio', { name: 'Ministerio' })).toBeChecked();
  await press(page, 'Guardar de nuevo');
  await expect(page.getByText('Guardado')).toBeVisible();
  await expect(title(page)).toHaveText('Coro');
  expect((await site.call(church.admin, 'GET', '/sync')).groups).toEqual([
    { id, name: 'Coro', type: 'ministry', description: 'Los jueves' },
  ]);
});
