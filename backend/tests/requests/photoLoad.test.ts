import { beforeEach, expect, test, vi } from 'vitest';
import { preparePhoto } from '../../src/services/directory/photos';
import { startTestServer } from '../support/server';
import { formOf, picture } from './support';

const opened = vi.hoisted(() => vi.fn());
vi.mock('sharp', async (original) => {
  const { default: sharp } = await original();
  return { default: (input, ...rest) => (opened(input), sharp(input, ...rest)) };
});

const server = await startTestServer();
const photo = await picture().png().toBuffer();
const decoded = () => opened.mock.calls.filter(([input]) => photo.equals(input)).length;

beforeEach(() => void opened.mockClear());

test('of a member’s uploads, only the one that can be accepted is decoded', async () => {
  const ana = await (await server.church()).addMember();
  const replies = await Promise.all([1, 2, 3, 4].map(() => ana.post('/photos', formOf({ photo }))));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect(decoded()).toBe(1);
});

test('photos are decoded one at a time, and a crowd of them is told to come back', async () => {
  const crowd = Array.from({ length: 20 }, () => preparePhoto(photo));
  const settled = Promise.allSettled(crowd);
  await crowd[0];
  expect(decoded()).toBeLessThanOrEqual(2);
  const refused = (await settled).filter(({ status }) => status === 'rejected');
  expect(refused).toMatchObject(Array(3).fill({ reason: { code: 'photos_busy' } }));
  await expect(preparePhoto(photo)).resolves.toHaveProperty('thumbnail');
});
