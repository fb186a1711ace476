import { mkdir, rm } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { readConfig } from '../../server/src/config.ts';
import { createServer } from '../../server/src/server.ts';
import { createSurroundings } from './surroundings.ts';

/** Starts the real server in this process. Its log lines go into `logs`. */
export async function listen(settings, logs = [], extend = () => {}) {
  const config = readConfig(settings);
  const app = await createServer(config, { stream: { write: (line) => logs.push(line) } });
  extend(app);
  await app.listen({ host: config.HOST, port: config.PORT });
  return app;
}

/** A mail still on its way would land in the next test's inbox. */
async function drainJobs(sql) {
  await sql(`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);
  const running = await sql('select from graphile_worker.jobs');
  if (running.length === 0) return;
  await setTimeout(20);
  await drainJobs(sql);
}

async function empty({ sql, photoFolder, inbox }) {
  await drainJobs(sql);
  const tables = await sql(`select tablename from pg_tables where schemaname = 'public'`);
  await sql(`truncate ${tables.map(({ tablename }) => tablename).join()}`);
  await rm(photoFolder, { recursive: true, force: true });
  await mkdir(photoFolder);
  await inbox.start();
  inbox.mails.length = 0;
}

export async function startRealServer({ port, settings, extend } = {}) {
  const surroundings = await createSurroundings(port);
  const logs = [];
  const app = await listen({ ...surroundings.settings, ...settings }, logs, extend);

  return {
    ...surroundings,
    logs,
    async reset() {
      await empty(surroundings);
      logs.length = 0;
    },
    async stop() {
      await app.close();
      await surroundings.dispose();
    },
  };
}
