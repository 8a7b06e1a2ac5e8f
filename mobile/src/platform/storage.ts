import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Storage {
  get(key: string): Promise<string | undefined>;
  getMany(keys: string[]): Promise<(string | undefined)[]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
  /** Runs `task` while no other window of the app runs one of the same name. */
  lock<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
}

export const storage: Storage = {
  get: async (key) => (await AsyncStorage.getItem(key)) ?? undefined,
  async getMany(keys) {
    const values = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => values.get(key) ?? undefined);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: () => AsyncStorage.getAllKeys(),
  lock: (_name, task) => task(),
};

/** Asks that the storage never be cleared to make room. A phone app's is not. */
export function askToKeepStorage(): void {}
