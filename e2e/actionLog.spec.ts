import { expect, expectAccessible, test } from './support/test';

const button = (within, name) => within.getByRole('button', { name, exact: true });
const headlines = (page) => page.getByRole('article').getByRole('heading');

test('the log says who changed what, with before and after, in both languages', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const eva = await church.addMember({ role: 'admin', firstName: 'Eva', lastName: 'Paz' });
  const ana = await church.addPerson({ phone: '5550100' });
  const edit = { version: 1, phone: '5550101', birthday: '1950-04-23' };
  await site.call(eva, 'PATCH', `/admin/people/${ana.id}`, edit);

  const page = await device(church.admin, { path: '/manage/log' });
  await expect(page.getByRole('article')).toHaveText(
    /^Edited Ana RuizEva Paz · .*PhoneBefore: 5550100After: 5550101BirthdayBefore: \(none\)After: April 23, 1950$/,
  );
  await expectAccessible(page);

  const spanish = await device(eva, { path: '/manage/log', locale: 'es-MX' });
  await expect(spanish.getByRole('article')).toHaveText(
    /^Editó a Ana Ruiz.*TeléfonoAntes: 5550100Después: 5550101.*23 de abril de 1950$/,
  );
});

test('the log narrows by user, entity and the church’s day', async ({ site, device }) => {
  const church = await site.church({ timeZone: 'Asia/Seoul' });
  const eva = await church.addMember({ role: 'admin', firstName: 'Eva', lastName: 'Paz' });
  await site.context.db.actionLog.createMany({
    data: [
      [eva, 'group', 'Choir', '2020-03-01T14:59Z'],
      [eva, 'group', 'Ushers', '2020-03-01T15:00Z'],
      [eva, 'family', 'Ruiz', '2020-03-01T16:00Z'],
      [church.admin, 'group', 'Youth', '2020-03-01T17:00Z'],
    ].map(([actor, entity, label, at]) => ({
      churchId: church.id,
      actorUserId: actor.id,
      action: 'create',
      entity,
      entityId: label,
      label,
      about: [],
      at: new Date(at),
    })),
  });
  const page = await device(church.admin, { size: 'desktop', path: '/manage/log' });
  await expect(headlines(page)).toHaveText([/Youth/, /Ruiz/, /Ushers/, /Choir/]);

  await button(page, 'Who').click();
  await page.getByRole('button', { name: 'Eva Paz' }).click();
  await expect(headlines(page)).toHaveText([/Ruiz/, /Ushers/, /Choir/]);
  await button(page, 'What').click();
  await page.getByRole('radio', { name: 'Groups' }).click();
  await expect(headlines(page)).toHaveText([/Ushers/, /Choir/]);

  await button(page, 'When').click();
  await page.getByLabel('First day: Month').fill('3');
  await page.getByLabel('First day: Day').fill('2');
  await button(page, 'Show these days').click();
  await expect(page.getByText('Enter a real date, with its year.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('First day: Year').fill('2020');
  await button(page, 'Show these days').click();
  await expect(page.getByRole('article')).toHaveText([/Ushers.*Mar 2, 2020, 12:00\sAM/]);

  await button(page, 'Clear filters').click();
  await expect(headlines(page)).toHaveText([/Youth/, /Ruiz/, /Ushers/, /Choir/]);
});

test('older entries come a page at a time', async ({ site, device }) => {
  const church = await site.church();
  for (let number = 1; number <= 51; number++)
    await site.call(church.admin, 'POST', '/admin/families', { name: `No. ${number}.` });
  const page = await device(church.admin, { path: '/manage/log' });
  await expect(headlines(page).first()).toHaveText('Added the family No. 51.');
  await expectAccessible(page);

  async function scrollTo(target) {
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();
  }
  await scrollTo(button(page, 'Show older'));
  await button(page, 'Show older').click();
  await scrollTo(page.getByText('Added the family No. 1.'));
  await expect(button(page, 'Show older')).toHaveCount(0);
});

test('a person’s page leads to their history, whose filters survive a reload', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const call = (...request) => site.call(church.admin, ...request);
  const [ana, luis] = [await church.addPerson(), await church.addPerson({ firstName: 'Luis' })];
  for (const { id } of [ana, luis])
    await call('PATCH', `/admin/people/${id}`, { version: 1, phone: '5550100' });
  await call('PUT', `/admin/people/${ana.id}/relations/${luis.id}`, { kind: 'sibling' });
  await call('DELETE', `/admin/people/${luis.id}`);

  const page = await device(church.admin, { path: `/manage/people/${ana.id}` });
  await expect(page.getByText('Edited Ana Ruiz')).toBeVisible();
  await button(page, 'Show history').click();
  await expect(page.getByRole('article')).toHaveText([
    /^Added a relative of Ana Ruiz.*Relative\(erased\)/,
    /^Edited Ana Ruiz/,
  ]);
  await button(page, 'What').click();
  await page.getByRole('radio', { name: 'People' }).click();
  await expect(page).toHaveURL(/entity=person/);
  await page.reload();
  await expect(headlines(page)).toHaveText(['Edited Ana Ruiz']);
  await expect(page.getByText('About Ana Ruiz')).toBeVisible();

  await page.goto('/manage/log?entity=cake&from=soon');
  await expect(headlines(page)).toHaveCount(4);
});

test('an announcement that reached no one is not said to be sent', async ({ site, device }) => {
  const church = await site.church();
  const { id } = await site.call(church.admin, 'POST', '/admin/groups', {
    name: 'Choir',
    type: 'team',
  });
  await site.call(church.admin, 'POST', '/admin/announcements', {
    title: 'Tea',
    body: 'At 4',
    groupId: id,
  });
  const page = await device(church.admin, { path: '/manage/log?entity=announcement' });
  await expect(headlines(page)).toHaveText([
    'Tried to send the announcement “Tea”, but it reached no one',
  ]);
});
