import closeWithGrace from 'close-with-grace';
import { readConfig } from './config.ts';
import { createServer } from './server.ts';

/** Under the 30 s that most process managers wait before they kill. */
const SHUTDOWN_LIMIT_MS = 25_000;

async function start(): Promise<void> {
  const config = readConfig(process.env);
  const app = await createServer(config);

  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS }, async ({ err: error }) => {
    if (error) app.log.fatal({ err: error }, 'stopping after an error');
    await app.close();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

await start();
