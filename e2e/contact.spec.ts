import { devices } from '@playwright/test';
import sharp from 'sharp';
import { smallParish } from './support/parish';
import { button, card } from './support/requests';
import { bringToFront, expect, expectAccessible, test } from './support/test';

const { userAgent } = devices['iPhone SE'];
const change = (parish, { id }, data) =>
  parish.write(({ tx }) => tx.person.update({ where: { id }, data }));
const show = (site, { admin }, field, visible) =>
  site.call(admin, 'PUT', '/admin/visibility', { field, role: 'member', visible });

test('a phone’s browser calls and texts, and a computer copies the number', async ({
  site,
  device,
}) => {
  const { member, ana } = await smallParish(site);
  const path = `/people/${ana.id}`;
  const phone = await device(member, { path, userAgent });
  await phone.evaluate(() => {
    window.opened = [];
    navigation.addEventListener('navigate', (event) => {
      if (event.destination.sameDocument) return;
      window.opened.push(event.destination.url);
      event.preventDefault();
    });
  });
  await button(phone, 'Call').click();
  await button(phone, 'Text').click();
  await expect
    .poll(() => phone.evaluate(() => window.opened))
    .toEqual(['tel:5550100', 'sms:5550100']);
  await expect(button(phone, 'Copy')).toHaveCount(0);

  const permissions = ['clipboard-read', 'clipboard-write'];
  const computer = await device(member, { path, size: 'desktop', permissions });
  await button(computer, 'Copy').click();
  await expect(computer.getByText('Copied 5550100')).toBeVisible();
  expect(await computer.evaluate(() => navigator.clipboard.readText())).toBe('5550100');
  await expect(computer.getByRole('button', { name: /^(Call|Text)$/ })).toHaveCount(0);
});

test('a family’s page has each phone and the shared address, and says what the church hides', async ({
  site,
  device,
}) => {
  const parish = await smallParish(site);
  const { member, ruiz, ana, mia } = parish;
  await parish.addPerson({ firstName: 'Leo', familyId: ruiz.id, address: '4 College Road' });
  await change(parish, mia, { phone: '5550177', address: '12 linden lane.' });
  await show(site, parish, 'address', true);
  const page = await device(member, { path: `/families/${ruiz.id}`, userAgent });
  await expect(page.getByText(/linden lane/i)).toHaveText(['12 Linden Lane']);
  await expect(card(page, 'Leo Ruiz')).toContainText('4 College Road');
  await expect(card(page, 'Mia Ruiz')).toContainText('5550177');
  await expect(page.getByRole('button', { name: /^(Call|Text) / })).toHaveCount(4);
  await expect(button(page, 'Call Mia Ruiz')).toBeVisible();
  await expectAccessible(page);

  await show(site, parish, 'phone', false);
  await bringToFront(page);
  await expect(page.getByText('Your church does not show phone numbers.')).toBeVisible();
  await show(site, parish, 'email', false);
  await page.goto(`/people/${ana.id}`);
  await expect(page.getByText('does not show phone numbers or e-mail addresses')).toBeVisible();
  await expect(page.getByText(/is listed/)).toHaveCount(0);
});

test('an admin sees what is private marked so, and other names', async ({ site, device }) => {
  const parish = await smallParish(site);
  const { admin, ruiz, ana, mia } = parish;
  const privateFields = ['phone', 'address', 'joinDate'];
  await change(parish, ana, { privateFields, otherNames: 'Anita' });
  await change(parish, mia, { unlisted: true });
  const page = await device(admin, { path: `/people/${ana.id}` });
  const marks = page.getByText('Private', { exact: true });
  await expect(page.getByText('Anita')).toBeVisible();
  await expect(marks).toHaveCount(3);
  await page.goto(`/families/${ruiz.id}`);
  await expect(card(page, 'Mia Ruiz')).toContainText('Private: not listed for members');
  await expect(marks).toHaveCount(2);
  await page.goto(`/people/${mia.id}`);
  await expect(page.getByText('Private: not listed for members')).toBeVisible();
});

test('a person without a photo shows their family’s', async ({ site, device }) => {
  const { admin, member, ruiz, ana } = await smallParish(site);
  const create = { width: 400, height: 300, channels: 3, background: '#3d7a4c' };
  const form = new FormData();
  form.set('photo', new Blob([await sharp({ create }).jpeg().toBuffer()]), 'family.jpg');
  await site.call(admin, 'PUT', `/admin/families/${ruiz.id}/photo`, form);
  const page = await device(member, { path: `/people/${ana.id}` });
  await expect(page.getByRole('img', { name: 'Family photo' }).first()).toBeVisible();
});

test('a follow that has outlived the birthday can be removed', async ({ site, device }) => {
  const parish = await smallParish(site);
  const { member, ana } = parish;
  await change(parish, ana, { birthday: null });
  await site.context.db.birthdayFollow.create({
    data: { churchId: parish.id, userId: member.id, personId: ana.id },
  });
  const page = await device(member, { path: `/people/${ana.id}` });
  await page.getByRole('switch', { checked: true }).click();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expect
    .poll(() => site.context.db.birthdayFollow.count({ where: { personId: ana.id } }))
    .toBe(0);
});
