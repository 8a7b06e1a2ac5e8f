import { BACKED_UP_TABLES } from '../../../src/backup/tables';

/** A checksum of every row that a backup keeps, apart from what a restore does not turn back. */
export async function contentsOf(db) {
  const contents = {};
  for (const table of BACKED_UP_TABLES.filter((name) => name !== 'AccessChange')) {
    const json = `to_jsonb(item.*)${table === 'Church' ? ` - 'stamp' - 'resetStamp'` : ''}`;
    const rows = await db.$queryRawUnsafe(`SELECT md5((${json})::text) FROM "${table}" item`);
    contents[table] = rows.map(({ md5 }) => md5).sort();
  }
  return contents;
}
