import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { csv, preview } from './importing';

const server = await startTestServer();
const { admin } = await server.church();

/** The preview's row for a file of one person, given as cells by header. */
async function rowOf(cells, options) {
  const quoted = Object.values(cells).map((cell) => `"${cell.replaceAll('"', '""')}"`);
  return (await preview(admin, csv(Object.keys(cells), quoted), options)).rows[0];
}
const ANA = { First: 'Ana', Last: 'Ruiz' };
const named = { firstName: 'Ana', lastName: 'Ruiz' };

describe('columns are guessed for', () => {
  test.each([
    [
      'Planning Center',
      'Person ID,Given Name,First Name,Last Name,Medical Notes,Status,Home Address Street Line 1,Home Address City,Home Address State,Home Address Zip Code,Work Address City,Home Phone Number,Mobile Phone Number,Home Email,Work Email,Household ID,Household Name',
      '7,Anabel,Ana,Ruiz,Asthma,Inactive,1 Oak St,Dover,DE,19901,Lewes,555-0101,555-0102,,ana@example.org,9,Ruiz Household',
      { address: '1 Oak St, Dover, DE 19901', family: 'Ruiz Household' },
    ],
    [
      'Breeze',
      'Breeze ID,First Name,Last Name,Nickname,Status,Family,Family Role,Home,Mobile,Email,Street Address,City,State,Zip',
      '7,Ana,Ruiz,Annie,Member,1234,Spouse,555-0101,555-0102,ana@example.org,1 Oak St,Dover,DE,19901',
      { address: '1 Oak St, Dover, DE 19901', otherNames: 'Annie' },
    ],
    [
      'ChurchCRM',
      'FamilyID,Title,FirstName,LastName,Address1,Address2,City,Country,HomePhone,MobilePhone,Email,MembershipDate,WeddingDate',
      '1,Mrs,Ana,Ruiz,1 Oak St,Apt 2,Dover,USA,555-0101,555-0102,ana@example.org,2020-01-01,2010-06-15',
      { address: '1 Oak St, Apt 2, Dover, USA', joinDate: '2020-01-01', anniversary: '2010-06-15' },
    ],
    [
      'Google Contacts',
      'Name,Given Name,Family Name,Birthday,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value,Address 1 - Formatted,Address 1 - City',
      'Ana Ruiz,Ana,Ruiz,--05-17,Choir ::: * myContacts,* Home,ana@example.org ::: a@example.org,Home,555-0101,Mobile,555-0102,1 Oak St Dover,Dover',
      { birthday: '--05-17', groups: 'Choir', address: '1 Oak St Dover' },
    ],
    [
      'Outlook',
      'First Name,Last Name,Business City,Home Street,Home Country/Region,Business Fax,Home Phone,Mobile Phone,Anniversary,Birthday,E-mail Address,E-mail Type,E-mail Display Name',
      'Ana,Ruiz,Lewes,,United States,555-0109,555-0101,555-0102,0/0/00,3/14/1985,ana@example.org,SMTP,Ana (ana@example.org)',
      { birthday: '1985-03-14' },
    ],
    [
      'a list in Spanish',
      'Nombre,Apellido paterno,Apellido materno,Estado,Teléfono,Celular,Correo electrónico,Bautizado,Fecha de bautismo,Ministerios',
      'Ana,Ruiz,Peña,Casada,555-0101,555-0102,ana@example.org,Sí,14 de marzo de 1999,"Coro, Jóvenes"',
      { lastName: 'Ruiz Peña', baptismDate: '1999-03-14', groups: 'Coro; Jóvenes' },
    ],
  ])('%s', async (_, header, row, more) => {
    const { rows } = await preview(admin, csv(header, row));
    expect(rows[0].errors).toEqual([]);
    expect(rows[0].person).toEqual({
      ...named,
      phone: '555-0102',
      email: 'ana@example.org',
      ...more,
    });
  });
});

test('unknown headers give errors until the admin says what the columns hold', async () => {
  const cells = { Vorname: 'Ana', Nachname: 'Ruiz' };
  expect((await rowOf(cells)).errors).toMatchObject([{ code: 'noName' }]);
  expect((await rowOf(cells, { mapping: ['firstName', 'lastName'] })).person).toEqual(named);
});

