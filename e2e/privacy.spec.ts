import { button, card, churchWithAna } from './support/requests';
import { bringToFront, expect, expectAccessible, storedText, test } from './support/test';

const toggle = (page, name) => page.getByRole('switch', { name, exact: true });

test('a member keeps details private, then leaves the list, and other devices forget them', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const other = await device(await church.addMember());
  await expect.poll(() => storedText(other)).toContain('5550100');

  const page = await device(ana, { path: '/profile' });
  await expect(toggle(page, 'Keep phone private')).toContainText('Members see: 5550100');
  await expect(toggle(page, 'Keep address private')).toContainText('The church hides it');
  await toggle(page, 'Keep phone private').click();
  await toggle(page, 'Keep birthday private').press('Enter');
  for (const field of ['birthday', 'phone'])
    await expect(toggle(page, `Keep ${field} private`)).toContainText('Members do not see it');
  await expectAccessible(page);
  await bringToFront(other);
  await expect.poll(() => storedText(other)).not.toMatch(/5550100|--04-23/);

  await toggle(page, 'Be unlisted').click();
  await expect(page.getByText('You are unlisted')).toBeVisible();
  await bringToFront(other);
  await expect.poll(() => storedText(other)).not.toMatch(new RegExp(`Ruiz|${ana.personId}`));

  await page.reload();
  await expect(page.getByText('12 Quince Lane')).toBeVisible();
  await button(page, 'Request change').click();
  await expect(button(page, 'Choose family photo')).toBeVisible();
});

test('a parent sets a child’s privacy, and a switch that could not be saved goes back', async ({
  site,
  device,
}) => {
  const { church, ana } = await churchWithAna(site);
  const leo = await church.addPerson({
    firstName: 'Leo',
    phone: '5550177',
    birthday: `${new Date().getFullYear() - 12}-03-01`,
    familyId: ana.person.familyId,
  });
  const relation = `/admin/people/${ana.personId}/relations/${leo.id}`;
  await site.call(church.admin, 'PUT', relation, { kind: 'child' });

  const page = await device(ana, { path: '/profile', serviceWorkers: 'block' });
  await page.getByRole('radio', { name: 'Leo' }).click();
  await expect(toggle(page, 'Keep phone private')).toBeChecked();
  await toggle(page, 'Keep phone private').click();
  await expect(card(page, 'Privacy')).toContainText('Members see: 5550177');

  await page.route('**/privacy/*', (route) => route.abort());
  await toggle(page, 'Be unlisted').click();
  await expect(page.getByText('Not saved.')).toBeVisible();
  await expect(toggle(page, 'Be unlisted')).not.toBeChecked();
});
