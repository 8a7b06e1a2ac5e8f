import { storeBirthdayNotices } from '../backend/src/services/notices/birthdayNotices';
import { wallClock } from '../packages/core/src';
import { alertsOnShow, watchAlerts, withAlerts } from './support/alerts';
import {
  bringToFront,
  expect,
  expectAccessible,
  storedText,
  test,
  untilReadyForOffline,
} from './support/test';

const followSwitch = (page) => page.getByRole('switch', { name: 'Notify me on birthday' });
const row = (page, name) => page.getByRole('button', { name });

async function openCelebrationsAt(page, time) {
  await page.clock.setFixedTime(time);
  await page.goto('/celebrations');
}

/** A church in whose zone it is now about noon, whenever the test runs. */
async function churchAtNoon(site) {
  const west = new Date().getUTCHours() - 12;
  const timeZone = `Etc/GMT${west < 0 ? '' : '+'}${west}`;
  const today = wallClock(timeZone, new Date()).date;
  return { ...(await site.church({ timeZone })), birthdayToday: `1980${today.slice(4)}` };
}

test('acceptance check 9: 29 February is listed on the 28th in 2027, with the age for admins only', async ({
  site,
  device,
}) => {
  const church = await site.church();
  await church.addPerson({ birthday: '1980-02-29' });
  const member = await device(await church.addMember());
  await openCelebrationsAt(member, '2027-02-10T18:00:00Z');
  await expect(row(member, 'Ana Ruiz')).toContainText('Sunday, February 28');
  await expect(member.getByRole('heading', { name: 'Week of February 28' })).toBeVisible();
  await expect(row(member, 'Ana Ruiz')).not.toContainText('47');
  await expectAccessible(member);

  const admin = await device(church.admin, { size: 'desktop' });
  await openCelebrationsAt(admin, '2027-02-10T18:00:00Z');
  await expect(row(admin, 'Ana Ruiz')).toContainText('turns 47');
});

test('devices on both sides of the date line show the church’s dates, by week', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const member = await church.addMember({ birthday: '--01-05' });
  await church.addPerson({ birthday: '--01-06' });
  await church.addPerson({ firstName: 'Eva', anniversary: '2002-01-10' });
  for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    const page = await device(member, { timezoneId });
    await openCelebrationsAt(page, '2027-01-06T10:30:00Z');
    await expect(page.getByRole('main')).toContainText(
      /This week.*Ana RuizToday.*Next week.*Eva RuizSunday, January 10.*25 years/,
    );
    await expect(row(page, 'Mel Member')).toHaveCount(0);
  }
});

test('acceptance check 8: a member follows a person whose birthday is today, and one notification arrives, through two tabs and a restart', async ({
  site,
  device,
}) => {
  const church = await churchAtNoon(site);
  const member = await church.addMember();
  const ana = await church.addPerson({ birthday: church.birthdayToday });
  const page = await device(member, { ...withAlerts, path: '/celebrations' });
  const otherTab = await page.context().newPage();
  await otherTab.goto('/notices');
  const watched = [await watchAlerts(page), await watchAlerts(otherTab)];
  const alerted = async () => (await Promise.all(watched.map((read) => read()))).flat();

  await row(page, 'Ana Ruiz').click();
  await followSwitch(page).click();
  await expect.poll(async () => (await site.call(member, 'GET', '/sync')).follows).toHaveLength(1);
  await storeBirthdayNotices(site.context);
  await Promise.all([bringToFront(page), bringToFront(otherTab)]);
  await expect(otherTab.getByRole('heading', { name: 'Birthday: Ana Ruiz' })).toHaveCount(1);
  await expectAccessible(otherTab);

  await site.stop();
  await site.start();
  await storeBirthdayNotices(site.context);
  // Alerts go in order, so once a later one has come, a second of the first would have too.
  await site.call(church.admin, 'POST', '/admin/announcements', {
    title: 'Lunch',
    body: 'At noon',
  });
  await Promise.all([bringToFront(page), bringToFront(otherTab)]);
  await expect
    .poll(async () => (await alerted()).sort())
    .toEqual(['Birthday: Ana Ruiz / Ana Ruiz has a birthday today.', 'Lunch / At noon']);
  await expect.poll(() => alertsOnShow(page)).toContain('Birthday: Ana Ruiz');

  await site.call(church.admin, 'PUT', '/admin/visibility', {
    field: 'birthday',
    role: 'member',
    visible: false,
  });
  await Promise.all([bringToFront(page), bringToFront(otherTab)]);
  await expect(followSwitch(page)).toHaveCount(0);
  await expect
    .poll(() => storedText(page))
    .not.toMatch(new RegExp(`birthday:${ana.id}|Birthday: Ana`));
});

test('with alerts denied and no server, following still works and a note says that alerts are off', async ({
  site,
  device,
}) => {
  const church = await churchAtNoon(site);
  const member = await church.addMember({ birthday: church.birthdayToday });
  const ana = await church.addPerson({ birthday: church.birthdayToday });
  const page = await device(member, { permissions: [], path: '/celebrations' });
  await page.getByRole('radio', { name: 'Following' }).click();
  await expect(page.getByText('You are not following anyone')).toBeVisible();
  await page.getByRole('button', { name: 'Show everyone' }).click();
  await untilReadyForOffline(page);
  await site.stop();

  await row(page, 'Ana Ruiz').click();
  await followSwitch(page).press('Space');
  await expect(followSwitch(page)).toBeChecked();
  await expect(page.getByText('Alerts are off on this device.')).toBeVisible();
  await page.goto('/celebrations');
  await page.getByRole('radio', { name: 'Following' }).click();
  await expect(row(page, 'Ana Ruiz')).toHaveAccessibleName(/Following$/);
  await expect(row(page, 'Mel Member')).toHaveCount(0);

  await site.start();
  await bringToFront(page);
  await expect
    .poll(async () => (await site.call(member, 'GET', '/sync')).follows)
    .toMatchObject([{ personId: ana.id }]);
});

test('nine celebrations fit on a phone’s screen', async ({ site, device }) => {
  const church = await site.church();
  for (let count = 0; count < 9; count++) await church.addPerson({ birthday: '--01-08' });
  const page = await device(await church.addMember());
  await openCelebrationsAt(page, '2027-01-06T18:00:00Z');
  await expect(row(page, 'Ana Ruiz').nth(8)).toBeInViewport({ ratio: 1 });
});
