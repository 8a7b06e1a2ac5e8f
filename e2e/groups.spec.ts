import { box, button, heading, smallParish } from './support/parish';
import { bringToFront, expect, expectAccessible, sizes, test } from './support/test';

for (const size of Object.keys(sizes)) {
  test(`groups are listed by type, and one shows its leaders first, on a ${size}`, async ({
    site,
    device,
  }) => {
    const page = await device((await smallParish(site)).member, { size, path: '/groups' });
    await expect(page.getByRole('heading', { level: 2 })).toHaveText([
      'Small groups',
      'Ministries',
    ]);
    await expectAccessible(page);
    await box(page).fill('CHÖ');
    await expect(heading(page, 'Small groups')).toBeHidden();
    await button(page, 'Choir Ministry · 2 people').click();

    await expect(page.getByText('Sings on Sundays.')).toBeVisible();
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Leaders', 'Members']);
    await expect(button(page, /Ruiz|García/)).toContainText(['Ana Ruiz', 'José García']);
    await expectAccessible(page);
    await button(page, 'Ana Ruiz').click();
    await expect(page.getByText('5550100')).toBeVisible();
  });
}

test('a tab that was left is out of the keyboard’s reach', async ({ site, device }) => {
  const page = await device((await smallParish(site)).member);
  await page.getByRole('tab', { name: 'Groups' }).click();
  await expect(button(page, /^Choir/)).toBeVisible();
  await expect(page.getByText('Billie Adams')).toBeHidden();
  await expectAccessible(page);
});

test('an admin’s view of a group leaves out archived people, and says when the group is gone', async ({
  site,
  device,
}) => {
  const { admin, ana, choir } = await smallParish(site);
  await site.call(admin, 'POST', `/admin/people/${ana.id}/archive`, {});
  const page = await device(admin, { path: `/groups/${choir.id}` });
  await expect(button(page, /Ruiz|García/)).toHaveText([/José García/]);
  await site.call(admin, 'DELETE', `/admin/groups/${choir.id}`);
  await bringToFront(page);
  await expect(page.getByText('This group is not in the directory')).toBeVisible();
});
