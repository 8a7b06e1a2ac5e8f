import { card, dialog, field, press, title, typeDate } from './support/editors';
import { expect, expectAccessible, storedText, test, untilReadyForOffline } from './support/test';

/** Saves while the reply goes missing, then changes a field and presses Retry. */
async function saveTwice(page, form, label, path, [name, text]) {
  await page.route(
    `**${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await press(form, label);
  await expect(form.getByRole('alert')).toContainText('cannot be reached');
  await field(page, name).fill(text);
  await press(form, 'Retry');
}

test('Retry after a lost reply adds no second person, family, milestone or group', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const page = await device(church.admin, { path: '/manage/people/new' });
  await field(page, 'First name').fill('Ana');
  await field(page, 'Last name').fill('Ruiz');
  await saveTwice(page, card(page, 'Details'), 'Add person', '/admin/people', ['Phone', '5550100']);
  await expect(title(page)).toHaveText('Ana Ruiz');

  await press(page, 'New family');
  await saveTwice(page, dialog(page), 'Add family', '/admin/families', ['Family name', 'Ruiz Paz']);
  await expect(dialog(page)).toBeHidden();

  await press(page, 'Add a milestone');
  await field(page, 'Occasion').fill('Confirmed');
  await typeDate(dialog(page), 'Date', '2001-05-06');
  await saveTwice(page, dialog(page), 'Save', '/milestones', ['Occasion', 'Confirmation']);
  await expect(dialog(page)).toBeHidden();

  await page.goto('/manage/groups/new');
  await field(page, 'Group name').fill('Choir');
  await saveTwice(page, card(page, 'Details'), 'Add group', '/admin/groups', [
    'Description',
    'Thursdays',
  ]);
  await expect(title(page)).toHaveText('Choir');

  expect(await site.call(church.admin, 'GET', '/sync')).toMatchObject({
    people: [{ phone: '5550100' }],
    families: [{ name: 'Ruiz Paz' }],
    milestones: [{ label: 'Confirmation' }],
    groups: [{ description: 'Thursdays' }],
  });
});

/** From now on writes get through, and nothing can be read back. */
const failReads = (page) =>
  page.route(/\/(sync|me|admin\/.*)(\?|$)/, (route) =>
    route.request().method() === 'GET'
      ? route.fulfill({ status: 500, json: { code: 'server_error', message: 'Out of order' } })
      : route.continue(),
  );

test('what was saved is shown though the sync after it fails, also after a reload', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const page = await device(church.admin, { path: '/manage/people/new' });
  await field(page, 'First name').fill('Ana');
  await field(page, 'Last name').fill('Ruiz');
  await failReads(page);
  await press(page, 'Add person');
  await expect(title(page)).toHaveText('Ana Ruiz');

  await press(page, 'Add a milestone');
  await field(page, 'Occasion').fill('Confirmed');
  await typeDate(dialog(page), 'Date', '2001-05-06');
  await press(dialog(page), 'Save');
  await expect(dialog(page)).toBeHidden();
  await expect(card(page, 'Milestones')).toContainText('Confirmed');
  await page.reload();
  await expect(card(page, 'Milestones')).toContainText('Confirmed');
});

test('a switch stays as it was saved though nothing can be read back', async ({ site, device }) => {
  const page = await device((await site.church()).admin, { path: '/manage/visibility' });
  const address = page.getByRole('switch', { name: /Members.*Address/i });
  await expect(address).not.toBeChecked();
  await failReads(page);
  await address.click();
  await expect(address).toBeChecked();

  await page.goto('/settings');
  const mail = page.getByRole('switch', { name: /Announcements.*e-mail/i });
  await mail.click();
  await expect.poll(() => storedText(page)).toContain('"announcementEmails":false');
  await expect(mail).not.toBeChecked();
});

test('offline, an editor says that it needs a connection, keeps what was typed, and saves once it is back', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const ana = await church.addPerson();
  const phoneOf = async () => (await site.call(church.admin, 'GET', '/sync')).people[0].phone;
  const page = await device(church.admin, { path: `/manage/people/${ana.id}` });
  const note = page.getByText('This page needs a connection');
  await expect(title(page)).toHaveText('Ana Ruiz');
  await untilReadyForOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(note).toBeVisible();

  await field(page, 'Phone').fill('5550100');
  await press(page, 'Save');
  await expect(card(page, 'Details').getByRole('alert')).toContainText('cannot be reached');
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(note).toBeHidden();
  expect(await phoneOf()).toBeNull();
  await press(card(page, 'Details'), 'Retry');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await phoneOf()).toBe('5550100');
});

test('offline, a page that is read from the server says so once, with one Retry', async ({
  site,
  device,
}) => {
  const page = await device((await site.church()).admin, { path: '/manage/inbox' });
  await untilReadyForOffline(page);
  await page.context().setOffline(true);
  const retry = page.getByRole('button', { name: 'Retry' });
  for (const name of ['inbox', 'users', 'log', 'visibility', 'dashboard']) {
    await page.goto(`/manage/${name}`);
    await expect(page.getByText('This did not load')).toBeVisible();
    await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
    await expect(retry, name).toHaveCount(1);
  }
});
