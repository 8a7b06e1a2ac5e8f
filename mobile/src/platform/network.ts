import NetInfo from '@react-native-community/netinfo';

/** Reports when the device gains or loses its network. Whether the server answers is the sync's to find. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  // Left on, NetInfo would probe a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
