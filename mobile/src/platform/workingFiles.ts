import { Directory, Paths } from 'expo-file-system';

export const EXPORT_FOLDER = 'exports';
/** The others are where Expo's modules copy what is picked. */
const FOLDERS = [EXPORT_FOLDER, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Removes the copies that picking, shrinking and exporting left on the device. */
export function discardWorkingFiles(): Promise<void> {
  return Promise.resolve().then(() => {
    for (const name of FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  });
}
