import sharp from 'sharp';
import { card, confirm, dialog, field, pick, press, title, typeDate } from './support/editors';
import {
  bringToFront,
  expect,
  expectAccessible,
  storedText,
  test,
  untilReadyForOffline,
} from './support/test';

const stored = (site, { id }) => site.context.db.person.findUnique({ where: { id } });

test('acceptance check 1: a person added by the admin shows in a member’s directory and once in the log', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const member = await device(await church.addMember());
  const page = await device(church.admin, { size: 'desktop', path: '/manage/people' });
  await press(page, 'Add person');
  await field(page, 'First name').fill('Ana');
  await field(page, 'Phone').fill('555');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Please fill this in.')).toBeVisible();
  await expect(page.getByText('Enter a phone number of 7 to 15 digits.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Last name').fill('Ruiz');
  await field(page, 'Phone').fill('5550100');
  await page.keyboard.press('Enter');
  await expect(title(page)).toHaveText('Ana Ruiz');
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /Ana Ruiz.*5550100/ })).toBeVisible();
  await expectAccessible(page);

  await bringToFront(member);
  await expect(member.getByText('Ana Ruiz')).toBeVisible();
  await page.goto('/manage/log');
  await expect(page.getByText('Added Ana Ruiz to the directory')).toHaveCount(1);
});

test('from a phone, a person gets a photo, a family, a relative, a group and a milestone, and loses them again', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const ana = await church.addPerson();
  await church.addPerson({ firstName: 'Éva' });
  await site.call(church.admin, 'POST', '/admin/groups', { name: 'Choir', type: 'team' });
  const page = await device(church.admin, { path: `/manage/people/${ana.id}` });
  await field(page, 'Phone').fill('5550100');

  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add a photo');
  const buffer = await sharp({ create: { width: 90, height: 60, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: 'ana.png', mimeType: 'image/png', buffer });
  await expect(card(page, 'Photo').locator('img')).toBeVisible();

  await press(page, 'New family');
  await press(dialog(page), 'Add family');
  await expect(card(page, 'Family')).toContainText('RuizAna');
  await pick(page, 'Add a relative', 'eva');
  await page
    .getByRole('radiogroup', { name: 'Éva Ruiz is Ana Ruiz’s…' })
    .getByText('Parent')
    .click();
  await expect(card(page, 'Relatives')).toContainText('Éva RuizParent');
  await pick(page, 'Add to a group', 'cho');
  await page.getByRole('checkbox', { name: 'Leader: Choir' }).click();
  await expect(page.getByRole('checkbox', { name: 'Leader: Choir' })).toBeChecked();
  await press(page, 'Add a milestone');
  await field(page, 'Occasion').fill('Confirmation');
  await typeDate(page, 'Date', '1975-05-04');
  await press(dialog(page), 'Save');
  await expect(card(page, 'Milestones')).toContainText('ConfirmationMay 4, 1975');
  await expectAccessible(page);

  // The photo and the family raised the version, which is no conflict with one's own typing.
  await press(page, 'Save');
  await expect.poll(async () => (await stored(site, ana)).phone).toBe('5550100');

  for (const name of ['photo', 'from the family', 'Éva Ruiz', 'Choir', 'Confirmation']) {
    await confirm(page, `Remove ${name}`);
    await expect(page.getByRole('button', { name: `Remove ${name}` })).toBeHidden();
  }
  expect(await stored(site, ana)).toMatchObject({ photoId: null, familyId: null });
  expect(await site.call(church.admin, 'GET', '/sync')).toMatchObject({
    relations: [],
    groupMembers: [],
    milestones: [],
  });
});

for (const syncsMeanwhile of [false, true]) {
  test(`the second of two admins is told, keeps their typing and saves again, ${syncsMeanwhile ? 'though a' : 'when no'} sync came between`, async ({
    site,
    device,
  }) => {
    const church = await site.church();
    const ana = await church.addPerson({ phone: '5550100', email: 'ana@example.org' });
    const page = await device(church.admin, { size: 'desktop', path: `/manage/people/${ana.id}` });
    await field(page, 'Phone').fill('5550111');
    await field(page, 'E-mail').fill('');

    const theirs = { lastName: 'Paz', phone: '5550122', birthday: '1950-04-23' };
    await site.call(await church.addMember({ role: 'admin' }), 'PATCH', `/admin/people/${ana.id}`, {
      version: 1,
      ...theirs,
    });
    if (syncsMeanwhile) {
      await bringToFront(page);
      await expect(title(page)).toHaveText('Ana Paz');
    }
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toContainText(
      /someone else changed this.*Last name: Paz.*Phone: 5550122.*Birthday: April 23, 1950/s,
    );
    await expect(field(page, 'Phone')).toHaveValue('5550111');
    await expect(field(page, 'Last name')).toHaveValue('Paz');
    expect(await stored(site, ana)).toMatchObject({ ...theirs, email: 'ana@example.org' });

    const sent = page.waitForRequest((request) => request.method() === 'PATCH');
    await press(page, 'Save again');
    expect((await sent).postDataJSON()).toEqual({ version: 2, phone: '5550111', email: null });
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
    expect(await stored(site, ana)).toMatchObject({ ...theirs, phone: '5550111', email: null });
  });
}

