import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const RELEASE_SETTINGS = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.lorg.test',
  EXPO_PUBLIC_STORE_URL: 'https://lorg.test/app',
};

/** Runs Expo's command line as a release build would, and resolves with what it printed. */
export async function runExpo(commandLine, settings = {}) {
  const quiet = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  const env = { ...process.env, ...quiet, ...RELEASE_SETTINGS, ...settings };
  const { stdout } = await promisify(execFile)('npx', ['expo', ...commandLine], { env });
  return stdout;
}
