import sharp from 'sharp';
import { box, button, choosePhoto, churchWithAna, requestsOf } from './support/requests';
import { expect, test } from './support/test';

test('the transparent parts of a photo come out white', async ({ site, device }) => {
  const { church, ana } = await churchWithAna(site);
  const page = await device(ana, { path: '/profile/change' });
  const create = { width: 1500, height: 900, channels: 4, background: '#00000000' };
  const clear = await sharp({ create }).png().toBuffer();
  await choosePhoto(page, 'Choose profile photo', clear, 'image/png');
  await button(page, 'Undo profile photo').waitFor();
  await button(page, 'Send request').click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  const [{ changes }] = await requestsOf(site, church);
  const id = changes.photoUrl.split('/').pop();
  const { image } = await site.context.db.photo.findUnique({ where: { id } });
  expect((await sharp(image).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('reloading a typed form asks first', async ({ site, device }) => {
  const { ana } = await churchWithAna(site);
  const page = await device(ana, { path: '/profile/change' });
  await box(page, 'Phone').click();
  await box(page, 'Phone').fill('555 0199');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(box(page, 'Phone')).toHaveValue('555 0199');
});

test('closing a dialog that took the focus hands it back', async ({ site, device }) => {
  const { church, requestPhone } = await churchWithAna(site);
  await requestPhone('5550199');
  const page = await device(church.admin, { path: '/manage/inbox' });
  await button(page, 'Reject').press('Enter');
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Reject')).toBeFocused();
});
