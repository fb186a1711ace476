import type { Config } from './config.ts';
import type { Database } from './db/connection.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Geocoder } from './places/geocoder.ts';

export interface Services {
  db: Database;
  mailer: Mailer;
  geocoder: Geocoder;
  config: Config;
}
