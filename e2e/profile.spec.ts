import sharp from 'sharp';
import { picture, pixelBomb } from '../backend/tests/requests/support';
import { box, button, card, choosePhoto, churchWithAna, requestsOf } from './support/requests';
import { bringToFront, expect, expectAccessible, storedText, test } from './support/test';

test('a member requests changes and both photos, and sees them once approved', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const page = await device(ana, { path: '/profile' });
  await expect(page.getByText('12 Quince Lane')).toBeVisible();
  await expect(page.getByText('April 23, 1950')).toBeVisible();
  await button(page, 'Request change').click();
  await button(page, 'Send request').click();
  await expect(page.getByRole('alert')).toContainText('Change at least one thing');

  await box(page, 'Address').fill('7 Medlar Road');
  const sideways = await picture(2400, 1800).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await choosePhoto(page, 'Choose profile photo', sideways);
  await choosePhoto(page, 'Choose family photo', await picture().png().toBuffer(), 'image/png');
  await expectAccessible(page);
  await button(page, 'Send request').click();
  await expect(card(page, 'Your request')).toContainText(/Waiting for approval.*7 Medlar Road/);
  await expect(card(page, 'Your request').getByRole('img')).toHaveCount(2);
  await expectAccessible(page);
  expect(await storedText(page)).not.toMatch(/Quince|Medlar|1950-/);

  const [{ id, changes }] = await requestsOf(site, church);
  expect(Object.keys(changes).sort()).toEqual(['address', 'familyPhotoUrl', 'photoUrl']);
  const { image } = await site.context.db.photo.findUnique({
    where: { id: changes.photoUrl.split('/').pop() },
  });
  expect(await sharp(image).metadata()).toMatchObject({ width: 768, height: 1024 });

  await site.call(church.admin, 'POST', `/admin/requests/${id}/approve`, {});
  await bringToFront(page);
  await expect(card(page, 'Your last request')).toContainText('Approved');
  await expect(page.getByText('12 Quince Lane')).toBeHidden();
  await expect(page.getByRole('img', { name: 'Family photo' })).toBeVisible();
});

test('acceptance check 5: a second request is blocked with a message', async ({ site, device }) => {
  const { church, ana, requestPhone } = await churchWithAna(site);
  const page = await device(ana, { path: '/profile/change' });
  await box(page, 'Phone').fill('5550188');
  const first = await requestPhone('5550199');
  await button(page, 'Send request').click();
  await expect(page.getByRole('alert')).toContainText('You already have a request waiting');
  await expect(box(page, 'Phone')).toHaveValue('5550188');

  await page.goto('/profile');
  await button(page, 'Request change').click();
  await expect(page.getByText('You already have a request waiting')).toBeVisible();
  await expect(button(page, 'Send request')).toBeHidden();
  expect(await requestsOf(site, church)).toHaveLength(1);

  await site.call(church.admin, 'POST', `/admin/requests/${first.id}/reject`, { reason: 'Typo?' });
  await page.goto('/profile');
  await expect(card(page, 'Your last request')).toContainText(/Not approved.*Reason: Typo\?/);
});

test('a bad field or photo gets a clear message, and the form keeps what was typed', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const page = await device(ana, { path: '/profile/change' });
  await box(page, 'First name').fill('Anita');
  for (const [bytes, type, message] of [
    [Buffer.from('Dear diary'), 'text/plain', 'not a photo'],
    [Buffer.from('Dear diary'), 'image/jpeg', 'not a photo'],
    [pixelBomb(20_000), 'image/png', 'too many pixels'],
  ]) {
    await choosePhoto(page, 'Choose profile photo', bytes, type);
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await box(page, 'Phone').fill('12');
  await button(page, 'Send request').click();
  await expect(page.getByText('7 to 15 digits')).toBeVisible();

  await button(page, 'Back').click();
  await button(page.getByRole('dialog'), 'Cancel').click();
  await box(page, 'Phone').fill('5550100');
  await button(page, 'Send request').click();
  await expect(card(page, 'Your request')).toBeVisible();
  expect((await requestsOf(site, church))[0].changes).toEqual({ firstName: 'Anita' });
});

test('a user with no person is told so, and still reaches Settings', async ({ site, device }) => {
  const page = await device((await site.church()).admin, { path: '/profile', locale: 'es-MX' });
  await expect(page.getByText('No estás en el directorio')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Ajustes').click();
  await expect(page).toHaveURL('/settings');
});

test('a member clears their birth year, and withdraws requests that wait', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const page = await device(ana, { path: '/profile/change' });
  const withdraw = async () => {
    await button(page, 'Withdraw request').click();
    await button(page.getByRole('dialog'), 'Withdraw').click();
    await expect(button(page, 'Withdraw request')).toBeHidden();
  };
  await box(page, 'Birthday: Year').clear();
  await button(page, 'Send request').click();
  await expect(card(page, 'Your request')).toContainText('Birth yearLeft empty');
  await withdraw();

  await site.call(ana, 'POST', '/deletion-requests');
  await page.goto('/settings');
  await withdraw();
  const inbox = () => site.call(church.admin, 'GET', '/admin/inbox');
  await expect.poll(inbox).toMatchObject({ changeRequests: [], deletionRequests: [] });
});
