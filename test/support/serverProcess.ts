import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';

/** Runs the server's own entry point in a process that the test can signal. */
export async function spawnServer(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function signal(name) {
    child.kill(name);
    const [exitCode] = await exited;
    return exitCode;
  }

  onTestFinished(() => signal('SIGKILL'));
  const health = async () => (await fetch(`http://127.0.0.1:${settings.PORT}/health`)).status;
  await expect.poll(health, { timeout: 25_000 }).toBe(200);
  return { signal };
}
