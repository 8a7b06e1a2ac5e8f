import sharp from 'sharp';
import { picture } from '../backend/tests/requests/support';
import { button, card, choosePhoto, churchWithAna, requestsOf } from './support/requests';
import { expect, storedText, test, untilReadyForOffline } from './support/test';

async function setPhoto(site, church, path) {
  const form = new FormData();
  form.set('photo', new Blob([await picture().jpeg().toBuffer()], { type: 'image/jpeg' }));
  return (await site.call(church.admin, 'PUT', `/admin/${path}/photo`, form)).photoUrl
    .split('/')
    .pop();
}

test('faces that were never opened show offline, and a thumbnail stands in for a photo', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const { familyId } = ana.person;
  const zoe = await church.addPerson({ firstName: 'Zoe', lastName: 'Zapata' });
  const ids = [
    await setPhoto(site, church, `people/${zoe.id}`),
    await setPhoto(site, church, `families/${familyId}`),
  ];
  const page = await device(ana);
  await untilReadyForOffline(page);
  for (const id of ids) await expect.poll(() => storedText(page)).toContain(`${id}.thumbnail`);
  expect(await storedText(page)).not.toContain('.full');

  await page.context().setOffline(true);
  for (const path of [`/people/${zoe.id}`, `/families/${familyId}`]) {
    await page.goto(path);
    await expect(page.locator('img[src^="blob:"]:visible').first()).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  }
});

test('a camera’s photo of over 5 MB is shrunk, on a canvas that an old iPhone allows', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const page = await device(ana, { path: '/profile/change' });
  await page.evaluate(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (...kind) {
      return this.width * this.height > 4096 * 4096 ? null : getContext.apply(this, kind);
    };
  });
  const photo = Buffer.concat([await picture(5712, 4284).jpeg().toBuffer()], 7_000_000);
  await choosePhoto(page, 'Choose profile photo', photo);
  await button(page, 'Send request').click();
  await expect(card(page, 'Your request')).toBeVisible();
  const [{ changes }] = await requestsOf(site, church);
  const { image } = await site.context.db.photo.findUnique({
    where: { id: changes.photoUrl.split('/').pop() },
  });
  expect(await sharp(image).metadata()).toMatchObject({ width: 1024, height: 768 });
});