test.each([
  ['Name', 'Ana Ruiz', 'Ana', 'Ruiz'],
  ['Name', 'Ruiz Peña, Ana María', 'Ana María', 'Ruiz Peña'],
  ['Name', 'Mary Ann de la Cruz', 'Mary Ann', 'de la Cruz'],
  ['Full name', 'Rev. Al Green, Jr.', 'Al', 'Green Jr.'],
  ['Full name', 'Van Morrison', 'Van', 'Morrison'],
  ['Name', '김 민준', '민준', '김'],
  ['Nombre completo', 'José Luis García del Río', 'José Luis', 'García del Río'],
  ['Apellidos y nombre', 'García López Ana', 'Ana', 'García López'],
])('under "%s", "%s" is split into two names', async (header, name, firstName, lastName) => {
  expect((await rowOf({ [header]: name })).person).toEqual({ firstName, lastName });
});

test.each([
  ...['14/3/1985', '3-14-85', '14.03.1985', '1985/3/14', '19850314', '14-Mar-85', '14MAR1985']
    .concat(['March 14th, 1985', 'Thursday, March 14, 1985', '3/14/1985 12:00:00 AM'])
    .concat(['1985-03-14T00:00:00Z', '85-03-14'])
    .map((text) => ['Birthday', text, '1985-03-14']),
  ...['14-Mar', 'Mar 14', '3/14/1900', '1604-03-14'].map((text) => ['Birthday', text, '--03-14']),
  ['Birthday', '6 Jan 27', '2027-01-06'],
  ['Birthday', '7 Jan 27', '1927-01-07'],
  ['Birthday', '0000-00-00', undefined],
  ['Anniversary', '2030-06-01', '2030-06-01'],
  ['Phone', '555-0100 (home) / 555-0101 (cell)', '555-0101'],
  ['Phone', '\u202a+1 555 010 0100\u202c', '+1 555 010 0100'],
  ['Phone', '="07700900123"', '07700900123'],
  ['Phone', '5550100.0', '5550100'],
  ['Phone', '030/5550100', '030 5550100'],
  ['Phone', 'N/A', undefined],
  ['Email', 'Ana Ruiz <ANA@example.org>', 'ana@example.org'],
  ['Email', 'ana@example.org; bo@example.org', 'ana@example.org'],
])('the %s "%s" is read as %s', async (header, text, value) => {
  const { person, errors } = await rowOf({ ...ANA, [header]: text });
  expect(errors).toEqual([]);
  expect(person[header.toLowerCase()]).toBe(value);
});

test.each([
  ['Birthday', '2/30/1985', 'birthday'],
  ['Birthday', 'March 1985', 'birthday'],
  ['Birthday', '31120', 'serialDate'],
  ['Birthday', '2027-01-07', 'future'],
  ['Anniversary', '14 June', 'date'],
  ['Phone', '5,55E+09', 'roundedPhone'],
  ['Phone', '555-0100 x12', 'phone'],
  ['Email', 'ana,ruiz@example.org', 'email'],
  ['First', 'JosÃ©', 'garbled'],
  ['First', 'Micha?', 'garbled'],
  ['Last', 'x'.repeat(51), 'name'],
])('the %s "%s" is a row error', async (column, value, code) => {
  expect((await rowOf({ ...ANA, [column]: value })).errors).toMatchObject([
    { column, value, code },
  ]);
});

describe('the order of day and month', () => {
  const file = (...dates) => csv('First,Last,Birthday', ...dates.map((d, n) => `A,B${n},${d}`));
  const read = ({ rows }) => rows.map(({ person, errors }) => person.birthday ?? errors[0].code);

  test('is learnt from the file’s other dates', async () => {
    const previewed = await preview(admin, file('4/5/1980', '23/4/1961'));
    expect(read(previewed)).toEqual(['1980-05-04', '1961-04-23']);
    expect(previewed.dateQuestion).toBeNull();
  });

  test('is asked for when no date tells it', async () => {
    const unclear = file('5/5/1970', '4/5/1980');
    const previewed = await preview(admin, unclear);
    expect(read(previewed)).toEqual(['1970-05-05', 'dateOrder']);
    expect(previewed.dateQuestion).toEqual({
      line: 3,
      value: '4/5/1980',
      readings: [
        { order: 'mdy', date: '1980-04-05' },
        { order: 'dmy', date: '1980-05-04' },
      ],
    });
    expect(read(await preview(admin, unclear, { dateOrder: 'dmy' }))[1]).toBe('1980-05-04');
  });

  test('is asked for when the file mixes orders', async () => {
    const mixed = file('4/5/1980', '23/4/1961', '4/23/1961');
    expect(read(await preview(admin, mixed))).toEqual(['dateOrder', '1961-04-23', '1961-04-23']);
    const answered = await preview(admin, mixed, { dateOrder: 'mdy' });
    expect(read(answered)).toEqual(['1980-04-05', 'otherOrder', '1961-04-23']);
  });
});
