import NetInfo from '@react-native-community/netinfo';

// NetInfo would probe a Google address. The app asks its own server's /health instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(handler: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false));
}
