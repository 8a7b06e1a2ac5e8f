import { formOf, picture } from '../backend/tests/requests/support';
import { dialog, field, pick, press, title } from './support/editors';
import { churchWithAna, newApplicant } from './support/requests';
import { expect, expectAccessible, test } from './support/test';

const copyOf = (site, church) => site.call(church.admin, 'GET', '/sync');
const valuesOf = async (site, church, name) =>
  Object.fromEntries((await copyOf(site, church)).people.map((one) => [one.firstName, one[name]]));

async function household(site) {
  const { church, ana } = await churchWithAna(site);
  const { familyId, address } = ana.person;
  const add = (firstName, values) => church.addPerson({ firstName, familyId, address, ...values });
  await add('Luis');
  await add('Eva');
  await add('Lodger', { lastName: 'Stone', familyId: null });
  return { church, ana };
}
const MOVED = {
  Ana: '3 Elm St',
  Luis: '3 Elm St',
  Eva: '12 Quince Lane',
  Lodger: '12 Quince Lane',
};

async function moveAllButEva(page) {
  await expect(dialog(page).getByRole('switch')).toHaveCount(2);
  await dialog(page).getByRole('switch', { name: 'Eva Ruiz' }).click();
  await expectAccessible(page);
  await press(dialog(page), 'Change theirs too');
}

test('a new address is offered to those who shared the old one, and a new last name keeps the old', async ({
  site,
  device,
}) => {
  const { church, ana } = await household(site);
  const page = await device(church.admin, { path: `/manage/people/${ana.personId}` });
  await field(page, 'Last name').fill('Paz');
  await press(page, 'Keep it in other names');
  await expect(field(page, 'Other names')).toHaveValue('Ruiz');
  await field(page, 'Address').fill('3 Elm St');
  await press(page, 'Save');
  await press(dialog(page), 'Close');
  await expect(field(page, 'Address')).toHaveValue('3 Elm St');
  expect(await valuesOf(site, church, 'address')).toMatchObject({ Ana: '12 Quince Lane' });

  await press(page, 'Save');
  await moveAllButEva(page);
  await expect(title(page)).toHaveText('Ana Paz');
  expect(await valuesOf(site, church, 'address')).toEqual(MOVED);
  expect(await valuesOf(site, church, 'otherNames')).toMatchObject({ Ana: 'Ruiz' });
});

test('approving a new address offers it to the household, and the card shows the church’s time', async ({
  site,
  device,
}) => {
  const { church, ana } = await household(site);
  const changes = { address: '3 Elm St' };
  const { id } = await site.call(ana, 'POST', '/change-requests', { changes, baseVersion: 1 });
  const data = { createdAt: new Date('2020-03-01T15:00Z') };
  await site.context.db.changeRequest.update({ where: { id }, data });
  const page = await device(church.admin, { path: '/manage/inbox', timezoneId: 'Asia/Seoul' });
  await expect(page.getByText(/Mar 1, 2020, 9:00\sAM/)).toBeVisible();
  await press(page, 'Approve');
  await moveAllButEva(page);
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await valuesOf(site, church, 'address')).toEqual(MOVED);
});

test('a family photo goes to the family that it was asked for, which its card names', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  await site.call(
    ana,
    'POST',
    '/photos',
    formOf({ familyPhoto: await picture().jpeg().toBuffer() }),
  );
  await site.call(church.admin, 'POST', '/admin/families', { name: 'Paz', personId: ana.personId });
  const page = await device(church.admin, { path: '/manage/inbox' });
  await expect(page.getByRole('group', { name: 'Photo of the family Ruiz' })).toBeVisible();
  await expect(page.getByText('has since left the family Ruiz')).toBeVisible();
  await press(page, 'Approve');
  await press(page, 'Approve anyway');
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  const { families } = await copyOf(site, church);
  expect(families.filter(({ photoUrl }) => photoUrl)).toMatchObject([{ name: 'Ruiz' }]);
});

test('an archived person who applies again is restored and linked, not added twice', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  await site.call(church.admin, 'POST', `/admin/people/${ana.personId}/archive`, {});
  const application = { joinCode: church.joinCode, name: 'Ana Ruiz', phone: '5550177' };
  await site.call(await newApplicant(site), 'POST', '/applications', application);
  const page = await device(church.admin, { path: '/manage/inbox' });
  await press(page, 'Approve');
  await expect(dialog(page)).toContainText(`Their old account, ${ana.email}`);
  await press(page, 'Add and approve');
  await press(page.getByRole('dialog', { name: 'Is this another Ana Ruiz?' }), 'Cancel');
  await press(page, 'Restore, link and approve');
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect((await copyOf(site, church)).people).toMatchObject([{ status: 'active' }]);
});

test('a couple known only by family and date is warned of a second spouse, and offered to clear the anniversary', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const family = await site.call(church.admin, 'POST', '/admin/families', { name: 'Ruiz' });
  const wedding = { familyId: family.id, anniversary: '1976-01-20' };
  await church.addPerson(wedding);
  await church.addPerson({ firstName: 'Eva' });
  const luis = await church.addPerson({ firstName: 'Luis', ...wedding });
  const page = await device(church.admin, { path: `/manage/people/${luis.id}` });
  await pick(page, 'Add a relative', 'eva');
  await page.getByRole('radio', { name: 'Spouse' }).click();
  await expect(dialog(page)).toContainText('Luis Ruiz is already married to Ana Ruiz.');
  await press(dialog(page), 'Cancel');

  await press(page, 'Archive');
  await page.getByRole('switch', { name: 'Also clear Ana Ruiz’s anniversary' }).click();
  await press(dialog(page), 'Archive');
  await expect(page.getByText('Luis Ruiz was archived')).toBeVisible();
  expect(await valuesOf(site, church, 'anniversary')).toMatchObject({ Ana: null });
  expect((await copyOf(site, church)).relations).toEqual([]);
});

test('a second person of one name and e-mail, or group of one name, is added only after a warning', async ({
  site,
  device,
}) => {
  const church = await site.church();
  await church.addPerson({ email: 'ana@example.org' });
  await site.call(church.admin, 'POST', '/admin/groups', { name: 'Choir', type: 'team' });
  const page = await device(church.admin, { path: '/manage/people/new' });
  await field(page, 'First name').fill('ana');
  await field(page, 'Last name').fill('Ruíz');
  await field(page, 'E-mail').fill('Ana@example.org');
  await press(page, 'Add person');
  await press(dialog(page), 'Save anyway');
  await expect(title(page)).toHaveText('ana Ruíz');

  await page.goto('/manage/groups/new');
  await field(page, 'Group name').fill('choir');
  await press(page, 'Add group');
  await expect(dialog(page)).toContainText('Have two groups called “Choir”?');
  await press(dialog(page), 'Cancel');
  await expect(field(page, 'Group name')).toHaveValue('choir');
  expect(await copyOf(site, church)).toMatchObject({ people: [{}, {}], groups: [{}] });
});

test('the group editor’s picker stays open for one person after another', async ({
  site,
  device,
}) => {
  const { church } = await household(site);
  const { id } = await site.call(church.admin, 'POST', '/admin/groups', {
    name: 'Choir',
    type: 'team',
  });
  const page = await device(church.admin, { path: `/manage/groups/${id}` });
  await pick(page, 'Add a member', 'luis');
  await expect(dialog(page).getByRole('searchbox')).toHaveValue('');
  await page.keyboard.type('eva');
  await page.keyboard.press('Enter');
  await press(dialog(page), 'Done');
  await expect(page.getByRole('checkbox', { name: /^Leader/ })).toHaveCount(2);
});
