import { QueryClient } from '@tanstack/react-query';

/** Holds what is read online only, in memory. A failure is shown at once, with Retry. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false } },
});
