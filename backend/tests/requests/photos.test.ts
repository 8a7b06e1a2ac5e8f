import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { approve, formOf, meOf, picture, pixelBomb, reject } from './support';

const server = await startTestServer();
const jpeg = await picture().jpeg().toBuffer();

const upload = (member, parts, headers?) => member.post('/photos', formOf(parts), headers);
const photosOf = (church) => server.db.photo.count({ where: { churchId: church.id } });

async function churchWithFamily() {
  const church = await server.church();
  const family = await church.write(({ tx, churchId }) =>
    tx.family.create({ data: { churchId, name: 'Ruiz' } }),
  );
  return { church, family, ana: await church.addMember({ familyId: family.id }) };
}

async function stored(bytes, size = 'full') {
  const ana = await (await server.church()).addMember();
  const { photoUrl } = (await upload(ana, { photo: bytes })).body.changes;
  const { raw, headers } = await ana.get(`${photoUrl}?size=${size}`);
  expect(headers['content-type']).toBe('image/jpeg');
  return raw;
}

test('both photos and the other changes are one request, applied together', async () => {
  const { church, ana } = await churchWithFamily();
  const parts = { photo: jpeg, familyPhoto: jpeg, changes: { phone: '5550199' }, baseVersion: 1 };
  const { id, changes } = (await upload(ana, parts)).body;
  expect((await upload(ana, { photo: jpeg })).body.code).toBe('request_pending');
  expect((await ana.get('/sync')).body.people).toMatchObject([{ photoUrl: null }]);

  await approve(church.admin, id);
  expect((await ana.get('/sync')).body).toMatchObject({
    people: [{ photoUrl: changes.photoUrl, phone: '5550199', version: 2 }],
    families: [{ photoUrl: changes.familyPhotoUrl }],
  });
  expect(await photosOf(church)).toBe(2);
});

test('a stored photo is upright, 1024 px long, and holds no location or other metadata', async () => {
  const fromCamera = await picture(3000, 2000)
    .withExif({ IFD0: { Make: 'Telltale' }, IFD3: { GPSLatitude: '51/1 30/1 3230/100' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(fromCamera.includes('Telltale')).toBe(true);
  for (const [size, width, height] of [
    ['full', 683, 1024],
    ['thumbnail', 192, 288],
  ]) {
    const bytes = await stored(fromCamera, size);
    const metadata = await sharp(bytes).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width, height });
    expect([metadata.exif, metadata.xmp, metadata.iptc].filter(Boolean)).toEqual([]);
  }
});

test('a small, see-through PNG keeps its size and gets a white ground', async () => {
  const png = await picture().ensureAlpha(0).png().toBuffer();
  const { data, info } = await sharp(await stored(png))
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect([info.width, ...data.subarray(0, 3)]).toEqual([60, 255, 255, 255]);
});

test.each([
  ['text', Buffer.from('Dear diary'), 'not_a_photo'],
  ['an empty file', Buffer.alloc(0), 'not_a_photo'],
  [
    'an SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'not_a_photo',
  ],
  ['a GIF', await picture().gif().toBuffer(), 'not_a_photo'],
  ['half a JPEG', (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000), 'not_a_photo'],
  ['a byte over 5 MB', Buffer.concat([jpeg], 5 * 1024 * 1024 + 1), 'photo_too_large'],
  ['a pixel bomb', pixelBomb(20_000), 'photo_too_many_pixels'],
])('%s is refused with a message, and nothing is kept', async (_name, photo, code) => {
  const { church, ana } = await churchWithFamily();
  const { body } = await upload(ana, { familyPhoto: jpeg, photo, changes: { phone: '5550199' } });
  expect(body).toEqual({ code, message: expect.stringMatching(/^[^{]+Please choose/) });
  expect((await meOf(ana)).pendingRequest).toBeNull();
  expect(await photosOf(church)).toBe(0);
});

test('a form that announces more than two photos could hold is refused unread', async () => {
  const ana = await (await server.church()).addMember();
  const headers = {
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': '50000000',
  };
  expect((await ana.post('/photos', '--x', headers)).body.code).toBe('photo_too_large');
});

test('a photo of exactly 5 MB is taken', async () => {
  const padded = Buffer.concat([jpeg], 5 * 1024 * 1024);
  expect((await sharp(await stored(padded)).metadata()).width).toBe(60);
});

test('a form with wrong parts is refused', async () => {
  const ana = await (await server.church()).addMember();
  const codeFor = async (parts) => (await upload(ana, parts)).body.code;
  expect(await codeFor({ photo: 'no file' })).toBe('invalid');
  expect(await codeFor({ portrait: jpeg })).toBe('invalid');
  expect(await codeFor({ photo: jpeg, changes: { phone: '1' } })).toBe('invalid');
  expect(await codeFor({ baseVersion: 1 })).toBe('nothing_to_change');
  expect(await codeFor({ familyPhoto: jpeg })).toBe('no_family_for_photo');
  expect((await ana.post('/photos', {})).body.code).toBe('unreadable');
});

test('a pending photo is for its sender and admins; an approved one for the church, until archiving', async () => {
  const { church, ana } = await churchWithFamily();
  const other = await server.church();
  const viewers = [church.admin, await church.addMember(), other.admin, await server.applicant()];
  const { id, changes } = (await upload(ana, { photo: jpeg })).body;
  const statuses = () =>
    Promise.all(
      [ana, ...viewers, server.anonymous].map(
        async (viewer) => (await viewer.get(changes.photoUrl)).status,
      ),
    );
  expect(await statuses()).toEqual([200, 200, 404, 404, 403, 401]);
  await approve(church.admin, id);
  expect(await statuses()).toEqual([200, 200, 200, 404, 403, 401]);
  await church.admin.post(`/admin/people/${ana.person.id}/archive`);
  expect(await statuses()).toEqual([401, 200, 404, 404, 403, 401]);
});

test('rejected and replaced photos are deleted, and a repeat stores none', async () => {
  const { church, ana } = await churchWithFamily();
  const send = async (key) =>
    (await upload(ana, { photo: jpeg, familyPhoto: jpeg }, { 'idempotency-key': key })).body;
  await approve(church.admin, (await send('a')).id);
  await reject(church.admin, (await send('b')).id);
  expect(await photosOf(church)).toBe(2);
  const latest = await send('c');
  await send('c');
  await approve(church.admin, latest.id);
  expect(await photosOf(church)).toBe(2);
  expect((await ana.get(latest.changes.familyPhotoUrl)).status).toBe(200);
});

test('a family photo whose family has gone cannot be approved, and stays private', async () => {
  const { church, family, ana } = await churchWithFamily();
  const { id, changes } = (await upload(ana, { familyPhoto: jpeg })).body;
  await church.admin.delete(`/admin/families/${family.id}`);
  expect((await approve(church.admin, id)).body.code).toBe('stale');
  expect((await approve(church.admin, id, { version: 2 })).body.code).toBe('no_family_for_photo');
  expect((await (await church.addMember()).get(changes.familyPhotoUrl)).status).toBe(404);
});
