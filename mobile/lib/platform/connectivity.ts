import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

// The API's own responses decide reachability; NetInfo's default check would contact a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network connection. Returns the function that unsubscribes. */
export function subscribeToConnection(listener: (isConnected: boolean) => void): () => void {
  if (Platform.OS !== 'web')
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

  // Where `navigator.connection` exists, NetInfo ignores the `online` and `offline` events.
  const reportConnection = () => listener(navigator.onLine);
  reportConnection();
  window.addEventListener('online', reportConnection);
  window.addEventListener('offline', reportConnection);
  return () => {
    window.removeEventListener('online', reportConnection);
    window.removeEventListener('offline', reportConnection);
  };
}
