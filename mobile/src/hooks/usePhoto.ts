import { useEffect, useState } from 'react';
import { reportUnexpected } from '@/platform/reportError';
import { useIsOnline } from '@/stores/connection';
import { loadPhoto, type PhotoSize } from '@/stores/copy/photos';

function useAddress(photoUrl: string | null | undefined, size: PhotoSize): string | undefined {
  const [loaded, setLoaded] = useState<{ photoUrl: string; address: string }>();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!photoUrl) return;
    let isWanted = true;
    loadPhoto(photoUrl, size).then(
      (address) => isWanted && setLoaded({ photoUrl, address }),
      reportUnexpected,
    );
    return () => void (isWanted = false);
  }, [photoUrl, size, isOnline]);
  return loaded && loaded.photoUrl === photoUrl ? loaded.address : undefined;
}

/** An image source for a `photoUrl`, once there is one. The thumbnail stands in until the full photo comes. */
export function usePhoto(photoUrl: string | null | undefined, size: PhotoSize): string | undefined {
  const thumbnail = useAddress(photoUrl, 'thumbnail');
  return useAddress(size === 'full' ? photoUrl : null, 'full') ?? thumbnail;
}
