import { box, button, heading, smallParish } from './support/parish';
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
    await expect(page.getByText('5550100')).toBeVisible();
  });
}

test('an address that names no family says so', async ({ site, device }) => {
  const page = await device((await smallParish(site)).member, { path: '/families/none' });
  await expect(page.getByText('This family is not in the directory')).toBeVisible();
});
