import { readConfig } from '../server/src/config.ts';
import { createServer } from '../server/src/server.ts';
import { allowPreview } from './allowPreview.ts';

const config = readConfig(process.env);
const app = await createServer(config, { level: 'warn' });
allowPreview(app);
await app.listen({ host: config.HOST, port: config.PORT });
