import ExpoSecureStore from 'expo-secure-store/build/ExpoSecureStore';
import { openStore, secrets } from './storage';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  setValueWithKeySync: jest.fn(),
  getValueWithKeySync: jest.fn(),
}));

test('a store gives back what was put in it', () => {
  const store = openStore('preferences');

  store.setItem('name', 'Bran');

  expect(store.getItem('name')).toBe('Bran');
});

test('a removed item reads as null, which the persisters expect', () => {
  const store = openStore('cache');
  store.setItem('name', 'Bran');

  store.removeItem('name');

  expect(store.getItem('name')).toBeNull();
});

test('a secret goes to the keychain', () => {
  secrets.setItem('session', 'token');

  expect(ExpoSecureStore.setValueWithKeySync).toHaveBeenCalledWith('token', 'session', {});
});

test('a secret is read from the keychain at once', () => {
  ExpoSecureStore.getValueWithKeySync.mockReturnValue('token');

  expect(secrets.getItem('session')).toBe('token');
});
