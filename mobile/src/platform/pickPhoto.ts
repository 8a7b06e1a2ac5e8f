import { launchImageLibraryAsync } from 'expo-image-picker';
import { t } from 'i18next';
import { ApiError } from '@/api/ApiError';
import { encodePhoto } from './encodePhoto';

/** A JPEG or PNG as a `data:` address, which can be shown, stored and sent (with `photoPart`) as it is. */
export type PickedPhoto = string;

/** More than this would not fit in an old phone's memory once decoded. */
const MAX_PIXELS = 65e6;

function refuse(message: string): never {
  throw new ApiError(400, { code: 'bad_photo', message });
}

/** Opens the system's picker. Answers `null` if it is cancelled; a failure has a message to show. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  const refuseUnreadable = () => refuse(t('profile.notAPhoto'));
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(
    refuseUnreadable,
  );
  const [picked] = assets ?? [];
  if (!picked) return null;
  if (picked.width * picked.height > MAX_PIXELS) refuse(t('profile.photoTooManyPixels'));
  return encodePhoto(picked).catch(refuseUnreadable);
}
