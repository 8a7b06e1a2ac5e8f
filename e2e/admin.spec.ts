import { wallClock } from '@church-directory/core';
import { bringToFront, expect, expectAccessible, storedText, test } from './support/test';

const button = (within, name) => within.getByRole('button', { name, exact: true });

test('the Admin tab shows the join code, and renewing it asks first', async ({ site, device }) => {
  const church = await site.church();
  const page = await device(church.admin, { path: '/manage' });
  await expect(page.getByText(church.joinCode, { exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Church details' }).click();
  await button(page, 'Make a new code').click();
  await button(page.getByRole('dialog'), 'Make a new code').click();
  await expect(page.getByText('The join code is new')).toBeVisible();

  const { joinCode } = await site.context.db.church.findUnique({ where: { id: church.id } });
  await button(page, 'Back').click();
  await expect(page.getByText(joinCode, { exact: true })).toBeVisible();
  await expect(page.getByText(church.joinCode)).toHaveCount(0);
});

test('once the admin’s code has arrived, its pages open with no spinner between', async ({
  site,
  device,
}) => {
  const page = await device((await site.church()).admin, {
    size: 'desktop',
    path: '/manage/people',
  });
  await page.getByRole('heading', { name: 'People', level: 1 }).waitFor();
  await page.evaluate(() => {
    const watch = () => (window.hasSpun ||= document.body.innerText.includes('Loading'));
    new MutationObserver(watch).observe(document.body, { childList: true, subtree: true });
  });
  await page.getByRole('tab', { name: 'Paper directory' }).click();
  await page.getByRole('heading', { name: 'Paper directory', level: 1 }).waitFor();
  expect(await page.evaluate(() => window.hasSpun)).toBe(false);
});

test('saving the church’s name keeps the time zone that another admin set meanwhile', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const page = await device(church.admin, { size: 'desktop', path: '/manage/church' });
  await page.getByLabel('Church name').fill('St Brigid');
  await site.call(church.admin, 'PATCH', '/admin/church', { timeZone: 'Europe/Dublin' });
  await bringToFront(page);
  await expect(page.getByLabel('Time zone')).toContainText('Europe/Dublin');
  await button(page, 'Save').click();
  await expect(page.getByRole('navigation')).toContainText('St Brigid');
  await expect(page.getByText('Saved')).toBeVisible();
});

test('the time zone is picked by its country or everyday name, with no help from the browser', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const page = await device(church.admin, { path: '/manage/church' });
  await page.evaluate(() => delete Intl.supportedValuesOf);
  await page.getByLabel('Time zone: America/Chicago').click();
  await page.getByRole('searchbox').fill('central');
  await expect(page.getByRole('button', { name: /Chicago, United States/ })).toBeInViewport();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('south korea');
  await page.keyboard.press('Enter');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved')).toBeVisible();
  expect((await site.call(church.admin, 'GET', '/me')).church.timeZone).toBe('Asia/Seoul');
  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(/church/);
});

test('a field switched off leaves a member’s device; admins’ switches stay on', async ({
  site,
  device,
}) => {
  const church = await site.church();
  await church.addPerson({ phone: '555 0100', birthday: '1950-04-23' });
  const phone = await device(await church.addMember());
  await expect.poll(() => storedText(phone)).toMatch(/555 0100.*--04-23/);

  const page = await device(church.admin, { path: '/manage/visibility' });
  const forMembers = (field) => page.getByRole('switch', { name: `Members see: ${field}` });
  await expect(forMembers('Address')).not.toBeChecked();
  await expect(
    page.getByRole('switch', { name: 'Admins see', checked: true, disabled: true }),
  ).toHaveCount(7);
  await expectAccessible(page);

  await forMembers('Phone').press('Space');
  await expect(forMembers('Phone')).not.toBeChecked();
  await forMembers('Birthday').click();
  await button(page, 'Hide birthdays').click();
  await expect(forMembers('Birthday')).not.toBeChecked();

  await bringToFront(phone);
  await expect.poll(() => storedText(phone)).not.toMatch(/555 0100|--04-23/);
});

test('the dashboard gives its figures, and a chart with whole numbers and a text', async ({
  site,
  device,
}) => {
  const church = await site.church();
  await church.addPerson({ joinDate: wallClock(church.timeZone, new Date()).date });
  await church.addPerson();
  const page = await device(church.admin, { path: '/manage/dashboard' });

  await expect(page.getByRole('button', { name: '2 Active members' })).toBeVisible();
  await expect(page.getByText('1 person joined in the last 12 months.')).toBeVisible();
  const chart = page.getByRole('img', { name: /^(\w+ \d{4}: [01](; |$)){12}/ });
  await expect(chart).toContainText('01234');
  await expect(chart).not.toContainText('.');
  await expectAccessible(page);
});

test('without the server an admin page says so, and Retry brings it back', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const page = await device(church.admin, { path: '/manage' });
  await expect(page.getByText(church.joinCode, { exact: true })).toBeVisible();
  await site.stop();
  await page.getByRole('button', { name: 'Dashboard' }).click();
  await expect(page.getByRole('alert')).toContainText('This did not load');

  await site.start();
  await button(page.getByRole('alert'), 'Retry').click();
  await expect(page.getByText('New members per month')).toBeVisible();
});
