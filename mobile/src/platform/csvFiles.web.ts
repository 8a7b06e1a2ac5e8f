import { IMPORT_LIMITS } from '@church-directory/core';
import { getDocumentAsync } from 'expo-document-picker';
import type { CsvFiles } from './csvFiles';

const addresses: string[] = [];

export const csvFiles: CsvFiles = {
  async pick() {
    // A workbook can be chosen too, so that its owner is told how to save it as CSV.
    const asset = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
    if (!asset?.file) return null;
    addresses.push(asset.uri);
    // A browser refuses to send a file again once it has been saved anew, so its bytes are kept.
    const bytes = await asset.file.slice(0, IMPORT_LIMITS.bytes + 1).arrayBuffer();
    return { name: asset.name, size: asset.file.size, part: new Blob([bytes]) };
  },

  save(name, bytes) {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
    addresses.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return Promise.resolve();
  },

  discard() {
    for (const address of addresses.splice(0)) URL.revokeObjectURL(address);
  },
};
