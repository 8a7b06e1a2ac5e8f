import { expect } from 'vitest';
import { formOf, picture } from '../requests/support';

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

export const copyOf = (user) => ok(user.get('/sync'));
export const jpeg = () => picture().jpeg().toBuffer();
export const putPhoto = async (admin, owner) =>
  admin.put(`/admin/${owner}/photo`, formOf({ photo: await jpeg() }));

/** What the log's reader is told, oldest first. */
export async function entriesOf(church) {
  const { entries } = await ok(church.admin.get('/admin/log'));
  return entries.reverse().map(({ action, entity, label, before, after }) => ({
    what: `${action} ${entity}`,
    label,
    before,
    after,
  }));
}
