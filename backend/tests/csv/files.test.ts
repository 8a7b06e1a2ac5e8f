import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { csv, preview, sendFile } from './importing';

const server = await startTestServer();
const { admin } = await server.church();
const peopleIn = async (file) => (await preview(admin, file)).rows.map(({ person }) => person);

const TABLE = [
  ['First name', 'Last name', 'Address', 'Birthday'],
  ['José', 'Muñoz', '1 Oak St, Apt 2', '1961-04-23'],
  ['Inés', 'D’Ávila', '', '1958-11-05'],
];
const PEOPLE = [
  { firstName: 'José', lastName: 'Muñoz', address: '1 Oak St, Apt 2', birthday: '1961-04-23' },
  { firstName: 'Inés', lastName: 'D’Ávila', birthday: '1958-11-05' },
];
const saved = (separator = ',', ending = '\n') =>
  TABLE.map((row) => row.map((cell) => (cell.includes(',') ? `"${cell}"` : cell)).join(separator))
    .map((line) => line + ending)
    .join('');

describe('the same list gives the same people when saved', () => {
  test.each([
    ['with semicolons', saved(';')],
    ['with tabs', saved('\t')],
    ['with bars', saved('|')],
    ['with a space after each comma', saved(', ')],
    ['with Windows line endings', saved(',', '\r\n')],
    ['with old Mac line endings', saved(',', '\r')],
    ['with a byte-order mark', `\ufeff${saved()}`],
    ['with Excel’s sep= line', `sep=;\r\n${saved(';')}`],
    ['under a title', `Members, by name\nPrinted 2026-05-01\n\n${saved(';')}`],
    ['with empty rows', saved(',', '\n,,,\n\n')],
    ['with its header repeated', `${saved()}${TABLE[0]}`],
    ['with its header in capitals', saved().replace(/.*/, (header) => header.toUpperCase())],
    ['with decomposed accents', saved().normalize('NFD')],
    ...['windows-1252', 'utf-16le', 'utf-16be'].map((encoding) => [
      `in ${encoding}`,
      iconv.encode(saved(), encoding),
    ]),
    ...['utf-16le', 'utf-16be'].map((encoding) => [
      `in ${encoding} with a byte-order mark`,
      iconv.encode(saved('\t'), encoding, { addBOM: true }),
    ]),
  ])('%s', async (_, file) => {
    expect(await peopleIn(file)).toEqual(PEOPLE);
  });
});

test.each(['Zoë', 'Ñuño', 'João', 'Björk', 'Ægir', 'Françoise', 'Þórður', 'Weiß', 'JOSÉ', 'Žofie'])(
  'the one accented name %s survives in UTF-8 and in Windows-1252',
  async (name) => {
    for (const encoding of ['utf-8', 'windows-1252']) {
      const [person] = await peopleIn(iconv.encode(`First,Last\n${name},Lee`, encoding));
      expect(person.firstName).toBe(name);
    }
  },
);

test.each([
  ['Michał', 'Bożek', 'windows-1250'],
  ['Ivan', 'Delić', 'windows-1250'],
  ['Ayşe', 'Yılmaz', 'windows-1254'],
  ['Ana', 'López', 'macintosh'],
  ['Uwe', 'Müller', 'macintosh'],
  ['Ольга', 'Иванова', 'windows-1251'],
  ['Ελένη', 'Νικολάου', 'windows-1253'],
  ['Vít', 'Kučera', 'windows-1250'],
  ['민수', '김', 'cp949'],
])(
  '%s %s in %s is offered as spelled, and read so once chosen',
  async (firstName, lastName, savedAs) => {
    const file = iconv.encode(`First,Last\n${firstName},${lastName}`, savedAs);
    const { encodingQuestion } = await preview(admin, file);
    const { encoding } = encodingQuestion.find(({ sample }) =>
      sample.split(', ').every((word) => [firstName, lastName].includes(word)),
    );
    expect((await preview(admin, file, { encoding })).rows[0].person).toEqual({
      firstName,
      lastName,
    });
  },
);

test('a Unicode file raises no question, however late its first accent comes', async () => {
  const rows = Array.from(
    { length: 3000 },
    (_, at) => `Ann${at},${'Lee'.repeat(15)},${'x'.repeat(60)}`,
  );
  const { encodingQuestion, rows: read } = await preview(
    admin,
    csv('First,Last,Notes', ...rows, 'José,Muñoz,'),
  );
  expect([encodingQuestion, read.at(-1).person.lastName]).toEqual([null, 'Muñoz']);
});

test('under unknown headers, a value that looks like a header does not hide the rows above it', async () => {
  const file = csv('Mitglieder', 'Vorname,Nachname,Art', 'Uwe,Lang,Chor', 'Eva,Kurz,Mobile');
  expect((await preview(admin, file)).rows.map(({ line }) => line)).toEqual([3, 4]);
});

