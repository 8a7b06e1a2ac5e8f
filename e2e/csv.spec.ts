import { readFileSync } from 'node:fs';
import { setupLink } from '../backend/src/services/church/churches';
import { startSite } from './support/site';
import { expect, expectAccessible, test, untilReadyForOffline } from './support/test';

const path = '/manage/csv';
const button = (page, name) => page.getByRole('button', { name, exact: true });
const peopleOf = async (site, admin) => (await site.call(admin, 'GET', '/sync')).people;

async function choose(page, content, label = 'Choose a CSV file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  const buffer = Buffer.from(Array.isArray(content) ? content.join('\n') : content);
  await (await chooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}

test('acceptance check 7: of three rows, two are created and one error is listed', async ({
  site,
  device,
}) => {
  const { admin } = await site.church();
  const page = await device(admin, { path });
  await expect(button(page, 'Export CSV')).toBeVisible();
  await expectAccessible(page);
  await choose(
    page,
    readFileSync(new URL('../backend/tests/csv/cases/one-bad-email.csv', import.meta.url)),
  );
  await expect(button(page, 'email: E-mail. Change')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Next').click();
  await expect(page.getByRole('radio', { name: 'Problems (1)' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 2 people').click();

  await expect(page.getByText('Added: 2. Updated: 0. Unchanged: 0. Skipped: 1.')).toBeVisible();
  await expect(page.getByText('Row 3')).toBeVisible();
  await expect(page.getByText('email: “bea@”')).toBeVisible();
  await expectAccessible(page);
  expect(await peopleOf(site, admin)).toHaveLength(2);
});

test('the admin names a column, says what a date means and decides who is who', async ({
  site,
  device,
}) => {
  const church = await site.church();
  await church.addPerson({ firstName: 'Bob', lastName: 'Reed', email: 'reed@example.org' });
  const page = await device(church.admin, { path, size: 'desktop' });
  await choose(page, ['Vorname,Surname,Email,Born', 'Robert,Reed,reed@example.org,4/5/1960']);

  await expect(button(page, 'Next')).toBeDisabled();
  await button(page, 'Vorname: Left out. Change').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'First name' }).click();
  await expect(page.getByText('Answer the question about dates first.')).toBeVisible();
  await page.getByRole('radio', { name: 'May 4, 1960' }).click();
  await button(page, 'Next').click();

  await expect(button(page, 'Nothing to import')).toBeDisabled();
  await page.getByRole('radio', { name: 'Yes, update them' }).press('Space');
  await expect(page.getByText('First name: Bob → Robert')).toBeVisible();
  await button(page, 'Import 1 person').press('Enter');
  await expect(page.getByText('Updated: 1.')).toBeVisible();
  expect(await peopleOf(site, church.admin)).toMatchObject([
    { firstName: 'Robert', birthday: '1960-05-04' },
  ]);
});

test('a workbook, a lost connection and an outdated preview each say what to do', async ({
  site,
  device,
}) => {
  const church = await site.church();
  const page = await device(church.admin, { path });
  await choose(page, Buffer.from('504b03041400', 'hex'));
  await expect(page.getByRole('alert')).toContainText('save it as “CSV UTF-8”');

  await choose(page, ['First,Last,Phone', 'Ana,Ruiz,555-0100']);
  await button(page, 'Next').click();
  await site.stop();
  await button(page, 'Import 1 person').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await site.start();
  await church.addPerson();
  await page.getByRole('alert').getByRole('button', { name: 'Retry' }).click();

  await button(page, 'Preview again').click();
  await expect(page.getByText('Phone: 555-0100')).toBeVisible();
  await button(page, 'Import 1 person').click();
  await expect(page.getByText('Added: 0. Updated: 1.')).toBeVisible();
});

test('of 5,000 rows, the one with a problem comes first and few are drawn', async ({
  site,
  device,
}) => {
  const page = await device((await site.church()).admin, { path, locale: 'es-MX' });
  const rows = Array.from({ length: 4999 }, (_, n) => `Ana,Ruiz${n}`);
  await choose(page, ['Nombre,Apellidos', ...rows, ',Sola'], 'Elegir un archivo CSV');
  await button(page, 'Siguiente').click();
  await expect(page.getByText('Fila 5001')).toBeInViewport();
  await expect(page.getByText('Cada persona necesita nombre y apellido.')).toBeVisible();
  expect(await page.getByText(/^Fila \d+$/).count()).toBeLessThan(60);
});

test('the export downloads with its byte-order mark and accents', async ({ site, device }) => {
  const church = await site.church();
  await church.addPerson({ firstName: 'José' });
  const page = await device(church.admin, { path });
  const downloading = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^directory-[\d-]+\.csv$/);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/^\ufefffirstName,.*\r\nJosé,Ruiz,/);
});

test('a new church imports its list and finds people in it with the server gone', async ({
  device,
}) => {
  const server = await startSite();
  try {
    const page = await device(null, {
      server,
      path: await setupLink(server.context),
      size: 'desktop',
    });
    await page.getByLabel('Church').fill('St Brigid');
    await page.getByLabel('First name').fill('Eva');
    await page.getByLabel('Last name').fill('Paz');
    await page.getByRole('textbox', { name: 'E-mail' }).fill('eva@example.org');
    await page.keyboard.press('Enter');
    await page.getByRole('navigation').getByText('Admin').click();
    await page.getByText('Import and export').first().click();

    await choose(page, [
      'First name,Last name,E-mail,Household,Groups',
      'Eva,Paz,eva@example.org,Paz,',
      'José,Muñoz,,Lowe,',
      'Amy,Lowe,,Lowe,Choir',
    ]);
    await button(page, 'Next').click();
    await button(page, 'Import 3 people').click();
    await expect(page.getByText('Added: 2. Updated: 1.')).toBeVisible();
    await button(page, 'Open the directory').click();

    const expectToFindEveryone = async () => {
      for (const [query, found, other] of [
        ['munoz', 'José Muñoz', 'Amy Lowe'],
        ['lowe', 'José Muñoz', 'Eva Paz'],
        ['choir', 'Amy Lowe', 'José Muñoz'],
      ]) {
        await page.getByRole('searchbox').fill(query);
        await expect(page.getByRole('main').getByText(other)).toBeHidden();
        await expect(page.getByRole('main').getByText(found)).toBeVisible();
      }
    };
    await expectToFindEveryone();
    await untilReadyForOffline(page);
    await server.stop();
    await page.reload();
    await expectToFindEveryone();
  } finally {
    await server.remove();
  }
});

test('for a file in an old encoding, the admin picks the right spelling', async ({
  site,
  device,
}) => {
  const { admin } = await site.church();
  const page = await device(admin, { path });
  await choose(page, Buffer.from('First,Last\nJos\x8e,Mu\x96oz', 'latin1'));
  await expect(page.getByText('Answer the question about spelling first.')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^José/ }).click();
  await button(page, 'Next').click();
  await button(page, 'Import 1 person').click();
  await expect(page.getByText('Added: 1.')).toBeVisible();
  expect(await peopleOf(site, admin)).toMatchObject([{ firstName: 'José', lastName: 'Muñoz' }]);
});

