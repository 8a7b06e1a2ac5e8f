import { Directory, File, Paths } from 'expo-file-system';

/** Photos kept for offline use. Reading or writing one gives an address that an image can show. */
export interface PhotoFiles {
  read(name: string): Promise<string | undefined>;
  write(name: string, jpeg: ArrayBuffer): Promise<string>;
  /** Writes one that nothing shows yet. */
  keep(name: string, jpeg: ArrayBuffer): Promise<unknown>;
  names(): Promise<string[]>;
  removeUnless(isWanted: (name: string) => boolean): Promise<void>;
}

// The cache folder is left out of backups on both systems.
const folder = () => new Directory(Paths.cache, 'photos');
const files = () => (folder().exists ? folder().list() : []);
const later = <Result>(work: () => Result) => Promise.resolve().then(work);

export const photoFiles: PhotoFiles = {
  read: (name) =>
    later(() => {
      const file = new File(folder(), name);
      return file.exists ? file.uri : undefined;
    }),
  write: (name, jpeg) =>
    later(() => {
      folder().create({ idempotent: true });
      const file = new File(folder(), name);
      file.write(new Uint8Array(jpeg));
      return file.uri;
    }),
  keep: (name, jpeg) => photoFiles.write(name, jpeg),
  names: () => later(() => files().map(({ name }) => name)),
  removeUnless: (isWanted) =>
    later(() => {
      for (const file of files()) if (!isWanted(file.name)) file.delete();
    }),
};
