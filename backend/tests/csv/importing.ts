import { expect } from 'vitest';

/** Sends a file as the screen does. `file` is text or bytes. */
export function sendFile(admin, file, options = {}, headers = {}) {
  const form = new FormData();
  form.append('file', new Blob([file]), 'people.csv');
  for (const [name, value] of Object.entries(options))
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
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

export async function personCalled(admin, firstName) {
  return (await directoryOf(admin)).people.find((person) => person.firstName === firstName);
}

/** Edits a person as the app does. */
export async function editPerson(admin, { id, version }, changes) {
  const reply = await admin.patch(`/admin/people/${id}`, { version, ...changes });
  expect(reply.status, JSON.stringify(reply.body)).toBe(200);
}

/** Each relation as `first name, kind, first name`, in both directions. */
export async function relationsOf(admin) {
  const { people, relations } = await directoryOf(admin);
  const nameOf = (id) => people.find((person) => person.id === id).firstName;
  return relations.map((each) => [nameOf(each.personId), each.kind, nameOf(each.relatedPersonId)]);
}
