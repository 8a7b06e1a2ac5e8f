import { box, button, heading, largeParish, smallParish } from './support/parish';
import { expect, expectAccessible, sizes, test } from './support/test';

for (const size of Object.keys(sizes)) {
  test(`a family is found and shows how its members are related, on a ${size}`, async ({
    site,
    device,
  }) => {
    const page = await device((await smallParish(site)).member, { size });
    await page.getByText('Families').click();
    await expect(heading(page, 'Families')).toBeVisible();
    await box(page).fill('garcia');
    await expect(button(page, /^García (José|Elena)$/)).toHaveCount(2);
    await expect(button(page, /^Ruiz/)).toHaveCount(0);
    await expectAccessible(page);
    await box(page).fill('zz');
    await expect(page.getByText('Nothing found')).toBeVisible();

    await box(page).fill('ru');
    await button(page, /^Ruiz/).click();
    await expect(heading(page, 'Ruiz family')).toBeVisible();
    await expect(button(page, / of /)).toContainText([
      'Ana RuizSpouse of Tom · Parent of Mia',
      'Tom BakerSpouse of Ana',
      'Mia RuizChild of Ana',
    ]);
    await expectAccessible(page);
    await button(page, /^Ana Ruiz/).click();
    await expect(page.getByRole('main').getByText('5550100')).toBeVisible();
  });
}

test('Back from a family returns to its place in the list, which fast typing does not upset', async ({
  site,
  device,
}) => {
  const { member, admin } = await largeParish(site);
  for (const name of ['Aaron', 'Gaard']) {
    const person = await site.call(admin, 'POST', '/admin/people', {
      firstName: 'Al',
      lastName: name,
    });
    await site.call(admin, 'POST', '/admin/families', { name, personId: person.id });
  }
  const page = await device(member, { path: '/families' });
  const family = (name) => page.getByRole('main').getByText(name, { exact: true });
  await box(page).pressSequentially('garzz');
  await box(page).fill('');
  await family('Aaron').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(family('Gaard')).toBeVisible({ timeout: 500 });
  }).toPass();
  await family('Gaard').click();
  await expect(heading(page, 'Gaard family')).toBeVisible();
  await page.goBack();
  await expect(family('Gaard')).toBeInViewport();
  expect(await page.locator('button').count()).toBeLessThan(80);
});

test('an address that names no family says so', async ({ site, device }) => {
  const page = await device((await smallParish(site)).member, { path: '/families/none' });
  await expect(page.getByText('This family is not in the directory')).toBeVisible();
});
