import { photoIdOf, type LocalCopy } from '@church-directory/core';
import { call } from '@/api/client';
import { photoFiles } from '@/platform/photoFiles';

export type PhotoSize = 'thumbnail' | 'full';

const loading = new Map<string, Promise<string>>();

const fileName = (id: string, size: PhotoSize) => `${id}.${size}.jpg`;

function fetchPhoto(id: string, size: PhotoSize): Promise<ArrayBuffer> {
  return call('GET /photos/:id', { ids: { id }, query: { size }, responseType: 'arraybuffer' });
}

function photoIdsIn({ people, families }: LocalCopy): string[] {
  return [...people, ...families].flatMap(({ photoUrl }) => (photoUrl ? photoIdOf(photoUrl) : []));
}

/** An address on this device for a photo. It is fetched once; after that it shows offline too. */
export function loadPhoto(photoUrl: string, size: PhotoSize): Promise<string> {
  const id = photoIdOf(photoUrl);
  const name = fileName(id, size);
  const load = async () =>
    (await photoFiles.read(name)) ?? photoFiles.write(name, await fetchPhoto(id, size));
  const address = loading.get(name) ?? load().finally(() => loading.delete(name));
  loading.set(name, address);
  return address;
}

/** The ids of the photos in `copy` whose thumbnail is not on the device. */
export async function missingThumbnails(copy: LocalCopy): Promise<string[]> {
  const kept = new Set(await photoFiles.names());
  return photoIdsIn(copy).filter((id) => !kept.has(fileName(id, 'thumbnail')));
}

export async function keepThumbnail(id: string): Promise<void> {
  await photoFiles.keep(fileName(id, 'thumbnail'), await fetchPhoto(id, 'thumbnail'));
}

/** Removes the photos that `copy` no longer mentions: all of them, when there is none. */
export function prunePhotos(copy: LocalCopy | null): Promise<void> {
  const wanted = new Set(copy ? photoIdsIn(copy) : []);
  return photoFiles.removeUnless((name) => wanted.has(name.slice(0, name.indexOf('.'))));
}
