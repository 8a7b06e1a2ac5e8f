import sharp from 'sharp';
import { preparePhoto, storePhoto } from '../backend/src/services/directory/photos';
import { box, button, heading, rows, smallParish, tally } from './support/parish';
import {
  bringToFront,
  expect,
  expectAccessible,
  signIn,
  storedText,
  test,
  untilReadyForOffline,
} from './support/test';

test('acceptance check 2: offline, "ru" finds Ana, also after a reload with the server stopped', async ({
  site,
  device,
}) => {
  const page = await device((await smallParish(site)).member);
  await untilReadyForOffline(page);
  await page.context().setOffline(true);
  await box(page).fill('ru');
  await expect(rows(page).first()).toContainText('Ana Ruiz');
  await expect(page.getByText('Offline')).toBeVisible();

  await site.stop();
  await page.context().setOffline(false);
  await page.reload();
  await box(page).fill('ru');
  await expect(rows(page).first()).toContainText('Ana Ruiz');
  await expect(page.getByText('Offline')).toBeVisible();
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await expectAccessible(page);

  await site.start();
  await button(page, 'Retry').click();
  await expect(page.getByText('Offline')).toBeHidden();
  await expect(box(page)).toHaveValue('ru');
});

test('acceptance check 3: a hidden address is neither shown nor stored, even if it once was', async ({
  site,
  device,
}) => {
  const { member, admin } = await smallParish(site);
  const page = await device(member);
  const showAddress = async (visible) => {
    await site.call(admin, 'PUT', '/admin/visibility', {
      field: 'address',
      role: 'member',
      visible,
    });
    await bringToFront(page);
  };
  await button(page, /^Ana Ruiz/).click();
  await expect(page.getByText('5550100')).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('5550100');
  await expect(page.getByText('Linden')).toHaveCount(0);
  expect(await storedText(page)).not.toContain('Linden');

  await showAddress(true);
  await expect(page.getByText('12 Linden Lane')).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('Linden');

  await showAddress(false);
  await expect(page.getByText('Linden')).toHaveCount(0);
  await expect.poll(() => storedText(page)).not.toContain('Linden');
  expect(await storedText(page)).toContain('5550100');
});

test('a member sees a person’s relatives, groups and milestones, but no age and no way to call', async ({
  site,
  device,
}) => {
  const { member, ana } = await smallParish(site);
  const page = await device(member, { path: `/people/${ana.id}` });
  await expect(page.getByText('April 23', { exact: true })).toBeVisible();
  await expect(page.getByRole('switch')).toBeVisible();
  await expect(button(page, 'Send e-mail')).toBeVisible();
  await expect(button(page, /^(Call|Text|Edit)$/)).toHaveCount(0);
  await expect(button(page, /(Spouse|Child|Sibling|Leader)$/)).toContainText([
    'Tom BakerSpouse',
    'Mia RuizChild',
    'Elena GarcíaSibling',
    'ChoirMinistry · Leader',
  ]);
  await expect(page.getByText(/^(Baptized|Ordained deacon|Joined the church)$/)).toHaveText([
    'Baptized',
    'Ordained deacon',
    'Joined the church',
  ]);

  await button(page, 'Mia Ruiz Child').click();
  await expect(button(page, 'Ana Ruiz Parent')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(heading(page, 'Ana Ruiz')).toBeVisible();
});

test('an admin sees the age and can edit, and an archived person is gone for them too', async ({
  site,
  device,
}) => {
  const { admin, ana } = await smallParish(site);
  const page = await device(admin, { size: 'desktop', path: `/people/${ana.id}` });
  await expect(page.getByText(/^April 23, 1961 \(age \d+\)$/)).toBeVisible();
  await button(page, 'Edit').click();
  await expect(page).toHaveURL(`/manage/people/${ana.id}`);
  await page.goBack();

  await site.call(admin, 'POST', `/admin/people/${ana.id}/archive`, {});
  await bringToFront(page);
  await expect(page.getByText('This person is not in the directory')).toBeVisible();
  await expect(tally(page)).toHaveText('7 people');
  await expect(button(page, /Ana Ruiz/)).toHaveCount(0);
});

test('the people last opened lead the list, until sign-out', async ({ site, device }) => {
  const { member } = await smallParish(site);
  const page = await device(member);
  for (const name of [/^José García/, /^Tom Baker/]) {
    await button(page, name).click();
    await button(page, 'Back').click();
  }
  await expect(rows(page)).toContainText(['Tom Baker', 'José García', 'Billie Adams']);
  await page.reload();
  await expect(heading(page, 'Recently opened')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await signIn(page, site, member.email);
  await expect(tally(page)).toHaveText('8 people');
  await expect(heading(page, 'Recently opened')).toHaveCount(0);
});

test('an empty directory points its admin to the import', async ({ site, device }) => {
  const page = await device((await site.church()).admin);
  await expect(button(page, 'Add a person')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import a CSV file').click();
  await expect(page).toHaveURL('/manage/csv');
});

test('photos that were seen show offline', async ({ site, device }) => {
  const { member, ana, ruiz, write } = await smallParish(site);
  const create = { width: 64, height: 64, channels: 3, background: 'orange' };
  const photo = await preparePhoto(await sharp({ create }).png().toBuffer());
  for (const [table, { id }] of Object.entries({ person: ana, family: ruiz }))
    await write(async (open) =>
      open.tx[table].update({ where: { id }, data: { photoId: await storePhoto(open, photo) } }),
    );
  const page = await device(member, { path: `/families/${ruiz.id}` });
  const expectPhotos = async () => {
    const images = [page.getByAltText('Family photo'), button(page, /^Ana Ruiz/).locator('img')];
    for (const image of images) await expect(image).toHaveJSProperty('naturalWidth', 64);
  };
  await expectPhotos();
  await untilReadyForOffline(page);
  await site.stop();
  await page.reload();
  await expectPhotos();
});

test('the Directory speaks Spanish', async ({ site, device }) => {
  const page = await device((await smallParish(site)).member, { locale: 'es-MX' });
  await box(page).fill('ana');
  await expect(rows(page).first()).toContainText('Familia Ruiz');
  await expect(tally(page)).toHaveText('1 persona');
});
