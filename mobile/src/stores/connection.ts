import { create } from 'zustand';

/** Online means that the server answered the last call, which a Wi-Fi symbol does not promise. */
export const useConnection = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnection((connection) => connection.isOnline);
}
