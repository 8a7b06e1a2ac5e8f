import { PHOTO_SIDE } from '@church-directory/core';
import type { ImagePickerAsset } from 'expo-image-picker';

/** Draws straight at the final size: older iPhones refuse a canvas as large as their camera's photos. */
export async function encodePhoto({ uri }: ImagePickerAsset): Promise<string> {
  const image = new Image();
  // Chrome's `decode()` rejects a large photo that it can still draw.
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: uri }));
  const scale = Math.min(1, PHOTO_SIDE / Math.max(image.width, image.height));
  const shrunk = (side: number) => Math.max(1, Math.round(side * scale));
  const [width, height] = [shrunk(image.width), shrunk(image.height)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser has no memory left for a canvas.');
  // A canvas saves its transparent parts as black in a JPEG.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', 0.8);
}
