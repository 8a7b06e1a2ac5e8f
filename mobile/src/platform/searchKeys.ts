export interface SearchKeys {
  focus: () => void;
  move: (step: 1 | -1) => void;
  clear: () => void;
}

/**
 * Listens for `/` anywhere, and for the arrows and Escape within the view whose id is `areaId`, until
 * the function it returns is called. Phones give an app no such keys.
 */
export const watchSearchKeys: (areaId: string, keys: SearchKeys) => () => void = () => () => {};
