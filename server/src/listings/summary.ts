import { listingSummarySchema, type ListingSummary } from '@lorg/contract';
import { sql, type SQL } from 'drizzle-orm';
import { listings } from '../db/tables/listings.ts';
import { photoFolderUrl, THUMBNAIL_ENDING } from '../photos/names.ts';

const SUMMARY_FIELDS = listingSummarySchema.keyof().options;

/** The contract's summary of a row, as JSON that PostgreSQL writes. */
export function summaryJson(publicUrl: string): SQL<ListingSummary> {
  const thumbUrl = sql`${photoFolderUrl(publicUrl)} || ${listings.photoKey} || ${THUMBNAIL_ENDING}`;
  const columns = SUMMARY_FIELDS.map((field) => {
    const value = field === 'thumbUrl' ? thumbUrl : listings[field];
    return sql`${value} as ${sql.identifier(field)}`;
  });
  return sql`(select row_to_json(summary) from (select ${sql.join(columns, sql`, `)}) as summary)`;
}
