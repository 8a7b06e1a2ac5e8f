/** A text that outlasts a reload of the browser's tab, and nothing else. */
export interface TabValue {
  get: () => string | null;
  set: (text: string | null) => void;
}

/** A phone never reloads the app. */
export const keptInTab: (key: string) => TabValue = () => ({ get: () => null, set() {} });
