import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Android misses some changes while the app is away, so the state is also read on return. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  // Android calls a weak signal "not reachable" while requests still get through, so that is ignored.
  const report = ({ isConnected }: NetworkState) => onChange(isConnected !== false);
  const read = () => getNetworkStateAsync().then(report, () => onChange(true));

  const changes = addNetworkStateListener(report);
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') read();
  });
  read();

  return () => {
    changes.remove();
    returns.remove();
  };
}
