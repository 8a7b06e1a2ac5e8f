import { keepPrivate } from './details';
import type { Entry } from './entry';
import { fieldsNamedIn, marksDeath, marksPrivacy, readStatus, readTick } from './marks';
import type { RowReader } from './rowReader';

const LONGEST_REMARK = 500;

/** "Do not publish" hides the person, and "do not publish phone" only that. */
function hide(entry: Entry, text: string): void {
  const fields = fieldsNamedIn(text);
  if (fields.length > 0) keepPrivate(entry, fields);
  else entry.unlisted = true;
}

/** Whether the text is a mark of death or privacy, which it then applies. */
export function readMark(entry: Entry, remark: string): boolean {
  const text = remark.slice(0, LONGEST_REMARK);
  if (marksDeath(text)) entry.isDeceased = true;
  else if (marksPrivacy(text)) hide(entry, text);
  else return false;
  return true;
}

function readStatuses(reader: RowReader, entry: Entry): void {
  for (const cell of reader.filled('status')) {
    if (readMark(entry, cell.text)) continue;
    const status = readStatus(cell.text);
    if (status) entry.status = entry.status === 'archived' ? entry.status : status;
    else if (reader.isOwnExport) reader.refuse('status', cell);
    else if (reader.style.isArchivedStatus(cell.text)) entry.status = 'archived';
  }
}

/** Whatever is not plainly a no counts as a mark: it is safer to hide than to show. */
function readPrivacy(reader: RowReader, entry: Entry): void {
  for (const { text } of reader.filled('unlisted')) if (readTick(text) !== false) hide(entry, text);
  for (const { text, header } of reader.filled('privateFields')) {
    const tick = readTick(text);
    if (tick) hide(entry, header);
    else if (tick === undefined && !/^(public|none|p[uú]blico)$/i.test(text))
      hide(entry, `${header} ${text}`);
  }
  if (reader.style.columns.columnsOf('listed').length === 0) return;
  const listed = reader.first('listed');
  const isRefused = listed
    ? readTick(listed.text) === false || marksPrivacy(listed.text)
    : reader.style.isBlankUnlisted;
  if (isRefused) entry.unlisted = true;
}

/** Whether the person is archived, has died, or keeps anything from members. */
export function readStanding(reader: RowReader, entry: Entry): void {
  readStatuses(reader, entry);
  readPrivacy(reader, entry);
  if (
    reader
      .filled('deceased')
      .some(({ text }) => readTick(text) !== false && !/^(living|alive|viv[oa])$/i.test(text))
  )
    entry.isDeceased = true;
  for (const { text } of reader.filled('remarks')) readMark(entry, text);
}
