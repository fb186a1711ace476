import express from 'express';
import getPort from 'get-port';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from '../support/expo.ts';

export default async function servePreview() {
  const folder = await mkdtemp(join(tmpdir(), 'lorg-preview-'));
  const apiPort = await getPort({ host: '127.0.0.1' });
  // Without --clear, Metro's cache would keep the address from an earlier run.
  await runExpo(['export', '--clear', '--platform', 'web', '--output-dir', folder, 'dev/preview'], {
    EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}`,
  });

  const site = express()
    .use(express.static(folder))
    .use((_request, response) => response.sendFile('index.html', { root: folder }))
    .listen(0, '127.0.0.1');
  await once(site, 'listening');
  process.env.API_PORT = String(apiPort);
  process.env.PREVIEW_URL = `http://127.0.0.1:${site.address().port}`;

  return async () => {
    site.close();
    await rm(folder, { recursive: true });
  };
}
