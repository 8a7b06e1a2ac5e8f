import { delMany, get, keys, set } from 'idb-keyval';
import { openStore } from './indexedDb.web';
import type { PhotoFiles } from './photoFiles';
import { reportUnexpected } from './reportError';

const store = openStore('photos', 'photos');
const addresses = new Map<string, string>();

function addressOf(name: string, jpeg: ArrayBuffer): string {
  const address =
    addresses.get(name) ?? URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
  addresses.set(name, address);
  return address;
}

export const photoFiles: PhotoFiles = {
  async read(name) {
    const jpeg = await get<ArrayBuffer>(name, store);
    return jpeg && addressOf(name, jpeg);
  },
  async write(name, jpeg) {
    // With storage full, the photo still shows until the page is closed.
    await set(name, jpeg, store).catch(reportUnexpected);
    return addressOf(name, jpeg);
  },
  keep: (name, jpeg) => set(name, jpeg, store),
  names: () => keys<string>(store),
  async removeUnless(isWanted) {
    for (const [name, address] of addresses) {
      if (isWanted(name)) continue;
      URL.revokeObjectURL(address);
      addresses.delete(name);
    }
    await delMany(
      (await keys<string>(store)).filter((name) => !isWanted(name)),
      store,
    );
  },
};