test('a stray zero byte spoils only its own row', async () => {
  const { rows } = await preview(admin, csv('First,Last', 'A\0na,Ruiz', 'Bo,Li'));
  expect(rows).toMatchObject([{ errors: [{ code: 'characters' }] }, { action: 'create' }]);
});

test('a row has the number that a spreadsheet gives it', async () => {
  const file = csv('sep=,', 'Title', '', 'First,Last,Address', 'A,B,"1 Oak', 'Town"', '', 'C,D');
  const { rows } = await preview(admin, file.replaceAll('\n', '\r\n'));
  expect(rows.map(({ line, person }) => [line, person.address])).toEqual([
    [4, '1 Oak\nTown'],
    [6, undefined],
  ]);
});

test('a row with more cells than columns is an error, since its values may have slid', async () => {
  const { rows } = await preview(admin, csv('First,Last,Address', 'Ana,Ruiz,1 Oak St, Town'));
  expect(rows[0].errors).toMatchObject([{ code: 'extraCells' }]);
});

const manyRows = (count) =>
  csv('First,Last', ...Array.from({ length: count }, (_, n) => `A,B${n}`));

test.each([
  ['an empty file', '', 'csv_empty'],
  ['a header alone', 'First,Last\n', 'csv_empty'],
  ['a list without a header', 'Ana,Ruiz,ana@example.org\nBo,Li,bo@example.org', 'csv_no_header'],
  ['one name 101 times', `First,Last${'\nAna,Ruiz'.repeat(101)}`, 'csv_namesakes'],
  ['a workbook', Buffer.from('504b030414000600080000002100', 'hex'), 'csv_not_text'],
  ['a picture', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'csv_not_text'],
  ['5,001 rows', manyRows(5001), 'csv_too_many_rows'],
  [
    'over 10,000 people',
    `First,Last,Children${`\nA,B,${'Al;'.repeat(25)}`.repeat(400)}`,
    'csv_too_many_people',
  ],
  ['more than 2 MB', 'x'.repeat(2 * 1024 * 1024 + 1), 'csv_too_large'],
  ['501 columns', `First,Last${',x'.repeat(499)}\nA,B`, 'csv_too_many_columns'],
  [
    'endless groups',
    `First,Last,Groups${`\nA,B,${'g;'.repeat(2000)}`.repeat(26)}`,
    'csv_too_many_groups',
  ],
])('%s is refused', async (_, file, code) => {
  expect((await sendFile(admin, file)).body.code).toBe(code);
});

describe('a file within the limits is answered in step with its size', () => {
  const rows = (count, row) => Array.from({ length: count }, (_, n) => row(n));

  test.each([
    [
      'a cell of piled marks',
      csv('First,Last,Groups', `A${'\u0301\u0316'.repeat(400_000)},B`),
      10_000,
    ],
    [
      'a long header over bad e-mails',
      csv(`First,Last,Email (${'x'.repeat(30_000)})`, ...rows(5000, (n) => `A,B${n},x`)),
      2_000_000,
    ],
    [
      'damaged group names',
      csv('First,Last,Groups', ...rows(400, (n) => `A,B${n},${'a?;'.repeat(1660)}`)),
      300_000,
    ],
  ])('%s', async (_, file, mostBytes) => {
    const mapping = ['firstName', 'lastName', file.includes('Groups') ? 'groups' : 'email'];
    const { status, raw } = await sendFile(admin, file, { mapping });
    expect(status).toBe(200);
    expect(raw.length).toBeLessThan(mostBytes);
  });

  test('5,000 groups of one name', async () => {
    const church = await server.church();
    const data = rows(5000, () => ({ churchId: church.id, name: 'G', type: 'team' }));
    await church.write(({ tx }) => tx.group.createMany({ data }));
    const file = csv('First,Last,Groups', ...rows(200, (n) => `A,B${n},${'G;'.repeat(250)}`));
    expect((await preview(church.admin, file)).newGroups).toEqual([]);
  });
});

test('5,000 rows are accepted', async () => {
  expect((await preview(admin, manyRows(5000))).rows).toHaveLength(5000);
});

test('a quotation mark that would swallow the rows after it is refused with its row', async () => {
  const { body } = await sendFile(admin, csv('First,Last', 'Ana,Ruiz', '"Bud,Lee', 'Cy,Fox'));
  expect(body).toMatchObject({ code: 'csv_quotes', message: expect.stringContaining('row 3') });
});

test('a request without a file, or with a faulty mapping, is refused', async () => {
  expect((await admin.post('/admin/import/preview', {})).status).toBe(400);
  for (const mapping of [['firstName'], ['firstName', 'salary'], {}])
    expect((await sendFile(admin, 'First,Last\nA,B', { mapping })).status).toBe(400);
});

test('row errors are in the reader’s language', async () => {
  const { body } = await sendFile(admin, 'First,Last\nAna,', {}, { 'accept-language': 'es' });
  expect(body.rows[0].errors[0].message).toBe('Cada persona necesita nombre y apellido.');
});
