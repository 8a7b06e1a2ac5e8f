import type { ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

/** A `data:` address of the editor's image, at most `side` pixels either way. It releases the editor. */
export async function shrinkImage(
  editor: ImageManipulatorContext,
  { width, height }: { width: number; height: number },
  side: number,
  format: SaveFormat,
): Promise<string> {
  if (Math.max(width, height) > side)
    editor.resize(width > height ? { width: side } : { height: side });
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({ format, compress: 0.8, base64: true });
  editor.release();
  image.release();
  return `data:image/${format};base64,${saved.base64}`;
}
