import { AppState } from 'react-native';

/** Returns the function that plays a change of state, such as "background", to the app. */
export function takeOverAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => listeners.forEach((listener) => listener(state));
}
