import Constants from 'expo-constants';

export interface Settings {
  apiUrl: string;
  storeUrl: string;
  appVersion: string;
}

function required(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The app was built without ${name}`);
  return value;
}

/** Expo writes each `process.env` value in at build time, so the names must be spelt out. */
export function readSettings(): Settings {
  return {
    apiUrl: required('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
    storeUrl: required('EXPO_PUBLIC_STORE_URL', process.env.EXPO_PUBLIC_STORE_URL),
    appVersion: required('a version', Constants.expoConfig?.version),
  };
}
