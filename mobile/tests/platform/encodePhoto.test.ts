import { ImageManipulator } from 'expo-image-manipulator';
import { encodePhoto } from '@/platform/encodePhoto';

test('a PNG keeps its transparency, and shrinks until two fit in one of Android’s keys', async () => {
  const { resize, renderAsync } = ImageManipulator.manipulate();
  (await renderAsync()).saveAsync.mockImplementation(async () => ({
    base64: 'A'.repeat(2 * resize.mock.lastCall[0].width ** 2),
  }));
  const photo = await encodePhoto({ mimeType: 'image/png', width: 3000, height: 2000 });
  expect(photo.slice(0, 15)).toBe('data:image/png;');
  expect(resize).toHaveBeenLastCalledWith({ width: 576 });
});
