import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { csv, importFile } from './importing';

const server = await startTestServer();

// So few values that most rows clash with another.
const COLUMNS = {
  First: ['Jo', 'Sue'],
  Last: ['Fox', 'Reed'],
  Email: ['', '', 'a@example.org', 'b@example.org'],
  Birthday: ['', '', '1950-01-01', '1980-01-01'],
  Phone: ['', '555-0100', '555-0101'],
  'Household ID,Household': [',', '1,Fox', '2,Fox', '3,Reed'],
  Groups: ['', 'Choir', 'choir (leader); Youth'],
};
const row = fc.tuple(...Object.values(COLUMNS).map((values) => fc.constantFrom(...values)));
const file = fc
  .array(row, { minLength: 1, maxLength: 5 })
  .map((rows) => csv(Object.keys(COLUMNS), ...rows));

test('whatever a church holds, importing a file a second time changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(file, file, async (earlier, list) => {
      const { admin } = await server.church();
      await importFile(admin, earlier);
      await importFile(admin, list);
      expect((await importFile(admin, list)).counts).toMatchObject({ created: 0, updated: 0 });
    }),
    { seed: 6, numRuns: 40 },
  );
}, 120_000);
