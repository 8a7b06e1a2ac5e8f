import { photoIdOf, type LocalCopy } from '@church-directory/core';
import { call } from '@/api/client';
import { photoFiles } from '@/platform/photoFiles';

export type PhotoSize = 'thumbnail' | 'full';

const loading = new Map<string, Promise<string>>();

/** An address on this device for a photo. It is fetched once; after that it shows offline too. */
export function loadPhoto(photoUrl: string, size: PhotoSize): Promise<string> {
  const name = `${photoIdOf(photoUrl)}.${size}.jpg`;
  const load = async () =>
    (await photoFiles.read(name)) ??
    photoFiles.write(
      name,
      await call('GET /photos/:id', {
        ids: { id: photoIdOf(photoUrl) },
        query: { size },
        responseType: 'arraybuffer',
      }),
    );
  const address = loading.get(name) ?? load().finally(() => loading.delete(name));
  loading.set(name, address);
  return address;
}

/** Removes the photos that `copy` no longer mentions: all of them, when there is none. */
export function prunePhotos(copy: LocalCopy | null): Promise<void> {
  const wanted = new Set<string>();
  for (const { photoUrl } of copy ? [...copy.people, ...copy.families] : [])
    if (photoUrl) wanted.add(photoIdOf(photoUrl));
  return photoFiles.removeUnless((name) => wanted.has(name.slice(0, name.indexOf('.'))));
}
