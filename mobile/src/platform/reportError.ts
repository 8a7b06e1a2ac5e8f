/**
 * For a failure that the user need not hear of, because the work is tried again or can be done
 * without. A call that the server refused or never answered is expected; all else is a fault.
 */
export function reportUnexpected(error: unknown): void {
  if (!(error instanceof Error && error.name === 'ApiError')) console.error(error);
}
