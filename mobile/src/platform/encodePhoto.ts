import { PHOTO_SIDE } from '@church-directory/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

/** A queued request holds two photos, in one of Android's 2 MB keys. */
const MAX_LENGTH = 900_000;

/**
 * A PNG stays one, as large as fits, for the server to put on white: Android's JPEG encoder would
 * turn its transparent parts black.
 */
export async function encodePhoto(asset: ImagePickerAsset, side = PHOTO_SIDE): Promise<string> {
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = asset;
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > side)
    editor.resize(width > height ? { width: side } : { height: side });
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({ format, compress: 0.8, base64: true });
  editor.release();
  image.release();
  const photo = `data:image/${format};base64,${saved.base64}`;
  return photo.length > MAX_LENGTH ? encodePhoto(asset, Math.round(side * 0.75)) : photo;
}
