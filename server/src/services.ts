import type { Config } from './config.ts';
import type { Database } from './db/connection.ts';
import type { PagesDatabase } from './db/pagesConnection.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Geocoder } from './places/geocoder.ts';

export interface Services {
  db: Database;
  pagesDb: PagesDatabase;
  mailer: Mailer;
  geocoder: Geocoder;
  config: Config;
}
