let wanted: string | null = null;

/** The path of a link that was opened before its screen could be shown. */
export const wantedLink = {
  get: (): string | null => wanted,
  set(path: string | null): void {
    wanted = path;
  },
};
