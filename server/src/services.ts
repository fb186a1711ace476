import type { Config } from './config.ts';
import type { Database } from './db/connection.ts';

export interface Services {
  db: Database;
  config: Config;
}
