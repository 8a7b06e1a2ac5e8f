import type { SignInOptions } from '@church-directory/core';
import { useQuery } from '@tanstack/react-query';
import { fetchSignInOptions } from '@/api/signIn';
import { useDeviceSettings } from '@/stores/deviceSettings';

/** Nothing waits for these: without them the forms still work, and say why they fail. */
export function useSignInOptions(): SignInOptions | undefined {
  const serverAddress = useDeviceSettings((settings) => settings.serverAddress) ?? '';
  return useQuery({
    queryKey: ['signInOptions', serverAddress],
    queryFn: () => fetchSignInOptions(serverAddress),
    enabled: serverAddress !== '',
  }).data;
}
