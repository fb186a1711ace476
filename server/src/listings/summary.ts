import { sql, type SQL } from 'drizzle-orm';
import { listings } from '../db/tables/listings.ts';
import { photoFolderUrl, THUMBNAIL_ENDING } from '../photos/names.ts';

/** A row's summary, as JSON text. */
export function summaryJson(publicUrl: string): SQL<string> {
  const thumbUrl = sql`${photoFolderUrl(publicUrl)} || ${listings.photoKey} || ${THUMBNAIL_ENDING}`;
  const thumbJson = sql`coalesce(to_json(${thumbUrl}), 'null')`;
  return sql`concat('{', ${listings.summaryFields}, ',"thumbUrl":', ${thumbJson}, '}')`;
}
