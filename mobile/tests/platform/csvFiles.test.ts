import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { csvFiles } from '@/platform/csvFiles';

test('a picked file is sent by its address, and cancelling picks nothing', async () => {
  const asset = { name: 'list.csv', size: 12, uri: 'file:///cache/DocumentPicker/1.csv' };
  getDocumentAsync
    .mockResolvedValueOnce({ assets: [asset] })
    .mockResolvedValueOnce({ assets: null });
  expect(await csvFiles.pick()).toMatchObject({ name: 'list.csv', part: { uri: asset.uri } });
  expect(await csvFiles.pick()).toBeNull();
});

test('an export reaches the share sheet byte for byte, and does not stay on the phone', async () => {
  const bytes = Uint8Array.of(0xef, 0xbb, 0xbf, 0x41);
  await csvFiles.save('directory.csv', bytes.buffer);
  const [uri] = shareAsync.mock.calls[0];
  expect([...(await new File(uri).bytes())]).toEqual([...bytes]);
  csvFiles.discard();
  await Promise.resolve();
  expect(new Directory(Paths.cache, 'exports').exists).toBe(false);
});
