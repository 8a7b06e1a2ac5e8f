import { useEffect, useState } from 'react';
import { reportUnexpected } from '@/platform/reportError';
import { useIsOnline } from '@/stores/connection';
import { loadPhoto, type PhotoSize } from '@/stores/copy/photos';

/** An image source for a `photoUrl`, once there is one. Offline, a thumbnail stands in for the full photo. */
export function usePhoto(photoUrl: string | null | undefined, size: PhotoSize): string | undefined {
  const [loaded, setLoaded] = useState<{ photoUrl: string; address: string }>();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!photoUrl) return;
    let isWanted = true;
    loadPhoto(photoUrl, size)
      .catch((error: unknown) => {
        if (size === 'thumbnail') throw error;
        return loadPhoto(photoUrl, 'thumbnail');
      })
      .then((address) => isWanted && setLoaded({ photoUrl, address }), reportUnexpected);
    return () => void (isWanted = false);
  }, [photoUrl, size, isOnline]);
  return loaded && loaded.photoUrl === photoUrl ? loaded.address : undefined;
}
