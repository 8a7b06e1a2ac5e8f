export function photoPart(dataUri: string): Blob {
  const bytes = atob(dataUri.slice(dataUri.indexOf(',') + 1));
  return new File([Uint8Array.from(bytes, (byte) => byte.charCodeAt(0))], 'photo.jpg', {
    type: 'image/jpeg',
  });
}
