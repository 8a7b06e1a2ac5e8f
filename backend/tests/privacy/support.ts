import { formOf, picture } from '../requests/support';

const png = await picture(8, 8).png().toBuffer();

export const setPrivacy = (user, personId, privateFields = [], unlisted = false) =>
  user.put(`/privacy/${personId}`, { privateFields, unlisted });

export const unlist = (user, personId) => setPrivacy(user, personId, [], true);

export const addFamily = async ({ admin }, name = 'Ruiz') =>
  (await admin.post('/admin/families', { name })).body;

/** `path` names a person or a family. Answers the photo's address. */
export const addPhoto = async ({ admin }, path) =>
  (await admin.put(`/admin/${path}/photo`, formOf({ photo: png }))).body.photoUrl;

export const relate = ({ admin }, personId, kind, relatedId) =>
  admin.put(`/admin/people/${personId}/relations/${relatedId}`, { kind });

export async function edit(server, { admin }, id, values) {
  const { version } = await server.db.person.findUnique({ where: { id } });
  return admin.patch(`/admin/people/${id}`, { ...values, version });
}
