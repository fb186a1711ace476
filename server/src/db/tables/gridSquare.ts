import { IRELAND_BOUNDS, type Bounds } from '@lorg/contract';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';

/** Numbers the square, a tenth of a degree each way, that holds a listing. */
export const gridSquare = sql`(floor(lat * 10) * 1000 + floor(lng * 10))`;

function tenthsBetween(from: number, to: number): number[] {
  return range(Math.floor(from * 10), Math.floor(to * 10) + 1);
}

export function gridSquaresOver({ west, south, east, north }: Bounds): number[] {
  const columns = tenthsBetween(
    Math.max(west, IRELAND_BOUNDS.west),
    Math.min(east, IRELAND_BOUNDS.east),
  );
  return tenthsBetween(south, north).flatMap((row) => columns.map((column) => row * 1000 + column));
}
