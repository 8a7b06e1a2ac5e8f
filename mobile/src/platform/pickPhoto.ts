import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES, PHOTO_SIDE } from '@church-directory/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { t } from 'i18next';
import { ApiError } from '@/api/ApiError';

/** A JPEG as a `data:` address, which can be shown, stored and sent (with `photoPart`) as it is. */
export type PickedPhoto = string;

/** More than this would not fit in an old phone's memory once decoded. */
const MAX_PIXELS = 65e6;

function refuse(message: string): never {
  throw new ApiError(400, { code: 'bad_photo', message });
}

async function shrink({ uri, width, height }: ImagePickerAsset): Promise<PickedPhoto> {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE)
    editor.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
  editor.release();
  image.release();
  return `data:image/jpeg;base64,${saved.base64}`;
}

/** Opens the system's picker. Answers `null` if it is cancelled; a failure has a message to show. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  const refuseUnreadable = () => refuse(t('profile.notAPhoto'));
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(
    refuseUnreadable,
  );
  const [picked] = assets ?? [];
  if (!picked) return null;
  // Only a browser hands over a file. A photo from a phone's gallery counts once it is shrunk.
  if ((picked.file?.size ?? 0) > MAX_PHOTO_BYTES)
    refuse(t('profile.photoTooLarge', { megabytes: MAX_PHOTO_MEGABYTES }));
  if (picked.width * picked.height > MAX_PIXELS) refuse(t('profile.photoTooManyPixels'));
  return shrink(picked).catch(refuseUnreadable);
}
