import { takeOverAppState } from '@test/support/phone/appState';
import { waitFor } from '@testing-library/react-native';
import ExpoNetwork from 'expo-network/build/ExpoNetwork';
import { watchConnection } from './connection';

jest.mock('expo-network/build/ExpoNetwork', () => ({
  getNetworkStateAsync: jest.fn(),
  addListener: jest.fn(),
}));

async function watchFrom(state) {
  const onChange = jest.fn();
  ExpoNetwork.getNetworkStateAsync.mockResolvedValue(state);
  watchConnection(onChange);
  await waitFor(() => expect(onChange).toHaveBeenCalled());
  return onChange;
}

test.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('at launch, %j is online: %s', async (state, isOnline) => {
  expect(await watchFrom(state)).toHaveBeenCalledWith(isOnline);
});

test('a change is reported', async () => {
  const onChange = await watchFrom({ isConnected: true });
  const [, emit] = ExpoNetwork.addListener.mock.lastCall;

  emit({ isConnected: false });

  expect(onChange).toHaveBeenLastCalledWith(false);
});

test('a change missed in the background is read on return', async () => {
  const playAppState = takeOverAppState();
  const onChange = await watchFrom({ isConnected: false });
  ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ isConnected: true });

  playAppState('active');

  await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(true));
});
