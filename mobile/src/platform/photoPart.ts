/** React Native's FormData takes a file as an address, which its types do not say. */
export function photoPart(dataUri: string): Blob {
  const type = dataUri.slice('data:'.length, dataUri.indexOf(';'));
  return { uri: dataUri, name: 'photo', type } as unknown as Blob;
}