test('the office checks households, leaves someone out, loses a reply and undoes it all', async ({
  site,
  device,
}) => {
  const { admin } = await site.church();
  const page = await device(admin, { path });
  await choose(page, [
    'Name,Children,Address,Joined,Status',
    '"Tarrow, Lyle and Petra","Sam, Jo",1 Elm St,1998,Member',
    'Owen Vash,,2 Elm St,2001-05-20,Inactive',
  ]);
  await page.getByRole('switch', { name: 'Inactive' }).click();
  await expect(page.getByRole('switch', { name: 'Inactive' })).not.toBeChecked();
  await button(page, 'Next').click();
  await button(page, 'Include 4 people without the faulty cells').click();
  await expect(page.getByText('This makes 1 new household.')).toBeVisible();
  await button(page, 'Leave out Jo Tarrow').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Households (1)' }).click();
  await expect(
    page.getByText('Lyle Tarrow · Petra Tarrow · Sam Tarrow', { exact: true }),
  ).toBeVisible();

  await page.route(
    '**/admin/import/commit',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Import 4 people').click();
  await page.getByRole('alert').getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Added: 4. Updated: 0. Unchanged: 0. Skipped: 1.')).toBeVisible();
  expect(await peopleOf(site, admin)).toContainEqual(
    expect.objectContaining({ firstName: 'Owen', status: 'archived' }),
  );

  await button(page, 'Done').click();
  await button(page, 'Undo this import').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('The import was undone. Removed: 4.')).toBeVisible();
  expect(await peopleOf(site, admin)).toEqual([]);
});

for (const [locale, download, pick, next, go] of [
  ['en-US', 'Download a sample', 'Choose a CSV file', 'Next', 'This makes 2 new households.'],
  [
    'es-MX',
    'Descargar un ejemplo',
    'Elegir un archivo CSV',
    'Siguiente',
    'Se crearán 2 familias nuevas.',
  ],
]) {
  test(`the sample file imports as it is, in ${locale}`, async ({ site, device }) => {
    const page = await device((await site.church()).admin, { path, locale });
    const downloading = page.waitForEvent('download');
    await button(page, download).click();
    await choose(page, readFileSync(await (await downloading).path()), pick);
    await expect(page.getByRole('button', { name: /Left out|Omitida/ })).toHaveCount(0);
    await button(page, next).click();
    await expect(page.getByText(go)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Import\w* 4 / })).toBeEnabled();
  });
}
