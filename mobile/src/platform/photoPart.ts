/** React Native's FormData takes a file as an address, which its types do not say. */
export function photoPart(dataUri: string): Blob {
  return { uri: dataUri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
