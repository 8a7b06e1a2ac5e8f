import { PHOTO_SIDE } from '@church-directory/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { shrinkImage } from './shrinkImage';

/** A queued request holds two photos, in one of Android's 2 MB keys. */
const MAX_LENGTH = 900_000;

/**
 * A PNG stays one, as large as fits, for the server to put on white: Android's JPEG encoder would
 * turn its transparent parts black.
 */
export async function encodePhoto(asset: ImagePickerAsset, side = PHOTO_SIDE): Promise<string> {
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const photo = await shrinkImage(ImageManipulator.manipulate(asset.uri), asset, side, format);
  return photo.length > MAX_LENGTH ? encodePhoto(asset, Math.round(side * 0.75)) : photo;
}
