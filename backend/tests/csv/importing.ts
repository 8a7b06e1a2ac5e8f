import { expect } from 'vitest';

/** Sends a file as the screen does. `file` is text or bytes. */
export function sendFile(admin, file, { mapping, dateOrder, encoding } = {}, headers = {}) {
  const form = new FormData();
  form.append('file', new Blob([file]), 'people.csv');
  if (mapping) form.append('mapping', JSON.stringify(mapping));
  if (dateOrder) form.append('dateOrder', dateOrder);
  if (encoding) form.append('encoding', encoding);
  return admin.post('/admin/import/preview', form, headers);
}

export async function preview(admin, file, options) {
  const reply = await sendFile(admin, file, options);
  expect(reply.status, JSON.stringify(reply.body)).toBe(200);
  return reply.body;
}

export const commit = (admin, id, choices) => admin.post('/admin/import/commit', { id, choices });

export async function importFile(admin, file, { choices, ...options } = {}) {
  const previewed = await preview(admin, file, options);
  const reply = await commit(admin, previewed.id, choices);
  expect(reply.status, JSON.stringify(reply.body)).toBe(200);
  return { ...previewed, counts: reply.body };
}

export const csv = (...lines) => lines.join('\n');
export const actionsOf = ({ rows }) => rows.map(({ action }) => action);
export const directoryOf = async (admin) => (await admin.get('/sync')).body;
export const exportOf = async (admin) => (await admin.get('/admin/export.csv')).raw;

/** Each family as `name: first names`, sorted. */
export async function householdsOf(admin) {
  const { people, families } = await directoryOf(admin);
  const namesIn = (id) => people.filter((p) => p.familyId === id).map((p) => p.firstName);
  return families.map(({ id, name }) => `${name}: ${namesIn(id).sort().join(' ')}`).sort();
}
