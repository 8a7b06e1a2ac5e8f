import { PHOTO_SIDE } from '@church-directory/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { shrinkImage } from './shrinkImage';

export function encodePhoto(asset: ImagePickerAsset): Promise<string> {
  const { uri, width, height, mimeType } = asset;
  const editor = ImageManipulator.manipulate(uri);
  // A canvas saves its transparent parts as black in a JPEG.
  if (mimeType !== 'image/jpeg') editor.extent({ width, height, backgroundColor: 'white' });
  return shrinkImage(editor, asset, PHOTO_SIDE, SaveFormat.JPEG);
}