test('an untouched form follows a sync, and typing outlasts a failed save and a slip of the finger', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const ana = await church.addPerson();
  const page = await device(church.admin, { path: `/manage/people/${ana.id}` });
  await expect(field(page, 'Phone')).toHaveValue('');
  await site.call(church.admin, 'PATCH', `/admin/people/${ana.id}`, {
    version: 1,
    phone: '5550100',
  });
  await bringToFront(page);
  await expect(field(page, 'Phone')).toHaveValue('5550100');

  await field(page, 'Address').fill('12 Quince Lane');
  await press(page, 'Back');
  await press(dialog(page), 'Cancel');
  await page.route('**/admin/people/*', (route) => route.abort(), { times: 1 });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await press(card(page, 'Details'), 'Retry');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await stored(site, ana)).toMatchObject({ phone: '5550100', address: '12 Quince Lane' });
  await press(page, 'Back');
  await expect(title(page)).toHaveText('Directory');
});

test('archiving offers to clear the spouse’s anniversary, and restoring asks about the account', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const ana = await church.addMember({ firstName: 'Ana', lastName: 'Ruiz' });
  const luis = await church.addPerson({ firstName: 'Luis', anniversary: '1980-06-01' });
  await site.call(church.admin, 'PUT', `/admin/people/${luis.id}/relations/${ana.personId}`, {
    kind: 'spouse',
  });
  const accountStatus = async () =>
    (await site.context.db.user.findUnique({ where: { id: ana.id } })).status;
  const page = await device(church.admin, { path: '/manage/people' });
  await page.getByRole('searchbox').fill('ana');
  await page.getByRole('button', { name: /Ana Ruiz/ }).click();

  await press(page, 'Archive');
  await page.getByRole('switch', { name: 'Also clear Luis Ruiz’s anniversary' }).click();
  await expectAccessible(page);
  await press(dialog(page), 'Archive');
  await expect(page.getByText('This person is archived.')).toBeVisible();
  expect((await stored(site, luis)).anniversary).toBeNull();

  await press(page, 'Back');
  await press(page, 'Show the matches in the archive');
  await page.getByRole('button', { name: /Ana Ruiz/ }).click();
  await press(page, 'Restore');
  await expect(dialog(page)).toContainText(`the account ${ana.email} is still suspended`);
  expect(await accountStatus()).toBe('suspended');
  await press(dialog(page), 'Let them sign in');
  await expect.poll(accountStatus).toBe('active');
});

test('erasing asks first, and the erased member’s device wipes its copy at the next contact', async ({
  site,
  device,
}) => {
  const church = await site.church();
  await church.addPerson();
  const member = await church.addMember({ firstName: 'Zenobia' });
  const theirs = await device(member);
  await untilReadyForOffline(theirs);
  expect(await storedText(theirs)).toMatch(/(?=.*Zenobia)(?=.*Ruiz)/s);

  const page = await device(church.admin, { path: `/manage/people/${member.personId}` });
  await confirm(page, 'Erase', 'Cancel');
  expect(await stored(site, member.person)).not.toBeNull();
  await confirm(page, 'Erase', 'Erase for good');
  await expect(title(page)).toHaveText('People');
  await expect.poll(() => storedText(page)).not.toContain('Zenobia');

  await bringToFront(theirs);
  await expect(theirs).toHaveURL(/sign-in/);
  await expect
    .poll(() => storedText(theirs))
    .not.toMatch(new RegExp(`Zenobia|Ruiz|${member.email}`));

  await page.goto(`/manage/people/${member.personId}`);
  await expect(page.getByText('This record is not here')).toBeVisible();
});
